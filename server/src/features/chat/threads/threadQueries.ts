import type {Party} from '@sevenish/contract';
import type {Knex} from 'knex';

/** A person, and the friend or place at the other end. */
export interface Pair {
    kind: 'friend' | 'venue';
    userId: string;
    otherId: string;
}

const idsOf = ({userId, otherId}: Pair) => [userId, otherId].sort();

/** The pair's current thread. A pair has at most one that hasn't ended. */
function threadOf(db: Knex, pair: Pair) {
    return db('conversations')
        .where({kind: pair.kind})
        .whereRaw('pair = ?', [idsOf(pair)]);
}

export function findThread(db: Knex, pair: Pair): Promise<{id: string; started: boolean} | undefined> {
    return threadOf(db, pair).first('id', 'started');
}

const INSERT_THREAD = `
    with thread as (
        insert into conversations (kind, pair, restaurant_id, started) values (?, ?, ?, ?)
        on conflict do nothing returning id, pair, restaurant_id
    )
    insert into conversation_members (conversation_id, member_id, role)
    select id, member, case member when restaurant_id then 'venue' else 'user' end from thread, unnest(pair) as member`;

async function insertThread(db: Knex, pair: Pair, {started}: {started: boolean}): Promise<void> {
    await db.raw(INSERT_THREAD, [pair.kind, idsOf(pair), pair.kind === 'venue' ? pair.otherId : null, started]);
}

export async function addThread(db: Knex, pair: Pair): Promise<{id: string}> {
    await insertThread(db, pair, {started: true});
    return (await findThread(db, pair))!;
}

/** New friends get their thread's id ahead, since a phone can't ask for it offline. */
export function reserveThread(trx: Knex, userId: string, otherId: string): Promise<void> {
    return insertThread(trx, {kind: 'friend', userId, otherId}, {started: false});
}

/** Only friends can start a thread, so one that nobody opened or wrote in ends with its friendship. */
export async function releaseThread(trx: Knex, userId: string, otherId: string): Promise<void> {
    const reserved = () => threadOf(trx, {kind: 'friend', userId, otherId}).where({started: false});
    // Locked by a statement of its own, so that the next one sees a first message that was being stored.
    if (await reserved().forUpdate().first('id')) {
        await reserved()
            .whereRaw('not exists (select from messages where conversation_id = conversations.id)')
            .delete();
    }
}

/** Whoever holds the lock numbers the thread's messages or changes its members, so each happens in one order. */
export async function lockThreads(trx: Knex, ids: string[]): Promise<void> {
    await trx
        .raw(
            'select count(*) from (select from conversations where id = any(?) order by id for no key update) as locked',
            [ids],
        )
        .options({name: 'lock threads'});
}

/** Locks the threads whose ids a query selects, and gives those ids. */
export function lockThreadsIn(trx: Knex, selectIds: string, values: Knex.ValueDict): Promise<string[]> {
    return trx('conversations')
        .whereRaw(`id = any(array(${selectIds}))`, values)
        .orderBy('id')
        .forNoKeyUpdate()
        .pluck('id');
}

const SHARED_THREADS = `
    select conversation_id from conversation_members as own join conversation_members as other using (conversation_id)
    where own.member_id = :userId and other.member_id = :otherId`;

/** Waits for messages that are being stored, so that none of them can land after a block. */
export async function lockThreadsWith(trx: Knex, userId: string, party: Pick<Party, 'id'>): Promise<void> {
    await lockThreadsIn(trx, SHARED_THREADS, {userId, otherId: party.id});
}
