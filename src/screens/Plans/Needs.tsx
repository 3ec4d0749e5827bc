import NeedsForm from '../../components/needs/NeedsForm';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useFreshQuery} from '../../hooks/forms/useFreshQuery';

export const options: ScreenOptions = {topBar: {title: 'My needs'}};

export default function Needs({askerId}: PlansRoutes['Plans/Needs']) {
    const query = useFreshQuery('getAppliedNeeds', undefined);
    return <QueryState query={query}>{applied => <NeedsForm applied={applied} askerId={askerId} />}</QueryState>;
}
