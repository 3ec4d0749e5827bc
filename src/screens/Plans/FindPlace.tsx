import {closedForMealMessage, Refusal, type PlaceCard} from '@sevenish/contract';
import MealPlacePicker from '../../components/plans/MealPlacePicker';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Find a place'}};

export default function FindPlace({date, time, chosenIds}: PlansRoutes['Plans/FindPlace']) {
    const {api, foundPlaces} = useServices();

    async function add(place: PlaceCard) {
        const {places} = await api.call('getPlanCandidates', {date, time, restaurantIds: [place.id]});
        if (places[0]?.mealHours === 'closed') {
            throw new Refusal('INVALID_INPUT', closedForMealMessage(place));
        }
        foundPlaces.give(place.id);
    }

    return <MealPlacePicker when={{date, time}} excludedIds={chosenIds} add={add} />;
}
