import {nearbyAreasBox, PAGE_SIZE, pickArea, type Area} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {useApiQuery} from '../api/useApiQuery';
import {useLocationState} from '../location/useLocationState';

export type CurrentArea =
    | {status: 'found'; area: Area}
    | {status: 'failed'; area?: undefined; error: Error; retry(): void}
    | {status: 'looking' | 'outside' | 'off' | 'denied' | 'unavailable'; area?: undefined};

/** The area that the person is in or close to. The server sees a coarse box, and the choice is made here. */
export function useCurrentArea(): CurrentArea {
    const locationState = useLocationState();
    const nearby = useApiQuery(
        'listAreas',
        locationState.status === 'found'
            ? {bbox: nearbyAreasBox(locationState.position), limit: PAGE_SIZE.most}
            : skipToken,
    );

    if (locationState.status !== 'found') {
        return {status: locationState.status === 'unknown' ? 'looking' : locationState.status};
    }
    if (!nearby.data) {
        return nearby.error
            ? {status: 'failed', error: nearby.error, retry: () => nearby.refetch()}
            : {status: 'looking'};
    }
    const area = pickArea(nearby.data.items, locationState.position);
    return area ? {status: 'found', area} : {status: 'outside'};
}
