import type {Message, PlaceCard} from '@sevenish/contract';
import {useMemo} from 'react';
import {dayAndTime} from '../../entities/chatWording';
import {isUnsent, type ThreadItem, type UnsentMessage} from '../../entities/thread';
import {useDialogs} from '../navigation/useDialogs';
import type {MenuAction} from '../navigation/useMenu';
import {useOpenPlace} from '../places/usePlace';
import {useReport} from '../reports/useReport';
import {useServices} from '../useServices';

export interface MessageActions {
    openPlace(place: PlaceCard): void;
    retry(message: UnsentMessage): void;
    showOptions(item: ThreadItem): void;
}

/** The same object for as long as the screen lasts, so that no row renders again because of it. */
export function useMessageActions(): MessageActions {
    const {outbox} = useServices().chat;
    const {choose} = useDialogs();
    const openPlace = useOpenPlace();
    const report = useReport();
    return useMemo(() => {
        const askAboutUnsent = (message: UnsentMessage) =>
            choose<MenuAction['value']>('This message wasn’t sent', [
                {title: 'Try again', icon: 'refresh', value: () => outbox.retry(message)},
                {
                    title: 'Delete',
                    icon: 'delete-outline',
                    destructive: true,
                    value: () => outbox.remove(message.clientId),
                },
            ]);
        const askAboutReceived = ({id, sentAt}: Message) =>
            choose(dayAndTime(sentAt, new Date()), [
                {title: 'Report this message', icon: 'flag-outline', value: () => report('message', id)},
            ]);
        return {
            openPlace,
            retry: outbox.retry,
            async showOptions(item) {
                const run = await (isUnsent(item) ? askAboutUnsent(item) : askAboutReceived(item));
                run?.();
            },
        };
    }, [outbox, choose, openPlace, report]);
}
