import {mkdir, rename, rm} from 'node:fs/promises';
import type {Knex} from 'knex';
import {connect} from '../../server/src/platform/database/connect';
import {mediaFolderOf} from '../folders';
import {administer, databaseUrl, dropDatabase} from './localDatabase';

/** The database's comment, which says that it is ours to replace. */
const LABEL = 'Sevenish demo town';

/** A `foreign` database holds someone's own tables, and is never seeded or dropped. */
type Contents = 'nothing' | 'demo' | 'foreign';

async function contentsOf(admin: Knex, name: string): Promise<Contents> {
    const database: {label: string | null} | undefined = await admin('pg_database')
        .where({datname: name})
        .first(admin.raw(`shobj_description(oid, 'pg_database') as label`));
    if (!database) {
        return 'nothing';
    }
    if (database.label === LABEL) {
        return 'demo';
    }
    const db = connect(databaseUrl(name), {poolSize: 1});
    const table = await db('pg_stat_user_tables')
        .first('relid')
        .finally(() => db.destroy());
    return table ? 'foreign' : 'nothing';
}

async function requireOurs(admin: Knex, name: string): Promise<void> {
    if ((await contentsOf(admin, name)) === 'foreign') {
        throw new Error(`${name} holds other data, so it was left alone. Name another database in DATABASE_URL.`);
    }
}

/** Drops a demo town's database, and its photos with it. */
export async function dropDemoDatabase(name: string): Promise<void> {
    await administer(async admin => {
        await requireOurs(admin, name);
        await dropDatabase(admin, name);
    });
    await rm(mediaFolderOf(name), {recursive: true, force: true});
}

/**
 * Gives a missing or empty database the demo town, and says whether it holds one. `seed` fills a draft that takes the
 * name only when it is complete, so an interrupted run leaves no half town.
 */
export function ensureDemoDatabase(
    name: string,
    {reset}: {reset: boolean},
    seed: (draft: string) => Promise<void>,
): Promise<boolean> {
    return administer(async admin => {
        const contents = await contentsOf(admin, name);
        if (contents !== 'nothing' && !reset) {
            return contents === 'demo';
        }
        await requireOurs(admin, name);

        const draft = `draft_${name}`;
        await dropDemoDatabase(draft);
        await admin.raw(`create database ?? template template0 encoding 'UTF8'`, [draft]);
        await admin.raw(`comment on database ?? is '${LABEL}'`, [draft]);
        await mkdir(mediaFolderOf(draft), {recursive: true});
        await seed(draft);

        await dropDemoDatabase(name);
        await rename(mediaFolderOf(draft), mediaFolderOf(name));
        await admin.raw('alter database ?? rename to ??', [draft, name]);
        return true;
    });
}
