import {randomUUID} from 'node:crypto';
import {Refusal, type Friend, type FriendRequest, type Message, type Party, type Person} from '@sevenish/contract';
import {remove} from 'es-toolkit';
import {partyOf} from '../../src/entities/chatWording';
import {createFakeSockets} from '../app/fakeSocket';
import {ME} from './accounts';
import {onePage, SERVER_URL, type FakeRoutes} from './fakeServer';

export const MY_INVITE = {code: 'BCDF2345', url: `${SERVER_URL}/invite/BCDF2345`, uses: 0};

export const aPerson = (displayName: string): Person => ({id: randomUUID(), displayName, photoUrl: null});

interface Thread {
    id: string;
    party: Party;
    messages: Message[];
    readSeq: number;
    partyLeft?: true;
}

/** The friend and chat routes and the socket, over one state that a test can read and change. */
export function fakeChat() {
    const friends: Friend[] = [];
    const requests: FriendRequest[] = [];
    const threads: Thread[] = [];
    const blockedIds = new Set<string>();
    const refusedBodies = new Set<string>();
    const threadOf = (id: string) => threads.find(thread => thread.id === id)!;

    function threadWith(party: Party) {
        if (!threads.some(thread => thread.party.id === party.id)) {
            threads.push({id: randomUUID(), party, messages: [], readSeq: 0});
        }
        return threads.find(thread => thread.party.id === party.id)!;
    }

    function store({id, messages, party}: Thread, fields: Partial<Message>): Message {
        messages.push({
            id: randomUUID(),
            conversationId: id,
            seq: messages.length + 1,
            clientId: randomUUID(),
            senderId: party.id,
            senderRole: 'user',
            body: '',
            place: null,
            removed: false,
            sentAt: new Date().toISOString(),
            readAt: null,
            ...fields,
        });
        return messages.at(-1)!;
    }

    function describe({id, party, messages, readSeq, partyLeft}: Thread) {
        const last = messages.at(-1);
        return {
            id,
            kind: party.kind === 'venue' ? 'venue' : 'friend',
            party,
            state: blockedIds.has(party.id) ? 'blocked' : 'open',
            ...(partyLeft && {state: 'closed', partyLeft}),
            lastMessage: last ?? null,
            lastMessageAt: last?.sentAt ?? null,
            unreadCount: messages.filter(({seq, senderId}) => seq > readSeq && senderId === party.id).length,
            partyReadSeq: 0,
        } as const;
    }

    const sockets = createFakeSockets(({conversationId, clientId, body}) => {
        if (refusedBodies.has(body)) {
            return {type: 'error', clientId, code: 'NOT_FOUND', message: 'This place is not listed.'};
        }
        const thread = threadOf(conversationId);
        if (!thread) {
            return {type: 'error', clientId, code: 'NOT_FOUND', message: 'This conversation is no longer available.'};
        }
        const {id, seq, sentAt} =
            thread.messages.find(message => message.clientId === clientId) ??
            store(thread, {clientId, body, senderId: ME.id});
        return {type: 'ack', clientId, id, seq, sentAt};
    });

    function addRequest(fields: Partial<FriendRequest>) {
        const id = randomUUID();
        requests.push({id, direction: 'outgoing', person: null, email: null, createdAt: ME.createdAt, ...fields});
        return {id, state: 'pending'} as const;
    }

    const takeRequest = ({id}) => remove(requests, request => request.id === id)[0];

    const routes: FakeRoutes = {
        createSocketTicket: () => ({token: randomUUID()}),
        setPushToken() {},
        listPlans: () => onePage([]),
        getMyInvite: () => MY_INVITE,
        listFriends: () => onePage(friends.filter(({id}) => !blockedIds.has(id))),
        listFriendRequests: () => onePage(requests.filter(({person}) => !blockedIds.has(person?.id))),
        sendFriendRequest({email}) {
            if (!email.endsWith('@sevenish.test')) {
                throw new Refusal('UNKNOWN_EMAIL', 'Nobody on Sevenish uses that address yet.');
            }
            if (requests.some(request => request.email === email)) {
                throw new Refusal('CONFLICT', 'You’ve already sent them a request.');
            }
            return addRequest({email});
        },
        acceptFriendRequest: input => friends.push(takeRequest(input).person),
        declineFriendRequest: takeRequest,
        cancelFriendRequest: takeRequest,
        removeFriend: ({userId}) => remove(friends, ({id}) => id === userId),
        listBlocks: () => onePage(friends.filter(({id}) => blockedIds.has(id)).map(partyOf)),
        blockPerson: ({userId}) => blockedIds.add(userId),
        unblockPerson: ({userId}) => blockedIds.delete(userId),
        startConversation: ({userId}) => describe(threadWith(partyOf(friends.find(({id}) => id === userId)))),
        listConversations: () =>
            onePage(threads.map(describe).filter(({state, lastMessage}) => lastMessage && state !== 'blocked')),
        getConversation: ({id}) => describe(threadOf(id)),
        listMessages({id, beforeSeq = Infinity, cursor, limit}) {
            const older = threadOf(id).messages.filter(({seq}) => seq < Number(cursor ?? beforeSeq));
            const items = older.slice(-limit).reverse();
            return {items, nextCursor: older.length > limit ? String(items.at(-1).seq) : null};
        },
        markConversationRead({id, seq}) {
            threadOf(id).readSeq = seq;
            sockets.push({type: 'read', conversationId: id, unreadCount: describe(threadOf(id)).unreadCount});
        },
    };

    return {
        routes,
        sockets,
        friends,
        refusedBodies,
        addRequest,

        /** A friend, their thread, and a way to make them write. */
        addFriend(displayName: string) {
            const person = aPerson(displayName);
            const thread = threadWith(partyOf(person));
            friends.push({...person, conversationId: thread.id});
            return {
                person,
                conversationId: thread.id,
                bodies: () => thread.messages.map(({body}) => body),
                readSeq: () => thread.readSeq,
                /** Deletes their account. */
                leaves() {
                    remove(thread.messages, ({senderId}) => senderId === person.id);
                    thread.party = {...thread.party, id: thread.id, name: 'Deleted account'};
                    thread.partyLeft = true;
                    sockets.push({type: 'changed', subject: 'conversations'});
                },
                writes(body: string, fields: Partial<Message> = {}) {
                    const message = store(thread, {body, ...fields});
                    sockets.push({type: 'message', senderName: displayName, ...message});
                    return message;
                },
            };
        },
    };
}
