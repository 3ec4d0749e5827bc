import OfflineBanner from '../../components/OfflineBanner';
import GuestList from '../../components/plans/GuestList';
import MemberList from '../../components/plans/MemberList';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Who’s in'}, hidesTabs: true};

export default function Voters({planId}: PlansRoutes['Plans/Voters']) {
    const query = usePlan(planId);
    return (
        <>
            <OfflineBanner />
            <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />}>
                {plan => (
                    <ScrollPage onRefresh={query.refetch}>
                        <MemberList plan={plan} />
                        <GuestList plan={plan} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
