import {PAGE_SIZE, type PhotoSummary} from '@sevenish/contract';
import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {apiQuery} from '../../services/api/queries';
import {useServices} from '../useServices';

/**
 * The photos that may stand for a place: not one's own pending ones, nor those by people whom the viewer blocked, since
 * a card is the same for everyone.
 */
export function useShownPhotos<P extends PhotoSummary>(photos: P[]): P[] {
    const {data: blocked} = useQuery({
        ...apiQuery(useServices().api, 'listBlocks', {limit: PAGE_SIZE.most}),
        enabled: photos.some(photo => photo.uploaderId),
        // Blocking or unblocking reloads this query.
        staleTime: Infinity,
    });
    return useMemo(
        () =>
            photos.filter(
                photo => photo.state !== 'pending' && !blocked?.items.some(({id}) => id === photo.uploaderId),
            ),
        [photos, blocked],
    );
}
