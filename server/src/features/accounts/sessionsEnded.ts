import {chunk} from 'es-toolkit';
import type {Knex} from 'knex';
import {defineTopic} from '../../runtime/bus';

const IDS_PER_NOTICE = 150;

export const sessionsEnded = defineTopic<{sessionIds: string[]}>('sessionsEnded');

/** Refresh tokens, push tokens and socket tickets go with their sessions. */
export async function endSessions(
    trx: Knex.Transaction,
    which: {id: string} | {userId: string} | Knex.QueryCallback,
): Promise<void> {
    const ended: {id: string}[] = await trx('sessions').where(which).delete('id');
    for (const some of chunk(ended, IDS_PER_NOTICE)) {
        await sessionsEnded.publish(trx, {sessionIds: some.map(({id}) => id)});
    }
}
