import {useLatestPastPlans} from '../../hooks/crews/useCrew';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PastPlanRow from './PastPlanRow';

interface Props {
    crewId: string;
}

export default function PastPlansSection({crewId}: Props) {
    const navigation = useNavigation();
    const plans = useLatestPastPlans(crewId);
    return (
        plans.data?.items.length !== 0 && (
            <>
                <SectionHeader title="Past plans" />
                <SectionState query={plans} skeleton={<SkeletonRows count={1} leading="avatar" />}>
                    {({items, nextCursor}) => (
                        <>
                            {items.map(plan => (
                                <PastPlanRow key={plan.id} plan={plan} />
                            ))}
                            {nextCursor !== null && (
                                <MenuRow
                                    title="See all past plans"
                                    onPress={() => navigation.push('Plans/Past', {crewId})}
                                />
                            )}
                        </>
                    )}
                </SectionState>
            </>
        )
    );
}
