import type {Knex} from 'knex';
import {blockExists} from '../../friends';
import {recount, removeMembers} from '../threads/leavingQueries';
import type {MembershipKey} from '../threads/membershipQueries';
import {lockThreads} from '../threads/threadQueries';

// The person saw the earlier messages as a guest, so none of them counts as unread.
const EXTEND_HISTORY = `
    with earlier as (
        select guest.since_seq as after, own.since_seq as until
        from conversation_members as guest join conversation_members as own using (conversation_id)
        where conversation_id = :id and guest.member_id = :guestId and own.member_id = :userId
            and guest.since_seq < own.since_seq
    ), withheld as (
        update messages set withheld_from = array_append(withheld_from, :userId) from earlier
        where conversation_id = :id and seq > after and seq <= until
            and (:guestId = any(withheld_from) or ${blockExists(':userId', 'messages.sender_id')})
    )
    update conversation_members set since_seq = after, read_seq = greatest(read_seq, until) from earlier
    where conversation_id = :id and member_id = :userId`;

// Counts as an erasure, so that phones drop their cached messages, which carry the guest's name.
const SIGN_AGAIN = `
    with signed as (
        update messages set sender_id = :userId, guest_name = null, client_id = id,
            sender_role = case sender_role when 'guest' then 'user' else sender_role end
        where conversation_id = :id and sender_id = :guestId
    )
    update conversations set erasures = erasures + 1 where id = :id`;

const CARRY_BLOCKS = `
    update conversation_members as own set blocked_guest_ids = array_remove(
        array_replace(own.blocked_guest_ids, :guestId, :userId)
            || case when own.member_id = :userId then guest.blocked_guest_ids end,
        own.member_id)
    from conversation_members as guest
    where own.conversation_id = :id and guest.conversation_id = :id and guest.member_id = :guestId`;

/** Gives a person in the group all that a guest wrote and could read there, and removes the guest. */
export async function passGuestToMember(trx: Knex, ids: {id: string; guestId: string; userId: string}): Promise<void> {
    await lockThreads(trx, [ids.id]);
    await trx.raw(EXTEND_HISTORY, ids);
    await trx.raw(SIGN_AGAIN, ids);
    await trx.raw(CARRY_BLOCKS, ids);
    await removeMembers(trx, [ids.id], [ids.guestId]);
    await recount(trx, [ids.id]);
}

/** A guest exists in one group only, so that is where a block on them, or by them, is kept. */
export async function storeGroupBlock(
    trx: Knex,
    {id, memberId}: MembershipKey,
    otherId: string,
    blocked: boolean,
): Promise<void> {
    // So that no message that is being stored can land after the block.
    await lockThreads(trx, [id]);
    const ids = trx.raw('array_remove(blocked_guest_ids, ?) || ?::uuid[]', [otherId, blocked ? [otherId] : []]);
    await trx('conversationMembers').where({conversationId: id, memberId}).update({blockedGuestIds: ids});
}

/** Lifts a block that began while one of these two people was a guest. */
export async function liftCarriedBlock(trx: Knex, blockerId: string, blockedId: string): Promise<void> {
    await trx('conversationMembers')
        .where({memberId: blockerId})
        .whereRaw('? = any(blocked_guest_ids)', [blockedId])
        .update({blockedGuestIds: trx.raw('array_remove(blocked_guest_ids, ?)', [blockedId])});
}
