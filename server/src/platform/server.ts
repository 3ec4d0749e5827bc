import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import type {Express} from 'express';
import type {Context} from './context';

export interface Server {
    context: Context;
    app: Express;
    upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
    /** Ends sockets, jobs and listeners. The database stays open for whoever handed it in. */
    close(): Promise<void>;
}
