import {CLOSE_CODES, Refusal, type OutgoingMessage} from '@sevenish/contract';
import {retry, zip} from 'es-toolkit';
import pg from 'pg';
import {perServer} from '../../../context';
import {sendMessages} from '../sending';
import {createBatcher} from './batcher';
import type {Connection} from './Connection';

const MESSAGES_PER_COMMIT = 500;
const MAX_WAITING = 10_000;
// A race with another server, such as a deadlock, fails a whole batch and is over by the next try.
const ON_A_RACE = {retries: 2, shouldRetry: (error: unknown) => error instanceof pg.DatabaseError};

interface Waiting {
    connection: Connection;
    message: OutgoingMessage;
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
        const drafts = batch.map(({connection, message}) => ({
            ...message,
            senderId: connection.actor.id,
            socketId: connection.id,
        }));
        try {
            const answers = await retry(() => sendMessages(context, drafts), ON_A_RACE);
            for (const [{connection, message}, answer] of zip(batch, answers)) {
                if (answer instanceof Refusal) {
                    connection.refuse(answer, message.clientId);
                } else {
                    connection.send({type: 'ack', ...answer});
                }
            }
        } catch (err) {
            context.log.warn({err}, 'Could not store messages');
            new Set(batch.map(({connection}) => connection)).forEach(turnAway);
        }
    }

    const batcher = createBatcher(MESSAGES_PER_COMMIT, commit);
    return {
        add(connection: Connection, message: OutgoingMessage): void {
            if (batcher.waiting() >= MAX_WAITING) {
                turnAway(connection);
            } else if (!finishing) {
                batcher.add({connection, message});
            }
        },
        /** Takes no more, and answers those that wait. */
        finish(): Promise<void> {
            finishing = true;
            return batcher.drained();
        },
    };
});
