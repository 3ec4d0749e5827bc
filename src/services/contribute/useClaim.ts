import type {InputOf} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {isRefusal} from '../api/errors';
import {invalidate} from '../api/keys';
import {useServices} from '../useServices';

/** One's own pending claim is no obstacle: it means that this one arrived before, and its reply was lost. */
export function useClaim() {
    const {api, queries} = useServices();
    const isPending = async (id: string) => (await api.call('getClaimStanding', {id})).standing === 'yourClaimPending';
    return useMutation({
        async mutationFn(claim: InputOf<'claimRestaurant'>) {
            await api.call('claimRestaurant', claim).catch(async error => {
                if (!(isRefusal(error, 'CONFLICT') && (await isPending(claim.id)))) {
                    throw error;
                }
            });
            void invalidate(queries, 'getClaimStanding');
        },
    });
}
