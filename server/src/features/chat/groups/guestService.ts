import {lineOf, senderLabel, type Message, type OutgoingMessage, type Page, type Paging} from '@sevenish/contract';
import {pick} from 'es-toolkit';
import type {Context} from '../../../platform/context';
import {defineLimit} from '../../../platform/rateLimit';
import {sendMessage} from '../sending/sendingService';
import {findMembership} from '../threads/membershipQueries';
import {readHistory} from '../threads/messageQueries';

/** A guest learns first names, and nobody's id. */
export interface GuestViewMessage extends Pick<Message, 'seq' | 'body' | 'place' | 'removed' | 'sentAt'> {
    mine: boolean;
    sender: string;
    /** To be shown in place of a bubble. */
    line: string | undefined;
}

const limitMessages = defineLimit({
    name: 'guest message',
    times: 30,
    perSeconds: 60,
    message: 'That’s too many messages at once. Try again in a minute.',
});

/** The newest first. Undefined for a guest who hasn't been let in. The caller has checked who they are. */
export async function readGroupAsGuest(
    context: Context,
    {conversationId, guestId, ...paging}: {conversationId: string; guestId: string} & Paging,
): Promise<Page<GuestViewMessage> | undefined> {
    const own = await findMembership(context, {id: conversationId, memberId: guestId});
    if (own?.role !== 'guest') {
        return undefined;
    }
    const page = await readHistory(context, own, paging);
    return {
        ...page,
        items: page.items.map(message => ({
            ...pick(message, ['seq', 'body', 'place', 'removed', 'sentAt']),
            mine: message.senderId === guestId,
            sender: senderLabel(message),
            line: lineOf(message),
        })),
    };
}

export async function sendAsGuest(context: Context, guestId: string, message: OutgoingMessage): Promise<void> {
    await limitMessages(context, guestId);
    await sendMessage(context, {...message, senderId: guestId, senderRole: 'guest'});
}
