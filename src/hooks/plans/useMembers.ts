import type {JoinRequest, Plan, PlanVoter} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import {NEEDS_STAY} from '../../entities/needsWording';
import {useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {RELOADS_PLANS} from './usePlan';

/** The organiser's actions on a plan's members. */
export function useMembers({id, state, guests}: Plan) {
    const {confirm, choose} = useDialogs();
    const remove = useApiMutation('removePlanMember', RELOADS_PLANS);
    const accept = useApiMutation('acceptPlanRequest', RELOADS_PLANS);
    const decline = useApiMutation('declinePlanRequest', RELOADS_PLANS);

    function askWhichGuest({displayName, likelyGuestId}: JoinRequest) {
        const options = sortBy(guests, [guest => guest.id !== likelyGuestId]).map(guest => ({
            title: `Yes, as ${guest.displayName}`,
            value: {guestId: guest.id},
        }));
        return choose<{guestId: string | null}>(
            `Is ${displayName} already a guest?`,
            [{title: 'No, someone new', value: {guestId: null}}, ...options],
            'If so, they take over that guest’s answers and count once.',
        );
    }

    return {
        async acceptRequest(request: JoinRequest) {
            const match = guests.length > 0 ? await askWhichGuest(request) : {};
            if (match) {
                accept.mutate({id, userId: request.id, ...match});
            }
        },

        declineRequest: (request: JoinRequest) => decline.mutate({id, userId: request.id}),

        async removeMember(member: PlanVoter) {
            const agreed = await confirm({
                title: `Remove ${member.displayName}?`,
                message: `They lose the plan and its chat${state === 'open' ? ', and their votes go' : ''}. ${NEEDS_STAY}`,
                confirmTitle: 'Remove',
                destructive: true,
            });
            if (agreed) {
                remove.mutate({id, userId: member.id});
            }
        },
    };
}
