import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {importWorkshop, osmNode, overpass} from '../../../test/imports';
import {addPerson, MODERATOR} from '../../../test/people';
import {startTestServer} from '../../../test/server';
import {updatePlace} from '../places/editing/editQueries';
import {decideReports} from '../reports/decisionService';
import {listOpenReports} from '../reports/queueService';
import {importFile} from './importService';
import {describeReport} from './report';

const {db, load, save, places} = await importWorkshop();
const server = await startTestServer();
after(server.stop);

const town = ids => overpass(...ids.map(id => osmNode(id, `Place ${id}`)));
const reported = () => db('reports').orderBy('copyText').pluck('copy_text');

test('a place that closed down is hidden, unless it also has an open row', async () => {
    const list = (...rows) => ['name,lat,status,lng', ...rows.map(row => `${row},-73.9`)].join('\n');
    await load(list('Alba,40.7,open', 'Birch,40.8,open', 'Cedar,40.9,'));
    const report = await load(
        list('Alba,40.7,closed', 'Birch,40.8,inactive', 'Birch,40.8,open', 'Cedar (closed),40.9,'),
    );
    assert.equal(describeReport(report).at(-1), 'Note: 2 now closed down, so hidden (Alba; Cedar)');
    assert.deepEqual(
        (await places('status')).map(place => place.status),
        ['hidden', 'live', 'hidden'],
    );
    assert.deepEqual(await reported(), []);
});

test('a closed place that a moderator listed stays, and is reported once', async () => {
    await load(town([1]));
    const [{id}] = await places('id');
    for (const status of ['hidden', 'live']) {
        await db.transaction(trx => updatePlace(server.context, trx, id, {status}));
    }
    const closed = overpass(osmNode(1, 'Place 1', {disused: 'yes'}));
    assert.deepEqual((await load(closed)).departed, {closedDown: ['Place 1']});
    assert.deepEqual((await load(closed)).departed, {});
    assert.deepEqual([await places('status'), await reported()], [[{name: 'Place 1', status: 'live'}], ['Place 1']]);
});

test('a place that left the file is reported once, and the report is withdrawn when it returns', async () => {
    await load(town([1, 2, 3]));
    assert.deepEqual((await load(town([1, 2]), {dryRun: true})).departed, {absent: ['Place 3']});
    assert.deepEqual(await reported(), []);
    await load(town([1, 2]));
    await load(town([1, 2]));
    assert.deepEqual(await reported(), ['Place 3']);
    await load(town([1, 2, 3]));
    assert.deepEqual(await db('reportGroups'), []);
    assert.deepEqual((await load(town([1, 2]))).departed, {absent: ['Place 3']});
});

test('a partial file hides nothing, and reports only what is missing from the part that it covers', async () => {
    await load(town(range(30)));
    for (const selection of [[4], range(0, 30, 2), [0, 29]]) {
        const {uncovered, ...others} = (await load(town(selection))).departed;
        assert.deepEqual([uncovered.length, others], [30 - selection.length, {}]);
    }
    const {absent, uncovered} = (await load(town([0, 1, 2, 4, 5]))).departed;
    assert.deepEqual([absent, uncovered.length, await reported()], [['Place 3'], 24, ['Place 3']]);
    assert.ok((await places('status')).every(place => place.status === 'live'));
});

test('a table answers for its own places under a new file name, and not for another source’s or area’s', async () => {
    const rows = ['id,name,lat,lng', '1,Alba,40.7,-73.9', '2,Birch,40.8,-73.9'];
    await load(town([1]));
    await load(`${rows[0]}\n3,Cedar,41.1,-73.9`, {name: 'permits.csv', area: 'Fernhill'});
    await load(rows.join('\n'), {name: 'permits.csv'});
    assert.deepEqual((await load(rows.slice(0, 2).join('\n'), {name: 'march.csv'})).departed, {absent: ['Birch']});
});

test('the import’s report joins a diner’s, and no outcome loses a rating, a save or an owner’s edit', async () => {
    const {context} = server;
    const loadTown = async (...nodes) =>
        importFile(server.context, await save(overpass(osmNode(1, 'Alba'), ...nodes)), {
            area: 'Alder',
            now: new Date(),
        });
    const queue = async () => (await listOpenReports(context, MODERATOR, 'reported', {})).items;
    await loadTown(osmNode(2, 'Birch'));
    const {id} = await server.db('restaurants').where({name: 'Birch'}).first();
    const [diner, owner] = [await addPerson(server), await addPerson(server)];
    await server.db.transaction(trx =>
        updatePlace(server.context, trx, id, {ownerUserId: owner.id, name: 'Birch Hall'}),
    );
    await diner.call('rateRestaurant', {id, stars: 4, text: ''});
    await diner.call('savePlace', {restaurantId: id});
    await diner.call('sendReport', {targetType: 'place', targetId: id, reason: 'wrong', note: 'Shut'});
    const seen = () => Promise.all([diner.call('getRestaurant', {id}), diner.call('listSavedPlaces', {})]);
    const before = await seen();

    await loadTown();
    assert.equal((await queue())[0].reportCount, 2);
    await loadTown(osmNode(2, 'Birch'));
    assert.deepEqual(
        (await queue())[0].reports.map(report => report.note),
        ['Shut'],
    );

    await loadTown(osmNode(2, 'Birch', {disused: 'yes'}));
    const [group] = await queue();
    assert.ok(group.reports.some(({note, copyText}) => /has closed down/.test(note) && copyText === 'Birch Hall'));
    assert.deepEqual(await seen(), before);
    await decideReports(context, MODERATOR, group.id, 'hide');
    await assert.rejects(diner.call('getRestaurant', {id}), /not listed/);
    await decideReports(context, MODERATOR, group.id, 'restore');
    assert.deepEqual(await seen(), before);
});
