import assert from 'node:assert/strict';
import {after, beforeEach, test} from 'node:test';
import {addDays} from '@sevenish/contract';
import {range, uniqBy} from 'es-toolkit';
import fc from 'fast-check';
import {addLonePremiumPlace, addPost, addSponsoredCard} from '../../../../test/happening';
import {addPerson, MODERATOR} from '../../../../test/people';
import {startTestServer} from '../../../../test/server';
import {adReports} from '../reportTargets';
import {listSponsoredCards, removeSponsoredCard, saveSponsoredCard} from './sponsoredCardService';

const TODAY = '2027-01-15';

const server = await startTestServer();
const alex = await addPerson(server);
after(server.stop);
beforeEach(() => server.clock.set(`${TODAY}T15:00:00Z`));

const isCard = item => item.kind === 'sponsored';

async function wholeFeed(viewer, input) {
    const {items, nextCursor} = await viewer.call('listHappening', input);
    assert.ok(items.length <= (input.limit ?? 30));
    return nextCursor ? [...items, ...(await wholeFeed(viewer, {...input, cursor: nextCursor}))] : items;
}

const headlines = async (area, viewer = alex) =>
    (await wholeFeed(viewer, {area})).filter(isCard).map(card => card.headline);

/** An area with one post on each day from tomorrow on, and that many cards today. */
async function busyArea(days, cards) {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    for (const day of range(1, days + 1)) {
        await addPost(server, premiumPlace, {title: `Day ${day}`, date: addDays(TODAY, day)});
    }
    for (const card of range(cards)) {
        await addSponsoredCard(server, premiumPlace, {headline: `Card ${card}`});
    }
    return {area, premiumPlace, cards};
}

test('however a feed is paged, it has one card in five at most, five apart, and always the first', async () => {
    const areas = [await busyArea(32, 8), await busyArea(32, 2)];
    const property = fc.asyncProperty(
        fc.constantFrom(...areas),
        fc.integer({min: 0, max: 32}),
        fc.integer({min: 1, max: 14}),
        async ({area, cards}, length, limit) => {
            const items = await wholeFeed(alex, {area, to: addDays(TODAY, length), limit});
            const places = items.flatMap((item, index) => (isCard(item) ? index : []));
            assert.deepEqual(
                items.filter(item => !isCard(item)).map(item => item.title),
                range(1, length + 1).map(day => `Day ${day}`),
            );
            assert.equal(places.length, Math.min(cards, Math.max(1, Math.floor(length / 5))));
            assert.ok(places.every((place, nth) => nth === 0 || place - places[nth - 1] > 5));
            assert.equal(uniqBy(items, item => item.id).length, items.length);
        },
    );
    const examples = [0, 1, 2, 10].flatMap(length => [1, 2, 11].map(limit => [areas[0], length, limit]));
    await fc.assert(property, {seed: 5, numRuns: 50, examples});
});

test('cards booked between two pages don’t pile up on the second', async () => {
    const {area, premiumPlace} = await busyArea(20, 0);
    const {nextCursor: cursor} = await alex.call('listHappening', {area, limit: 16});
    await Promise.all(range(3).map(() => addSponsoredCard(server, premiumPlace)));
    assert.deepEqual((await wholeFeed(alex, {area, cursor})).filter(isCard), []);
});

test('two different people get the same cards in the same order', async () => {
    const {area, premiumPlace} = await busyArea(20, 6);
    const regular = await addPerson(server, 'Mara Okafor');
    await regular.call('rateRestaurant', {id: premiumPlace.id, stars: 5});
    await regular.call('blockVenue', {restaurantId: premiumPlace.id});

    assert.equal((await headlines(area)).length, 4);
    assert.deepEqual(await headlines(area, regular), await headlines(area));
});

test('a card shows in its own area, from its first day to its last on that area’s clock', async () => {
    const [here, there] = [await addLonePremiumPlace(server), await addLonePremiumPlace(server)];
    const dates = {startDate: '2027-01-16', endDate: '2027-01-17'};
    await addSponsoredCard(server, there.premiumPlace, {
        areaId: here.premiumPlace.areaId,
        headline: 'Worth the trip',
        ...dates,
    });

    for (const [time, shown] of [
        ['2027-01-15T23:59-05:00', []],
        ['2027-01-16T00:00-05:00', ['Worth the trip']],
        ['2027-01-17T23:59-05:00', ['Worth the trip']],
        ['2027-01-18T00:00-05:00', []],
    ]) {
        server.clock.set(time);
        assert.deepEqual([await headlines(here.area), await headlines(there.area)], [shown, []], time);
    }
});

test('a card can be changed, reported, hidden and removed', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    const {db, context} = server;
    const card = await addSponsoredCard(server, premiumPlace, {endDate: '2030-01-01'});
    const save = changes => saveSponsoredCard(context, MODERATOR, {...card, ...changes});

    await assert.rejects(save({endDate: '2027-01-14'}), {fields: {endDate: 'The last day can’t be before the first.'}});
    await save({headline: ' Oysters\nall week '});
    assert.deepEqual(await headlines(area), ['Oysters all week']);

    const report = await alex.call('sendReport', {targetType: 'ad', targetId: card.id, reason: 'spam'});
    assert.equal((await db('reports').where(report).first()).copyText, 'Oysters all week');
    await db.transaction(trx => adReports.setHidden(context, trx, card.id, true));
    assert.deepEqual(await headlines(area), []);
    assert.deepEqual((await listSponsoredCards(context, MODERATOR, {limit: 1})).items, [
        {...card, headline: 'Oysters all week', hidden: true},
    ]);

    await removeSponsoredCard(context, MODERATOR, card.id);
    await assert.rejects(save({}), {code: 'NOT_FOUND'});
});
