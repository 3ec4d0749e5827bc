import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {jsonRows} from '../../platform/database/preparedReads';
import type {RawResult} from '../../platform/database/types';
import type {PersonRow} from '../accounts';
import {blockExists} from '../friends';
import type {StoredCrew} from './tables';

export interface Member extends PersonRow {
    /** The viewer has blocked this member. */
    blocked: boolean;
    /** The viewer may invite this member, who is active, with no block either way. Never sent to a client. */
    reachable: boolean;
}

export interface CrewRow extends Omit<StoredCrew, 'clientId' | 'createdAt'> {
    /** In the order in which they joined. */
    members: Member[];
}

/** A crew whose row this transaction has locked. */
export interface LockedCrew {
    context: Context;
    trx: Knex.Transaction;
    crew: CrewRow;
}

const MEMBERS = `
    select users.id, display_name as "displayName", photo_id as "photoId", blocked,
        users.status = 'active' and not blocked and not ${blockExists('users.id', ':viewerId')} as reachable
    from crew_members join users on users.id = user_id,
        lateral (select ${blockExists(':viewerId', 'users.id')} as blocked) as standing
    where crew_id = crew.id order by position`;

/** Selects a CrewRow from `crews as crew`, for `:viewerId`. */
export const CREW_COLUMNS = `crew.id, name, leader_id, list_id, named_by, hidden_name, ${jsonRows(MEMBERS)} as members`;

const CREWS = `select ${CREW_COLUMNS} from crews as crew where id = any(:ids) order by array_position(:ids, id)`;

export async function loadCrews(db: Knex, ids: string[], viewerId: string | null = null): Promise<CrewRow[]> {
    return ids.length > 0 ? (await db.raw<RawResult<CrewRow>>(CREWS, {ids, viewerId})).rows : [];
}

/** Locks the crews that a query selects. Every change takes this lock before those of the list and the thread. */
export async function lockCrews(trx: Knex.Transaction, crews: Knex.QueryBuilder): Promise<CrewRow[]> {
    // The lock has its own statement: a read that waited for the lock would see the members as they were before.
    return loadCrews(trx, await crews.orderBy('id').forNoKeyUpdate().pluck('id'));
}

export function crewsOf(db: Knex, userId: string): Knex.QueryBuilder {
    // With `in`, a caller's `orWhere` would make PostgreSQL read every crew.
    return db('crews').whereRaw('id = any(array(select crew_id from crew_members where user_id = ?))', [userId]);
}

/** SQL for a crew's `{id, name}`, which is null unless the viewer is in it now. */
export function crewNamedFor(crewId: string, viewerId: string): string {
    return `(
        select json_build_object('id', named.id, 'name', named.name) from crews as named
        join crew_members as viewer on viewer.crew_id = named.id and viewer.user_id = ${viewerId}
        where named.id = ${crewId}
    )`;
}
