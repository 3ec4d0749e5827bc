import assert from 'node:assert/strict';
import {range} from 'es-toolkit';
import type {Bench} from '../../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../../bench/harness/patience';
import {scratchFolder} from '../../../bench/harness/processes';
import {formatNumber} from '../../../bench/harness/table';
import {connect, POOL_SIZES} from '../../../server/src/platform/database/connect';
import {eventually} from '../../../server/test/eventually';
import {addPerson, type TestPerson} from '../../../server/test/people';
import {addPlace} from '../../../server/test/places';
import {runAdmin} from '../harness/admin';
import {followManual} from '../harness/manual';
import {prepareSiteOn, startPostgres} from '../harness/postgres';
import {hold, startServer} from '../harness/servers';
import {repeatDuring} from '../harness/traffic';

const PROCESSES = 6;
const MOST_EACH = 15;
// More than either pool can serve at once.
const CALLERS_EACH = 10;

export async function connections(bench: Bench) {
    const postgres = await startPostgres(bench);
    assert.equal(await postgres.sql('show max_connections'), '100');
    const site = await prepareSiteOn(bench, postgres.url);
    const servers = await Promise.all(
        range(PROCESSES).map(index => startServer(bench, site, {environment: {PGAPPNAME: `server ${index}`}})),
    );
    const place = await addPlace(servers[0]);
    const people = await Promise.all(servers.flatMap(server => range(CALLERS_EACH).map(() => addPerson(server))));

    let served = 0;
    async function call(person: TestPerson, ...request: Parameters<TestPerson['send']>) {
        const response = await person.send(...request);
        assert.ok(response.ok || [429, 503].includes(response.status), await response.text());
        served += Number(response.ok);
    }
    const callers = people.flatMap(person => [
        () => call(person, 'rateRestaurant', {id: place.id, stars: 4}),
        () => call(person, 'listSavedPlaces', {}),
    ]);

    async function countEach(condition = 'true') {
        const counts = await postgres.sql(`select count(*) filter (where ${condition}) from pg_stat_activity
            where application_name like 'server %' and backend_type = 'client backend' group by application_name`);
        return counts.split('\n').map(Number);
    }
    let peak = 0;
    async function watch() {
        const counts = await countEach();
        peak = Math.max(peak, ...counts);
    }

    // The trial's own connections would take the room that it measures.
    await site.db.destroy();
    const db = connect(postgres.url, {poolSize: 1});
    bench.defer(() => db.destroy());
    // Behind this lock, every pool grows to its limit.
    const jam = await hold(bench, {...site, db}, trx => trx.raw('lock table ratings, search_rows'));
    await repeatDuring(async () => {
        const full = POOL_SIZES.general + POOL_SIZES.preparedReads;
        await eventually(async () => Math.min(...(await countEach(`wait_event_type = 'Lock'`))) >= full, HANG_LIMIT_MS);
        await watch();
        await jam.release();
        await Promise.all([
            runAdmin(postgres.url, 'reindex'),
            followManual('Backing up', await scratchFolder(bench), {
                DATABASE_URL: postgres.url,
                MEDIA_DIR: site.mediaFolder,
            }),
        ]);
        await eventually(() => served >= callers.length, HANG_LIMIT_MS);
    }, [watch, ...callers]);

    assert.ok(peak <= MOST_EACH, `A process had ${peak} connections`);
    assert.equal(postgres.log().match(/too many clients|connection slots/)?.[0], undefined);
    return [
        `${PROCESSES} processes with full pools had at most ${peak} connections each, and served ${formatNumber(served)} requests`,
        'The admin command and a backup ran beside them, and PostgreSQL turned nobody away',
    ];
}
