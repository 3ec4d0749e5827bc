import assert from 'node:assert/strict';
import {readdir} from 'node:fs/promises';
import {join} from 'node:path';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK, scratchFolder} from '../../../bench/harness/processes';
import {migrate} from '../../../server/src/platform/database/migrate';
import {readDatabaseUrl} from '../../../server/src/platform/settings';
import {followManual} from '../harness/manual';
import {prepareSiteOn, startPostgres} from '../harness/postgres';
import {makeCertificate} from '../harness/programs';
import {startServer} from '../harness/servers';

const SERVER_REFUSES = /^Error: Can’t use the database .*sslmode=require verifies.*sslrootcert=FILE.*no-verify.*$/;
const TOOL_REFUSES = /certificate verify failed|does not match host name/;

export async function tls(bench: Bench) {
    const [ours, foreign] = [await makeCertificate(bench), await makeCertificate(bench)];
    const postgres = await startPostgres(bench, {ssl: 'on', ssl_cert_file: ours.certificate, ssl_key_file: ours.key});
    const [backups, MEDIA_DIR] = [await scratchFolder(bench), await scratchFolder(bench)];
    const backUp = (DATABASE_URL: string) => followManual('Backing up', backups, {DATABASE_URL, MEDIA_DIR});
    // Of the empty database, so that it can be restored again and again.
    await backUp(postgres.url);
    const backup = join(backups, ...(await readdir(backups)));

    for (const [open, refusal] of [
        [(DATABASE_URL: string) => followManual('Restoring', backup, {DATABASE_URL, MEDIA_DIR}), TOOL_REFUSES],
        [backUp, TOOL_REFUSES],
        [(DATABASE_URL: string) => migrate(readDatabaseUrl({DATABASE_URL})), SERVER_REFUSES],
    ] as const) {
        for (const mode of ['sslmode=verify-full', 'sslmode=require', 'sslmode=prefer', 'ssl=true']) {
            const url = `${postgres.url}?${mode}`;
            const trusting = ({certificate}) => `${url}&sslrootcert=${certificate}`;
            await open(trusting(ours));
            for (const unverifiable of [url, trusting(foreign), trusting(ours).replace(LOOPBACK, 'localhost')]) {
                await assert.rejects(open(unverifiable), refusal);
            }
        }
        await open(`${postgres.url}?sslmode=no-verify&sslrootcert=${foreign.certificate}`);
        await open(`${postgres.url}?sslmode=disable`);
    }

    const hosted = {DATABASE_URL: `${postgres.url}?sslmode=require`, NODE_EXTRA_CA_CERTS: ours.certificate};
    await startServer(bench, await prepareSiteOn(bench, postgres.url), {environment: hosted});
    await followManual('Backing up', backups, {...hosted, MEDIA_DIR});
    return ['The server, the backup and the restore take the same addresses, and all refuse another authority or name'];
}
