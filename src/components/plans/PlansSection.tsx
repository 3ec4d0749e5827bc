import {useWholeList} from '../../hooks/api/useWholeList';
import {useComingPlans} from '../../hooks/plans/useComingPlans';
import HowWasItCard from '../memories/HowWasItCard';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PlanRow from './PlanRow';
import ShortList from './ShortList';
import StartPlanRow from './StartPlanRow';

const SHOWN_AT_FIRST = 4;

/** The top of the People tab. */
export default function PlansSection() {
    const plans = useComingPlans();
    const unread = useWholeList('listConversations').data?.filter(({unreadCount, muted}) => unreadCount > 0 && !muted);
    // A plan's row is the only place in People that shows its unread messages.
    const hasUnread = plans.data?.map(plan => unread?.some(({id}) => id === plan.conversationId)) ?? [];
    const length = Math.max(SHOWN_AT_FIRST, hasUnread.lastIndexOf(true) + 1);
    return (
        <>
            <HowWasItCard />
            <SectionHeader title="Plans" />
            <SectionState query={plans} skeleton={<SkeletonRows count={1} leading="avatar" />}>
                {items => (
                    <ShortList items={items} length={length} noun="plans">
                        {plan => <PlanRow key={plan.id} plan={plan} />}
                    </ShortList>
                )}
            </SectionState>
            <StartPlanRow subtitle="Vote on when and where, or ask who’s in" />
        </>
    );
}
