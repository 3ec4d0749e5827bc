import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {planChatLink, SOCKET_PATH, type ServerFrame} from '@sevenish/contract';
import {WebSocket} from 'ws';
import {createGroup} from '../src/features/chat';
import {eventually} from './eventually';
import {addPerson, type TestPerson} from './people';
import type {TestServer} from './server';

type FrameOf<T> = Extract<ServerFrame, {type: T}>;

export async function befriend(one: TestPerson, other: TestPerson) {
    const {id} = await one.call('sendFriendRequest', {email: other.email});
    await other.call('acceptFriendRequest', {id});
}

/** Two friends and their thread. */
export async function addPair(server: TestServer) {
    const ana = await addPerson(server, 'Ana Silva');
    const ben = await addPerson(server, 'Ben Okafor');
    await befriend(ana, ben);
    const {id} = await ana.call('startConversation', {userId: ben.id});
    return {ana, ben, id};
}

/** A group that belongs to nothing. Gives its id. */
export async function addGroup({db}: Pick<TestServer, 'db'>, people: {id: string}[], title = 'Friday dinner') {
    const id = randomUUID();
    await createGroup(db, {id, title, link: planChatLink(id), userIds: people.map(person => person.id)});
    return id;
}

export function socketAddress(serverUrl: string, token: string) {
    return `${serverUrl.replace('http', 'ws')}${SOCKET_PATH}?token=${token}`;
}

/** An open socket that keeps every frame that it gets, and gets none about what was done before. */
export async function connectAs(
    {url, catchUp}: {url: string; catchUp?(): Promise<void>},
    person: Pick<TestPerson, 'call'>,
) {
    await catchUp?.();
    const socket = new WebSocket(socketAddress(url, (await person.call('createSocketTicket')).token));
    const frames: ServerFrame[] = [];
    socket.on('message', data => frames.push(JSON.parse(String(data))));
    const closed = new Promise<number>(resolve => socket.on('close', resolve));
    await once(socket, 'open');

    const all = <T extends ServerFrame['type']>(type: T) => frames.filter(frame => frame.type === type) as FrameOf<T>[];
    const send = (frame: object) => socket.send(JSON.stringify(frame));
    return {
        socket,
        frames,
        closed,
        all,
        send,

        /** Waits for that many frames of a type, and gives all of them. */
        async waitFor<T extends ServerFrame['type']>(type: T, count = 1) {
            await eventually(() => all(type).length >= count);
            return all(type);
        },

        /** Sends a message, and gives its ack or its error. */
        say(conversationId: string, body: string, fields: {clientId?: string; placeId?: string} = {}) {
            const {clientId = randomUUID()} = fields;
            const from = frames.length;
            send({type: 'message', conversationId, body, ...fields, clientId});
            return eventually(() =>
                frames
                    .slice(from)
                    .find(frame => (frame.type === 'ack' || frame.type === 'error') && frame.clientId === clientId),
            );
        },
    };
}

/** A thread's texts as one person reads them, the oldest first. */
export async function bodiesFor(person: TestPerson, id: string) {
    const {items} = await person.call('listMessages', {id, limit: 200});
    return items.map(({body}) => body).reverse();
}
