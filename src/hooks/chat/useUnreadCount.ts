import {useWholeList} from '../api/useWholeList';

export function useUnreadCount(conversationId: string | undefined): number {
    return useWholeList('listConversations').data?.find(({id}) => id === conversationId)?.unreadCount ?? 0;
}
