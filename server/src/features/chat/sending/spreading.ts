import type {PlaceCard} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {deliver, type Delivery} from '../../../platform/realtime/deliveries';
import {queuePushes} from '../../notifications';
import {remindOwnerLater} from '../inbox/ownerReminder';
import type {MessageRow} from '../tables';
import {toMessage, type NamedMessage} from '../threads/messageQueries';
import {messageNotice} from './messagePushes';
import type {Draft, DraftFacts} from './sendingQueries';

export type Cards = Map<string, PlaceCard>;

export interface Accepted {
    draft: Draft;
    facts: DraftFacts;
    row: MessageRow & NamedMessage;
}

function deliveriesOf({draft, facts, row}: Accepted, cards: Cards): Delivery[] {
    const {title, link, memberRole, mutedIds} = facts;
    const frame = {
        type: 'message' as const,
        senderName: (row.senderRole === 'system' ? title : row.senderName)!,
        group: title && link ? {title, link} : undefined,
        ...toMessage(row, facts, cards),
    };
    const listenerIds = facts.listenerIds ?? [];
    const userIds = memberRole === 'user' ? [...listenerIds, row.senderId!] : listenerIds;
    const aloud = {userIds, exceptSocketId: draft.socketId, frame};
    return mutedIds ? [aloud, {userIds: mutedIds, frame: {...frame, muted: true}}] : [aloud];
}

function pushesOf({facts, row: {senderRole, senderId}}: Accepted) {
    if (senderRole === 'system' || !facts.listenerIds) {
        return [];
    }
    const notice = messageNotice(facts);
    const from = senderRole === 'user' ? [senderId!] : [];
    return facts.listenerIds.map(userId => ({userId, notice, from}));
}

/** Delivers these messages when `trx` commits: by a socket frame, by a push, or by mail to a place's owner. */
export async function spread(context: Context, trx: Knex, accepted: Accepted[], cards: Cards): Promise<void> {
    await deliver(
        trx,
        accepted.flatMap(each => deliveriesOf(each, cards)),
    );
    await queuePushes(context, trx, accepted.flatMap(pushesOf));
    const firstUnread = accepted.filter(({facts}) => facts.isFirstForPlace);
    for (const conversationId of new Set(firstUnread.map(({row}) => row.conversationId))) {
        await remindOwnerLater(context, trx, conversationId);
    }
}
