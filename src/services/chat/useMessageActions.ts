import type {PlaceCard} from '@sevenish/contract';
import {useMemo} from 'react';
import {isUnsent, type ThreadItem, type UnsentMessage} from '../../entities/thread';
import {useDialogs} from '../navigation/useDialogs';
import {useOpenPlace} from '../places/usePlace';
import {useServices} from '../useServices';

export interface MessageActions {
    openPlace(place: PlaceCard): void;
    retry(message: UnsentMessage): void;
    showOptions(item: ThreadItem): void;
}

/** The same object for as long as the screen lasts, so that no row renders again because of it. */
export function useMessageActions(): MessageActions {
    const {outbox} = useServices().chat;
    const dialogs = useDialogs();
    const openPlace = useOpenPlace();
    return useMemo(() => {
        const optionsOfUnsent = (message: UnsentMessage) =>
            dialogs.choose<() => unknown>('This message wasn’t sent', [
                {title: 'Try again', icon: 'refresh', value: () => outbox.retry(message)},
                {
                    title: 'Delete',
                    icon: 'delete-outline',
                    destructive: true,
                    value: () => outbox.remove(message.clientId),
                },
            ]);
        return {
            openPlace,
            retry: outbox.retry,
            async showOptions(item) {
                const chosen = await (isUnsent(item) ? optionsOfUnsent(item) : undefined);
                chosen?.();
            },
        };
    }, [outbox, dialogs, openPlace]);
}
