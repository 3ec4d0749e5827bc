import {PLAN_LIMITS, type PlaceCard} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';
import type {Search} from './useSearch';

/** Vote on some: the results that are ticked for a new plan. They stay ticked from one search to the next. */
export function useShortlist({filters: {openAtLocal}, noteEditing}: Search) {
    const {notices} = useServices();
    const navigation = useNavigation();
    const [ids, setIds] = useState<string[]>();

    const toggle = useCallback(
        ({id}: PlaceCard) => {
            const next = xor(ids ?? [], [id]);
            if (next.length > PLAN_LIMITS.places) {
                notices.toast(`A plan has room for ${PLAN_LIMITS.places} places.`);
            } else {
                setIds(next);
            }
        },
        [ids, notices],
    );

    return {
        /** Undefined while nothing is being ticked. */
        ids,
        toggle,
        begin() {
            Keyboard.dismiss();
            noteEditing(false);
            setIds([]);
        },
        cancel: () => setIds(undefined),
        startPlan() {
            void navigation.openModal('Plans/New', {placeIds: ids, openAtLocal});
            setIds(undefined);
        },
    };
}

export type Shortlist = ReturnType<typeof useShortlist>;
