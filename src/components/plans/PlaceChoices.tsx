import {MEAL_HOURS_LABELS, PLAN_LIMITS, type MealTime, type PlanForm} from '@sevenish/contract';
import {union, xor} from 'es-toolkit';
import {useController, type Control} from 'react-hook-form';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useCandidates} from '../../hooks/plans/useCandidates';
import {useOnlyOffered} from '../../hooks/plans/useOnlyOffered';
import ChoiceRow from '../ChoiceRow';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import IconAvatar from '../people/IconAvatar';
import MapDataCredit from '../places/MapDataCredit';
import PlaceThumbnail from '../places/PlaceThumbnail';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import ChoiceList from './ChoiceList';
import ShortList from './ShortList';

interface Props {
    control: Control<PlanForm>;
    when: MealTime;
}

export default function PlaceChoices({control, when}: Props) {
    const navigation = useNavigation();
    const {field, fieldState} = useController({control, name: 'restaurantIds'});
    const chosenIds = field.value;
    const candidates = useCandidates(when, chosenIds, placeId => field.onChange(union(chosenIds, [placeId])));
    const places = candidates.data ?? [];
    const isChosen = ({id}: {id: string}) => chosenIds.includes(id);
    const closed = places.find(place => isChosen(place) && place.mealHours === 'closed');
    const full = chosenIds.length >= PLAN_LIMITS.places;
    const shownAtFirst = Math.max(PLAN_LIMITS.places, places.map(isChosen).lastIndexOf(true) + 1);
    useOnlyOffered(candidates.isPlaceholderData ? undefined : candidates.data, chosenIds, field.onChange);

    return (
        <ChoiceList
            label="Places to vote on"
            chosen={chosenIds.length}
            limit={PLAN_LIMITS.places}
            error={fieldState.error?.message}>
            {closed && <Notice message={`${closed.name} isn’t open for that meal. Change the time, or untick it.`} />}
            <SectionState query={candidates} skeleton={<SkeletonRows count={3} leading="avatar" />}>
                {() => (
                    <ShortList items={places} length={shownAtFirst} noun="places">
                        {place => (
                            <ChoiceRow
                                key={place.id}
                                role="checkbox"
                                leading={<PlaceThumbnail place={place} size={44} />}
                                title={place.name}
                                subtitle={MEAL_HOURS_LABELS[place.mealHours]}
                                selected={isChosen(place)}
                                disabled={!isChosen(place) && (full || place.mealHours === 'closed')}
                                onPress={() => field.onChange(xor(chosenIds, [place.id]))}
                            />
                        )}
                    </ShortList>
                )}
            </SectionState>
            <MenuRow
                leading={<IconAvatar icon="magnify" />}
                title="Search for a place"
                subtitle={
                    candidates.data?.length === 0 ? 'Add two or more. Places that you save show here.' : undefined
                }
                disabled={full}
                onPress={() => navigation.push('Plans/FindPlace', {...when, chosenIds})}
            />
            {places.some(({fromOsm}) => fromOsm) && <MapDataCredit />}
        </ChoiceList>
    );
}
