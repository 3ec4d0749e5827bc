import {
    boxCenter,
    checksumOfLists,
    id,
    instant,
    type InputOf,
    type ListedName,
    type OutputOf,
    type Page,
} from '@sevenish/contract';
import {compact, pick} from 'es-toolkit';
import {number, object} from 'yup';
import type {Actor, Context} from '../../../platform/context';
import {readPageWith} from '../../../platform/database/paging';
import {runPrepared} from '../../../platform/database/preparedReads';
import {JsonText} from '../../../platform/http/endpoints';
import {CARD_COLUMNS, spherePoint, toPlaceCard, type CardRow} from '../../places';
import {HOURS_UNKNOWN, IN_BUSINESS, openAtFilter} from '../../search';
import {requireList} from '../listQueries';
import {entriesAddedBy} from './entryQueries';
import {
    ENTRY_COLUMNS,
    NAME_ENTRIES,
    NAME_HAS_WORDS,
    PLACE_ENTRIES,
    PLACE_HAS_WORDS,
    toEntry,
    typedWords,
    type ShownEntry,
} from './readingQueries';

const NO_ID = '00000000-0000-0000-0000-000000000000';

export const LAST_ADDED = {
    schema: object({addedAt: instant().required(), id: id().required()}),
    start: {addedAt: 'infinity', id: NO_ID},
    key: 'restaurant_id as id',
    after: `(entry.added_at, restaurant_id) < (:addedAt, :id) order by entry.added_at desc, restaurant_id desc`,
};

const NEAREST = {
    schema: object({distance: number().min(0).max(3).required(), id: id().required()}),
    start: {distance: -1, id: NO_ID},
    key: 'restaurant_id as id, point <-> :center as distance',
    after: `(point <-> :center, restaurant_id) > (:distance, :id) order by distance, restaurant_id`,
};

type PlaceEntryRow = ShownEntry & CardRow & {id: string; distance?: number};

/** The rows that a search and Open now keep, and those that the latter leaves out for lack of hours. */
function filteredPlaces({clock}: Context, actor: Actor, input: InputOf<'getListPins'>) {
    const {id: listId, q, openNow, withUnknownHours} = input;
    const open = openAtFilter(clock.now());
    const rowsWith = (hours?: string) =>
        compact([PLACE_ENTRIES, q && PLACE_HAS_WORDS, hours && `${IN_BUSINESS} and ${hours}`]).join(' and ');
    const wantedHours = withUnknownHours ? `(${open.sql} or ${HOURS_UNKNOWN})` : open.sql;
    return {
        kept: rowsWith(openNow ? wantedHours : undefined),
        leftOut: openNow && !withUnknownHours ? rowsWith(HOURS_UNKNOWN) : undefined,
        values: {listId, userId: actor.id, ...open.values, ...typedWords(q)},
    };
}

export async function listListPlaces(
    context: Context,
    actor: Actor,
    input: InputOf<'listListPlaces'>,
): Promise<OutputOf<'listListPlaces'>> {
    await requireList(context.db, actor.id, input.id);
    const {kept, leftOut, values} = filteredPlaces(context, actor, input);
    const center = input.bbox && spherePoint(boxCenter(input.bbox));
    const {schema, start, key, after} = center ? NEAREST : LAST_ADDED;
    const sql = `select ${key}, ${ENTRY_COLUMNS}, ${CARD_COLUMNS} from ${kept} and ${after} limit :count`;
    const {items, nextCursor} = await readPageWith(
        (position, count) =>
            runPrepared<PlaceEntryRow>(context, sql, {...values, ...(position ?? start), center, count}),
        {schema, of: row => pick(row, [center ? 'distance' : 'addedAt', 'id'])},
        input,
    );
    const [counted] =
        leftOut && !input.cursor
            ? await runPrepared<{unknownHours: number}>(
                  context,
                  `select count(*) as unknown_hours from ${leftOut}`,
                  values,
              )
            : [];
    const now = context.clock.now();
    return {items: items.map(row => ({...toPlaceCard(row, now), ...toEntry(row)})), nextCursor, ...counted};
}

export async function getListPins(context: Context, actor: Actor, input: InputOf<'getListPins'>): Promise<JsonText> {
    await requireList(context.db, actor.id, input.id);
    const {kept, values} = filteredPlaces(context, actor, input);
    const sql = `select coalesce(array_to_json(array_agg(pin)), '[]')::text as pins from (
        select place.id, (select name from restaurants where id = place.id), lat, lng from ${kept}) as pin`;
    const [row] = await runPrepared<{pins: string}>(context, sql, values);
    return new JsonText(`{"pins":${row!.pins}}`);
}

export async function listListNames(
    context: Context,
    actor: Actor,
    {id: listId, q, ...paging}: InputOf<'listListNames'>,
): Promise<Page<ListedName>> {
    await requireList(context.db, actor.id, listId);
    const sql = `select name, address, ${ENTRY_COLUMNS} from ${NAME_ENTRIES} and ${NAME_HAS_WORDS}
        and (entry.added_at, entry.id) < (:addedAt, :id) order by entry.added_at desc, entry.id desc limit :count`;
    const values = {listId, userId: actor.id, ...typedWords(q)};
    const read = (position = LAST_ADDED.start, count: number) =>
        runPrepared<ShownEntry & Pick<ListedName, 'name' | 'address'>>(context, sql, {...values, ...position, count});
    const {items, nextCursor} = await readPageWith(
        read,
        {schema: LAST_ADDED.schema, of: row => ({addedAt: row.addedAt, id: row.entryId})},
        paging,
    );
    return {items: items.map(row => ({name: row.name, address: row.address, ...toEntry(row)})), nextCursor};
}

export async function getListedPlaces(
    {db}: Context,
    actor: Actor,
    {checksum}: InputOf<'getListedPlaces'>,
): Promise<OutputOf<'getListedPlaces'>> {
    const lists = await entriesAddedBy(db, actor.id)
        .whereNotNull('restaurantId')
        .groupBy('listId')
        .select<{id: string; placeIds: string[]}[]>('listId as id', db.raw('json_agg(restaurant_id) as place_ids'));
    return checksum === checksumOfLists(lists) ? {lists: [], unchanged: true} : {lists};
}
