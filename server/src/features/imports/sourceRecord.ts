import type {Point} from '@sevenish/contract';

/**
 * OpenStreetMap's tags. A table's columns are renamed to the same keys, so one set of rules reads both. An empty cell
 * has its key and no value.
 */
export type Tags = Partial<Record<string, string>>;

/** One element, feature or table row, before it is given any meaning. */
export interface SourceRecord {
    /** As a spreadsheet numbers it, or the element's place in the file's list. */
    row: number;
    id?: string;
    position?: Point;
    tags: Tags;
    /** The row has more cells than the header, so they can't be trusted to line up. */
    overflows?: boolean;
}

/** A fault in the file as a whole. Its message names the cause, and nothing is imported. */
export class UnreadableFile extends Error {}
