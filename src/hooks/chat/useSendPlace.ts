import type {PlaceCard} from '@sevenish/contract';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useNavigation} from '../navigation/useNavigation';
import {cardKey} from '../places/usePlace';

/** Asks which friends should get a place, and sends it to them. */
export function useSendPlace(): (place: PlaceCard) => void {
    const queries = useQueryClient();
    const navigation = useNavigation();
    return useCallback(
        place => {
            queries.setQueryData(cardKey(place.id), place);
            void navigation.openViewer('People/SendPlace', {placeId: place.id});
        },
        [queries, navigation],
    );
}
