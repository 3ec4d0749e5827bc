import type {PlaceCard} from '@sevenish/contract';
import {partialMatchKey, useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {Keyboard} from 'react-native';
import {isWithdrawn} from '../../services/api/errors';
import {useApiQuery} from '../api/useApiQuery';
import {useNavigation} from '../navigation/useNavigation';

export const cardKey = (placeId: string) => ['placeCard', placeId];

/** Pushes a place's screen, which shows this card while the rest loads. */
export function useOpenPlace(): (card: PlaceCard) => void {
    const queries = useQueryClient();
    const navigation = useNavigation();
    return useCallback(
        card => {
            Keyboard.dismiss();
            queries.setQueryData(cardKey(card.id), card);
            void navigation.push('Places/Show', {placeId: card.id});
        },
        [queries, navigation],
    );
}

/** `card` is there at once for a place opened with `useOpenPlace`, and is the place itself once that has loaded. */
export function usePlace(placeId: string) {
    const queries = useQueryClient();
    const {data: place, error} = useApiQuery('getRestaurant', {id: placeId});
    const card = isWithdrawn(error) ? undefined : (place ?? queries.getQueryData<PlaceCard>(cardKey(placeId)));
    // Its photos, ratings and the like are all asked for by the same id.
    const refetch = () =>
        queries.invalidateQueries({predicate: ({queryKey}) => partialMatchKey(queryKey.slice(1), [{id: placeId}])});
    return {place, card, error, refetch};
}
