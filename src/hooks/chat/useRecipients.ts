import type {Person, PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import {useStore} from 'zustand';
import {partyOf} from '../../entities/chatWording';
import type {UnsentMessage} from '../../entities/thread';
import {useFriends} from '../friends/useFriends';
import {useServices} from '../useServices';

export interface Recipient extends Person {
    progress: 'starting' | UnsentMessage | 'sent' | undefined;
}

type Attempt = Exclude<Recipient['progress'], 'sent'>;

/** The friends that a place can go to, each with how far sending it to them has got. */
export function useRecipients() {
    const {chat, notices} = useServices();
    const friends = useFriends();
    const unsent = useStore(chat.outbox.store, state => state.items);
    const [attempts, setAttempts] = useState<Record<string, Attempt>>({});

    async function send(place: PlaceCard, friend: Person) {
        const note = (attempt: Attempt) => setAttempts(before => ({...before, [friend.id]: attempt}));
        note('starting');
        try {
            note(chat.sendPlace(await chat.conversations.start(partyOf(friend)), place));
        } catch (error) {
            note(undefined);
            notices.toastError(error);
        }
    }

    function progressOf(attempt: Attempt): Recipient['progress'] {
        if (typeof attempt !== 'object') {
            return attempt;
        }
        return chat.threads.holds(attempt) ? 'sent' : unsent.find(({clientId}) => clientId === attempt.clientId);
    }

    return {
        ...friends,
        data: friends.data?.map((friend): Recipient => ({...friend, progress: progressOf(attempts[friend.id])})),
        send,
    };
}
