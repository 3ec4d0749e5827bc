import {Refusal, type OutputOf} from '@sevenish/contract';
import type {Context} from '../context';
import {bus} from '../realtime/events';

/** When the pool is full, uses the event listener's state instead, so that the check never waits for a connection. */
async function databaseAnswers(context: Context): Promise<boolean> {
    const {pool} = context.db.client;
    if (pool.numUsed() + pool.numPendingAcquires() >= pool.max) {
        return bus(context).isListening();
    }
    return context.db.raw('select 1').then(
        () => true,
        () => false,
    );
}

export async function checkHealth(context: Context): Promise<OutputOf<'checkHealth'>> {
    if (!(await databaseAnswers(context))) {
        throw new Refusal('UNAVAILABLE', 'The database is not answering.');
    }
    return {status: 'ok'};
}
