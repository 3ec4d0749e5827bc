import OfflineBanner from '../../components/OfflineBanner';
import VoterList from '../../components/plans/VoterList';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Who’s in'}};

export default function Voters({planId}: PlansRoutes['Plans/Voters']) {
    const query = usePlan(planId);
    return (
        <>
            <OfflineBanner />
            <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />}>
                {plan => (
                    <ScrollPage onRefresh={query.refetch}>
                        <VoterList plan={plan} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
