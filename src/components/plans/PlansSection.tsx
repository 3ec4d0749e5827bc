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
    return (
        <>
            <HowWasItCard />
            <SectionHeader title="Plans" />
            <SectionState query={plans} skeleton={<SkeletonRows count={1} leading="avatar" />}>
                {items => (
                    <ShortList items={items} length={SHOWN_AT_FIRST} noun="plans">
                        {plan => <PlanRow key={plan.id} plan={plan} />}
                    </ShortList>
                )}
            </SectionState>
            <StartPlanRow subtitle="Vote on when and where, or ask who’s in" />
        </>
    );
}
