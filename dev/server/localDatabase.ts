import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import type {Knex} from 'knex';
import {connect} from '../../server/src/database/connect';

// Debian's PostgreSQL knows the current user only on its socket.
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

function localServerUrl(): string {
    const socket = SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.5432`));
    return `postgresql://${encodeURIComponent(userInfo().username)}@localhost/postgres${socket ? `?host=${socket}` : ''}`;
}

/** The address of a database on the PostgreSQL of DATABASE_URL, or else on this computer's. */
export function databaseUrl(name: string): string {
    return (process.env.DATABASE_URL || localServerUrl()).replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs statements that create or drop databases. */
export async function administer<T>(work: (db: Knex) => PromiseLike<T>): Promise<T> {
    const db = connect(databaseUrl('postgres'), {poolSize: 1});
    try {
        await db.raw('select 1').catch((error: NodeJS.ErrnoException) => {
            throw new Error(
                `Can’t use PostgreSQL (${error.message || error.code}). Start it and run ` +
                    '`sudo -u postgres createuser --createdb "$(id -un)"`, or set DATABASE_URL.',
            );
        });
        return await work(db);
    } finally {
        await db.destroy();
    }
}

export async function databaseExists(db: Knex, name: string): Promise<boolean> {
    return Boolean(await db('pg_database').where({datname: name}).first('datname'));
}
