import {compact, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import {announceChange} from '../../notifications';
import type {Side} from '../tables';

type LeavingSide = Pick<Side, 'id' | 'side' | 'otherId'>;

// Their own threads, those of their places, and those in which they replied for a place that they have since lost.
const PERSONS_SIDES = `
    select id, case member_a when :userId then 'a' else 'b' end as side,
        case member_a when :userId then member_b else member_a end as other_id
    from conversations
    where id = any(array(
        select id from conversation_sides where user_id = :userId
        union select thread.id from conversations as thread
            join restaurants as place on place.id = restaurant_id where owner_user_id = :userId
        union select conversation_id from messages where sender_id = :userId))`;

const PLACES_SIDES = `
    select id, 'b' as side, member_a as other_id
    from conversations where restaurant_id = :placeId and left_side is distinct from 'b'`;

const recount = (side: Side['side']) => `(${side}_last_seq, ${side}_last_at, ${side}_unread) = (
    select coalesce(max(seq), 0), max(sent_at), count(*) filter (where side <> '${side}' and seq > ${side}_read_seq)
    from messages where conversation_id = conversations.id and (side = '${side}' or not withheld))`;

const LEAVE = `
    with leaving as (
        select thread_id, leaver, coalesce(left_side, leaver) = leaver and exists (
            select from messages where conversation_id = thread_id and (side <> leaver or not withheld)
        ) as still_read
        from unnest(?::uuid[], ?::text[]) as given(thread_id, leaver) join conversations on id = thread_id
    ), deleted as (
        delete from conversations using leaving where id = thread_id and not still_read
    )
    update conversations set left_side = leaver, guest_blocked_at = null,
        member_a = case leaver when 'b' then member_a end, member_b = case leaver when 'a' then member_b end,
        ${recount('a')}, ${recount('b')}
    from leaving where id = thread_id and still_read`;

/** Waits for messages that are being stored, so that none can land after its thread has ended. */
async function lockSides(trx: Knex.Transaction, sides: string, values: Knex.ValueDict): Promise<LeavingSide[]> {
    const {rows} = await trx.raw<RawResult<LeavingSide>>(`${sides} order by id for no key update`, values);
    return rows;
}

/** Ends the threads for good. Each stays with its other side, unless that has left too or has nothing in it to read. */
async function leave(trx: Knex.Transaction, sides: LeavingSide[]): Promise<void> {
    await trx.raw(LEAVE, [sides.map(({id}) => id), sides.map(({side}) => side)]);
    await announceChange(trx, uniq(compact(sides.map(({otherId}) => otherId))), 'conversations');
}

/** Takes along all that the person wrote. */
export async function leaveAsPerson(trx: Knex.Transaction, userId: string): Promise<void> {
    const sides = await lockSides(trx, PERSONS_SIDES, {userId});
    await trx('messages').where({senderId: userId}).delete();
    await leave(trx, sides);
}

/** Guests wrote to this owner, so the next one starts with an empty inbox and no blocks. */
export async function leaveAsOwner(trx: Knex.Transaction, placeId: string): Promise<void> {
    await leave(trx, await lockSides(trx, PLACES_SIDES, {placeId}));
}
