import type {Party} from '@sevenish/contract';
import type {Knex} from 'knex';

type Members = {memberA: string} & ({memberB: string} | {restaurantId: string});

export function threadMembers(oneId: string, otherId: string): {memberA: string; memberB: string} {
    return oneId < otherId ? {memberA: oneId, memberB: otherId} : {memberA: otherId, memberB: oneId};
}

/** Their one thread that hasn't ended. */
export function findThread(db: Knex, members: Members): Promise<{id: string; started: boolean} | undefined> {
    return db('conversations')
        .where({...members, leftSide: null})
        .first('id', 'started');
}

export async function addThread(db: Knex, members: Members): Promise<{id: string}> {
    await db('conversations').insert(members).onConflict().ignore();
    return (await findThread(db, members))!;
}

/** New friends get their thread's id ahead, since a phone can't ask for it offline. */
export async function reserveThread(trx: Knex, oneId: string, otherId: string): Promise<void> {
    await trx('conversations')
        .insert({...threadMembers(oneId, otherId), started: false})
        .onConflict()
        .ignore();
}

/** Only friends can start a thread, so one that nobody opened or wrote in ends with its friendship. */
export async function releaseThread(trx: Knex, oneId: string, otherId: string): Promise<void> {
    await trx('conversations')
        .where({...threadMembers(oneId, otherId), started: false, aLastSeq: 0, bLastSeq: 0})
        .delete();
}

/** Waits for messages that are being stored, so that none of them can land after a block. */
export async function lockThreadWith(trx: Knex, userId: string, party: Pick<Party, 'kind' | 'id'>): Promise<void> {
    const members =
        party.kind === 'person' ? threadMembers(userId, party.id) : {memberA: userId, restaurantId: party.id};
    await trx('conversations').where(members).forNoKeyUpdate().select('id');
}
