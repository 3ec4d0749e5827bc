import type {Crew, Person, PlaceCard} from '@sevenish/contract';
import {useState} from 'react';
import {useStore} from 'zustand';
import {partyOf} from '../../entities/chatWording';
import type {UnsentMessage} from '../../entities/thread';
import {useWholeList} from '../api/useWholeList';
import {useFriends} from '../friends/useFriends';
import {useServices} from '../useServices';

export interface Recipient extends Person {
    crew?: Crew;
    progress: 'starting' | UnsentMessage | 'sent' | undefined;
}

type Attempt = Exclude<Recipient['progress'], 'sent'>;

/** The crews and friends that a place can be sent to, each with the state of its sending. */
export function useRecipients() {
    const {chat, notices} = useServices();
    const friends = useFriends();
    const crews = useWholeList('listCrews');
    const unsent = useStore(chat.outbox.store, state => state.items);
    const [attempts, setAttempts] = useState<Record<string, Attempt>>({});

    async function send(place: PlaceCard, recipient: Recipient) {
        const note = (attempt: Attempt) => setAttempts(before => ({...before, [recipient.id]: attempt}));
        note('starting');
        try {
            const threadId = recipient.crew?.conversationId ?? (await chat.conversations.start(partyOf(recipient)));
            note(chat.sendPlace(threadId, place));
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

    const groups = (crews.data ?? []).map(crew => ({id: crew.id, displayName: crew.name, photoUrl: null, crew}));
    // Wait for the crews too, so that no Send button moves under a thumb.
    const everyone = friends.data && (crews.data || crews.error) ? [...groups, ...friends.data] : undefined;
    return {
        ...friends,
        data: everyone?.map((each): Recipient => ({...each, progress: progressOf(attempts[each.id])})),
        send,
    };
}
