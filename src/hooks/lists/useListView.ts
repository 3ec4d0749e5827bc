import {nearbySearchBox} from '@sevenish/contract';
import {useState} from 'react';
import type {ListFilters} from '../../entities/listFilters';
import {useLocateMe} from '../explore/useLocateMe';
import {usePosition} from '../location/useDistance';
import {useDebounced} from '../time/useDebounced';
import type {Nearness} from './useListPlaces';

/** How a list is being looked at: its search, Open now, its order, and as rows or on the map. */
export function useListView() {
    const [words, setWords] = useState('');
    const [hours, setHours] = useState<Omit<ListFilters, 'q'>>({});
    const [byDistance, setByDistance] = useState(false);
    const [onMap, setOnMap] = useState(false);
    const position = usePosition();
    const filters: ListFilters = {q: useDebounced(words.trim()) || undefined, ...hours};
    const near: Nearness | undefined =
        byDistance && position ? {box: nearbySearchBox(position), from: position} : undefined;

    return {
        words,
        setWords,
        filters,
        setHours,
        near,
        sortByDistance: useLocateMe(() => setByDistance(true)),
        sortByDate: () => setByDistance(false),
        onMap,
        setOnMap,
        clearFilters() {
            setWords('');
            setHours({});
        },
    };
}

export type ListView = ReturnType<typeof useListView>;
