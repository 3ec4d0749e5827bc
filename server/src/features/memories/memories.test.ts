import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addDecidedPlan, passHours} from '../../../test/meals';
import {addPerson, MODERATOR} from '../../../test/people';
import {changePlace} from '../../../test/places';
import {addOpenPlaces, addPlan, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {fromNow} from '../../platform/time/fromNow';
import {setSuspended} from '../accounts/profile/suspensionService';
import {mergePlaces} from '../places';

const server = await startTestServer();
after(server.stop);

const askedOf = async person => (await person.call('getRatingPrompt')).prompt?.place.name;

test('those who went are asked the next morning, until they rate it or dismiss it', async () => {
    // The meal is at 3 PM in New York.
    const {id, ana, ben, cleo, places} = await addDecidedPlan(server);
    const rating = {id: places[0].id, stars: 4};
    await cleo.call('setPlanRsvp', {id, answer: 'no'});
    await ben.call('rateRestaurant', rating);
    await ana.call('dismissRatingPrompt', {id});
    const asked = () => Promise.all([ana, ben, cleo].map(askedOf));

    server.clock.set('2026-06-13T04:59-04:00');
    assert.deepEqual(await asked(), [undefined, undefined, undefined]);
    server.clock.set('2026-06-13T05:00-04:00');
    assert.deepEqual(await asked(), ['Xi’an House', 'Xi’an House', undefined]);

    await ben.call('rateRestaurant', rating);
    await ana.call('dismissRatingPrompt', {id});
    await ana.call('dismissRatingPrompt', {id});
    assert.deepEqual(await asked(), [undefined, undefined, undefined]);
});

test('whoever ignored the invitation, or couldn’t make its time, isn’t said to have gone', async () => {
    const times = [3, 4].map(hours => fromNow(server.context, {hours}).toISOString());
    const {id, ana, ben, cleo, places, vote} = await addPlan(server, {startsAt: times[0], times});
    await vote(ben, 'yes');
    await ben.call('setPlanAvailability', {id, times: []});
    await ana.call('closePlan', {id});
    passHours(server, 36);

    const company = async viewer =>
        (await viewer.call('getPlaceMemories', places[0])).meals.map(meal => meal.companions);
    assert.deepEqual(await Promise.all([ana, ben, cleo].map(company)), [[[]], [], []]);
    assert.deepEqual(await Promise.all([ana, ben, cleo].map(askedOf)), ['Xi’an House', undefined, undefined]);
});

test('inheriting a plan, before the meal or after it, isn’t going to it', async () => {
    for (const hours of [0, 24]) {
        const {id, ana, ben, places, vote, read} = await addPlan(server);
        await vote(ana, 'yes');
        await ana.call('closePlan', {id});
        passHours(server, hours);
        await ana.call('deleteAccount');
        passHours(server, 48 - hours);

        const {meals} = await ben.call('getPlaceMemories', places[0]);
        assert.deepEqual([(await read(ben)).isOrganiser, meals, await askedOf(ben)], [true, [], undefined]);
    }
});

test('only the latest meal is asked about, for a week, while its place is listed', async () => {
    const {id, ana, ben, places} = await addDecidedPlan(server);
    passHours(server, 24);
    const later = await ana.call('createPlan', planOf(server, [places[2]], [ben]));
    await ben.call('setPlanRsvp', {id: later.id, answer: 'going'});
    passHours(server, 48);
    assert.equal(await askedOf(ana), 'Zest');
    await ana.call('dismissRatingPrompt', later);
    await ana.call('dismissRatingPrompt', {id});
    assert.equal(await askedOf(ana), undefined);

    await changePlace(server, places[2].id, {status: 'hidden'});
    assert.equal(await askedOf(ben), 'Xi’an House');
    passHours(server, 5 * 24);
    assert.equal(await askedOf(ben), undefined);
});

test('a meal and a friend’s rating follow their place into a merge', async () => {
    const {ana, ben, places} = await addDecidedPlan(server);
    const [kept] = await addOpenPlaces(server, ['Xi’an Kitchen']);
    passHours(server, 24);
    await ben.call('rateRestaurant', {id: places[0].id, stars: 5});
    await mergePlaces(server.context, MODERATOR, {keptId: kept.id, goneId: places[0].id});

    const {meals, ratings} = await ana.call('getPlaceMemories', kept);
    assert.deepEqual([meals[0].companions, ratings[0].stars], [['Ben', 'Cleo'], 5]);
    assert.equal(await askedOf(ana), 'Xi’an Kitchen');
    assert.equal((await ana.call('listPlans', {past: true})).items[0].winnerName, 'Xi’an Kitchen');
});

test('a plan is either coming or past, and past ones come latest first, without the cancelled', async () => {
    const {id, ana, ben, cleo, places} = await addDecidedPlan(server);
    const {id: crewId} = await ana.call('createCrew', {name: 'Friday crew', friendIds: [ben.id]});
    const start = async () => {
        passHours(server, 24);
        return (await ana.call('createPlan', planOf(server, [places[0]], [ben], {crewId}))).id;
    };
    const ofCrew = await start();
    await ben.call('setPlanRsvp', {id: ofCrew, answer: 'maybe'});
    await ana.call('cancelPlan', {id: await start()});
    const coming = await start();
    const list = async (input, viewer = ana) => (await viewer.call('listPlans', input)).items.map(plan => plan.id);

    assert.deepEqual([await list({}), await list({crewId})], [[coming], [coming]]);
    assert.deepEqual(await list({past: true}), [ofCrew, id]);
    assert.deepEqual(await list({past: true, crewId}), [ofCrew]);
    assert.deepEqual(await list({past: true, crewId}, cleo), []);
    const {nextCursor: cursor} = await ana.call('listPlans', {past: true, limit: 1});
    assert.deepEqual(await list({past: true, cursor}), [id]);

    const company = async viewer =>
        (await viewer.call('getPlaceMemories', places[0])).meals.map(meal => meal.crewName ?? meal.companions);
    assert.deepEqual(await company(ben), ['Friday crew', ['Ana', 'Cleo']]);
    await ben.call('leaveCrew', {id: crewId});
    await ben.call('blockPerson', {userId: cleo.id});
    assert.deepEqual(await company(ben), [['Ana'], ['Ana']]);
    await ana.call('deleteAccount');
    assert.deepEqual(await company(ben), [[], []]);
    assert.deepEqual((await ben.call('getPlaceMemories', places[1])).meals, []);
});

test('a friend’s rating shows on the place and its row, while it is shown and they are a friend', async () => {
    const endings = {
        block: ({ana, ben}) => ben.call('blockPerson', {userId: ana.id}),
        hiding: ({ben}) => server.db('ratings').where({userId: ben.id}).update({hidden: true}),
        suspension: ({ben}) => server.db.transaction(trx => setSuspended(server.context, trx, ben.id, true)),
        deletion: ({ben}) => ben.call('deleteAccount'),
    };
    for (const [name, end] of Object.entries(endings)) {
        const {ana, ben, places} = await addDecidedPlan(server);
        const {id} = places[0];
        await ben.call('rateRestaurant', {id, stars: 5, text: 'Ask for the long table'});
        await (await addPerson(server)).call('rateRestaurant', {id, stars: 1});
        await ana.call('rateRestaurant', {id, stars: 2});
        const seen = async () => [
            (await ana.call('getPlaceMemories', {id})).ratings.map(({text}) => text),
            (await ana.call('getFriendStars')).places,
        ];
        assert.deepEqual(await seen(), [['Ask for the long table'], [{restaurantId: id, firstName: 'Ben', stars: 5}]]);
        await end({ana, ben});
        assert.deepEqual(await seen(), [[], []], name);
    }
});
