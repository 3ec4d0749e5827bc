import type {Party} from '@sevenish/contract';
import {useMutation} from '@tanstack/react-query';
import {useNavigation} from '../navigation/useNavigation';
import {useServices} from '../useServices';

/** Pushes the thread with a friend or a place, starting it if there is none yet. */
export function useOpenThread() {
    const {chat, notices} = useServices();
    const navigation = useNavigation();
    const {mutate, isPending} = useMutation({mutationFn: chat.conversations.start, onError: notices.toastError});
    return {
        opening: isPending,
        openThread: (party: Pick<Party, 'kind' | 'id'>) =>
            mutate(party, {onSuccess: conversationId => navigation.push('People/Thread', {conversationId})}),
    };
}
