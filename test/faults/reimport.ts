import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {delay, isEqual, range, uniq} from 'es-toolkit';
import type {Bench} from '../../bench/harness/bench';
import {scratchFolder} from '../../bench/harness/processes';
import {prepareSite} from '../../bench/harness/server';
import {cardsByIds} from '../../server/src/features/places/cards/cardQueries';
import {addPair, connectAs} from '../../server/test/chat';
import {eventually} from '../../server/test/eventually';
import {osmNode} from '../../server/test/imports';
import {addPerson} from '../../server/test/people';
import {planOf} from '../../server/test/plans';
import {hold, startServer} from './harness/servers';

// More than a process has connections, so that ratings which waited would stall everything else.
const RATERS = 20;
const CLAIM = {name: 'Ana Silva', role: 'Owner', businessEmail: 'ana@sevenish.test'};

async function reimport(bench: Bench) {
    const size = bench.quick ? 300 : 30_000;
    const server = await startServer(bench, await prepareSite(bench));
    const {db} = server;
    const file = join(await scratchFolder(bench), 'places.json');
    const countNamed = async word => (await db('restaurants').whereLike('name', `${word} %`).count().first()).count;

    async function startImport(word, count, ...flags) {
        const nodes = range(count).map(index =>
            osmNode(index, `${word} ${index}`, {}, 40.5 + Math.floor(index / 200) / 1000),
        );
        await writeFile(
            file,
            JSON.stringify({elements: nodes.map(node => ({...node, lon: -74 + (node.id % 200) / 1000}))}),
        );
        const words = ['--import', 'tsx', 'server/src/admin/main.ts', 'import', file, '--area', 'Alder', ...flags];
        const child = spawn(process.execPath, words, {env: {...process.env, ...server.environment}, stdio: 'ignore'});
        bench.defer(() => child.kill('SIGKILL'));
        return {child, exited: once(child, 'exit').then(([code]) => code)};
    }

    assert.equal(await (await startImport('Old', size)).exited, 0);
    const places = await db('restaurants').orderBy(['lat', 'lng']).limit(RATERS);
    const raters = await Promise.all(places.map(() => addPerson(server)));
    const {ana, ben, id: conversationId} = await addPair(server);
    const plan = await ana.call('createPlan', planOf(server, places.slice(0, 3), [ben]));
    const phone = await connectAs(server, ana);
    const averages = async () =>
        uniq(
            [
                ...(
                    await cardsByIds(
                        server.context,
                        places.map(({id}) => id),
                    )
                ).values(),
            ].map(card => card.ratingAvg),
        );

    /** The import stands at its last step with every changed place locked, until the diners have had their answers. */
    async function dineDuring(stars, count, ...flags) {
        const gate = await hold(bench, server, trx => trx.raw('lock table report_groups in exclusive mode'));
        const importing = await startImport('New', count, ...flags);
        while (!(await gate.waiting())) {
            assert.equal(importing.child.exitCode, null);
            await delay(100);
        }
        // Ratings need that table too, so the import is frozen before it is let through.
        importing.child.kill('SIGSTOP');
        await gate.release();
        const startedAt = performance.now();
        const [answer] = await Promise.all([
            phone.say(conversationId, 'Still on?'),
            ben.call('voteInPlan', {id: plan.id, restaurantId: places[0].id, vote: 'yes'}),
            ben.call('savePlace', {restaurantId: places[stars].id}),
            ana.call('claimRestaurant', {id: places[stars].id, ...CLAIM}),
            ...raters.map((rater, index) => rater.call('rateRestaurant', {id: places[index].id, stars})),
        ]);
        const ms = Math.round(performance.now() - startedAt);
        assert.equal(answer.type, 'ack');
        assert.equal(await countNamed('New'), 0);
        return {...importing, ms};
    }

    const killed = await dineDuring(1, 300);
    killed.child.kill('SIGKILL');
    await eventually(async () => isEqual(await averages(), [1]));

    const dryRun = await dineDuring(2, 300, '--dry-run');
    dryRun.child.kill('SIGCONT');
    assert.deepEqual([await dryRun.exited, await averages(), await countNamed('New')], [0, [2], 0]);

    const whole = await dineDuring(3, size);
    whole.child.kill('SIGCONT');
    assert.deepEqual([await whole.exited, await averages(), await countNamed('New')], [0, [3], size]);
    return [
        `With ${size} places held, ${RATERS} ratings, a message, a vote, a save and a claim took ${whole.ms} ms in all`,
    ];
}

export const trials = {reimport};
