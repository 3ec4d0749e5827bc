import {nearbySearchBox, type Box} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import type {SearchScope} from '../../entities/searchScope';
import {useApiQuery} from '../api/useApiQuery';
import {useAccount} from '../session/useAccount';
import {useLocationState} from './useLocationState';

const EVERYWHERE: Box = [-180, -60, 180, 75];

/** Around the person, else their home area, else the server's first area. Its box is safe to send. */
export function useDefaultScope(): SearchScope | undefined {
    const locationState = useLocationState();
    const {homeAreaName, homeAreaBBox} = useAccount();
    const needsDefault = !['unknown', 'found'].includes(locationState.status) && !homeAreaBBox;
    const areas = useApiQuery('listAreas', needsDefault ? {limit: 1} : skipToken);

    if (locationState.status === 'unknown') {
        return undefined;
    }
    if (locationState.status === 'found') {
        return {kind: 'nearby', box: nearbySearchBox(locationState.position)};
    }
    if (homeAreaName && homeAreaBBox) {
        return {kind: 'area', name: homeAreaName, box: homeAreaBBox};
    }
    const area = areas.data?.items[0];
    if (area) {
        return {kind: 'area', name: area.name, box: area.bbox};
    }
    return areas.isFetched ? {kind: 'view', box: EVERYWHERE} : undefined;
}
