import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import type {Knex} from 'knex';
import {connect} from '../../server/src/platform/database/connect';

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

function refuse(reason?: string): never {
    throw new Error(
        `Can’t use PostgreSQL (${reason}). Start it and run ` +
            '`sudo -u postgres createuser --createdb "$(id -un)"`, or set DATABASE_URL.',
    );
}

/** Runs statements that create or drop databases. */
export async function administer<T>(work: (db: Knex) => PromiseLike<T>): Promise<T> {
    const db = connect(databaseUrl('postgres'), {poolSize: 1});
    try {
        const {rows: creators} = await db
            .raw('select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)')
            .catch((error: NodeJS.ErrnoException) => refuse(error.message || error.code));
        return creators.length > 0 ? await work(db) : refuse('this user may not create databases');
    } finally {
        await db.destroy();
    }
}

/** Not `with (force)`, which only a superuser may use while autovacuum is at work in the database. */
export async function dropDatabase(admin: Knex, name: string): Promise<void> {
    await admin.raw(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = ? and usename = current_user',
        [name],
    );
    await admin.raw('drop database if exists ??', [name]);
}
