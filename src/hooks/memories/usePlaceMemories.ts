import type {OutputOf} from '@sevenish/contract';
import {useApiQuery} from '../api/useApiQuery';

const NONE: OutputOf<'getPlaceMemories'> = {ratings: [], meals: []};

/** Most places have no memories, so no skeleton shows while they load. */
export function usePlaceMemories(placeId: string): OutputOf<'getPlaceMemories'> {
    return useApiQuery('getPlaceMemories', {id: placeId}).data ?? NONE;
}
