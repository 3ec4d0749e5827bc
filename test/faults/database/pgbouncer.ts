import assert from 'node:assert/strict';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {CLOSE_CODES} from '@sevenish/contract';
import type {Bench} from '../../../bench/harness/bench';
import {despiteOutages} from '../../../bench/harness/patience';
import {LOOPBACK} from '../../../bench/harness/processes';
import {runPrepared} from '../../../server/src/platform/database/preparedReads';
import {addPair, connectAs} from '../../../server/test/chat';
import {createClient} from '../../../server/test/client';
import {connectPatiently} from '../../../server/test/database';
import {quietPort} from '../../../server/test/ports';
import {runAdmin} from '../harness/admin';
import {prepareSiteOn, startPostgres, type Postgres} from '../harness/postgres';
import {findProgram, isListening, startProgram, workplace} from '../harness/programs';
import {startServer} from '../harness/servers';

/** Gives the database's address through it. */
async function startPgBouncer(bench: Bench, postgres: Postgres, ...settings: string[]): Promise<string> {
    const place = await workplace(bench);
    const port = await quietPort();
    const lines = [
        ...['[databases]', `sevenish = host=${LOOPBACK} port=${postgres.port} user=sevenish`],
        ...[
            '[pgbouncer]',
            `listen_addr = ${LOOPBACK}`,
            `listen_port = ${port}`,
            'unix_socket_dir =',
            'auth_type = any',
        ],
        ...settings,
    ];
    await writeFile(join(place.cwd, 'pgbouncer.ini'), `${lines.join('\n')}\n`);
    await startProgram(bench, findProgram('pgbouncer'), ['pgbouncer.ini'], place).until(() => isListening(port));
    return `postgresql://sevenish@${LOOPBACK}:${port}/sevenish`;
}

async function refusesTransactionMode(bench: Bench, postgres: Postgres) {
    const site = await prepareSiteOn(bench, postgres.url);
    const usual = await startPgBouncer(
        bench,
        postgres,
        'pool_mode = transaction',
        'ignore_startup_parameters = options',
    );
    await assert.rejects(startServer(bench, site, {environment: {DATABASE_URL: usual}}), /set pool_mode = session/);

    // Two connections that take turns seem to keep their settings, so only the notification gives this one away.
    const rotating = await startPgBouncer(
        bench,
        postgres,
        'pool_mode = transaction',
        'server_round_robin = 1',
        'ignore_startup_parameters = options',
    );
    const db = connectPatiently(rotating);
    await db.transaction(() => db.raw('select')).finally(() => db.destroy());
    await assert.rejects(runAdmin(rotating, 'reindex'), {
        code: 1,
        stderr: /^DATABASE_URL leads to a pooler that loses notifications.*session\.$/m,
    });
}

async function servesInSessionMode(bench: Bench, postgres: Postgres) {
    const url = await startPgBouncer(bench, postgres, 'pool_mode = session', 'default_pool_size = 50');
    const site = await prepareSiteOn(bench, url);
    const [one, other] = await Promise.all([startServer(bench, site), startServer(bench, site)]);
    const settings = `select current_setting('statement_timeout') as patience, current_setting('enable_sort') as sorting`;
    assert.deepEqual(await runPrepared(one.context, settings, {}), [{patience: '5s', sorting: 'off'}]);

    const {ana, ben, id} = await despiteOutages(() => addPair(one));
    const [anasPhone, bensPhone] = [await connectAs(one, ana), await connectAs(other, ben)];
    assert.equal((await anasPhone.say(id, 'Sevenish?')).type, 'ack');
    assert.equal((await bensPhone.waitFor('message'))[0].body, 'Sevenish?');

    const benElsewhere = createClient(other.url, ben.accessToken);
    await despiteOutages(() => benElsewhere.call('getAccount'));
    await despiteOutages(() => ben.call('endSession'));
    assert.equal(await bensPhone.closed, CLOSE_CODES.sessionEnded);
    assert.equal((await benElsewhere.refusal('getAccount')).status, 401);
}

export async function pgbouncer(bench: Bench) {
    findProgram('pgbouncer');
    const postgres = await startPostgres(bench);
    await refusesTransactionMode(bench, postgres);
    await servesInSessionMode(bench, postgres);
    return [
        'Transaction mode is refused in one line, also where it seems to keep settings',
        'In session mode the settings hold, and a message and a sign-out reach another process',
    ];
}
