import {nearbySearchBox, takesSuggestions, type PlaceCard, type Plan} from '@sevenish/contract';
import {useMemo, useRef, useState} from 'react';
import {mealTimesOf} from '../../entities/planTimes';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useProposePlace} from '../../hooks/plans/useProposePlace';
import {useServices} from '../../hooks/useServices';
import MealPlacePicker from './MealPlacePicker';

interface Props {
    plan: Plan;
}

/** A full-screen picker that closes once a place is added, and stays open if the server refuses the place. */
export default function SuggestionPicker({plan}: Props) {
    const {notices} = useServices();
    const navigation = useNavigation();
    const {propose} = useProposePlace(plan);
    const [near] = useState(() => plan.places[0] && nearbySearchBox(plan.places[0]));
    const excludedIds = useMemo(() => plan.places.map(({id}) => id), [plan.places]);
    const underWay = useRef(false);
    useTopBar({title: takesSuggestions(plan) ? undefined : 'Go somewhere else'});

    async function pick(place: PlaceCard) {
        if (!underWay.current) {
            underWay.current = true;
            if (await propose(place).catch(notices.toastError)) {
                await navigation.close();
            }
            underWay.current = false;
        }
    }

    return <MealPlacePicker times={mealTimesOf(plan)} near={near} excludedIds={excludedIds} onPick={pick} />;
}
