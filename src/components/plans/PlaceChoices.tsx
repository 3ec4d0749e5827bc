import {nearbySearchBox, PLAN_LIMITS, type MealTime} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useController, type Control} from 'react-hook-form';
import type {PlanForm} from '../../entities/planForm';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import type {GroupSuggestions, OfferedPlaces} from '../../hooks/plans/useOfferedPlaces';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import IconAvatar from '../people/IconAvatar';
import MapDataCredit from '../places/MapDataCredit';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import CandidateRow from './CandidateRow';
import ChoiceList from './ChoiceList';
import ShortList from './ShortList';
import SuggestionControls from './SuggestionControls';

interface Props {
    control: Control<PlanForm>;
    offered: OfferedPlaces;
    suggestions: GroupSuggestions | undefined;
    onSuggest?(): void;
    times: MealTime[];
}

export default function PlaceChoices({control, offered, suggestions, onSuggest, times}: Props) {
    const navigation = useNavigation();
    const {field, fieldState} = useController({control, name: 'restaurantIds'});
    const chosenIds = field.value;
    const places = offered.data ?? [];
    const first = places.find(({id}) => id === chosenIds[0]);
    const isChosen = ({id}: {id: string}) => chosenIds.includes(id);
    const closed = places.find(place => isChosen(place) && place.hours.hours === 'closed');
    const full = chosenIds.length >= PLAN_LIMITS.places;
    const shownAtFirst = Math.max(PLAN_LIMITS.places, places.map(isChosen).lastIndexOf(true) + 1);

    const search = (
        <MenuRow
            leading={<IconAvatar icon="magnify" />}
            title="Search for a place"
            onPress={() =>
                navigation.push('Plans/FindPlace', {times, chosenIds, near: first && nearbySearchBox(first)})
            }
        />
    );
    return (
        <ChoiceList
            label={chosenIds.length > 1 ? 'Places to vote on' : 'Pick a place, or a few to vote on'}
            chosen={chosenIds.length}
            limit={PLAN_LIMITS.places}
            error={fieldState.error?.message}>
            {suggestions ? <SuggestionControls control={control} suggestions={suggestions} /> : search}
            {!suggestions && onSuggest && (
                <MenuRow
                    leading={<IconAvatar icon="auto-fix" />}
                    title="Suggest places"
                    accessory="chevron-down"
                    onPress={onSuggest}
                />
            )}
            {closed && <Notice message={`${closed.name} isn’t open for that meal. Change the time, or untick it.`} />}
            <SectionState query={offered} skeleton={<SkeletonRows count={3} leading="avatar" />}>
                {() => (
                    <ShortList items={places} length={shownAtFirst} noun="places">
                        {place => (
                            <CandidateRow
                                key={place.id}
                                place={place}
                                suggestion={suggestions?.data?.find(({id}) => id === place.id)}
                                selected={isChosen(place)}
                                full={full}
                                onPress={() => field.onChange(xor(chosenIds, [place.id]))}
                            />
                        )}
                    </ShortList>
                )}
            </SectionState>
            {suggestions && search}
            <MapDataCredit places={places} />
        </ChoiceList>
    );
}
