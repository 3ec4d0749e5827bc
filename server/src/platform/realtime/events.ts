import {EventEmitter} from 'node:events';
import type {Knex} from 'knex';
import pg from 'pg';
import {perServer, type Context} from '../context';
import {clientConfig, SILENCE_LIMIT_MS} from '../database/connect';
import type {RawResult} from '../database/types';
import {createJoiner, cutUp} from './eventPieces';

const CHANNEL = 'sevenish';
const RECONNECT_DELAY_MS = 500;
const PULSE_MS = SILENCE_LIMIT_MS / 4;
const GAP = Symbol('gap');

/** The connection on which a server receives events from every process, including itself. */
export const bus = perServer(({settings, log, onClose}) => {
    const events = new EventEmitter();
    let client: pg.Client;
    let next: NodeJS.Timeout | undefined;
    let listening = false;

    function setListening(value: boolean): void {
        if (listening !== value) {
            listening = value;
            events.emit(GAP);
        }
    }

    /** LISTEN is repeated as a heartbeat, so that a dead connection is detected. */
    async function keepListening(connection: pg.Client): Promise<void> {
        await connection.query(`listen ${CHANNEL}`);
        setListening(true);
        next = setTimeout(() => keepListening(connection).catch(() => connection.end()), PULSE_MS).unref();
    }

    async function listen(): Promise<void> {
        client = new pg.Client(clientConfig(settings.DATABASE_URL, {serving: true}));
        const join = createJoiner(text => {
            const nameEnd = text.indexOf('\t');
            events.emit(text.slice(0, nameEnd), text.slice(nameEnd + 1));
        });
        client.on('notification', ({payload = ''}) => join(payload));
        client.on('error', err => log.warn({err}, 'Lost the database listener'));
        client.once('end', () => {
            clearTimeout(next);
            setListening(false);
            next = setTimeout(() => listen().catch(() => client.end()), RECONNECT_DELAY_MS);
        });
        await client.connect();
        await keepListening(client);
    }

    onClose(() => {
        clearTimeout(next);
        return client.removeAllListeners('end').end();
    });
    return {events, connected: listen(), isListening: () => listening};
});

/** Whether any process is serving from this database. A silent listener counts as dead. */
export async function isAnyoneListening(db: Knex): Promise<boolean> {
    const {rowCount} = await db.raw<RawResult>(
        `select from pg_stat_activity
         where datname = current_database() and query = ? and query_start > clock_timestamp() - ? * interval '1 ms'`,
        [`listen ${CHANNEL}`, SILENCE_LIMIT_MS],
    );
    return rowCount > 0;
}

export interface Topic<T> {
    /** Inside a transaction, the event goes out at commit and never after a rollback. */
    publish(db: Knex, event: T): Promise<void>;
    subscribe(context: Context, listener: (event: T) => void): void;
}

/** How a topic's events are written as one line of text, and read back. */
interface Format<T> {
    stringify(event: T): string;
    parse(line: string): T;
}

export function defineTopic<T>(name: string, format: Format<T> = JSON): Topic<T> {
    return {
        async publish(db, event) {
            const pieces = cutUp(`${name}\t${format.stringify(event)}`);
            // The pieces are sent as lines, because an array would need every quote in the JSON escaped.
            await db
                .raw('select pg_notify(?, piece) from string_to_table(?, ?) piece', [CHANNEL, pieces.join('\n'), '\n'])
                .options({name: 'publish'});
        },
        subscribe(context, listener) {
            bus(context).events.on(name, line => listener(format.parse(line)));
        },
    };
}

/** Fires as the listener drops and again as it returns. Events published in between are lost. */
export function onBusGap(context: Context, listener: () => void): void {
    bus(context).events.on(GAP, listener);
}
