import {useWholeList} from '../../hooks/api/useWholeList';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useComingPlans} from '../../hooks/plans/useComingPlans';
import CreateHeader from '../people/CreateHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PlanRow from './PlanRow';
import ShortList from './ShortList';

const SHOWN_AT_FIRST = 4;

/** The coming plans, on the People tab. */
export default function PlansSection() {
    const navigation = useNavigation();
    const plans = useComingPlans();
    const unread = useWholeList('listConversations').data?.filter(({unreadCount, muted}) => unreadCount > 0 && !muted);
    // A plan's row is the only place in People that shows its unread messages.
    const hasUnread = plans.data?.map(plan => unread?.some(({id}) => id === plan.conversationId)) ?? [];
    const length = Math.max(SHOWN_AT_FIRST, hasUnread.lastIndexOf(true) + 1);
    return (
        <>
            <CreateHeader
                title="Plans"
                isEmpty={plans.data?.length === 0}
                action={{
                    icon: 'plus',
                    title: 'Start a plan',
                    subtitle: 'Vote on when and where to eat',
                    onPress: () => navigation.openModal('Plans/New', {}),
                }}
            />
            <SectionState query={plans} skeleton={<SkeletonRows count={1} leading="avatar" />}>
                {items => (
                    <ShortList items={items} length={length} noun="plans">
                        {plan => <PlanRow key={plan.id} plan={plan} />}
                    </ShortList>
                )}
            </SectionState>
        </>
    );
}
