import type {User} from '@sevenish/contract';
import {usePendingChanges} from '../api/usePendingChanges';
import {useAccount, useUpdateAccount} from './useAccount';

/** The account as it will be once the changes under way are saved. A switch moves at once, and back if that fails. */
export function useAccountSettings() {
    const account: User = {...useAccount(), ...usePendingChanges('updateAccount')};
    return {account, change: useUpdateAccount().mutate};
}
