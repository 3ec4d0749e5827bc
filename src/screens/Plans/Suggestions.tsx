import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import PlanSuggestions from '../../components/suggestions/PlanSuggestions';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Places for this group'}, hidesTabs: true};

export default function Suggestions({planId}: PlansRoutes['Plans/Suggestions']) {
    return (
        <>
            <OfflineBanner message="Reconnect to add a place." />
            <QueryState query={usePlan(planId)}>{plan => <PlanSuggestions plan={plan} />}</QueryState>
        </>
    );
}
