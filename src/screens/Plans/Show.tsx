import {planLink} from '@sevenish/contract';
import OfflineBanner from '../../components/OfflineBanner';
import PlanBody from '../../components/plans/PlanBody';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';
import {usePlan} from '../../hooks/plans/usePlan';
import {usePlanTopBar} from '../../hooks/plans/usePlanTopBar';

export const options: ScreenOptions = {topBar: {title: 'Plan'}};

export default function Show({planId}: PlansRoutes['Plans/Show']) {
    const query = usePlan(planId);
    usePlanTopBar(planId, query.data);
    useMuteBanners(planLink(planId));
    return (
        <>
            <OfflineBanner
                message={query.data?.state === 'open' && !query.overdue ? 'Reconnect to vote.' : undefined}
            />
            <QueryState query={query} skeleton={<SkeletonRows count={4} leading="thumbnail" />}>
                {plan => (
                    // A new stage starts at its top, wherever the ballot was scrolled to.
                    <ScrollPage key={plan.winnerId ?? plan.state} onRefresh={query.refetch}>
                        <PlanBody plan={plan} overdue={query.overdue} onRefresh={query.refetch} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
