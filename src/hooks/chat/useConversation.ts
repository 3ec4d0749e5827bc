import {unusedThread} from '../../entities/thread';
import {useApiQuery} from '../api/useApiQuery';
import {useServices} from '../useServices';

/** Starts from the list's copy, so a thread opens at once, and offline. A group isn't listed until someone writes. */
export function useConversation(id: string, {isGroup = false} = {}) {
    const {conversations} = useServices().chat;
    const unlisted = isGroup ? unusedThread(id, {kind: 'group', id, name: '', photoUrl: null}) : undefined;
    return useApiQuery(
        'getConversation',
        {id},
        {initialData: () => conversations.find(each => each.id === id) ?? unlisted, initialDataUpdatedAt: 0},
    );
}
