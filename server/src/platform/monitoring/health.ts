import {Refusal, type OutputOf} from '@sevenish/contract';
import type {Context} from '../context';
import {bus} from '../realtime/events';

/** While every pooled connection is taken, the one that listens for events tells, so that the check waits for nobody. */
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
