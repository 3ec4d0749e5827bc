import {CLOSE_CODES, Refusal, type OutgoingMessage} from '@sevenish/contract';
import {retry, zip} from 'es-toolkit';
import pg from 'pg';
import {perServer} from '../../../platform/context';
import {createBatcher} from '../../../platform/realtime/batcher';
import type {Connection} from '../../../platform/realtime/socket/Connection';
import type {Draft} from './sendingQueries';
import {sendMessages, sendUnlessBusy} from './sendingService';

const MESSAGES_PER_COMMIT = 250;
// With fewer waiting, a second transaction would cost more than it saves.
const MIN_FOR_SECOND_COMMIT = 250;
const MAX_WAITING = 10_000;
// Two servers' large batches nearly always share a thread, and would take turns if each waited for all of its own.
// So a message whose thread is busy is put off until the next batch, though only this often.
const MAX_PUT_OFF = 4;
// A race with another server, such as a deadlock, fails a whole batch and is over by the next try.
const ON_A_RACE = {retries: 2, shouldRetry: (error: unknown) => error instanceof pg.DatabaseError};

interface Waiting {
    connection: Connection;
    draft: Draft;
    timesPutOff: number;
}

/** Commits the messages of all sockets together, since a commit costs far more than a row. */
export const messageQueue = perServer(context => {
    // Once one of a socket's messages is turned away, storing a later one would put them out of order.
    const turnedAway = new WeakSet<Connection>();
    let finishing = false;

    function turnAway(connection: Connection): void {
        turnedAway.add(connection);
        connection.close(CLOSE_CODES.tryLater);
    }

    async function commit(waiting: Waiting[]): Promise<void> {
        const batch = waiting.filter(({connection}) => !turnedAway.has(connection));
        const drafts = batch.map(({draft}) => draft);
        const send = batch.some(({timesPutOff}) => timesPutOff === MAX_PUT_OFF) ? sendMessages : sendUnlessBusy;
        try {
            const answers = await retry(() => send(context, drafts), ON_A_RACE);
            const putOff: Waiting[] = [];
            for (const [{connection, draft, timesPutOff}, answer] of zip(batch, answers)) {
                if (!answer) {
                    putOff.push({connection, draft, timesPutOff: timesPutOff + 1});
                } else if (answer instanceof Refusal) {
                    connection.refuse(answer, draft.clientId);
                } else {
                    connection.send({type: 'ack', ...answer});
                }
            }
            batcher.putBack(putOff);
        } catch (err) {
            context.log.warn({err}, 'Could not store messages');
            new Set(batch.map(({connection}) => connection)).forEach(turnAway);
        }
    }

    const batcher = createBatcher(MESSAGES_PER_COMMIT, commit, {
        minWaiting: MIN_FOR_SECOND_COMMIT,
        keyOf: ({draft}) => draft.conversationId,
    });
    return {
        add(connection: Connection, message: OutgoingMessage): void {
            if (batcher.waiting() >= MAX_WAITING) {
                turnAway(connection);
            } else if (!finishing) {
                const draft = {senderId: connection.actor.id, socketId: connection.id, ...message};
                batcher.add({connection, draft, timesPutOff: 0});
            }
        },
        /** Stops taking messages, and resolves once the waiting ones are answered. */
        finish(): Promise<void> {
            finishing = true;
            return batcher.drained();
        },
    };
});
