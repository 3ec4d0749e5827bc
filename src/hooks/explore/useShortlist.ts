import {useState} from 'react';
import {Keyboard} from 'react-native';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {useNavigation} from '../navigation/useNavigation';
import {useTickedPlaces} from '../plans/useTickedPlaces';
import type {Search} from './useSearch';

/** The rows that are ticked for a new plan. They stay ticked from one search to the next. */
export function useShortlist(search?: Search, people?: Pick<PlansRoutes['Plans/New'], 'crewId' | 'friendIds'>) {
    const navigation = useNavigation();
    const [ticking, setTicking] = useState(false);
    const {ids, toggle, clear} = useTickedPlaces([]);

    return {
        /** Undefined while nothing is being ticked. */
        ids: ticking ? ids : undefined,
        toggle,
        begin() {
            Keyboard.dismiss();
            search?.noteEditing(false);
            clear();
            setTicking(true);
        },
        cancel: () => setTicking(false),
        startPlan() {
            void navigation.openModal('Plans/New', {
                ...people,
                placeIds: ids,
                openAtLocal: search?.filters.openAtLocal,
            });
            setTicking(false);
        },
    };
}

export type Shortlist = ReturnType<typeof useShortlist>;
