import {planLink} from '@sevenish/contract';
import AnswerNotices from '../../components/plans/AnswerNotices';
import PlanAndChat from '../../components/plans/PlanAndChat';
import QueryState from '../../components/QueryState';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';
import {usePlan} from '../../hooks/plans/usePlan';
import {usePlanTopBar} from '../../hooks/plans/usePlanTopBar';

export const options: ScreenOptions = {topBar: {title: 'Plan'}, hidesTabs: true};

export default function Show({planId, chat = false}: PlansRoutes['Plans/Show']) {
    const query = usePlan(planId);
    usePlanTopBar(planId, query.data);
    useMuteBanners(planLink(planId));
    return (
        <>
            <AnswerNotices planId={planId} />
            <QueryState query={query} skeleton={<SkeletonRows count={4} leading="thumbnail" />}>
                {plan => (
                    <PlanAndChat plan={plan} overdue={query.overdue} opensOnChat={chat} onRefresh={query.refetch} />
                )}
            </QueryState>
        </>
    );
}
