import {randomUUID} from 'node:crypto';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {storeDrafts} from '../sending/sendingService';
import {lockThreads} from '../threads/threadQueries';
import type {GroupMember} from './groupQueries';

interface Line {
    /** It never holds a name, which would outlive its bearer's account. */
    text: string;
    /** Their first name is put before the text, and whoever has blocked them doesn't get the line. */
    about?: GroupMember;
}

/** Tells a group what changed, when `trx` commits. A hidden group gets no line, and a deleted account has none. */
export async function writeLine(
    context: Context,
    trx: Knex,
    conversationId: string,
    {text, about}: Line,
): Promise<void> {
    await lockThreads(trx, [conversationId]);
    await storeDrafts(context, trx, [
        {
            conversationId,
            clientId: randomUUID(),
            body: text,
            senderRole: 'system',
            senderId: about?.id ?? null,
            guestName: about?.guestName,
        },
    ]);
}
