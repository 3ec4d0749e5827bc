import {useApiQuery} from '../../hooks/api/useApiQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PastPlanRow from './PastPlanRow';

interface Props {
    crewId: string;
}

const SHOWN = 3;

export default function PastPlansSection({crewId}: Props) {
    const navigation = useNavigation();
    const plans = useApiQuery('listPlans', {past: true, crewId, limit: SHOWN});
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
