import assert from 'node:assert/strict';
import type {Bench} from '../../../bench/harness/bench';
import {HANG_LIMIT_MS} from '../../../bench/harness/patience';
import {formatNumber} from '../../../bench/harness/table';
import {eventually} from '../../../server/test/eventually';
import {addPerson} from '../../../server/test/people';
import {addArea, addPlace, TOWN} from '../../../server/test/places';
import {migrate} from '../../../server/src/platform/database/migrate';
import {prepareSiteOn, startPostgres, startStandby} from '../harness/postgres';
import {proxyTo} from '../harness/proxy';
import {startServer} from '../harness/servers';
import {delay} from 'es-toolkit';

const SEARCH_PAUSE_MS = 100;

export async function replica(bench: Bench) {
    const primary = await startPostgres(bench);
    const site = await prepareSiteOn(bench, primary.url);
    const standby = await startStandby(bench, primary.superuserUrl);
    await assert.rejects(migrate(standby.url), /it is a standby/);

    const [toPrimary, toStandby] = [await proxyTo(bench, primary.url), await proxyTo(bench, standby.url)];
    let log = '';
    const server = await startServer(bench, site, {
        environment: {DATABASE_URL: toPrimary.url, DATABASE_READ_URL: toStandby.url, LOG_LEVEL: 'warn'},
        onOutput: text => (log += text),
    });
    const person = await addPerson(server);
    const addTown = (name: string) => addArea(server, {name: `Port ${name}`, bbox: TOWN.bbox});
    const first = await addTown('Royal');
    // A search that matches no place would also read the areas from the primary.
    await addPlace(server, {name: first.name});

    // Places come from memory. What a search reads from the replica is the areas that it offers to go to.
    async function finds({name}: {name: string}) {
        await delay(SEARCH_PAUSE_MS);
        const {goTo} = await person.call('searchRestaurants', {bbox: TOWN.bbox, q: name, explain: true});
        return goTo.some(area => area.name === name);
    }
    const untilReplicaServes = () =>
        eventually(
            async () => !(await toPrimary.carries(first.name, () => eventually(() => finds(first), HANG_LIMIT_MS))),
            HANG_LIMIT_MS,
        );

    const faults = {
        behind: [() => standby.sql('select pg_wal_replay_pause()'), () => standby.sql('select pg_wal_replay_resume()')],
        hung: [
            toStandby.stall,
            () => {
                toStandby.mend();
                toStandby.cut();
            },
        ],
        killed: [standby.kill, standby.start],
    };
    const figures = [];
    await untilReplicaServes();
    for (const [fault, [strike, mend]] of Object.entries(faults)) {
        await strike();
        // Only the primary can answer with this one.
        const newest = await addTown(fault);
        const addedAt = performance.now();
        await eventually(() => finds(newest), HANG_LIMIT_MS);
        figures.push(
            `With the replica ${fault}, a new area was found after ${formatNumber((performance.now() - addedAt) / 1000)} s`,
        );
        await mend();
        await untilReplicaServes();
    }
    await eventually(() => log.includes('Search does without the replica'));
    return [...figures, 'No search failed, and each time search went back to the replica'];
}
