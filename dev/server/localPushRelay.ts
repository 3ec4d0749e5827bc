import {remove} from 'es-toolkit';
import type {Push, PushRelay} from '../../server/src/adapters/push';

export interface LocalPushRelay extends PushRelay {
    /** Hands over the pushes that are waiting for that phone. */
    collect(token: string): Push[];
}

export function createLocalPushRelay(): LocalPushRelay {
    const waiting: Push[] = [];
    return {
        async send(push) {
            waiting.push(push);
            return 'sent';
        },
        collect: token => remove(waiting, push => push.token === token),
    };
}
