import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import {blockExists} from './blockQueries';

export interface Heir {
    id: string;
    /** False when everyone who is left is suspended. */
    active: boolean;
    /** Nobody stays in a group that someone they have blocked runs. */
    blockerIds: string[];
}

/**
 * SQL for who takes a group over. `members` selects the `user_id` of those who stay, and a `turn` that puts them in
 * order. Before that comes whoever the fewest have blocked, since those must leave.
 */
export function heirAmong(members: string): string {
    return `(
        select heir.user_id from (${members}) as heir join users on users.id = heir.user_id
        order by users.status <> 'active',
            (select count(*) from (${members}) as other where ${blockExists('other.user_id', 'heir.user_id')}),
            heir.turn
        limit 1
    )`;
}

export async function findHeir(db: Knex, members: string, values: Knex.ValueDict): Promise<Heir | undefined> {
    const {rows} = await db.raw<RawResult<Heir>>(
        `select id, status = 'active' as active, array(
            select user_id from (${members}) as member where ${blockExists('member.user_id', 'chosen.id')}
        ) as blocker_ids
        from users as chosen where id = ${heirAmong(members)}`,
        values,
    );
    return rows[0];
}
