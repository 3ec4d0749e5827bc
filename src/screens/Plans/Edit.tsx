import EditForm from '../../components/plans/EditForm';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';

export const options: ScreenOptions = {topBar: {title: 'Edit plan'}};

export default function Edit({planId}: PlansRoutes['Plans/Edit']) {
    return <QueryState query={useFreshQuery('getPlan', {id: planId})}>{plan => <EditForm plan={plan} />}</QueryState>;
}
