import type {InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../../platform/context';
import type {RawResult} from '../../../platform/database/types';
import {defineLimit} from '../../../platform/rateLimit';
import {deliver} from '../../../platform/realtime/deliveries';
import {requireMembership, type MembershipKey} from './membershipQueries';
import {IS_FROM_OTHERS, IS_SHOWN} from './messageQueries';
import {lockThreads} from './threadQueries';

const limitMarks = defineLimit({
    name: 'mark read',
    times: 600,
    perSeconds: 60,
    message: 'That’s too many conversations at once. Try again in a minute.',
});

// Withheld messages are stamped too: a run left unread would show their sender that there had been a block.
const MARK_READ = `
    with stamped as (
        update messages set read_at = :now from conversation_members as own
        where :withReceipt and own.conversation_id = :id and own.member_id = :memberId
            and messages.conversation_id = :id and seq > :earlierSeq and seq <= :readSeq and ${IS_FROM_OTHERS}
    )
    update conversation_members as own set read_seq = :readSeq, unread_count = (
        select count(*) from messages where conversation_id = :id and seq > :readSeq and ${IS_SHOWN} and ${IS_FROM_OTHERS})
    where conversation_id = :id and member_id = :memberId returning unread_count`;

/** A group has no receipts: nobody learns how far another has read. */
export async function markRead({db, clock}: Context, {id, memberId}: MembershipKey, seq: number): Promise<void> {
    await db.transaction(async trx => {
        await lockThreads(trx, [id]);
        const own = await requireMembership(trx, {id, memberId});
        const readSeq = Math.min(seq, own.lastSeq);
        if (readSeq <= own.readSeq) {
            return;
        }
        const {rows} = await trx.raw<RawResult<{unreadCount: number}>>(MARK_READ, {
            id,
            memberId,
            readSeq,
            earlierSeq: own.readSeq,
            withReceipt: own.kind !== 'group',
            now: clock.now(),
        });
        const senderIds = own.otherId && !own.blockedByOther ? [own.otherId] : [];
        await deliver(trx, [
            {userIds: [memberId], frame: {type: 'read', conversationId: id, unreadCount: rows[0]!.unreadCount}},
            {userIds: senderIds, frame: {type: 'receipt', conversationId: id, readSeq}},
        ]);
    });
}

export async function markConversationRead(
    context: Context,
    actor: Actor,
    {id, seq}: InputOf<'markConversationRead'>,
): Promise<void> {
    await limitMarks(context, actor.id);
    await markRead(context, await requireMembership(context.db, {id, memberId: actor.id}), seq);
}
