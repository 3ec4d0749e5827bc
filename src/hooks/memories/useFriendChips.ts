import {useQuery} from '@tanstack/react-query';
import type {PlaceChip} from '../../entities/placeChips';
import {apiQuery} from '../../services/api/queries';
import {useServices} from '../useServices';

const FRESH_MS = 5 * 60_000;

/** "Mara ★ 5", or nothing. All rows share one request, which no search waits for. */
export function useFriendChips(placeId: string): PlaceChip[] {
    const {data} = useQuery({
        ...apiQuery(useServices().api, 'getFriendStars', undefined),
        staleTime: FRESH_MS,
        // Otherwise each row that scrolled into view would ask a failing server again.
        retryOnMount: false,
        select: ({places}) => places.find(({restaurantId}) => restaurantId === placeId),
    });
    return data ? [{title: `${data.firstName} ★ ${data.stars}`, tone: 'brand', needed: true}] : [];
}
