import type {MealTime, PlaceCard} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {MealHoursContext, useLoadHours} from '../../hooks/plans/useMealHours';

interface Props {
    places: readonly PlaceCard[];
    times: MealTime[];
    children: ReactNode;
}

/** Loads the hours for the `FoundPlaceRow`s inside it. */
export default function HoursLoader({places, times, children}: Props) {
    return <MealHoursContext value={useLoadHours(places, times)}>{children}</MealHoursContext>;
}
