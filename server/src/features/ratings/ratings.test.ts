import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {range} from 'es-toolkit';
import {addPerson, MODERATOR} from '../../../test/people';
import {addPlace, changePlace, TOWN} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {cardsByIds} from '../places/cards/cardQueries';
import {decideReports} from '../reports/decisionService';

const server = await startTestServer();
after(() => server.stop());
const {context, db} = server;

async function fixture() {
    const [ana, ben] = [await addPerson(server, 'Ana'), await addPerson(server, 'Ben')];
    const {id} = await addPlace(server);
    const rate = (person, stars, text) => person.call('rateRestaurant', {id, stars, text});
    const linesFor = async person => (await person.call('listRatings', {id})).items.map(rating => rating.text);
    const onCard = async () => {
        const {ratingAvg, ratingCount} = (await cardsByIds(context, [id])).get(id);
        return [ratingAvg, ratingCount];
    };
    return {ana, ben, id, rate, linesFor, onCard};
}

const openGroupOf = async targetId => (await db('reportGroups').where({targetId, state: 'open'}).first())?.id;
const decide = (groupId, decision) => decideReports(context, MODERATOR, groupId, decision);

test('rating again replaces, and the average follows each change', async () => {
    const {ana, ben, id, rate, linesFor, onCard} = await fixture();
    await rate(ben, 5);
    await server.advance({minutes: 1});
    const first = await rate(ana, 4, '  Good for\ngroups ');
    assert.deepEqual([first.ratingAvg, first.starCounts, first.mine.text], [4.5, [0, 0, 0, 1, 1], 'Good for groups']);

    const second = await rate(ana, 2, 'Slow tonight');
    assert.equal(second.mine.id, first.mine.id);
    assert.deepEqual(
        [await onCard(), await linesFor(ben)],
        [
            [3.5, 2],
            ['Slow tonight', ''],
        ],
    );

    await ana.call('removeRating', {id});
    await ana.call('removeRating', {id});
    assert.deepEqual([await onCard(), (await ana.call('getRatingSummary', {id})).mine], [[5, 1], null]);
});

test('the average is right when 50 people rate at once, and pages hold each rating once', async () => {
    const {ana, id, rate, onCard} = await fixture();
    const crowd = await Promise.all(range(50).map(() => addPerson(server)));
    await Promise.all(crowd.flatMap((person, at) => [1, 2].map(() => rate(person, (at % 5) + 1))));
    assert.deepEqual(await onCard(), [3, 50]);

    const first = await ana.call('listRatings', {id});
    const second = await ana.call('listRatings', {id, cursor: first.nextCursor});
    assert.deepEqual(
        [new Set([...first.items, ...second.items].map(rating => rating.id)).size, second.nextCursor],
        [50, null],
    );
});

test('stars run from one to five, and an emoji is one character of the 140', async () => {
    const {ana, id, rate} = await fixture();
    assert.equal((await rate(ana, 3, '🍜'.repeat(140))).mine.text, '🍜'.repeat(140));
    assert.match((await ana.refusal('rateRestaurant', {id, stars: 3, text: '🍜'.repeat(141)})).fields.text, /140/);
    for (const stars of [0, 6, 3.5, 'many', undefined]) {
        assert.ok((await ana.refusal('rateRestaurant', {id, stars})).fields.stars);
    }
    const pending = await addPlace(server, {status: 'pending', createdBy: ana.id});
    assert.equal((await ana.refusal('rateRestaurant', {id: pending.id, stars: 5})).status, 404);
});

test('a place’s ratings are read only while it is listed', async () => {
    const {ana, ben, id, rate, linesFor} = await fixture();
    assert.deepEqual(await linesFor(ben), []);
    const {mine} = await rate(ana, 4, 'From Ana');
    assert.equal(mine.updatedAt, (await db('ratings').where({id: mine.id}).first()).updatedAt);
    assert.deepEqual((await ben.call('listRatings', {id})).items, [mine]);

    await changePlace(server, id, {status: 'hidden'});
    assert.equal((await ben.refusal('listRatings', {id})).status, 404);
});

test('a blocker no longer sees the other’s rating, while the other still sees theirs', async () => {
    const {ana, ben, rate, linesFor} = await fixture();
    await rate(ana, 4, 'From Ana');
    await rate(ben, 2, 'From Ben');
    await ana.call('blockPerson', {userId: ben.id});
    assert.deepEqual([await linesFor(ana), (await linesFor(ben)).sort()], [['From Ana'], ['From Ana', 'From Ben']]);
});

test('offensive text waits for a moderator, who can release only the wording that they read', async () => {
    const {ana, ben, rate, linesFor, onCard} = await fixture();
    const {mine} = await rate(ana, 5, 'Fucking great');
    assert.deepEqual([mine.state, await linesFor(ben), await onCard()], ['held', [], [0, 0]]);

    const read = await openGroupOf(mine.id);
    await rate(ana, 5, 'Holy shit, the broth');
    await assert.rejects(decide(read, 'dismiss'), {code: 'CONFLICT'});
    assert.deepEqual(await linesFor(ben), []);

    await decide(await openGroupOf(mine.id), 'dismiss');
    assert.deepEqual([await linesFor(ben), await onCard()], [['Holy shit, the broth'], [5, 1]]);
});

test('a line that a moderator published is held again only when it is reworded', async () => {
    const {ana, rate} = await fixture();
    const {mine} = await rate(ana, 5, 'Fucking great');
    assert.equal((await rate(ana, 3, 'Fucking great')).mine.state, 'held');
    await decide(await openGroupOf(mine.id), 'dismiss');
    assert.equal((await rate(ana, 4, 'Fucking great')).mine.state, 'shown');
    assert.equal((await rate(ana, 4, 'Fucking awful')).mine.state, 'held');
});

test('a form that is older than the stored rating is refused, unless it says the same', async () => {
    const {ana, id, linesFor} = await fixture();
    const first = {stars: 4, text: 'Good for groups'};
    await ana.call('rateRestaurant', {id, ...first, replaces: null});
    await ana.call('rateRestaurant', {id, ...first, replaces: null});
    for (const replaces of [null, {stars: 4, text: ''}]) {
        assert.equal((await ana.refusal('rateRestaurant', {id, stars: 2, replaces})).code, 'CONFLICT');
    }
    assert.deepEqual(await linesFor(ana), ['Good for groups']);
    await ana.call('rateRestaurant', {id, stars: 2, text: 'Slow', replaces: first});
    assert.deepEqual(await linesFor(ana), ['Slow']);
});

test('rewording held text publishes it and leaves the moderators nothing to do', async () => {
    const {ana, rate} = await fixture();
    await rate(ana, 1, 'Shit service');
    const {mine} = await rate(ana, 1, 'Slow service');
    assert.deepEqual([mine.state, await openGroupOf(mine.id)], ['shown', undefined]);
});

test('a hidden rating leaves the average, and only a moderator brings it back', async () => {
    const {ana, ben, id, rate, onCard} = await fixture();
    await rate(ben, 5);
    const {mine} = await rate(ana, 1, 'Visit my site');
    async function takeDown() {
        await ben.call('sendReport', {targetType: 'rating', targetId: mine.id, reason: 'spam'});
        const groupId = await openGroupOf(mine.id);
        await decide(groupId, 'hide');
        return groupId;
    }
    const groupId = await takeDown();
    assert.deepEqual([await onCard(), (await ana.call('getRatingSummary', {id})).mine.state], [[5, 1], 'hidden']);
    await decideReports(context, MODERATOR, groupId, 'restore');
    assert.deepEqual(await onCard(), [3, 2]);

    const secondId = await takeDown();
    assert.equal((await rate(ana, 1, 'Visit my site!')).mine.state, 'held');
    await assert.rejects(decideReports(context, MODERATOR, secondId, 'restore'), /changed it since/);
    assert.equal((await rate(ana, 1, 'Visit my site!!')).mine.state, 'held');
    await ana.call('removeRating', {id});
    assert.equal((await rate(ana, 1, 'Visit my site')).mine.state, 'held');
    assert.deepEqual(await onCard(), [5, 1]);
});

test('with three answers, an unknown price is their median, in search too, and each answer stays private', async () => {
    const place = await addPlace(server, {name: 'Median Kitchen'});
    const {id} = place;
    const [ana, ben, cleo] = [await addPerson(server), await addPerson(server), await addPerson(server)];
    const price = async () => (await ana.call('getRestaurant', {id})).priceLevel;
    await ana.call('rateRestaurant', {id, stars: 4, priceLevel: 1});
    await ben.call('rateRestaurant', {id, stars: 4, priceLevel: 4});
    assert.equal(await price(), null);

    await cleo.call('rateRestaurant', {id, stars: 4, priceLevel: 2});
    const {mine} = await cleo.call('rateRestaurant', {id, stars: 5});
    assert.deepEqual([await price(), mine.priceLevel], [2, 2]);
    const {items} = await ana.call('searchRestaurants', {bbox: TOWN.bbox, q: place.name, price: [2]});
    assert.equal(items[0].priceLevel, 2);
    assert.ok((await ana.call('listRatings', {id})).items.every(rating => !('priceLevel' in rating)));

    await changePlace(server, id, {priceLevel: 3});
    assert.equal(await price(), 3);
    await changePlace(server, id, {priceLevel: null});
    assert.equal(await price(), 2);
    await cleo.call('rateRestaurant', {id, stars: 5, priceLevel: null});
    assert.equal(await price(), null);
});
