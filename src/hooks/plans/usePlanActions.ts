import type {BallotPlace, Plan} from '@sevenish/contract';
import {outcomeIfClosed, toBeNudged} from '../../entities/planWording';
import type {Confirmation} from '../../services/navigation/dialogs';
import {useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';
import {RELOADS_PLANS} from './usePlan';

/** The changes to a plan that affect everyone in it, so all but a nudge ask first. */
export function usePlanActions(id: string) {
    const {notices} = useServices();
    const {confirm} = useDialogs();
    const navigation = useNavigation();
    const close = useApiMutation('closePlan', RELOADS_PLANS);
    const cancel = useApiMutation('cancelPlan', RELOADS_PLANS);
    const nudge = useApiMutation('nudgePlan', RELOADS_PLANS);
    const remove = useApiMutation('removePlanPlace', RELOADS_PLANS);
    const leave = useApiMutation('leavePlan', {invalidates: ['listPlans'], onSuccess: () => navigation.close()});

    function ask(question: Confirmation, act: () => void) {
        void confirm(question).then(agreed => agreed && act());
    }

    return {
        closing: close.isPending,

        closeVoting(plan: Plan) {
            const message = outcomeIfClosed(plan, new Date());
            ask({title: 'Close voting now?', message, confirmTitle: 'Close voting'}, () => close.mutate({id}));
        },

        nudge(plan: Plan) {
            if (!nudge.isPending) {
                nudge
                    .mutateAsync({id})
                    .then(() => notices.toast(`You nudged ${toBeNudged(plan)}.`), notices.toastError);
            }
        },

        removePlace: (place: BallotPlace) =>
            ask(
                {
                    title: `Remove ${place.name}?`,
                    message: 'Its votes go with it. The others stay.',
                    confirmTitle: 'Remove',
                    destructive: true,
                },
                () => remove.mutate({id, restaurantId: place.id}),
            ),

        cancel: () =>
            ask(
                {
                    title: 'Cancel this plan?',
                    message: 'Everyone will be told. This can’t be undone.',
                    confirmTitle: 'Cancel plan',
                    cancelTitle: 'Keep it',
                    destructive: true,
                },
                () => cancel.mutate({id}),
            ),

        leave: ({state}: Plan) =>
            ask(
                {
                    title: 'Leave this plan?',
                    message: `You’ll leave its chat too${state === 'open' ? ', and your votes will go' : ''}.`,
                    confirmTitle: 'Leave',
                    destructive: true,
                },
                () => leave.mutate({id}),
            ),

        /** For a cancelled plan, where nothing is left to lose. */
        dismiss: () => leave.mutate({id}),
    };
}
