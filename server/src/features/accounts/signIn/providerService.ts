import {SIGN_IN_PROVIDERS, type ServiceDetails} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {operatorOf} from '../../../platform/operator';

export async function describeService(context: Context): Promise<ServiceDetails> {
    return {
        providers: SIGN_IN_PROVIDERS.filter(name => name === 'email' || context.identityProviders?.[name]),
        operator: operatorOf(context),
    };
}
