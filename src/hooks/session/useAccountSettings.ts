import type {User} from '@sevenish/contract';
import {useMutationState} from '@tanstack/react-query';
import {useAccount, useUpdateAccount} from './useAccount';

/** The account as it will be once the changes under way are saved. A switch moves at once, and back if that fails. */
export function useAccountSettings() {
    const changes = useMutationState({
        filters: {mutationKey: ['updateAccount'], status: 'pending'},
        select: mutation => mutation.state.variables,
    });
    const account: User = Object.assign({}, useAccount(), ...changes);
    return {account, change: useUpdateAccount().mutate};
}
