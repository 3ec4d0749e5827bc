import {formatDistance, metersBetween, type Point} from '@sevenish/contract';
import {useStore} from 'zustand';
import {usePreference} from '../settings/usePreference';
import {useServices} from '../useServices';

/** The exact position, if it is already known. It is for showing and sorting, never for sending or storing. */
export function usePosition(): Point | undefined {
    return useStore(useServices().location.store, state => (state.status === 'found' ? state.position : undefined));
}

/** Such as "320 ft". Undefined while the position is not known. */
export function useDistance(place: Point): string | undefined {
    const position = usePosition();
    const metric = usePreference('usesKilometres');
    return position && formatDistance(metersBetween(position, place), {metric});
}
