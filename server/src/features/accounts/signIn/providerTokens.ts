import type {SignInProvider} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {unseal} from '../../../platform/crypto/sealing';
import {enqueue, type Job} from '../../../platform/jobs/queue';

export interface ProviderToken {
    provider: SignInProvider;
    sealedRefreshToken: string | null;
}

export const revokeProviderToken: Job<{provider: SignInProvider; sealedRefreshToken: string}> = {
    name: 'revoke_provider_token',
    lane: 'apple',
    async run(context, {provider, sealedRefreshToken}) {
        await context.identityProviders?.[provider]?.revoke?.(await unseal(context, sealedRefreshToken));
    },
};

/** Takes Sevenish off the person's list of apps at Apple, once `trx` commits. */
export async function revokeProviderTokens(context: Context, trx: Knex, tokens: ProviderToken[]): Promise<void> {
    for (const {provider, sealedRefreshToken} of tokens) {
        if (sealedRefreshToken) {
            await enqueue(context, trx, revokeProviderToken, {provider, sealedRefreshToken});
        }
    }
}
