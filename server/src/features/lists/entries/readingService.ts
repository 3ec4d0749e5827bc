import {
    boxCenter,
    checksumOfLists,
    id,
    instant,
    PAGE_SIZE,
    type InputOf,
    type ListedName,
    type OutputOf,
    type Page,
    type Point,
} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import {number, object} from 'yup';
import type {Actor, Context} from '../../../platform/context';
import {readPageWith} from '../../../platform/database/paging';
import {runPrepared} from '../../../platform/database/preparedReads';
import {CARD_COLUMNS, toPlaceCard, type CardRow} from '../../places';
import {firstHits, hitAt} from '../../search';
import {requireList} from '../listQueries';
import {entriesAddedBy} from './entryQueries';
import {filterList, type FilteredList} from './filtering';
import {
    ENTRY_COLUMNS,
    NAME_ENTRIES,
    NAME_HAS_WORDS,
    PLACE_ENTRIES,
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

const nearestCursorSchema = object({distance: number().min(0).required(), id: id().required()});

const ROWS = `select ${LAST_ADDED.key}, ${ENTRY_COLUMNS}, ${CARD_COLUMNS} from ${PLACE_ENTRIES}`;
const LAST_ADDED_ROWS = `${ROWS} and ${LAST_ADDED.after} limit :count`;
const CHOSEN_ROWS = `select chosen.* from unnest(:ids::uuid[]) as place_id,
    lateral (${ROWS} and restaurant_id = place_id limit 1) as chosen limit :count`;

type PlaceEntryRow = ShownEntry & CardRow & {id: string};
type PlacesInput = InputOf<'listListPlaces'>;
type PlacesPage = Page<PlaceEntryRow> & Pick<FilteredList, 'countUnknownHours'>;

function rowsOf(
    context: Context,
    userId: string,
    listId: string,
    places: {id: string}[],
    count = places.length,
): Promise<PlaceEntryRow[]> {
    return runPrepared(context, CHOSEN_ROWS, {userId, listId, count, ids: `{${places.map(place => place.id)}}`});
}

async function lastAddedPage(context: Context, userId: string, input: PlacesInput): Promise<PlacesPage> {
    let filtered: FilteredList | undefined;
    async function read(after = LAST_ADDED.start, count: number): Promise<PlaceEntryRow[]> {
        if (!input.q && !input.openNow) {
            return runPrepared(context, LAST_ADDED_ROWS, {userId, listId: input.id, ...after, count});
        }
        filtered = await filterList(context, userId, input, after);
        // The spare ids keep the page full if some entries have just been removed.
        return rowsOf(context, userId, input.id, filtered.kept.slice(0, count + PAGE_SIZE.most), count);
    }
    const page = await readPageWith(read, {schema: LAST_ADDED.schema, of: row => pick(row, ['addedAt', 'id'])}, input);
    return {...page, countUnknownHours: filtered?.countUnknownHours};
}

async function nearestPage(context: Context, userId: string, input: PlacesInput, center: Point): Promise<PlacesPage> {
    const {kept, countUnknownHours} = await filterList(context, userId, input, LAST_ADDED.start);
    const hits = kept.map(place => hitAt(center, place));
    const {items, nextCursor} = await readPageWith(
        async (after, count) => firstHits(hits, count, after),
        {schema: nearestCursorSchema, of: hit => ({distance: hit.distance, id: hit.id})},
        input,
    );
    return {items: await rowsOf(context, userId, input.id, items), nextCursor, countUnknownHours};
}

export async function listListPlaces(
    context: Context,
    actor: Actor,
    input: PlacesInput,
): Promise<OutputOf<'listListPlaces'>> {
    await requireList(context.db, actor.id, input.id);
    const {items, nextCursor, countUnknownHours} = await (input.bbox
        ? nearestPage(context, actor.id, input, boxCenter(input.bbox))
        : lastAddedPage(context, actor.id, input));
    const now = context.clock.now();
    return {
        items: items.map(row => ({...toPlaceCard(row, now), ...toEntry(row)})),
        nextCursor,
        unknownHours: input.cursor ? undefined : await countUnknownHours?.(),
    };
}

export async function getListPins(
    context: Context,
    actor: Actor,
    input: InputOf<'getListPins'>,
): Promise<OutputOf<'getListPins'>> {
    await requireList(context.db, actor.id, input.id);
    const {kept} = await filterList(context, actor.id, input, LAST_ADDED.start);
    return {pins: kept.map(place => ({id: place.id, name: place.name, lat: place.lat, lng: place.lng}))};
}

export async function listListNames(
    context: Context,
    actor: Actor,
    {id: listId, q, ...paging}: InputOf<'listListNames'>,
): Promise<Page<ListedName>> {
    await requireList(context.db, actor.id, listId);
    const sql = `select name, address, ${ENTRY_COLUMNS} from ${NAME_ENTRIES} and ${NAME_HAS_WORDS}
        and (entry.added_at, entry.id) < (:addedAt, :id) order by entry.added_at desc, entry.id desc limit :count`;
    const values = {listId, userId: actor.id, words: typedWords(q)};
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
