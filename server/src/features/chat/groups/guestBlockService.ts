import {Refusal, senderLabel, type Message, type Page} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {limitChanges} from '../../friends';
import {requireMembership, type MembershipKey} from '../threads/membershipQueries';
import {messagesByReader, readHistory} from '../threads/messageQueries';
import {storeGroupBlock} from './guestQueries';

/** A guest knows nobody's id, so they identify a person by one of that person's messages. */
export interface OthersMessage extends Pick<Message, 'id' | 'body' | 'removed'> {
    sender: string;
    senderBlocked: boolean;
}

/** What others wrote that the guest can read, the newest first. The caller has checked who they are. */
export async function readOthersAsGuest(
    context: Context,
    key: MembershipKey,
    cursor?: string,
): Promise<Page<OthersMessage>> {
    const {db} = context;
    const page = await readHistory(context, await requireMembership(db, key), {cursor});
    const own = await db('conversationMembers').where({conversationId: key.id, memberId: key.memberId}).first();
    const items = page.items
        .filter(({senderId, senderRole}) => senderRole !== 'system' && senderId !== key.memberId)
        .map(message => ({
            id: message.id,
            body: message.body,
            removed: message.removed,
            sender: senderLabel(message),
            senderBlocked: own?.blockedGuestIds?.includes(message.senderId) ?? false,
        }));
    return {...page, items};
}

export async function blockSenderAsGuest(
    context: Context,
    key: MembershipKey,
    messageId: string,
    blocked: boolean,
): Promise<void> {
    await limitChanges(context, key.memberId);
    await context.db.transaction(async trx => {
        const message: Pick<Message, 'senderId'> | undefined = await messagesByReader(trx)
            .where({'messages.id': messageId, 'own.memberId': key.memberId})
            .whereNot({senderRole: 'system'})
            .whereNot({senderId: key.memberId})
            .first('senderId');
        if (!message) {
            throw new Refusal('NOT_FOUND', 'This message is no longer in the chat.');
        }
        await storeGroupBlock(trx, key, message.senderId, blocked);
    });
}
