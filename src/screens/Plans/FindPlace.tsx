import {PLAN_LIMITS, type PlaceCard} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useState} from 'react';
import MealPlacePicker from '../../components/plans/MealPlacePicker';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useServices} from '../../hooks/useServices';

const TITLE = 'Find places';

export const options: ScreenOptions = {topBar: {title: TITLE}};

/** Each tick reaches the form at once, so Back and Done do the same. */
export default function FindPlace({times, chosenIds, near}: PlansRoutes['Plans/FindPlace']) {
    const {foundPlaces, notices} = useServices();
    const navigation = useNavigation();
    const [tickedIds, setTickedIds] = useState(chosenIds);
    useTopBar({
        title: tickedIds.length > 0 ? `${tickedIds.length} chosen` : TITLE,
        right: [{id: 'done', label: 'Done', onPress: navigation.close}],
    });

    function toggle({id}: PlaceCard) {
        const ids = xor(tickedIds, [id]);
        if (ids.length > PLAN_LIMITS.places) {
            return notices.toast(`A plan takes ${PLAN_LIMITS.places} places. Untick one first.`);
        }
        setTickedIds(ids);
        foundPlaces.give(ids);
    }

    return <MealPlacePicker times={times} near={near} tickedIds={tickedIds} onPick={toggle} />;
}
