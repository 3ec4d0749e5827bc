import {realpathSync} from 'node:fs';
import {appendFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {attempt} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK} from '../../../bench/harness/processes';
import {prepareSite, type Site} from '../../../bench/harness/server';
import {migrate} from '../../../server/src/platform/database/migrate';
import {connectPatiently} from '../../../server/test/database';
import {quietPort} from '../../../server/test/ports';
import {run} from './manual';
import {findProgram, startProgram, succeeds, workplace} from './programs';

/** All from one installation. */
const tool = (name: string) => join(dirname(realpathSync(findProgram('initdb'))), name);

async function startCluster(bench: Bench, [maker, ...args]: string[], settings: Record<string, string>) {
    const place = await workplace(bench);
    const port = await quietPort();
    await run(tool(maker), ['--pgdata=data', '--no-sync', ...args], place);
    const lines = Object.entries({
        listen_addresses: LOOPBACK,
        port,
        unix_socket_directories: '',
        restart_after_crash: 'off',
        ...settings,
    });
    await appendFile(
        join(place.cwd, 'data/postgresql.conf'),
        lines.map(([name, value]) => `${name} = '${value}'\n`).join(''),
    );
    const superuserUrl = `postgresql://postgres@${LOOPBACK}:${port}/postgres`;
    let postmaster: ReturnType<typeof startProgram>;

    /** Runs statements as the superuser, and gives what they print. */
    async function sql(...statements: string[]): Promise<string> {
        const commands = statements.map(statement => `--command=${statement}`);
        return (await run(tool('psql'), ['-XAtq', '--set=ON_ERROR_STOP=1', ...commands, superuserUrl])).stdout.trim();
    }

    async function start() {
        postmaster = startProgram(bench, tool('postgres'), ['-D', 'data'], {...place, killSignal: 'SIGQUIT'});
        await postmaster.until(() => succeeds(sql('select')));
    }

    await start();
    return {
        port,
        superuserUrl,
        url: `postgresql://sevenish@${LOOPBACK}:${port}/sevenish`,
        sql,
        start,
        log: () => postmaster.output(),
        /** Kills every process that holds data. Their parent then frees the shared memory and exits. */
        async kill() {
            const {stdout} = await run('pgrep', ['-P', String(postmaster.child.pid)]);
            stdout.match(/\d+/g).forEach(pid => attempt(() => process.kill(Number(pid), 'SIGKILL')));
            await postmaster.exited;
        },
    };
}

export type Postgres = Awaited<ReturnType<typeof startCluster>>;

/** A PostgreSQL of the trial's own with stock settings, and an empty database whose role has no privileges. */
export async function startPostgres(bench: Bench, settings: Record<string, string> = {}): Promise<Postgres> {
    const initdb = ['initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C'];
    const cluster = await startCluster(bench, initdb, settings);
    await cluster.sql('create user sevenish', 'create database sevenish owner sevenish');
    return cluster;
}

export function startStandby(bench: Bench, primarySuperuserUrl: string): Promise<Postgres> {
    const copy = ['pg_basebackup', `--dbname=${primarySuperuserUrl}`, '--write-recovery-conf', '--checkpoint=fast'];
    return startCluster(bench, copy, {});
}

/** A site whose database is the one at that address. */
export async function prepareSiteOn(bench: Bench, url: string): Promise<Site> {
    const site = await prepareSite(bench, {empty: true});
    await migrate(url);
    const db = connectPatiently(url);
    bench.defer(() => db.destroy());
    return {...site, db, database: {...site.database, url, db}, environment: {...site.environment, DATABASE_URL: url}};
}
