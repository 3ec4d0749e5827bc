import {SAVED_LIST_NAME, type InputOf, type ListDetails, type ListSummary, type OutputOf} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../platform/context';
import type {Query} from '../../platform/database/types';
import {requireUser, toPerson, type PersonRow} from '../accounts';
import {blockExists} from '../friends';
import {ENTRY_COLUMNS, toEntry, WORDS_SHOW, type ShownEntry} from './entries/readingQueries';
import {listNotFound, listsOf} from './listQueries';

type SummaryRow = Omit<ListSummary, 'owner' | 'mine'> &
    Omit<PersonRow, 'id'> & {ownerId: string | null; entry?: ShownEntry | null};

const ENTRY_OF_PLACE = `(select to_json(shown) from (select ${ENTRY_COLUMNS} from list_entries as entry
    where list_id = lists.id and restaurant_id = :restaurantId) as shown) as entry`;

/** The stored count includes names that are hidden from this reader. */
const SHOWN_NAME_COUNT = `case when name_count = 0 then 0 else (select count(*) from list_entries as entry
    where list_id = lists.id and restaurant_id is null and ${WORDS_SHOW}) end as name_count`;

function summariesOf(db: Knex, userId: string): Query<SummaryRow> {
    return listsOf(db, userId)
        .leftJoin('users as owner', 'owner.id', 'ownerId')
        .select('lists.id', 'kind', 'name', 'placeCount', 'hidden', 'changedAt')
        .select(db.raw(SHOWN_NAME_COUNT, {userId}))
        .select('ownerId', 'displayName', 'photoId')
        .select<SummaryRow[]>(db.raw('(select count(*) from list_members where list_id = lists.id) as member_count'));
}

function toSummary({ownerId, displayName, photoId, entry, ...list}: SummaryRow, reader: Actor): ListSummary {
    const owner = ownerId ? toPerson({id: ownerId, displayName, photoId}) : null;
    return {...list, owner, mine: ownerId === reader.id, ...(entry && {entry: toEntry(entry)})};
}

/** Saved places, as it is before the first save gives it a row. */
async function nothingSaved(db: Knex, {id}: Actor): Promise<ListSummary> {
    const user = await requireUser(db, id);
    return {
        id,
        kind: 'saved',
        name: SAVED_LIST_NAME,
        owner: toPerson(user),
        mine: true,
        placeCount: 0,
        nameCount: 0,
        memberCount: 1,
        hidden: false,
        changedAt: user.createdAt,
    };
}

export async function listLists(
    {db}: Context,
    actor: Actor,
    {restaurantId}: InputOf<'listLists'>,
): Promise<OutputOf<'listLists'>> {
    const lists = summariesOf(db, actor.id).orderByRaw(`kind = 'saved' desc, changed_at desc, lists.id`);
    if (restaurantId) {
        lists.select(db.raw(ENTRY_OF_PLACE, {restaurantId, userId: actor.id}));
    }
    const items = (await lists).map(row => toSummary(row, actor));
    if (items[0]?.kind !== 'saved') {
        items.unshift(await nothingSaved(db, actor));
    }
    return {
        items: restaurantId ? items.map(list => ({...list, holdsPlace: 'entry' in list})) : items,
        nextCursor: null,
    };
}

export async function getList({db}: Context, actor: Actor, {id}: InputOf<'getList'>): Promise<ListDetails> {
    const [row] = await summariesOf(db, actor.id).where('lists.id', id);
    if (id === actor.id) {
        const saved = row ? toSummary(row, actor) : await nothingSaved(db, actor);
        return {...saved, members: [saved.owner!]};
    }
    if (!row) {
        throw listNotFound();
    }
    const members: PersonRow[] = await db('listMembers')
        .join('users', 'users.id', 'userId')
        .where({listId: id})
        // The owner must see someone to be able to remove them.
        .whereRaw(`(? or not ${blockExists('?', 'users.id')})`, [row.ownerId === actor.id, actor.id])
        .orderByRaw('user_id = ? desc, joined_at, user_id', [row.ownerId])
        .select('users.id', 'displayName', 'photoId');
    return {...toSummary(row, actor), members: members.map(toPerson)};
}
