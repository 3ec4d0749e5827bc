import {randomUUID} from 'node:crypto';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {storeDrafts} from '../sending/sendingService';
import {lockThreads} from '../threads/threadQueries';
import type {GroupMember} from './groupQueries';

interface Line {
    /** Must not contain a name, which would outlive that person's account. */
    text: string;
    /** This member's first name is put before the text. Anyone who has blocked them doesn't get the line. */
    about?: GroupMember;
}

/** Adds a system line to a group when `trx` commits. None is written in a hidden group or about a deleted account. */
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
