import MealPlacePicker from '../../components/plans/MealPlacePicker';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useTickedPlaces} from '../../hooks/plans/useTickedPlaces';
import {useServices} from '../../hooks/useServices';

const TITLE = 'Find places';

export const options: ScreenOptions = {topBar: {title: TITLE}};

/** Each tick reaches the form at once, so Back and Done do the same. */
export default function FindPlace({times, chosenIds, near}: PlansRoutes['Plans/FindPlace']) {
    const {foundPlaces} = useServices();
    const navigation = useNavigation();
    const {ids: tickedIds, toggle} = useTickedPlaces(chosenIds, foundPlaces.give);
    useTopBar({
        title: tickedIds.length > 0 ? `${tickedIds.length} chosen` : TITLE,
        right: [{id: 'done', label: 'Done', onPress: navigation.close}],
    });

    return <MealPlacePicker times={times} near={near} tickedIds={tickedIds} onPick={toggle} />;
}
