import InviteForm from '../../components/plans/InviteForm';
import QueryState from '../../components/QueryState';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useInvitable} from '../../hooks/plans/useInvitable';
import {usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Invite friends'}};

export default function Invite({planId}: PlansRoutes['Plans/Invite']) {
    const query = usePlan(planId);
    const friends = useInvitable(query.data?.crew?.id);
    const skeleton = <SkeletonRows leading="avatar" />;
    return (
        <QueryState query={query} skeleton={skeleton}>
            {plan => (
                <QueryState query={friends} skeleton={skeleton}>
                    {people => <InviteForm plan={plan} friends={people} />}
                </QueryState>
            )}
        </QueryState>
    );
}
