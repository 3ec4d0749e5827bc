import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {PAGE_SIZE, type EndpointName, type OutgoingMessage, type ServerFrame} from '@sevenish/contract';
import {delay, noop} from 'es-toolkit';
import {WebSocket} from 'ws';
import {socketAddress} from '../../../server/test/chat';
import {createClient} from '../../../server/test/client';
import type {TestPerson} from '../../../server/test/people';
import type {Cluster} from './cluster';

const RETRY_MS = 500;

/** Keeps to the protocol as the app does: it repeats what had no answer, and fetches what it missed as it reconnects. */
export class Phone {
    /** In the order written. */
    readonly written: OutgoingMessage[] = [];
    readonly outbox = new Map<string, OutgoingMessage>();
    /** Each thread as this phone would show it, by `seq`. */
    readonly threads = new Map<string, Map<number, {id: string; body: string}>>();
    readonly retries = {connections: -1, requests: 0};
    private socket?: WebSocket;
    private switchedOff = false;

    constructor(
        private readonly cluster: Cluster,
        readonly person: TestPerson,
    ) {}

    get isConnected() {
        return this.socket?.readyState === WebSocket.OPEN;
    }

    /** Repeats a request until some server accepts it. Only "try later" and no reply at all are excused. */
    async insist(name: EndpointName, input?: object) {
        while (!this.switchedOff) {
            const reply = await createClient(this.cluster.url, this.person.accessToken)
                .send(name, input)
                .then(async response => ({status: response.status, text: await response.text()}))
                .catch(noop);
            if (reply && reply.status !== 503 && reply.status !== 429) {
                assert.ok(reply.status < 300, `${name} answered ${reply.status}: ${reply.text}`);
                return reply.text && JSON.parse(reply.text);
            }
            this.retries.requests++;
            await delay(RETRY_MS);
        }
        throw new Error('The phone was switched off');
    }

    join(conversationId: string) {
        this.threads.set(conversationId, new Map());
    }

    write(conversationId: string, body: string) {
        const message = {clientId: randomUUID(), conversationId, body};
        this.written.push(message);
        this.outbox.set(message.clientId, message);
        this.transmit(message);
    }

    /** Runs until the phone is switched off, and rejects if a server breaks the protocol. */
    async stayConnected() {
        while (!this.switchedOff) {
            const {token} = await this.insist('createSocketTicket');
            await this.converse(new WebSocket(socketAddress(this.cluster.url, token)));
            await delay(RETRY_MS);
        }
    }

    switchOff() {
        this.switchedOff = true;
        this.socket?.terminate();
    }

    private transmit(message: OutgoingMessage) {
        if (this.isConnected) {
            this.socket.send(JSON.stringify({type: 'message', ...message}));
        }
    }

    private converse(socket: WebSocket) {
        this.socket = socket;
        const lastSeqs = new Map<string, number>();
        const receive = async (frame: ServerFrame) => {
            assert.notEqual(frame.type, 'error', JSON.stringify(frame));
            if (frame.type === 'message') {
                const lastSeq = lastSeqs.get(frame.conversationId) ?? 0;
                assert.ok(frame.seq > lastSeq, `Message ${frame.seq} arrived after ${lastSeq}`);
                lastSeqs.set(frame.conversationId, frame.seq);
                this.show(frame);
            } else if (frame.type === 'ack') {
                this.show({...this.outbox.get(frame.clientId), ...frame});
                this.outbox.delete(frame.clientId);
            }
        };
        return new Promise((resolve, reject) => {
            socket.on('error', noop).on('close', resolve);
            socket.on('message', data => receive(JSON.parse(String(data))).catch(reject));
            socket.on('open', () => {
                this.retries.connections++;
                this.outbox.forEach(message => this.transmit(message));
                this.threads.forEach((_thread, id) => this.catchUp(id).catch(reject));
            });
        });
    }

    private async catchUp(id: string, cursor?: string) {
        const {items, nextCursor} = await this.insist('listMessages', {
            id,
            cursor,
            limit: PAGE_SIZE.most,
        });
        items.forEach(message => this.show(message));
        const thread = this.threads.get(id);
        const hasGap = thread.size < Math.max(...thread.keys());
        if (hasGap && nextCursor) {
            await this.catchUp(id, nextCursor);
        }
    }

    private show({conversationId, seq, id, body}) {
        const thread = this.threads.get(conversationId);
        assert.deepEqual(thread.get(seq) ?? {id, body}, {id, body}, `Two messages were given as number ${seq}`);
        thread.set(seq, {id, body});
    }
}
