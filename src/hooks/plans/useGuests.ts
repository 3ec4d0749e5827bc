import type {Plan, PlanVoter} from '@sevenish/contract';
import {NEEDS_STAY} from '../../entities/needsWording';
import {useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';
import {RELOADS_PLANS} from './usePlan';

/** The organiser's control of the guest link, and of the guests who came by it. */
export function useGuests(id: string) {
    const {platform, notices} = useServices();
    const {confirm} = useDialogs();
    const open = useApiMutation('openGuestLink', RELOADS_PLANS);
    const revoke = useApiMutation('revokeGuestLink', RELOADS_PLANS);
    const admit = useApiMutation('admitPlanGuest', RELOADS_PLANS);
    const remove = useApiMutation('removePlanGuest', RELOADS_PLANS);

    return {
        shareLink({title, state}: Plan) {
            const message = `${title}: ${state === 'open' ? 'have your say' : 'say if you’re in'}. No app needed.`;
            open.mutateAsync({id})
                .then(({url}) => platform.share.link({message, url}))
                .catch(notices.toastError);
        },

        async revokeLink({state, members}: Plan) {
            const onlyGuestsAwaited = members.every(({awaited}) => !awaited);
            const ending =
                state === 'open' && onlyGuestsAwaited ? ' Every member has answered, so voting will close too.' : '';
            const agreed = await confirm({
                title: 'Turn off the guest link?',
                message: `It stops working for everyone who has it. The guests’ votes still count.${ending}`,
                confirmTitle: 'Turn off',
                destructive: true,
            });
            if (agreed) {
                revoke.mutate({id});
            }
        },

        async admitGuest(guest: PlanVoter) {
            const agreed = await confirm({
                title: `Let ${guest.displayName} into the chat?`,
                message: 'Anyone with the link can give any name. They’ll read what is written from now on.',
                confirmTitle: 'Let in',
            });
            if (agreed) {
                admit.mutate({id, guestId: guest.id});
            }
        },

        async removeGuest(guest: PlanVoter) {
            const agreed = await confirm({
                title: `Remove ${guest.displayName}?`,
                message: `Their answers go too. ${NEEDS_STAY} To keep them from joining again, turn off the guest link.`,
                confirmTitle: 'Remove',
                destructive: true,
            });
            if (agreed) {
                remove.mutate({id, guestId: guest.id});
            }
        },
    };
}
