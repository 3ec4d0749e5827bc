import type {PlaceCard} from '@sevenish/contract';
import {useCallback} from 'react';
import {useNavigation} from '../navigation/useNavigation';

/** Asks which friends should get a place, and sends it to them. */
export function useSendPlace(): (place: PlaceCard) => void {
    const navigation = useNavigation();
    return useCallback(place => navigation.openViewer('People/SendPlace', {placeId: place.id}), [navigation]);
}
