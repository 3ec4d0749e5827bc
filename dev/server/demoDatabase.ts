import type {Knex} from 'knex';
import {connect} from '../../server/src/database/connect';
import {administer, databaseExists, databaseUrl} from './localDatabase';

// The database's comment says that it is ours to drop, and whether the seed got to its end.
const SEEDING = 'Sevenish demo town, unfinished';
const SEEDED = 'Sevenish demo town';

/** `foreign` holds someone's own data, and is never seeded or dropped. */
export type DatabaseState = 'empty' | 'demo' | 'foreign';

function label(admin: Knex, name: string, comment: typeof SEEDING | typeof SEEDED) {
    return admin.raw(`comment on database ?? is '${comment}'`, [name]);
}

async function readLabel(admin: Knex, name: string): Promise<string | null> {
    const row = await admin('pg_database')
        .where({datname: name})
        .first<{comment: string | null}>(admin.raw(`shobj_description(oid, 'pg_database') as comment`));
    return row.comment;
}

async function holdsRows(name: string): Promise<boolean> {
    const db = connect(databaseUrl(name), {poolSize: 1});
    try {
        const {rows: tables} = await db.raw<{rows: {quoted: string}[]}>(
            `select format('%I.%I', schemaname, relname) as quoted from pg_stat_user_tables
             where schemaname <> 'graphile_worker' and relname not like 'knex_migrations%'`,
        );
        const probes = tables.map(({quoted}) => `exists (select from ${quoted})`);
        const {rows} = await db.raw<{rows: object[]}>(`select where ${['false', ...probes].join(' or ')}`);
        return rows.length > 0;
    } finally {
        await db.destroy();
    }
}

/** Creates the database if it is missing, and empties it after an interrupted seed or on `reset`. */
export function prepareDatabase(name: string, {reset}: {reset: boolean}): Promise<DatabaseState> {
    return administer(async admin => {
        const comment = (await databaseExists(admin, name)) ? await readLabel(admin, name) : SEEDING;
        if (comment === SEEDED && !reset) {
            return 'demo';
        }
        if (comment === SEEDED || comment === SEEDING) {
            await admin.raw('drop database if exists ?? with (force)', [name]);
            await admin.raw(`create database ?? template template0 encoding 'UTF8'`, [name]);
        } else if (await holdsRows(name)) {
            if (reset) {
                throw new Error(`${name} holds data that isn’t the demo town’s, so it wasn’t reset.`);
            }
            return 'foreign';
        }
        await label(admin, name, SEEDING);
        return 'empty';
    });
}

export async function markSeeded(name: string): Promise<void> {
    await administer(admin => label(admin, name, SEEDED));
}
