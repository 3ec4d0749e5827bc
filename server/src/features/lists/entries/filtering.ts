import {CUISINES, type InputOf} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {runPrepared} from '../../../platform/database/preparedReads';
import {wordsOf} from '../../../platform/text/words';
import {
    allOf,
    anyOf,
    cuisineTag,
    currentIndex,
    filterBy,
    longPiece,
    openAtFilter,
    passing,
    unknownHoursFilter,
    type Filter,
    type IndexedPlace,
    type PlaceIndex,
} from '../../search';
import {ENTRY_WORDS, typedWords, WORDS_SHOW} from './readingQueries';

const WHOLE_LIST = `
    select json_agg(restaurant_id) as ids, json_object_agg(restaurant_id, words) filter (where words <> '') as notes
    from (
        select restaurant_id, case when :withNotes and note <> '' and ${WORDS_SHOW} then ${ENTRY_WORDS} end as words
        from list_entries as entry
        where list_id = :listId and restaurant_id is not null and (added_at, restaurant_id) < (:addedAt, :id)
        order by added_at desc, restaurant_id desc
    ) as listed`;

const CUISINE_WORDS = CUISINES.flatMap(cuisine => wordsOf(cuisine).map(word => ({word, tag: cuisineTag(cuisine)})));

type Notes = Record<string, string> | null;

/** A word matches a piece of the note, or the start of a word in the place's names, street, neighbourhood or cuisines. */
function wordFilter(index: PlaceIndex, notes: Notes, typed: string): Filter {
    const cuisines = CUISINE_WORDS.filter(({word}) => word.startsWith(typed)).map(({tag}) => tag);
    const inNote = filterBy(place => Boolean(notes?.[place.id]?.includes(typed)));
    return anyOf([index.withWordBegun(typed), longPiece(index, typed), index.withTag(cuisines), inNote]);
}

export interface FilteredList {
    kept: IndexedPlace[];
    /** How many places Open now hides only because their hours are unknown. */
    countUnknownHours?(): Promise<number>;
}

/** The list's places that a search and Open now keep, the last added first. */
export async function filterList(
    context: Context,
    userId: string,
    {id: listId, q, openNow, withUnknownHours}: InputOf<'getListPins'>,
    addedBefore: {addedAt: string; id: string},
): Promise<FilteredList> {
    const values = {listId, userId, withNotes: Boolean(q), ...addedBefore};
    const [[list], index] = await Promise.all([
        runPrepared<{ids: string[] | null; notes: Notes}>(context, WHOLE_LIST, values),
        currentIndex(context),
    ]);
    const places = index.getAll(list!.ids ?? []);
    const byWords = typedWords(q).map(word => wordFilter(index, list!.notes, word));
    const matching = q ? await passing(places, allOf(byWords)) : places;
    if (!openNow) {
        return {kept: matching};
    }
    const [open, unknown] = [openAtFilter(context.clock.now()), unknownHoursFilter(context.clock.now())];
    return {
        kept: await passing(matching, withUnknownHours ? anyOf([open, unknown]) : open),
        countUnknownHours: withUnknownHours ? undefined : async () => (await passing(matching, unknown)).length,
    };
}
