import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {gzipSync} from 'node:zlib';
import {range} from 'es-toolkit';
import {noise} from '../../../../test/arbitraries';
import {addPerson} from '../../../../test/people';
import {addPlace, addPlaces, changePlace, everyDay, metersNorth, TOWN} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {statementsDuring} from '../../../../test/statements';
import {insertRows} from '../../../platform/database/bulkRows';
import {preparedReadPool, runPreparedOn} from '../../../platform/database/preparedReads';
import {refreshSearchRows} from '../refreshQueries';
import {cardsByIds} from './cardQueries';
import {PENDING_PHOTOS_COLUMN, photosColumnValues} from './photoQueries';

const server = await startTestServer();
after(() => server.stop());
const {context, db} = server;
const diner = await addPerson(server);

const idsOf = photos => photos.map(photo => photo.id);

/** Oldest first. */
async function addPhotos(given) {
    const photos = given.map((photo, index) => ({
        id: randomUUID(),
        uploaderId: diner.id,
        source: 'community',
        state: 'approved',
        key: `photo-${index}`,
        width: 800,
        height: 600,
        placeholder: noise(24, index).toString('base64'),
        createdAt: new Date(index),
        approvedAt: new Date(index),
        ...photo,
    }));
    await db.transaction(async trx => {
        await insertRows(trx, 'photos', photos);
        await refreshSearchRows(
            trx,
            photos.map(photo => photo.restaurantId),
        );
    });
    return idsOf(photos);
}

test('the owner’s photos lead while the tier allows them, then the newest approved, then one’s own pending', async () => {
    const {id} = await addPlace(server, {tier: 'free'});
    const photos = [{source: 'owner'}, {}, {}, {}, {state: 'pending'}, {state: 'rejected'}];
    const [header, oldest, older, newest, pending] = await addPhotos(
        photos.map(photo => ({...photo, restaurantId: id})),
    );
    const onCard = async () => idsOf((await cardsByIds(context, [id])).get(id).photos);

    const place = await diner.call('getRestaurant', {id});
    assert.deepEqual(idsOf(place.headerPhotos), [header]);
    assert.deepEqual([place.photos[0].uploaderId, place.photos[1].uploaderId], [undefined, diner.id]);
    assert.deepEqual(idsOf(place.photos), [header, newest, older, oldest, pending]);
    assert.deepEqual([place.photos[0].state, place.photos[4].state], ['approved', 'pending']);
    const forOthers = await (await addPerson(server)).call('getRestaurant', {id});
    assert.deepEqual(idsOf(forOthers.photos), [header, newest, older, oldest]);
    assert.deepEqual(await onCard(), [header, newest, older]);

    await changePlace(server, id, {tier: 'none'});
    assert.deepEqual((await diner.call('getRestaurant', {id})).headerPhotos, []);
    assert.deepEqual(await onCard(), [newest, older, oldest]);
});

test('a place leaves out the photos of someone whom the viewer has blocked', async () => {
    const [blocker, blocked] = [await addPerson(server), await addPerson(server)];
    const {id} = await addPlace(server);
    const photoIds = await addPhotos([{restaurantId: id, uploaderId: blocked.id}]);
    await blocker.call('blockPerson', {userId: blocked.id});
    assert.deepEqual((await blocker.call('getRestaurant', {id})).photos, []);
    assert.deepEqual(idsOf((await diner.call('getRestaurant', {id})).photos), photoIds);
});

test('the fullest cards and place keep within their bytes, at one statement each', async () => {
    const details = {address: '214 Alder Street, Brooklyn', cuisines: ['ramen', 'japanese'], priceLevel: 2};
    const ids = await addPlaces(
        server,
        range(200).map(index => ({...details, ...metersNorth(index), hours: everyDay('11:30', '22:30')})),
    );
    await addPhotos(ids.flatMap(restaurantId => range(12).map(() => ({restaurantId}))));
    const reply = async (name, input) => Buffer.from(await (await diner.send(name, input)).arrayBuffer());

    const results = await reply('searchRestaurants', {bbox: TOWN.bbox, limit: 200});
    assert.equal(JSON.parse(results).items.length, 200);
    assert.ok(results.length / 200 < 1_150, `${results.length} bytes`);
    assert.ok(gzipSync(results).length / 200 < 250, `${gzipSync(results).length} bytes gzipped`);
    assert.ok((await reply('getRestaurant', {id: ids[0]})).length < 5_500);

    assert.equal((await statementsDuring(() => diner.call('getRestaurant', {id: ids[0]}))).length, 1);
    assert.equal((await statementsDuring(() => cardsByIds(context, ids))).length, 1);
});

test('a viewer’s pending photos are found without reading the moderators’ queue', async () => {
    const [id, otherId] = await addPlaces(server, [{name: 'Quiet Corner'}, {name: 'Busy Hall'}]);
    const stranger = await addPerson(server);
    const own = await addPhotos(range(3).map(() => ({restaurantId: id, state: 'pending'})));
    await addPhotos(range(200).map(() => ({restaurantId: otherId, uploaderId: stranger.id, state: 'pending'})));

    await preparedReadPool(context).transaction(async trx => {
        const rowsRead = async () =>
            Number((await trx('pg_stat_xact_user_tables').where({relname: 'photos'}).first()).idxTupFetch);
        const before = await rowsRead();
        const sql = `select ${PENDING_PHOTOS_COLUMN} from restaurants where id = :id`;
        const [{pendingPhotos}] = await runPreparedOn(trx, sql, {id, ...photosColumnValues(2, diner.id)});
        assert.deepEqual(idsOf(pendingPhotos), [own[2], own[1]]);
        assert.equal((await rowsRead()) - before, own.length);
    });
});
