import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

/** Starts from the list's copy, so a thread opens at once, and offline. */
export function useConversation(id: string) {
    const {conversations} = useServices().chat;
    return useApiQuery(
        'getConversation',
        {id},
        {initialData: () => conversations.find(each => each.id === id), initialDataUpdatedAt: 0},
    );
}
