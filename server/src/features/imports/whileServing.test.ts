import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {pick} from 'es-toolkit';
import {untilWaiting} from '../../../test/database';
import {importWorkshop, osmNode, overpass} from '../../../test/imports';
import {addPerson, MODERATOR} from '../../../test/people';
import {changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {cardsByIds} from '../places/cards/cardQueries';
import {editAnyPlace} from '../places/editing/moderatorService';
import {importFile} from './importService';

const server = await startTestServer();
const {context, db} = server;
const {save} = await importWorkshop();
after(server.stop);

const load = async (name, options) =>
    importFile(context, await save(overpass(osmNode(1, name))), {area: 'Alder', now: server.clock.now(), ...options});
await load('Alba');
const {id} = await db('restaurants').first();

/** Stops an import that has changed the place, just before its last steps. */
async function duringImport(name, options, work) {
    const gate = await db.transaction();
    await gate('importedPlaces').forUpdate();
    const importing = load(name, options);
    await untilWaiting(db, 1);
    await work().finally(() => gate.rollback());
    await importing;
}

const card = async () => pick((await cardsByIds(context, [id])).get(id), ['name', 'ratingAvg']);

for (const [dryRun, name, stars] of [
    [true, 'Alba', 2],
    [false, 'Alba Nova', 4],
]) {
    test(`a rating waits for no ${dryRun ? 'dry run' : 'import'}, and is on the card when that ends`, async t => {
        const diner = await addPerson(server);
        t.after(() => diner.call('removeRating', {id}));
        await duringImport('Alba Nova', {dryRun}, async () => {
            const summary = await diner.call('rateRestaurant', {id, stars});
            assert.deepEqual([summary.mine.stars, summary.ratingAvg, summary.ratingCount], [stars, stars, 1]);
            assert.equal((await card()).name, 'Alba');
        });
        assert.deepEqual(await card(), {name, ratingAvg: stars});
    });
}

test('an edit of a place that an import holds is refused at once, and works afterwards', async () => {
    const edit = () => editAnyPlace(context, MODERATOR, id, {changes: {priceLevel: 2}});
    await duringImport('Alba Tre', {}, () => assert.rejects(edit(), {message: /An import is updating this place/}));
    await edit();
    assert.deepEqual(await db('restaurants').first('name', 'priceLevel'), {name: 'Alba Tre', priceLevel: 2});
});

test('a diner starts a conversation with a place that an import holds', async () => {
    const [owner, diner] = [await addPerson(server), await addPerson(server)];
    await changePlace(server, id, {ownerUserId: owner.id, tier: 'premium'});
    await duringImport('Alba Quattro', {}, async () => {
        assert.equal((await diner.call('startConversation', {restaurantId: id})).state, 'open');
    });
});
