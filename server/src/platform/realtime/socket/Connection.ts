import type {Refusal, ServerFrame} from '@sevenish/contract';
import type {WebSocket} from 'ws';
import type {Actor, Clock} from '../../context';

export const HEARTBEAT_MS = 25_000;
const CLOSE_GRACE_MS = 1_000;
const MAX_UNREAD_BYTES = 512 * 1024;

/** One phone's socket. Dropping it loses nothing: the phone resends what has no ack and fetches what it missed. */
export class Connection {
    readonly id: string;
    readonly actor: Actor;
    /** When the phone last showed that it reads what it is sent. */
    heardAt: Date;
    private readonly socket: WebSocket;
    private awaitsPong = false;

    constructor(socket: WebSocket, {socketId, actor}: {socketId: string; actor: Actor}, clock: Clock) {
        this.id = socketId;
        this.actor = actor;
        this.socket = socket;
        this.heardAt = clock.now();

        // A timer each, so that ten thousand pings don't all fall in one tick.
        const heartbeat = setInterval(() => this.checkPulse(), HEARTBEAT_MS);
        socket.on('close', () => clearInterval(heartbeat));
        // An oversized or garbled frame. The library has already sent the close frame that says which.
        socket.on('error', () => this.close());
        socket.on('pong', () => {
            this.awaitsPong = false;
            this.heardAt = clock.now();
        });
    }

    get isOpen(): boolean {
        return this.socket.readyState === this.socket.OPEN;
    }

    send(frame: ServerFrame): void {
        this.sendText(JSON.stringify(frame));
    }

    sendText(frame: string): void {
        if (this.socket.bufferedAmount > MAX_UNREAD_BYTES) {
            this.socket.terminate();
        } else if (this.isOpen) {
            // Copied, because a queued substring would keep its whole batch's text in memory.
            this.socket.send(Buffer.from(frame), {binary: false});
        }
    }

    refuse({code, message}: Refusal, clientId?: string): void {
        this.send({type: 'error', code, message, clientId});
    }

    close(code?: number): void {
        this.socket.close(code);
        setTimeout(() => this.socket.terminate(), CLOSE_GRACE_MS).unref();
    }

    private checkPulse(): void {
        if (this.awaitsPong) {
            this.socket.terminate();
        } else {
            this.awaitsPong = true;
            this.socket.ping();
        }
    }
}
