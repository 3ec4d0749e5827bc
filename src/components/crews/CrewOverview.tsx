import type {Crew} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {usualMealOf} from '../../entities/crews';
import {useLatestPastPlans} from '../../hooks/crews/useCrew';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useComingPlans} from '../../hooks/plans/useComingPlans';
import {usePlanAgain} from '../../hooks/plans/usePlanAgain';
import {useServices} from '../../hooks/useServices';
import {reloadSubjects} from '../../services/cache/liveQueries';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import PastPlansSection from '../memories/PastPlansSection';
import MenuRow from '../MenuRow';
import CrewNeedsRow from '../needs/CrewNeedsRow';
import PlanRow from '../plans/PlanRow';
import ScrollPage from '../ScrollPage';
import SectionHeader from '../SectionHeader';
import CrewHeader from './CrewHeader';

interface Props {
    crew: Crew;
}

const styles = StyleSheet.create({
    top: {gap: 16, padding: GUTTER},
});

export default function CrewOverview({crew}: Props) {
    const {queries} = useServices();
    const navigation = useNavigation();
    const {planWith} = usePlanAgain();
    const coming = useComingPlans().data?.filter(plan => plan.crew?.id === crew.id) ?? [];
    const {data: past, isLoading} = useLatestPastPlans(crew.id);
    const usualMeal = usualMealOf(coming, past?.items ?? []);
    const isNew = past && !usualMeal;
    return (
        <ScrollPage onRefresh={() => reloadSubjects(queries, 'crews')}>
            <View style={styles.top}>
                <CrewHeader crew={crew} />
                <Button
                    icon={isNew ? 'plus' : 'repeat'}
                    title={isNew ? 'Start a plan' : 'Plan again'}
                    busy={isLoading}
                    onPress={() => planWith({crewId: crew.id}, usualMeal)}
                />
            </View>
            {coming.length > 0 && <SectionHeader title="Coming up" />}
            {coming.map(plan => (
                <PlanRow key={plan.id} plan={plan} />
            ))}
            <SectionHeader title="Places and needs" />
            <MenuRow
                icon="bookmark-multiple-outline"
                title="The crew’s list"
                subtitle="Places to try. Anyone can add one."
                onPress={() => navigation.push('Lists/Show', {listId: crew.listId})}
            />
            <CrewNeedsRow crewId={crew.id} />
            <PastPlansSection crewId={crew.id} />
        </ScrollPage>
    );
}
