import {Refusal, type OutputOf} from '@sevenish/contract';
import type {Context} from '../context';

export async function checkHealth({db}: Context): Promise<OutputOf<'checkHealth'>> {
    await db.raw('select 1').catch(() => {
        throw new Refusal('UNAVAILABLE', 'The database is not answering.');
    });
    return {status: 'ok'};
}
