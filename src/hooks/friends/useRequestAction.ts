import {invalidate} from '../../services/api/keys';
import {doneIfGone, useApiMutation} from '../api/useApiMutation';
import {useServices} from '../useServices';

type Action = 'acceptFriendRequest' | 'declineFriendRequest' | 'cancelFriendRequest';

/** Stays busy until the lists show the outcome. They reload after a refusal too, since the request may be gone. */
export function useRequestAction(action: Action, id: string): {run(): void; busy: boolean} {
    const {queries} = useServices();
    const {mutate, isPending, variables} = useApiMutation(action, {
        whenResendRefused: doneIfGone,
        onSettled: () => invalidate(queries, 'listFriends', 'listFriendRequests'),
    });
    return {run: () => mutate({id}), busy: isPending && variables.id === id};
}
