import {formatMealTime, offersTimes, PLAN_LIMITS, takesSuggestions, type Plan} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import {hasRoomOnBallot} from '../../entities/ballotRoom';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {usePlanSuggestions} from '../../hooks/suggestions/usePlanSuggestions';
import {useMinute} from '../../hooks/time/useMinute';
import EmptyState from '../EmptyState';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import MapDataCredit from '../places/MapDataCredit';
import ScrollPage from '../ScrollPage';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import PartOfTownRow from './PartOfTownRow';
import SuggestionSection from './SuggestionSection';

interface Props {
    plan: Plan;
}

export default function PlanSuggestions({plan}: Props) {
    const navigation = useNavigation();
    const now = useMinute();
    const suggestions = usePlanSuggestions(plan);
    const [sure, unsure] = partition(suggestions.data ?? [], ({unknowns}) => unknowns.length === 0);
    const search = {
        title: 'Search for a place',
        onPress: () => navigation.openModal('Plans/Suggest', {planId: plan.id}),
    };
    const noRoom = takesSuggestions(plan)
        ? `The ballot is full, at ${PLAN_LIMITS.places} places.`
        : 'Voting has closed.';
    const open = offersTimes(plan) ? 'Open at all of the plan’s times' : `Open · ${formatMealTime(plan, now)}`;
    return (
        <ScrollPage onRefresh={suggestions.refetch}>
            {!hasRoomOnBallot(plan) && <Notice icon="vote-outline" message={noRoom} />}
            <PartOfTownRow where={suggestions.where} />
            <SectionState query={suggestions} skeleton={<SkeletonRows leading="avatar" />}>
                {places =>
                    places.length > 0 ? (
                        <>
                            <SuggestionSection title={open} plan={plan} places={sure} />
                            <SuggestionSection title="Worth checking first" plan={plan} places={unsure} />
                            {hasRoomOnBallot(plan) && <MenuRow icon="magnify" {...search} />}
                            <MapDataCredit places={places} />
                        </>
                    ) : (
                        <EmptyState
                            icon="map-search-outline"
                            title="Nothing more to suggest here"
                            message="Try another part of town. We skip places that are closed, don’t suit someone or were visited recently."
                            action={hasRoomOnBallot(plan) ? search : undefined}
                        />
                    )
                }
            </SectionState>
        </ScrollPage>
    );
}
