import {useApiMutation} from '../api/useApiMutation';
import {useServices} from '../useServices';

/** Finding one's own pending claim counts as success: an earlier try arrived, and its reply was lost. */
export function useClaim() {
    const {api} = useServices();
    const isPending = async (id: string) => (await api.call('getClaimStanding', {id})).standing === 'yourClaimPending';
    return useApiMutation('claimRestaurant', {
        invalidates: ['getClaimStanding'],
        mayHaveBeenSent: true,
        async whenResendRefused(refusal, {id}) {
            if (!(refusal.code === 'CONFLICT' && (await isPending(id)))) {
                throw refusal;
            }
        },
    });
}
