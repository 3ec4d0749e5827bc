import type {RawResult} from '../../platform/database/types';
import type {PlaceData} from '../../platform/feature';
import {changeThreads, MEMBERS_THREADS, recount} from './threads/leavingQueries';
import {LAST_SEQ} from './threads/membershipQueries';
import {lockThreadsIn} from './threads/threadQueries';

const MOVED_PAIR =
    '(select array_agg(member order by member) from unnest(array_replace(gone.pair, :goneId, :keptId)) as member)';

// A diner who wrote to both places is left with one thread, which ends with the other's messages.
const JOIN_TWINS = `
    with twins as (
        select gone.id as gone_id, thread.id as kept_id, gone.guest_blocked_at as blocked_at, ${LAST_SEQ} as last_seq
        from conversations as gone join conversations as thread on thread.pair = ${MOVED_PAIR}
        where gone.restaurant_id = :goneId
    ), moved as (
        update messages set conversation_id = kept_id, seq = seq + last_seq from twins where conversation_id = gone_id
    ), caught_up as (
        update conversation_members as own set read_seq = was.read_seq + twins.last_seq
        from twins, conversation_members as was
        where own.conversation_id = kept_id and was.conversation_id = gone_id
            and was.role = own.role and own.unread_count = 0
    ), deleted as (
        delete from conversations using twins where id = gone_id
    )
    update conversations set guest_blocked_at = coalesce(guest_blocked_at, blocked_at)
    from twins where id = kept_id returning id`;

const MOVE = `
    with threads as (
        update conversations as gone set restaurant_id = :keptId, pair = ${MOVED_PAIR} where restaurant_id = :goneId
    ), members as (
        update conversation_members set member_id = :keptId where member_id = :goneId
    ), withheld as (
        update messages set withheld_from = array_replace(withheld_from, :goneId, :keptId)
        where conversation_id = any(:threadIds) and :goneId = any(withheld_from)
    )
    select distinct member_id from conversation_members where conversation_id = any(:threadIds) and role = 'user'`;

export const placeData: PlaceData = {
    tables: ['conversations', 'messages'],

    async merge(_context, trx, {keptId, goneId}) {
        const threadIds = await lockThreadsIn(trx, MEMBERS_THREADS, {memberIds: [keptId, goneId]});
        const {rows: joined} = await trx.raw<RawResult<{id: string}>>(JOIN_TWINS, {keptId, goneId});
        await changeThreads(trx, MOVE, {keptId, goneId, threadIds});
        await recount(
            trx,
            joined.map(({id}) => id),
        );
        await trx('messages').where({placeId: goneId}).update({placeId: keptId});
    },
};
