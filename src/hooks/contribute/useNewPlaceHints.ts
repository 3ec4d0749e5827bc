import {
    MIN_SUGGESTION_LENGTH,
    type AddressSuggestion,
    type Box,
    type NewPlace,
    type PlaceCard,
} from '@sevenish/contract';
import {keepPreviousData, skipToken} from '@tanstack/react-query';
import {useApiQuery} from '../api/useApiQuery';
import {useDebounced} from '../time/useDebounced';

// Hints are optional, so a failure is ignored and nothing is cached.
const FLEETING = {gcTime: 0, meta: {persist: false}};

export function useAddressSuggestions(typed: string, bbox: Box | undefined): AddressSuggestion[] {
    const q = useDebounced(typed.trim());
    const isLongEnough = Math.min(q.length, typed.length) >= MIN_SUGGESTION_LENGTH;
    const {data} = useApiQuery('suggestAddresses', isLongEnough ? {q, bbox} : skipToken, {
        ...FLEETING,
        placeholderData: keepPreviousData,
    });
    return (isLongEnough && data?.items) || [];
}

/** The listed place that this one would duplicate. */
export function useNamesake({
    name = '',
    lat,
    lng,
}: Partial<Pick<NewPlace, 'name' | 'lat' | 'lng'>>): PlaceCard | undefined {
    const settled = useDebounced(name.trim());
    const input = settled && typeof lat === 'number' && typeof lng === 'number' ? {name: settled, lat, lng} : skipToken;
    return useApiQuery('listNamesakes', input, FLEETING).data?.items[0];
}
