import SuggestionPicker from '../../components/plans/SuggestionPicker';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Suggest a place'}};

export default function Suggest({planId}: PlansRoutes['Plans/Suggest']) {
    return <QueryState query={usePlan(planId)}>{plan => <SuggestionPicker plan={plan} />}</QueryState>;
}
