import type {Conversation} from '@sevenish/contract';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useScreenVisible} from '../navigation/useScreenVisible';
import {useServices} from '../useServices';

/** Marks a thread as read up to `seq`, while it is on screen. */
export function useMarkRead({id, unreadCount}: Conversation, seq: number, unseenCount: number): void {
    const {chat, socket} = useServices();
    const visible = useScreenVisible();
    const foreground = useStore(socket.presence, state => state.foreground);
    // Offline, the list's copy may be the newer one.
    const listedCount = chat.conversations.find(each => each.id === id)?.unreadCount ?? 0;
    const due = visible && foreground && seq > 0 && Math.max(unreadCount, listedCount) > unseenCount;
    useEffect(() => {
        if (due) {
            chat.markRead(id, seq);
        }
    }, [chat, due, id, seq]);
}
