import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {eventually} from '../../../../test/eventually';
import {addPerson} from '../../../../test/people';
import {addPlace, changePlace, metersNorth, TOWN} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {statementsDuring} from '../../../../test/statements';
import {updatePlace} from '../../places';
import {MOST_WAITED_FOR} from './indexService';

const server = await startTestServer();
const {db, database} = server;
after(server.stop);
const diner = await addPerson(server);

beforeEach(() => db('restaurants').delete());

const names = async (person = diner) =>
    (await person.call('searchRestaurants', {bbox: TOWN.bbox})).items.map(place => place.name);
const statementsOfASearch = async () => (await statementsDuring(names)).length;

test('a server that starts later has every place, and sees the other’s writes at once', async t => {
    const {id} = await addPlace(server, {name: 'Before'});
    const other = await startTestServer({database});
    t.after(other.stop);
    const there = await addPerson(other);
    assert.deepEqual(await names(there), ['Before']);

    await changePlace(server, id, {name: 'After'});
    assert.deepEqual(await names(there), ['After']);
});

test('a change shows when it commits, though a later one has committed first', async () => {
    const slow = await addPlace(server, {name: 'Slow'});
    const quick = await addPlace(server, {name: 'Quick', ...metersNorth(50)});
    await db.transaction(async trx => {
        await updatePlace(server.context, trx, slow.id, {name: 'Slower'});
        await changePlace(server, quick.id, {name: 'Quicker'});
        assert.deepEqual(await names(), ['Slow', 'Quicker']);
        assert.equal(await statementsOfASearch(), 1);
    });
    assert.deepEqual(await names(), ['Slower', 'Quicker']);
});

test('a backup from a database that had given out higher transaction numbers causes no rereading', async () => {
    const {id} = await addPlace(server, {name: 'Restored'});
    await names();
    await db('searchChanges').update({changedBy: '4000000000000'});
    assert.equal(await statementsOfASearch(), 1);

    await changePlace(server, id, {name: 'Renamed'});
    assert.deepEqual(await names(), ['Renamed']);
});

test('a commit that a failover lost leaves the index when the database is back', async () => {
    await addPlace(server, {name: 'Lost'});
    await names();
    await db.raw('delete from restaurants; delete from search_changes');
    assert.deepEqual(await names(), ['Lost']);

    await db.raw(
        `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query = 'listen sevenish'`,
    );
    await eventually(async () => (await names()).length === 0);
});

test('a search doesn’t wait for a large import to be read, but still shows a newer change', async () => {
    await db.raw(
        'insert into search_changes select gen_random_uuid(), pg_current_xact_id() from generate_series(1, ?)',
        [5 * MOST_WAITED_FOR],
    );
    await addPlace(server, {name: 'Newest'});
    const statements = await statementsDuring(async () => assert.deepEqual(await names(), ['Newest']));
    assert.ok(statements.length < 100, `It waited for ${statements.length} of 400 statements`);
    await eventually(async () => (await statementsOfASearch()) === 1);
});
