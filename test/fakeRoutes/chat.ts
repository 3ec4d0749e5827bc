import {randomUUID} from 'node:crypto';
import {
    planChatLink,
    Refusal,
    type Conversation,
    type FellowMember,
    type Friend,
    type FriendRequest,
    type Message,
    type Party,
    type Person,
} from '@sevenish/contract';
import {remove} from 'es-toolkit';
import {partyOf} from '../../src/entities/chatWording';
import {isFromOthers} from '../../src/entities/thread';
import {createFakeSockets} from '../app/fakeSocket';
import {ME} from './accounts';
import {onePage, SERVER_URL, type FakeRoutes} from './fakeServer';

export const MY_INVITE = {code: 'BCDF2345', url: `${SERVER_URL}/invite/BCDF2345`, uses: 0};

export const aPerson = (displayName: string): Person => ({id: randomUUID(), displayName, photoUrl: null});

interface Thread {
    id: string;
    party: Conversation['party'];
    messages: Message[];
    readSeq: number;
    partyLeft?: true;
    group?: {members: FellowMember[]; muted: boolean; erasures: number};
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
            seq: (messages.at(-1)?.seq ?? 0) + 1,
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

    function describe({id, party, messages, readSeq, partyLeft, group}: Thread) {
        const last = messages.at(-1);
        return {
            id,
            kind: party.kind === 'person' ? 'friend' : party.kind,
            party,
            state: blockedIds.has(party.id) ? 'blocked' : 'open',
            ...(partyLeft && {state: 'closed', partyLeft}),
            ...(group && {link: planChatLink(id), muted: group.muted, erasures: group.erasures}),
            lastMessage: last ?? null,
            lastMessageAt: last?.sentAt ?? null,
            unreadCount: messages.filter(message => message.seq > readSeq && isFromOthers(message, ME.id)).length,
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

    const announce = () => sockets.push({type: 'changed', subject: 'conversations'});
    function setMuted(id: string, muted: boolean) {
        threadOf(id).group.muted = muted;
        announce();
    }
    const guestOf = ({id, guestId}) => threadOf(id).group.members.find(member => member.id === guestId);

    const routes: FakeRoutes = {
        createSocketTicket: () => ({token: randomUUID()}),
        setPushToken() {},
        listPlans: () => onePage([]),
        getRatingPrompt: () => ({prompt: null}),
        listCrews: () => onePage([]),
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
        muteConversation: ({id}) => setMuted(id, true),
        unmuteConversation: ({id}) => setMuted(id, false),
        getGroupMembers: ({id}) => ({members: threadOf(id).group.members}),
        blockGroupGuest: input => (guestOf(input).blocked = true),
        unblockGroupGuest: input => (guestOf(input).blocked = false),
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

        /** A plan's thread, and a way to add those who write in it. */
        addGroup({id = randomUUID(), title}: {id?: string; title: string}) {
            const group: Thread['group'] = {members: [], muted: false, erasures: 0};
            const thread: Thread = {
                id,
                party: {kind: 'group', id, name: title, photoUrl: null},
                messages: [],
                readSeq: 0,
                group,
            };
            threads.push(thread);
            function push(fields: Partial<Message>) {
                const about = {
                    senderName: title,
                    group: {title, link: planChatLink(id)},
                    muted: group.muted || undefined,
                };
                sockets.push({type: 'message', ...about, ...store(thread, fields)});
            }
            return {
                id,
                bodies: () => thread.messages.map(({body}) => body),
                readSeq: () => thread.readSeq,
                line: (body: string) => push({body, senderRole: 'system'}),
                removeMe() {
                    remove(threads, each => each === thread);
                    announce();
                },
                add(senderName: string, role: FellowMember['role'] = 'user') {
                    const member = {...aPerson(senderName), role, blocked: false};
                    group.members.push(member);
                    return {
                        id: member.id,
                        writes: (body: string, fields: Partial<Message> = {}) =>
                            push({body, senderId: member.id, senderRole: role, senderName, ...fields}),
                        isErased() {
                            remove(thread.messages, ({senderId}) => senderId === member.id);
                            group.erasures++;
                            announce();
                        },
                    };
                },
            };
        },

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
                    announce();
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
