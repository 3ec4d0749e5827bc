import {randomBytes} from 'node:crypto';
import {noop, withTimeout} from 'es-toolkit';
import pg from 'pg';
import {clientConfig} from './connect';

const NOTIFY_LIMIT_MS = 10_000;
// Node's codes for an unknown authority, another host's name and a certificate out of date.
const BAD_CERTIFICATE = /CERT(_|$)|^UNABLE_TO_VERIFY/;

async function keepOwnSettings(one: pg.Client, other: pg.Client): Promise<boolean> {
    await one.query(`set sevenish.probe = 'one'`);
    await other.query(`set sevenish.probe = 'other'`);
    const {rows} = await one.query(`select current_setting('sevenish.probe', true) as value`);
    return rows[0].value === 'one';
}

async function hearsWhileIdle(listener: pg.Client, sender: pg.Client): Promise<boolean> {
    const channel = `probe_${randomBytes(8).toString('hex')}`;
    const heard = new Promise<boolean>(resolve => listener.once('notification', () => resolve(true)));
    await listener.query(`listen ${channel}`);
    await sender.query(`notify ${channel}`);
    return withTimeout(() => heard, NOTIFY_LIMIT_MS).catch(() => false);
}

function refuseConnection({message, code = ''}: NodeJS.ErrnoException): never {
    const advice = BAD_CERTIFICATE.test(code)
        ? 'Here sslmode=require verifies the certificate, as verify-full does. In DATABASE_URL, use the host that it ' +
          'names and add sslrootcert=FILE with its authority, or write sslmode=no-verify to encrypt without the check.'
        : 'Start PostgreSQL or correct DATABASE_URL.';
    throw new Error(`Can’t use the database (${message || code}). ${advice}`);
}

function refusePooler(loss: string): never {
    throw new Error(
        `DATABASE_URL leads to a pooler that loses ${loss}, as PgBouncer does in transaction mode. ` +
            'Connect directly, or set pool_mode = session.',
    );
}

/** Checks that each connection is its own session. Without that, live messages and sign-outs are silently lost. */
export async function checkDatabase(databaseUrl: string): Promise<void> {
    const clients: pg.Client[] = [];
    async function openClient(): Promise<pg.Client> {
        const client = new pg.Client(clientConfig(databaseUrl, {serving: true}));
        clients.push(client);
        await client.on('error', noop).connect();
        if ((await client.query('select where pg_is_in_recovery()')).rowCount) {
            throw new Error('it is a standby, which takes no writes');
        }
        return client;
    }
    try {
        const [one, other] = await Promise.all([openClient(), openClient()]).catch(refuseConnection);
        if (!(await keepOwnSettings(one, other))) {
            refusePooler('session settings');
        }
        if (!(await hearsWhileIdle(one, other))) {
            refusePooler('notifications');
        }
    } finally {
        await Promise.all(clients.map(client => client.end()));
    }
}
