import {MAX_NAMED_CANDIDATES, type MealHours, type MealTime, type PlaceCard} from '@sevenish/contract';
import {chunk} from 'es-toolkit';
import {useApiQuery} from '../api/useApiQuery';

/** Neighbours in the list ask about the same batch, so they share one request. Undefined until it is answered. */
export function useMealHours(place: PlaceCard, list: readonly PlaceCard[], when: MealTime): MealHours | undefined {
    const ids = list.map(({id}) => id);
    const placeIds = chunk(ids, MAX_NAMED_CANDIDATES).find(batch => batch.includes(place.id));
    const {data} = useApiQuery('getPlanCandidates', {...when, restaurantIds: placeIds}, {meta: {persist: false}});
    return data?.places.find(({id}) => id === place.id)?.mealHours;
}
