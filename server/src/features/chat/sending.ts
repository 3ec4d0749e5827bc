import {randomUUID} from 'node:crypto';
import {Refusal, type Ack, type PlaceCard} from '@sevenish/contract';
import {compact, zip} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../context';
import {deliver} from '../notifications/deliveries';
import {queuePushes} from '../notifications/pushes';
import {placeNotFound} from '../restaurants/restaurants';
import {messagePush} from './messagePushes';
import {placeCardsFor, toMessage, type MessageRow} from './messages';
import {findEarlier, insertMessages, lockThreads, readFacts, type Draft, type DraftFacts} from './sendingQueries';
import {isClosed, threadNotFound} from './sides';
import {remindVenueLater} from './venueReminder';

type Cards = Map<string, PlaceCard>;

interface Accepted {
    draft: Draft;
    facts: DraftFacts;
    row: MessageRow;
    /** Null when the message is for a venue, or is withheld. */
    recipientId: string | null;
}

const keyOf = ({senderId, clientId}: Pick<Draft, 'senderId' | 'clientId'>) => senderId + clientId;
const ackOf = ({clientId, id, seq, sentAt}: Ack): Ack => ({clientId, id, seq, sentAt});

/** A blocked sender is never refused, since that would tell them: the message is withheld. */
function judge(draft: Draft, facts: DraftFacts, cards: Cards): Refusal | Pick<MessageRow, 'side' | 'withheld'> {
    const {side, blockedByA, blockedByB} = facts;
    // A venue only ever answers.
    if (!side || (draft.asVenue && facts.lastSeq === 0)) {
        return threadNotFound();
    }
    if (side === 'a' ? blockedByA : blockedByB) {
        return new Refusal('FORBIDDEN', 'Unblock them to send a message.');
    }
    if (isClosed(facts)) {
        return new Refusal('TIER_REQUIRED', 'This place no longer takes messages.');
    }
    if (draft.placeId && !cards.has(draft.placeId)) {
        return placeNotFound();
    }
    return {side, withheld: blockedByA || blockedByB};
}

async function spread(context: Context, trx: Knex.Transaction, accepted: Accepted[], cards: Cards): Promise<void> {
    await deliver(
        trx,
        accepted.map(({draft, facts, row, recipientId}) => ({
            userIds: compact([recipientId, !draft.asVenue && draft.senderId]),
            exceptSocketId: draft.socketId,
            frame: {type: 'message', senderName: facts.senderName, ...toMessage(row, facts.restaurantId, cards)},
        })),
    );
    await queuePushes(
        context,
        trx,
        accepted.flatMap(({facts, row, recipientId}) =>
            recipientId ? messagePush(recipientId, row.conversationId, facts.senderName) : [],
        ),
    );
    const firstUnread = accepted.filter(
        ({facts, row}) => facts.restaurantId && row.side === 'a' && facts.bUnread === 0,
    );
    for (const conversationId of new Set(firstUnread.map(({row}) => row.conversationId))) {
        await remindVenueLater(context, trx, conversationId);
    }
}

/** Stores drafts in their order and in one commit, and answers each. Safe to repeat: a resend gets its first ack. */
export async function sendMessages(context: Context, drafts: Draft[]): Promise<(Ack | Refusal)[]> {
    const cards = await placeCardsFor(context, drafts);
    return context.db.transaction(async trx => {
        await lockThreads(
            trx,
            drafts.map(draft => draft.conversationId),
        );
        const known = new Map((await findEarlier(trx, drafts)).map(message => [keyOf(message), message]));
        const lastSeqs = new Map<string, number>();
        const sentAt = context.clock.now().toISOString();
        const accepted: Accepted[] = [];

        const answers = zip(drafts, await readFacts(trx, drafts)).map(([draft, facts]) => {
            const earlier = known.get(keyOf(draft));
            if (earlier) {
                return ackOf(earlier);
            }
            const verdict = judge(draft, facts, cards);
            if (verdict instanceof Refusal) {
                return verdict;
            }
            const {side, withheld} = verdict;
            const {conversationId, senderId, clientId, body, placeId = null} = draft;
            const seq = (lastSeqs.get(conversationId) ?? facts.lastSeq) + 1;
            const row = {
                id: randomUUID(),
                conversationId,
                seq,
                side,
                senderId,
                clientId,
                body,
                placeId,
                withheld,
                removed: false,
                sentAt,
                readAt: null,
            };
            const otherId = side === 'a' ? facts.memberB : facts.memberA;
            lastSeqs.set(conversationId, seq);
            known.set(keyOf(draft), row);
            accepted.push({draft, facts, row, recipientId: withheld ? null : otherId});
            return ackOf(row);
        });

        if (accepted.length > 0) {
            await insertMessages(
                trx,
                accepted.map(({row}) => row),
            );
            await spread(context, trx, accepted, cards);
        }
        return answers;
    });
}
