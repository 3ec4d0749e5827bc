import {SIGN_IN_PROVIDERS, type ServiceDetails} from '@sevenish/contract';
import type {Context} from '../../context';
import {operatorOf} from '../legal/operator';

export async function describeService(context: Context): Promise<ServiceDetails> {
    return {
        providers: SIGN_IN_PROVIDERS.filter(name => name === 'email' || context.identityProviders?.[name]),
        operator: operatorOf(context),
    };
}
