import {CUISINES, type ListEntry} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {isoText} from '../../../platform/database/isoText';
import {anyOf, quoted} from '../../../platform/database/tsquery';
import {wordsOf} from '../../../platform/text/words';
import {toPerson, type PersonRow} from '../../accounts';
import {blockExists} from '../../friends';
import {cuisineTag, wholeWord} from '../../places';

// Pieces of SQL on `list_entries as entry`, for the list `:listId` as `:userId` sees it.

const BLOCKED = blockExists(':userId', 'entry.added_by');
export const WORDS_SHOW = `(entry.added_by = :userId or not (entry.filtered or entry.hidden or ${BLOCKED}))`;

export const ENTRY_COLUMNS = `entry.id as "entryId", ${isoText('entry.added_at')} as "addedAt",
    case when ${WORDS_SHOW} then note else '' end as note,
    entry.added_by = :userId and (entry.filtered or entry.hidden) as withheld,
    (select json_build_object('id', id, 'displayName', display_name, 'photoId', photo_id)
        from users where id = entry.added_by and not ${BLOCKED}) as adder`;

// Only a live place has a search row. The offset makes the planner start from the list, whatever it expects of its size.
export const PLACE_ENTRIES = `list_entries as entry,
    lateral (select * from search_rows where id = entry.restaurant_id offset 0) as place
    where list_id = :listId and restaurant_id is not null`;

export const NAME_ENTRIES = `list_entries as entry where list_id = :listId and restaurant_id is null and ${WORDS_SHOW}`;

export interface ShownEntry extends Omit<ListEntry, 'addedBy'> {
    adder: PersonRow | null;
}

export function toEntry({entryId, note, addedAt, withheld, adder}: ShownEntry): ListEntry {
    return {entryId, note, addedAt, addedBy: adder && toPerson(adder), withheld: withheld || undefined};
}

const everyWord = (isFound: string) =>
    `not exists (select from unnest(:words::text[], :queries::tsquery[]) as typed (word, query) where not (${isFound}))`;
// The note itself has the emoji that folding drops.
const IN_ENTRY = `strpos(folded_words || ' ' || note, word) > 0`;

export const NAME_HAS_WORDS = everyWord(IN_ENTRY);
export const PLACE_HAS_WORDS = everyWord(
    `place.words @@ query or array_to_tsvector(tags) @@ query or (${IN_ENTRY} and ${WORDS_SHOW})`,
);

/** A word matches the start of one in a place's names, street, neighbourhood or cuisines. */
function placeQuery(word: string): string {
    const cuisines = CUISINES.filter(cuisine => wordsOf(cuisine).some(part => part.startsWith(word)));
    return anyOf([`${quoted(wholeWord(word))}:*`, ...cuisines.map(cuisineTag).map(quoted)]);
}

/** The parameters of the two tests above. */
export function typedWords(q = ''): {words: string[]; queries: string[]} {
    const folded = uniq(wordsOf(q));
    const words = q && folded.length === 0 ? [q] : folded;
    return {words, queries: words.map(placeQuery)};
}
