import {takesSuggestions, type PlaceCard, type Plan} from '@sevenish/contract';
import {outcomeIfPicked} from '../../entities/planWording';
import {useApiMutation} from '../api/useApiMutation';
import {useDialogs} from '../navigation/useDialogs';
import {RELOADS_PLANS} from './usePlan';

/** Adds a place to the vote or, in a decided plan, makes it the winner. False if the organiser cancels. */
export function useProposePlace(plan: Plan) {
    const {confirm} = useDialogs();
    const suggest = useApiMutation('suggestPlanPlace', RELOADS_PLANS);
    const pick = useApiMutation('pickPlanWinner', RELOADS_PLANS);

    async function propose({id: restaurantId, name}: PlaceCard): Promise<boolean> {
        const picks = !takesSuggestions(plan);
        const question = {
            title: `Go to ${name}?`,
            message: outcomeIfPicked(plan, restaurantId),
            confirmTitle: 'Go there',
        };
        if (picks && !(await confirm(question))) {
            return false;
        }
        if (!plan.places.some(({id}) => id === restaurantId)) {
            await suggest.mutateAsync({id: plan.id, restaurantId});
        }
        if (picks) {
            await pick.mutateAsync({id: plan.id, restaurantId});
        }
        return true;
    }

    return {propose, busy: suggest.isPending || pick.isPending};
}
