import MealPlacePicker from '../../components/plans/MealPlacePicker';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useApiMutation} from '../../services/api/useApiMutation';
import {RELOADS_PLANS, usePlan} from '../../services/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Suggest a place'}};

export default function Suggest({planId}: PlansRoutes['Plans/Suggest']) {
    const {data: plan} = usePlan(planId);
    const suggest = useApiMutation('suggestPlanPlace', RELOADS_PLANS);
    return (
        <MealPlacePicker
            excludedIds={plan?.places.map(({id}) => id)}
            add={place => suggest.mutateAsync({id: planId, restaurantId: place.id})}
        />
    );
}
