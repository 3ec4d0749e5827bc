import {randomUUID} from 'node:crypto';
import {Refusal, type Ack, type PlaceCard} from '@sevenish/contract';
import {compact, zip} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {deliver} from '../../../platform/realtime/deliveries';
import {queuePushes} from '../../notifications';
import {placeNotFound} from '../../places';
import {remindOwnerLater} from '../inbox/ownerReminder';
import type {MessageRow} from '../tables';
import {placeCardsFor, toMessage} from '../threads/messageQueries';
import {isClosed, placeTakesNoMessages, threadEnded, threadNotFound} from '../threads/sideQueries';
import {messageNotice} from './messagePushes';
import {
    inBatchTransaction,
    insertMessages,
    lockFreeThreads,
    lockThreads,
    readFacts,
    type Draft,
    type DraftFacts,
} from './sendingQueries';

type Cards = Map<string, PlaceCard>;
type Answer = Ack | Refusal;

interface Accepted {
    draft: Draft;
    facts: DraftFacts;
    row: MessageRow;
    /** Null when the message is for a place, or is withheld. */
    recipientId: string | null;
}

const keyOf = ({senderId, clientId}: Draft) => senderId + clientId;
const threadOf = (draft: Draft) => draft.conversationId;
const ackOf = ({clientId, id, seq, sentAt}: Ack): Ack => ({clientId, id, seq, sentAt});

/** A blocked sender is never refused, since that would tell them: the message is withheld. */
function authorise(draft: Draft, facts: DraftFacts, cards: Cards): Refusal | Pick<MessageRow, 'side' | 'withheld'> {
    const {side, leftSide, blockedByA, blockedByB} = facts;
    // A place only ever answers.
    if (!side || side === leftSide || (draft.asPlace && facts.lastSeq === 0)) {
        return threadNotFound();
    }
    if (side === 'a' ? blockedByA : blockedByB) {
        return new Refusal('FORBIDDEN', 'Unblock them to send a message.');
    }
    if (isClosed(facts)) {
        return leftSide ? threadEnded() : placeTakesNoMessages();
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
            userIds: compact([recipientId, !draft.asPlace && draft.senderId]),
            exceptSocketId: draft.socketId,
            frame: {type: 'message', senderName: facts.senderName, ...toMessage(row, facts.restaurantId, cards)},
        })),
    );
    await queuePushes(
        context,
        trx,
        accepted.flatMap(({draft, facts, recipientId: userId}) => {
            const notice = messageNotice(draft.conversationId, facts.senderName);
            return userId ? {userId, notice, from: draft.asPlace ? [] : [draft.senderId]} : [];
        }),
    );
    const firstUnread = accepted.filter(
        ({facts, row}) => facts.restaurantId && row.side === 'a' && !row.withheld && facts.bUnread === 0,
    );
    for (const conversationId of new Set(firstUnread.map(({row}) => row.conversationId))) {
        await remindOwnerLater(context, trx, conversationId);
    }
}

/** The drafts' threads must be locked. */
async function store(context: Context, trx: Knex.Transaction, drafts: Draft[], cards: Cards): Promise<Answer[]> {
    const known = new Map<string, Ack>();
    const lastSeqs = new Map<string, number>();
    const sentAt = context.clock.now().toISOString();
    const accepted: Accepted[] = [];

    const answers = zip(drafts, await readFacts(trx, drafts)).map(([draft, facts]) => {
        const earlier = facts.earlier ?? known.get(keyOf(draft));
        if (earlier) {
            return ackOf(earlier);
        }
        const verdict = authorise(draft, facts, cards);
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
        lastSeqs.set(conversationId, seq);
        known.set(keyOf(draft), row);
        accepted.push({draft, facts, row, recipientId: withheld ? null : facts.otherId});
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
}

/** Stores drafts in their order and in one commit, and answers each. Safe to repeat: a resend gets its first ack. */
export async function sendMessages(context: Context, drafts: Draft[]): Promise<Answer[]> {
    const cards = await placeCardsFor(context, drafts);
    return inBatchTransaction(context.db, async trx => {
        await lockThreads(trx, drafts.map(threadOf));
        return store(context, trx, drafts, cards);
    });
}

/** The same, but it waits for no thread that someone else has locked: those drafts are left without an answer. */
export async function sendUnlessBusy(context: Context, drafts: Draft[]): Promise<(Answer | undefined)[]> {
    const cards = await placeCardsFor(context, drafts);
    return inBatchTransaction(context.db, async trx => {
        const busy = await lockFreeThreads(trx, drafts.map(threadOf));
        const isFree = (draft: Draft) => !busy.has(threadOf(draft));
        const answers = await store(context, trx, drafts.filter(isFree), cards);
        return drafts.map(draft => (isFree(draft) ? answers.shift() : undefined));
    });
}
