import {randomUUID} from 'node:crypto';
import {Refusal, type Ack} from '@sevenish/contract';
import {zip} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {placeNotFound} from '../../places';
import {isClosed, placeTakesNoMessages, threadEnded, threadNotFound} from '../threads/membershipQueries';
import {placeCardsFor} from '../threads/messageQueries';
import {lockThreads} from '../threads/threadQueries';
import {
    inBatchTransaction,
    insertMessages,
    lockFreeThreads,
    readFacts,
    type Draft,
    type DraftFacts,
} from './sendingQueries';
import {spread, type Accepted, type Cards} from './spreading';

type Answer = Ack | Refusal;

const keyOf = ({senderId, clientId}: Draft) => senderId + clientId;
const threadOf = (draft: Draft) => draft.conversationId;
const ackOf = ({clientId, id, seq, sentAt}: Ack): Ack => ({clientId, id, seq, sentAt});

function mayWrite({senderRole = 'user', senderId, guestName}: Draft, facts: DraftFacts): boolean {
    if (senderRole === 'system') {
        return facts.kind === 'group' && Boolean(!senderId || guestName || facts.senderName);
    }
    // A place can reply, but can't start a conversation.
    return facts.memberRole === senderRole && (senderRole !== 'venue' || facts.lastSeq > 0);
}

/** A refusal would reveal the block, so a blocked sender's message is accepted and withheld. */
function refusalOf(draft: Draft, facts: DraftFacts, cards: Cards): Refusal | undefined {
    if (!mayWrite(draft, facts)) {
        return threadNotFound();
    }
    if (facts.blocksSomeone && facts.kind !== 'group') {
        return new Refusal('FORBIDDEN', 'Unblock them to send a message.');
    }
    if (isClosed(facts)) {
        return facts.ended ? threadEnded() : placeTakesNoMessages();
    }
    if (draft.placeId && !cards.has(draft.placeId)) {
        return placeNotFound();
    }
}

/** The drafts' threads must be locked. */
export async function storeDrafts(
    context: Context,
    trx: Knex,
    drafts: Draft[],
    cards: Cards = new Map(),
): Promise<Answer[]> {
    const known = new Map<string, Ack>();
    const lastSeqs = new Map<string, number>();
    const sentAt = context.clock.now().toISOString();
    const accepted: Accepted[] = [];

    const answers = zip(drafts, await readFacts(trx, drafts)).map(([draft, facts]) => {
        const key = keyOf(draft);
        const earlier = facts.earlier ?? known.get(key);
        if (earlier) {
            return ackOf(earlier);
        }
        const refusal = refusalOf(draft, facts, cards);
        if (refusal) {
            return refusal;
        }
        const {conversationId, senderId, senderRole = 'user', clientId, body, placeId = null} = draft;
        const guestName = senderRole === 'guest' ? facts.senderName : (draft.guestName ?? null);
        const seq = (lastSeqs.get(conversationId) ?? facts.lastSeq) + 1;
        const row = {
            id: randomUUID(),
            conversationId,
            seq,
            senderId,
            senderRole,
            senderName: guestName ?? facts.senderName,
            guestName,
            clientId,
            body,
            placeId,
            withheldFrom: facts.withheldFrom,
            removed: false,
            sentAt,
            readAt: null,
        };
        lastSeqs.set(conversationId, seq);
        known.set(key, row);
        accepted.push({draft, facts, row});
        return ackOf(row);
    });

    if (accepted.length > 0) {
        await insertMessages(
            trx,
            accepted.map(({row}) => row),
            sentAt,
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
        return storeDrafts(context, trx, drafts, cards);
    });
}

/** For a web form. One that is submitted twice with the same `clientId` sends one message. */
export async function sendMessage(context: Context, draft: Draft): Promise<void> {
    const [answer] = await sendMessages(context, [draft]);
    if (answer instanceof Refusal) {
        throw answer;
    }
}

/** As `sendMessages`, but it waits for no thread that someone else has locked: those drafts get no answer. */
export async function sendUnlessBusy(context: Context, drafts: Draft[]): Promise<(Answer | undefined)[]> {
    const cards = await placeCardsFor(context, drafts);
    return inBatchTransaction(context.db, async trx => {
        const busy = await lockFreeThreads(trx, drafts.map(threadOf));
        const isFree = (draft: Draft) => !busy.has(threadOf(draft));
        const answers = await storeDrafts(context, trx, drafts.filter(isFree), cards);
        return drafts.map(draft => (isFree(draft) ? answers.shift() : undefined));
    });
}
