import {PAGE_SIZE, type Page} from '@sevenish/contract';
import {queryOptions, useQuery} from '@tanstack/react-query';
import type {Api} from '../api/createApi';
import type {ItemOf} from '../api/usePagedQuery';
import {useReloadOnReturn} from '../api/useReloadOnReturn';
import {useServices} from '../useServices';

type ListName = 'listConversations' | 'listFriends' | 'listFriendRequests';

/** Every page of a list that stays short, so that it can be sorted, counted and searched on the phone. */
export function wholeList<N extends ListName>(api: Api, name: N) {
    return queryOptions({
        queryKey: [name, 'whole'],
        async queryFn() {
            const items: ItemOf<N>[] = [];
            let cursor: string | undefined;
            do {
                const page = (await api.call<ListName>(name, {cursor, limit: PAGE_SIZE.most})) as Page<ItemOf<N>>;
                items.push(...page.items);
                cursor = page.nextCursor ?? undefined;
            } while (cursor);
            return items;
        },
    });
}

export function useWholeList<N extends ListName>(name: N) {
    const options = wholeList(useServices().api, name);
    useReloadOnReturn(options.queryKey);
    return useQuery(options);
}
