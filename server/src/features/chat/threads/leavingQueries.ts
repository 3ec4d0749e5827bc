import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import {announceChange} from '../../notifications';
import {IS_FROM_OTHERS, IS_SHOWN} from './messageQueries';
import {lockThreadsIn} from './threadQueries';

export const MEMBERS_THREADS = 'select conversation_id from conversation_members where member_id = any(:memberIds)';

/** The threads that `:memberIds` are in, and those that they wrote in before they left. */
export const THREADS_WITH_TRACES = `${MEMBERS_THREADS}
    union select conversation_id from messages where sender_id = any(:memberIds)`;

// A thread of two ends when either leaves.
const REMOVE = `
    with gone as (
        delete from conversation_members where conversation_id = any(:threadIds) and member_id = any(:memberIds)
        returning conversation_id, member_id, role
    ), forgotten as (
        update messages set withheld_from = array(select unnest(withheld_from) except select unnest(:memberIds ::uuid[]))
        where conversation_id = any(:threadIds) and withheld_from && :memberIds
    ), ended as (
        update conversations set pair = null, guest_blocked_at = null
        where id in (select conversation_id from gone) and pair is not null
    )
    select distinct member_id from gone where role = 'user'`;

const ERASE = `
    with erased as (delete from messages where sender_id = any(?) returning conversation_id, seq)
    update conversations set erasures = erasures + 1, erased_seq = greatest(erased_seq, highest.seq)
    from (select conversation_id, max(seq) as seq from erased group by conversation_id) as highest
    where id = conversation_id`;

// An ended thread stays with its last member, unless they have nothing in it to read.
const RECOUNT = `
    with counted as (
        update conversation_members as own set (last_seq, last_message_at, unread_count) = (
            select coalesce(max(seq), 0), case when bool_or(sender_role <> 'system') then max(sent_at) end,
                count(*) filter (where seq > own.read_seq and ${IS_FROM_OTHERS})
            from messages where conversation_id = own.conversation_id and ${IS_SHOWN})
        where conversation_id = any(:threadIds)
        returning conversation_id, member_id, role, last_seq
    ), deleted as (
        delete from conversations where id = any(:threadIds) and kind <> 'group' and pair is null
            and id not in (select conversation_id from counted where last_seq > 0)
    )
    select distinct member_id from counted where role = 'user'`;

/** Runs a statement that selects the people whose threads it changed, and notifies their apps. */
export async function changeThreads(trx: Knex, statement: string, values: Knex.ValueDict): Promise<void> {
    const {rows} = await trx.raw<RawResult<{memberId: string}>>(statement, values);
    const userIds = rows.map(({memberId}) => memberId);
    if (userIds.length > 0) {
        await announceChange(trx, userIds, 'conversations');
    }
}

export function recount(trx: Knex, threadIds: string[]): Promise<void> {
    return changeThreads(trx, RECOUNT, {threadIds});
}

/** The threads must be locked, so that no message that is being stored reaches someone who has left. */
export function removeMembers(trx: Knex, threadIds: string[], memberIds: string[]): Promise<void> {
    return changeThreads(trx, REMOVE, {threadIds, memberIds});
}

/** Removes these members from every thread, with their messages and the system lines about them. */
export async function eraseMembers(trx: Knex, memberIds: string[]): Promise<void> {
    const threadIds = await lockThreadsIn(trx, THREADS_WITH_TRACES, {memberIds});
    if (threadIds.length > 0) {
        await trx.raw(ERASE, [memberIds]);
        await removeMembers(trx, threadIds, memberIds);
        await recount(trx, threadIds);
    }
}

/** Guests wrote to this owner, so the next one starts with an empty inbox and no blocks. */
export async function leaveAsOwner(trx: Knex, placeId: string): Promise<void> {
    const threadIds = await lockThreadsIn(trx, MEMBERS_THREADS, {memberIds: [placeId]});
    await removeMembers(trx, threadIds, [placeId]);
    await recount(trx, threadIds);
}
