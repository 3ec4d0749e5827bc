import type {OutputOf} from '@sevenish/contract';
import {useApiQuery} from '../api/useApiQuery';

const NONE: OutputOf<'getPlaceMemories'> = {ratings: [], meals: []};

/** Most places have none, so nothing stands in for them while they load. */
export function usePlaceMemories(placeId: string): OutputOf<'getPlaceMemories'> {
    return useApiQuery('getPlaceMemories', {id: placeId}).data ?? NONE;
}
