import {leaderOf, type BallotPlace, type Plan} from '@sevenish/contract';
import type {Confirmation} from '../../services/navigation/dialogs';
import {useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {useNavigation} from '../navigation/useNavigation';
import {RELOADS_PLANS} from './usePlan';

/** The changes to a plan that affect everyone in it, so each asks first. */
export function usePlanActions(id: string) {
    const {confirm} = useDialogs();
    const navigation = useNavigation();
    const close = useApiMutation('closePlan', RELOADS_PLANS);
    const cancel = useApiMutation('cancelPlan', RELOADS_PLANS);
    const pick = useApiMutation('pickPlanWinner', RELOADS_PLANS);
    const remove = useApiMutation('removePlanPlace', RELOADS_PLANS);
    const leave = useApiMutation('leavePlan', {invalidates: ['listPlans'], onSuccess: () => navigation.close()});

    function ask(question: Confirmation, act: () => void) {
        void confirm(question).then(agreed => agreed && act());
    }

    return {
        closing: close.isPending,

        closeVoting({places}: Plan) {
            const leader = leaderOf(places);
            const message = leader ? `${leader.name} is leading.` : 'No place has a Yes or a Fine, so you would pick.';
            ask({title: 'Close voting now?', message, confirmTitle: 'Close voting'}, () => close.mutate({id}));
        },

        pickWinner: (place: BallotPlace) =>
            ask({title: `Go to ${place.name}?`, message: 'Everyone will be told.', confirmTitle: 'Go there'}, () =>
                pick.mutate({id, restaurantId: place.id}),
            ),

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

        leave: () =>
            ask(
                {
                    title: 'Leave this plan?',
                    message: 'Your votes will be removed. Only the organiser can invite you back.',
                    confirmTitle: 'Leave',
                    destructive: true,
                },
                () => leave.mutate({id}),
            ),

        /** For a cancelled plan, where nothing is left to lose. */
        dismiss: () => leave.mutate({id}),
    };
}
