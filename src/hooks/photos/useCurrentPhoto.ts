import type {Photo} from '@sevenish/contract';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {PagedQuery} from '../api/usePagedQuery';
import {useNavigation} from '../navigation/useNavigation';

const LOAD_AHEAD = 3;

/**
 * Follows one photo by its id, so that a reload which moves it leaves it on screen. The viewer closes once that photo
 * has gone, as after deleting it or blocking its uploader.
 */
export function useCurrentPhoto({data: photos = [], loadMore}: PagedQuery<Photo>, firstId: string) {
    const navigation = useNavigation();
    const [shownId, setShownId] = useState(firstId);
    const index = photos.findIndex(({id}) => id === shownId);
    const count = photos.length;
    const wasFound = useRef(false);
    const loadNextPage = useEffectEvent(loadMore);

    useEffect(() => {
        if (index === -1 && wasFound.current) {
            void navigation.close();
        } else if (index === -1 || count - index <= LOAD_AHEAD) {
            loadNextPage();
        }
        wasFound.current = index !== -1;
    }, [index, count, navigation]);

    return {photo: photos[index], index, count, turnTo: (next: number) => setShownId(photos[next]?.id ?? shownId)};
}
