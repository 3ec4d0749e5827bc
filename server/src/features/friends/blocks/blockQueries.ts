import type {Party} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Query, RawResult} from '../../../platform/database/types';
import type {PartyRow} from './parties';

const BLOCKS: Record<Party['kind'], {table: string; blocker: string; blocked: string}> = {
    person: {table: 'blocks', blocker: 'blocker_id', blocked: 'blocked_id'},
    venue: {table: 'venue_blocks', blocker: 'user_id', blocked: 'restaurant_id'},
};

/** The one test for a block, as SQL. Each id is a parameter or a column of the outer query, with its table's name. */
export function blockExists(blockerId: string, blockedId: string, kind: Party['kind'] = 'person'): string {
    const {table, blocker, blocked} = BLOCKS[kind];
    return `exists (select from ${table} where ${blocker} = ${blockerId} and ${blocked} = ${blockedId})`;
}

export async function hasBlocked(
    db: Knex,
    blockerId: string,
    blockedId: string,
    kind?: Party['kind'],
): Promise<boolean> {
    const {rowCount} = await db.raw<RawResult>(`select where ${blockExists('?', '?', kind)}`, [blockerId, blockedId]);
    return rowCount > 0;
}

/** Takes out of `audience` everyone who has blocked one of the senders. */
export async function leaveOutBlockers(db: Knex, senderIds: string[], audience: Set<string>): Promise<void> {
    const {rows} = await db.raw<RawResult<{id: string}>>(
        `select listener.id from unnest(?::uuid[]) as listener(id), unnest(?::uuid[]) as sender(id)
        where ${blockExists('listener.id', 'sender.id')}`,
        [[...audience], senderIds],
    );
    rows.forEach(({id}) => audience.delete(id));
}

export function blocksOf(db: Knex, userId: string): Query<PartyRow & {createdAt: string}> {
    const peopleAndPlaces = db.raw(
        `(select 'person' as party_kind, id as party_id, display_name as party_name, photo_id, blocks.created_at
        from blocks join users on users.id = blocked_id where blocker_id = :userId and status <> 'deleted'
        union all
        select 'venue', id, name, null, venue_blocks.created_at
        from venue_blocks join restaurants on restaurants.id = restaurant_id where user_id = :userId) as blocked`,
        {userId},
    );
    return db.from(peopleAndPlaces);
}
