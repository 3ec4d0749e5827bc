import type {Conversation} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {isPresent} from '../../services/socket/createSocketService';
import {useScreenVisible} from '../navigation/useScreenVisible';
import {useServices} from '../useServices';

/** Marks a thread as read up to `seq`, while the person has it in front of them. */
export function useMarkRead({id, unreadCount}: Conversation, seq: number): void {
    const {api, socket} = useServices();
    const visible = useScreenVisible();
    const present = useStore(socket.presence, isPresent);
    const due = visible && present && unreadCount > 0 && seq > 0;
    useEffect(() => {
        if (due) {
            // After a failure the thread stays unread, and the next look at it tries again.
            api.call('markConversationRead', {id, seq}).catch(noop);
        }
    }, [api, due, id, seq]);
}
