import {asyncNoop} from 'es-toolkit';
import {errors, type Adapter, type AdapterPayload} from 'oidc-provider';
import type {Context} from '../../../platform/context';
import {recordsOf} from '../signIn/recordQueries';

const keepsNothing: Adapter = {
    upsert: asyncNoop,
    find: asyncNoop,
    findByUid: asyncNoop,
    findByUserCode: asyncNoop,
    consume: asyncNoop,
    destroy: asyncNoop,
    revokeByGrantId: asyncNoop,
};

/**
 * A browser session is never kept, or the next person on that phone would be signed in as the last.
 * Nor is the issuer's own access token, which nothing accepts.
 */
export function issuerAdapter(context: Context, kind: string): Adapter {
    if (kind === 'Session' || kind === 'AccessToken') {
        return keepsNothing;
    }
    const records = recordsOf<AdapterPayload>(context, kind);
    return {
        ...keepsNothing,
        ...records,
        async consume(id) {
            if (!(await records.consume(id))) {
                throw new errors.InvalidGrant('already consumed');
            }
        },
    };
}
