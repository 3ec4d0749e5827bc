import assert from 'node:assert/strict';
import type {Bench} from '../../../bench/harness/bench';
import {LOOPBACK, scratchFolder} from '../../../bench/harness/processes';
import {migrate} from '../../../server/src/platform/database/migrate';
import {readDatabaseUrl} from '../../../server/src/platform/settings';
import {followManual} from '../harness/manual';
import {startPostgres} from '../harness/postgres';
import {makeCertificate} from '../harness/programs';

export async function tls(bench: Bench) {
    const [ours, foreign] = [await makeCertificate(bench), await makeCertificate(bench)];
    const postgres = await startPostgres(bench, {ssl: 'on', ssl_cert_file: ours.certificate, ssl_key_file: ours.key});
    const trusting = ({certificate}) => `${postgres.url}?sslmode=verify-full&sslrootcert=${certificate}`;
    const [backups, MEDIA_DIR] = [await scratchFolder(bench), await scratchFolder(bench)];

    for (const open of [
        (DATABASE_URL: string) => migrate(readDatabaseUrl({DATABASE_URL})),
        (DATABASE_URL: string) => followManual('Backing up', backups, {DATABASE_URL, MEDIA_DIR}),
    ]) {
        await open(trusting(ours));
        await assert.rejects(open(trusting(foreign)), /self.signed certificate|certificate verify failed/);
        await assert.rejects(open(trusting(ours).replace(LOOPBACK, 'localhost')), /does not match/);
    }
    return ['The server and the backup take one address, and both refuse another authority or name'];
}
