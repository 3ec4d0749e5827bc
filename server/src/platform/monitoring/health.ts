import {Refusal} from '@sevenish/contract';
import type {Feature} from '../feature';

export const health: Feature = {
    handlers: {
        async checkHealth({db}) {
            await db.raw('select 1').catch(() => {
                throw new Refusal('UNAVAILABLE', 'The database is not answering.');
            });
            return {status: 'ok'};
        },
    },
};
