import type {ListEntry} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import {isoText} from '../../../platform/database/isoText';
import {wordsOf} from '../../../platform/text/words';
import {toPerson, type PersonRow} from '../../accounts';
import {blockExists} from '../../friends';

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

// The note itself has the emoji that folding drops.
export const ENTRY_WORDS = `folded_words || ' ' || note`;

export const NAME_HAS_WORDS = `not exists (select from unnest(:words::text[]) as word where strpos(${ENTRY_WORDS}, word) = 0)`;

export function typedWords(q = ''): string[] {
    const folded = uniq(wordsOf(q));
    return q && folded.length === 0 ? [q] : folded;
}
