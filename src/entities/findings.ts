import type {PlaceCard, PlaceSearch} from '@sevenish/contract';

/** One search and its answer. */
export interface Findings {
    search: PlaceSearch;
    /** In the server's order, which starts from the centre of the box. */
    places: PlaceCard[];
    /** More places match than these. */
    cut: boolean;
    /** No name matched, so these are the similar ones. */
    approximate: boolean;
    /** The name had no match in the box, so these come from further off. */
    widened: boolean;
}
