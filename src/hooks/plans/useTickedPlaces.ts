import {PLAN_LIMITS, type PlaceCard} from '@sevenish/contract';
import {xor} from 'es-toolkit';
import {useCallback, useState} from 'react';
import {useServices} from '../useServices';

/** The places that are ticked for a plan, up to as many as it takes. */
export function useTickedPlaces(firstIds: string[], onChange?: (ids: string[]) => void) {
    const {notices} = useServices();
    const [ids, setIds] = useState(firstIds);

    const toggle = useCallback(
        ({id}: Pick<PlaceCard, 'id'>) => {
            const next = xor(ids, [id]);
            if (next.length > PLAN_LIMITS.places) {
                return notices.toast(`A plan takes ${PLAN_LIMITS.places} places. Untick one first.`);
            }
            setIds(next);
            onChange?.(next);
        },
        [ids, notices, onChange],
    );

    return {ids, toggle, clear: () => setIds([])};
}
