import type {MealTime, PlaceCard} from '@sevenish/contract';
import {useLoadHours} from '../../hooks/plans/useMealHours';

interface Props {
    places: readonly PlaceCard[];
    times: MealTime[];
}

/** Loads what a list's `FoundPlaceRow`s show. */
export default function HoursLoader({places, times}: Props) {
    useLoadHours(places, times);
    return null;
}
