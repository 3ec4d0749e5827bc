import type {Person, PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import {partyOf} from '../../entities/chatWording';
import {useFriends} from '../friends/useFriends';
import {useServices} from '../useServices';

export interface Recipient extends Person {
    progress: 'sending' | 'sent' | undefined;
}

/** The friends that a place can go to, each with how far sending it to them has got. */
export function useRecipients() {
    const {chat, notices} = useServices();
    const friends = useFriends();
    const [progress, setProgress] = useState<Record<string, Recipient['progress']>>({});

    async function send(place: PlaceCard, friend: Person) {
        const mark = (value: Recipient['progress']) => setProgress(before => ({...before, [friend.id]: value}));
        mark('sending');
        try {
            chat.sendPlace(await chat.conversations.start(partyOf(friend)), place);
            mark('sent');
        } catch (error) {
            mark(undefined);
            notices.toastError(error);
        }
    }

    return {
        ...friends,
        data: friends.data?.map((friend): Recipient => ({...friend, progress: progress[friend.id]})),
        send,
    };
}
