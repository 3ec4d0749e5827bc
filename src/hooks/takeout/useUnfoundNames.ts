import {PAGE_SIZE} from '@sevenish/contract';
import {useQuery} from '@tanstack/react-query';
import type {SavedEntry, Takeout} from '../../entities/takeout';
import {useAccount} from '../session/useAccount';
import {useServices} from '../useServices';

/** The person's own names in a list that have no place yet, as they were when the screen opened. */
export function useUnfoundNames(id: string) {
    const {api} = useServices();
    const me = useAccount();
    return useQuery({
        queryKey: ['listListNames', {id}, 'unfound'],
        staleTime: 'static',
        gcTime: 0,
        meta: {persist: false},
        async queryFn({signal}): Promise<Takeout> {
            const {name: list} = await api.call('getList', {id}, {signal});
            const entries: SavedEntry[] = [];
            let cursor: string | undefined;
            do {
                const page = await api.call('listListNames', {id, cursor, limit: PAGE_SIZE.most}, {signal});
                const own = page.items.filter(({addedBy}) => addedBy?.id === me.id);
                entries.push(
                    ...own.map(({name, address, note}) => ({list, name, address: address ?? undefined, note})),
                );
                cursor = page.nextCursor ?? undefined;
            } while (cursor);
            return {entries, withheld: 0, shortenedNotes: 0, otherFiles: []};
        },
    });
}
