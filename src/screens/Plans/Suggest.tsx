import {localStartOf} from '@sevenish/contract';
import MealPlacePicker from '../../components/plans/MealPlacePicker';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {toMealTime} from '../../entities/planDefaults';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {RELOADS_PLANS, usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Suggest a place'}};

export default function Suggest({planId}: PlansRoutes['Plans/Suggest']) {
    const suggest = useApiMutation('suggestPlanPlace', RELOADS_PLANS);
    return (
        <QueryState query={usePlan(planId)}>
            {plan => (
                <MealPlacePicker
                    when={toMealTime(localStartOf(plan))}
                    excludedIds={plan.places.map(({id}) => id)}
                    add={place => suggest.mutateAsync({id: planId, restaurantId: place.id})}
                />
            )}
        </QueryState>
    );
}
