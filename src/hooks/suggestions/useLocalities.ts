import type {Box} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {widerBox} from '../../entities/searchScope';
import {useApiQuery} from '../api/useApiQuery';
import {useDebounced} from '../time/useDebounced';

/** The towns, neighbourhoods and streets that the words may name: those that Explore would offer to go to. */
export function useLocalities(words: string, near: Box) {
    const q = useDebounced(words);
    const search = {q, bbox: widerBox(near) ?? near, explain: true};
    return useApiQuery('searchRestaurants', q ? search : skipToken, {
        select: ({goTo = []}) => goTo,
        meta: {persist: false},
    });
}
