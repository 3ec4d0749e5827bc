import type {Message, PlaceCard} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {setStringAsync} from 'expo-clipboard';
import {useEffect, useMemo, useRef} from 'react';
import {dayAndTime} from '../../entities/chatWording';
import {fellowIn, isUnsent, type ThreadItem, type UnsentMessage} from '../../entities/thread';
import {useBlocking} from '../friends/useBlocking';
import {useLinkActions} from '../links/useLinkActions';
import {useDialogs} from '../navigation/useDialogs';
import type {MenuAction} from '../navigation/useMenu';
import {useOpenPlace} from '../places/usePlace';
import {useReport} from '../reports/useReport';
import {useServices} from '../useServices';

export interface MessageActions {
    openPlace(place: PlaceCard): void;
    retry(message: UnsentMessage): void;
    showOptions(item: ThreadItem, side: 'mine' | 'theirs'): void;
}

/** The result is stable for the life of the screen, so it never makes a row render again. */
export function useMessageActions(inGroup = false): MessageActions {
    const {
        chat: {outbox},
        connection,
        notices,
    } = useServices();
    const {choose} = useDialogs();
    const linkActions = useLinkActions();
    const openPlace = useOpenPlace();
    const report = useReport();
    const blocking = useBlocking();
    const latestBlocking = useRef(blocking);
    useEffect(() => {
        latestBlocking.current = blocking;
    });
    return useMemo(() => {
        const copy = (text: string) => setStringAsync(text).then(() => notices.toast('Copied.'), notices.toastError);

        const forText = (text: string): MenuAction[] => [
            ...linkActions(text),
            {title: 'Copy', icon: 'content-copy', value: () => copy(text)},
        ];

        function forUnsent(message: UnsentMessage): MenuAction[] {
            const isStuck = message.state !== 'waiting';
            return compact<MenuAction | false>([
                isStuck && {title: 'Try again', icon: 'refresh', value: () => outbox.retry(message)},
                (isStuck || !connection.isOnline()) && {
                    title: 'Delete',
                    icon: 'delete-outline',
                    destructive: true,
                    value: () => outbox.remove(message.clientId),
                },
            ]);
        }

        function forReceived({id, conversationId, senderId, senderRole, senderName = ''}: Message): MenuAction[] {
            const sender = fellowIn(conversationId, {id: senderId, role: senderRole, displayName: senderName});
            return compact<MenuAction | false>([
                {title: 'Report this message', icon: 'flag-outline', value: () => report('message', id)},
                inGroup && {
                    title: `Block ${senderName}`,
                    icon: 'cancel',
                    destructive: true,
                    value: () => latestBlocking.current.block(sender),
                },
            ]);
        }

        return {
            openPlace,
            retry: outbox.retry,
            async showOptions(item, side) {
                const [title, more] = isUnsent(item)
                    ? ['This message isn’t sent yet', forUnsent(item)]
                    : [dayAndTime(item.sentAt, new Date()), side === 'theirs' ? forReceived(item) : []];
                const run = await choose(title, [...forText(item.body), ...more]);
                run?.();
            },
        };
    }, [inGroup, outbox, connection, notices, choose, linkActions, openPlace, report]);
}
