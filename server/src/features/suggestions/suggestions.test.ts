import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {nearbySearchBox} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {addDecidedPlan, passHours} from '../../../test/meals';
import {addPerson} from '../../../test/people';
import {addPlaces, changePlace, everyDay, metersNorth, TOWN_CENTER} from '../../../test/places';
import {addPlan, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';

const server = await startTestServer();
after(server.stop);

const hours = everyDay('00:00', '00:00');
const DINNER = {date: '2026-06-19', time: '19:00'};
const linesOf = ({items}) => items.map(({name, reasons, unknowns}) => [name, ...reasons, ...unknowns].join(' · '));

let districts = 0;

/** Places in a part of town that no other test uses, each further from its centre unless it says otherwise. */
async function addDistrict(places) {
    const center = metersNorth(5_000 * ++districts);
    const ids = await addPlaces(
        server,
        places.map(({meters, ...place}, index) => ({hours, ...metersNorth(meters ?? 200 + index, center), ...place})),
    );
    return {ids, bbox: nearbySearchBox(center)};
}

test('rare places that suit are found beyond a crowd of nearer ones, in the order of what is known', async () => {
    const amenities = ['halal', 'step_free'];
    const {bbox} = await addDistrict([
        ...range(120).map(() => ({name: 'Crowd', amenities: ['step_free'], featured: true})),
        {name: 'Steps', amenities: ['halal'], lacks: ['step_free'], priceLevel: 1},
        {name: 'Dear', amenities, priceLevel: 4},
        {name: 'Shut', amenities, priceLevel: 1, closedForGood: true},
        ...range(40).map(() => ({name: 'Early', amenities, priceLevel: 1, hours: everyDay('09:00', '15:30')})),
        {name: 'Sure', amenities, priceLevel: 2, meters: 1_500},
        {name: 'Timeless', amenities, priceLevel: 2, hours: [], meters: 1_400},
        {name: 'Priceless', amenities, meters: 1_300},
        {name: 'Elsewhere', amenities, priceLevel: 1, meters: 2_400},
    ]);
    const {id, ana, ben, cleo} = await addPlan(server);
    await ben.call('setPlanNeeds', {id, amenities: ['halal']});
    await cleo.call('setPlanNeeds', {id, amenities: ['step_free'], maxPrice: 2});

    const reply = await ana.call('getPlanSuggestions', {id, bbox});
    assert.deepEqual(linesOf(reply), [
        'Sure · Halal · Step-free · Within budget',
        'Timeless · Halal · Step-free · Within budget · Hours unknown',
        'Priceless · Halal · Step-free · Price unknown',
        'Crowd · Step-free · Open for the whole meal · Halal unknown · Price unknown',
    ]);
    assert.deepEqual(
        reply.items.map(({fit}) => fit),
        ['yes', 'yes', 'unknown', 'unknown'],
    );
    assert.deepEqual(await ben.call('getPlanSuggestions', {id, bbox}), reply);

    await ana.call('suggestPlanPlace', {id, restaurantId: reply.items[0].id});
    assert.equal((await ana.call('getPlanSuggestions', {id, bbox})).items[0].name, 'Timeless');
    await assert.rejects(ana.call('getPlanSuggestions', {id, bbox: [-120, 30, -70, 45]}), /400.*too large/);
});

test('the crew’s list and members’ ratings count, and nobody’s saves, hidden ratings or strangers do', async () => {
    const names = ['Panned', 'Plain', 'Saved', 'Withheld', 'Liked', 'Listed'];
    const {ids, bbox} = await addDistrict(names.map(name => ({name})));
    const [panned, plain, saved, withheld, liked, listed] = ids;
    const {ana, ben, cleo, places} = await addPlan(server);
    const stranger = await addPerson(server);
    const {id: crewId} = await ana.call('createCrew', {name: 'Friday crew', friendIds: [ben.id]});
    const {listId} = await ana.call('getCrew', {id: crewId});
    await ben.call('putListPlace', {id: listId, restaurantId: listed});
    await ben.call('savePlace', {restaurantId: saved});
    await ben.call('rateRestaurant', {id: liked, stars: 5});
    await ben.call('rateRestaurant', {id: withheld, stars: 5});
    await server.db('ratings').where({restaurantId: withheld}).update({hidden: true});
    await changePlace(server, withheld, {starCounts: [0, 0, 0, 0, 0]});
    await ana.call('rateRestaurant', {id: panned, stars: 1});
    await stranger.call('rateRestaurant', {id: plain, stars: 4});
    const firstReasons = ({items}) => items.map(({name, reasons}) => `${name}: ${reasons[0]}`.replace(/: Open.*/, ''));
    const ask = async (asker, group) =>
        firstReasons(await asker.call('getGroupSuggestions', {...DINNER, bbox, ...group}));

    const rest = ['Plain', 'Saved', 'Withheld', 'Panned'];
    const forTheCrew = ['Listed: On your crew’s list', 'Liked: Ben gave it 5 stars', ...rest];
    assert.deepEqual(await ask(ana, {crewId}), forTheCrew);
    assert.deepEqual(await ask(ana, {crewId, friendIds: [ben.id, stranger.id]}), forTheCrew);
    await assert.rejects(ask(cleo, {crewId}), /UNKNOWN_CREW/);

    // Cleo is in the crew's plan, and not in the crew.
    const {id} = await ana.call('createPlan', planOf(server, places, [ben, cleo], {crewId}));
    assert.deepEqual(firstReasons(await ana.call('getPlanSuggestions', {id, bbox})), forTheCrew);
    await cleo.call('blockPerson', {userId: ben.id});
    assert.doesNotMatch(firstReasons(await cleo.call('getPlanSuggestions', {id, bbox})).join(), /crew|Ben/);
});

test('a crew’s needs count whole, whichever of its members are named', async () => {
    const {bbox} = await addDistrict([
        {name: 'Grill', lacks: ['vegetarian']},
        {name: 'Greens', amenities: ['vegan']},
    ]);
    const {ana, ben, cleo} = await addPlan(server);
    const {id: crewId} = await ana.call('createCrew', {name: 'Friday crew', friendIds: [ben.id, cleo.id]});
    await ben.call('setCrewNeeds', {id: crewId, amenities: ['vegan']});
    const ask = async group => linesOf(await ana.call('getGroupSuggestions', {...DINNER, bbox, ...group}));

    const needs = {amenities: ['step_free']};
    for (const {id} of [ben, cleo]) {
        assert.deepEqual(await ask({crewId, friendIds: [id], needs}), [
            'Greens · Vegan options · Open for the whole meal · Step-free unknown',
        ]);
    }
    assert.deepEqual(await ask({friendIds: [ben.id]}), await ask({}));
});

test('a plan that is over or cancelled says nothing more of its crew’s needs', async () => {
    const {bbox} = await addDistrict([{name: 'Greens'}]);
    const [over, cancelled] = [await addDecidedPlan(server), await addPlan(server)];
    await cancelled.ana.call('cancelPlan', {id: cancelled.id});
    await assert.rejects(cancelled.ben.call('getPlanSuggestions', {id: cancelled.id, bbox}), /VOTING_CLOSED/);
    passHours(server, 5);
    await assert.rejects(over.ben.call('getPlanSuggestions', {id: over.id, bbox}), /PLAN_OVER/);
});

test('early and late, a place that is unlikely to be open comes after any that is', async () => {
    const unlikely = {name: 'Greens', amenities: ['vegan'], kind: 'restaurant', hours: []};
    const {bbox} = await addDistrict([
        ...range(30).map(() => unlikely),
        {...unlikely, name: 'Toast', cuisines: ['diner']},
        {name: 'Owl'},
    ]);
    const diner = await addPerson(server);
    const namesAt = async time => {
        const {items} = await diner.call('getGroupSuggestions', {...DINNER, time, bbox, needs: {amenities: ['vegan']}});
        return items.map(({name}) => name);
    };
    assert.deepEqual(await namesAt('09:00'), ['Toast', 'Owl', 'Greens']);
    assert.equal((await namesAt('21:30'))[0], 'Greens');
    assert.deepEqual(await namesAt('22:00'), ['Owl', 'Greens']);
    assert.deepEqual(await namesAt('01:00'), ['Owl', 'Greens']);
});

test('the runner-up comes first next time and what was voted down last, and the winner returns after three weeks', async () => {
    const {id: planId, ana, ben, cleo, places} = await addDecidedPlan(server);
    const center = metersNorth(-5_000, TOWN_CENTER);
    for (const [index, {id}] of places.entries()) {
        await changePlace(server, id, metersNorth(300 + 100 * index, center));
    }
    await addPlaces(server, [{name: 'Untried', hours, ...metersNorth(900, center)}]);
    await cleo.call('setPlanRsvp', {id: planId, answer: 'no'});
    passHours(server, 24);
    const ask = async (date, friendIds, asker = ana) =>
        linesOf(await asker.call('getGroupSuggestions', {...DINNER, date, friendIds, bbox: nearbySearchBox(center)}));

    assert.deepEqual(await ask('2026-06-19', [ben.id]), [
        'Yard Pizza · A past runner-up · Open for the whole meal',
        'Untried · Open for the whole meal',
        'Zest · Open for the whole meal',
    ]);
    assert.doesNotMatch((await ask('2026-06-19', [])).join(), /runner-up/);
    assert.match((await ask('2026-07-10', [ben.id]))[1], /^Xi’an House/);
    // Cleo didn't go, but Ana did.
    assert.doesNotMatch((await ask('2026-06-19', [ana.id], cleo)).join(), /Xi’an House/);
    assert.match((await ask('2026-06-19', [], cleo))[0], /^Xi’an House/);
});
