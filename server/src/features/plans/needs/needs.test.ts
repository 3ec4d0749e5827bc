import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {uniqWith, isEqual} from 'es-toolkit';
import {pino} from 'pino';
import {connectAs} from '../../../../test/chat';
import {assertDiscreet} from '../../../../test/logs';
import {addPerson} from '../../../../test/people';
import {addPlaces, everyDay} from '../../../../test/places';
import {addPlan, openAsGuest, planOf} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';
import {tracesOf} from '../../../../test/traces';
import {unzip} from '../../../../test/unzip';
import {fromNow} from '../../../platform/time/fromNow';
import {placeData} from '../placeData';

const logged = [];
const server = await startTestServer({log: pino({}, {write: line => logged.push(line)})});
after(server.stop);

const [STEP_FREE, VEGAN] = [{amenities: ['step_free']}, {amenities: ['vegan']}];
const hours = everyDay('00:00', '00:00');
const restaurantIds = await addPlaces(server, [
    {name: 'The Cellar', hours, amenities: ['vegan'], lacks: ['step_free'], priceLevel: 3},
    {name: 'Corner Diner', hours, amenities: ['vegan']},
    {name: 'Greenhouse', hours, amenities: ['vegan', 'step_free'], priceLevel: 2},
]);
const [cellar, diner, greenhouse] = restaurantIds;

const fitsIn = ({places}) => places.map(({fit}) => fit);
const labelsIn = ({places}) => places.map(({fitNotes}) => fitNotes.map(({label}) => label).join(', '));
const exportOf = async person => JSON.parse((await unzip(await person.send('exportAccount')))['data.json']);
const warningsOf = async person =>
    (await person.call('listNotices')).items.map(({body}) => body).filter(body => body.includes('suit'));

async function addDinner() {
    const dinner = await addPlan(server, {restaurantIds});
    const {id, ana} = dinner;
    return {
        ...dinner,
        vote: (voter, restaurantId, vote, reason?) => voter.call('voteInPlan', {id, restaurantId, vote, reason}),
        async addGuest(name) {
            const {url} = await ana.call('openGuestLink', {id});
            const browser = await openAsGuest(url);
            await browser.join(name);
            return Object.assign(browser, {send: (form?) => browser.open(url, form)});
        },
    };
}

test('each place says how it fits the needs of the members and guests who may come', async () => {
    const {id, ben, cleo, read, addGuest} = await addDinner();
    assert.deepEqual(labelsIn(await read()), ['', '', '']);

    const gus = await addGuest('Gus');
    await ben.call('setPlanNeeds', {id, ...VEGAN});
    await cleo.call('setPlanNeeds', {id, ...STEP_FREE});
    await gus.send({maxPrice: '2'});
    assert.deepEqual(fitsIn(await read()), ['no', 'unknown', 'yes']);
    assert.deepEqual(labelsIn(await read()), [
        'Not step-free, Over budget',
        'Vegan options, Step-free unknown, Price unknown',
        'Suits everyone',
    ]);
    assert.match(gus.text, /Not step-free.*Suits everyone.*For allergies/s);
    assert.deepEqual([(await read()).myNeeds, (await read(ben)).myNeeds], [null, {...VEGAN, maxPrice: null}]);

    await cleo.call('setPlanRsvp', {id, answer: 'no'});
    await ben.call('setPlanNeeds', {id});
    await gus.send({need: 'halal', needed: 'true'});
    assert.deepEqual(labelsIn(await read()), [
        'Over budget',
        'Halal unknown, Price unknown',
        'Halal unknown, Within budget',
    ]);
    await gus.send({need: 'halal', needed: 'false'});
    await gus.send({maxPrice: '4'});
    assert.deepEqual(labelsIn(await read()), ['', '', '']);
    assert.match((await ben.refusal('setPlanNeeds', {id, amenities: ['nut_free']})).message, /must be one of/);
});

test('the leader is passed over if it doesn’t suit someone, and the organiser can still pick it', async () => {
    const {id, ana, ben, cleo, vote, read} = await addDinner();
    await cleo.call('setPlanNeeds', {id, ...STEP_FREE});
    await Promise.all([vote(ana, cellar, 'yes'), vote(ben, cellar, 'yes'), vote(cleo, greenhouse, 'fine')]);
    const closed = await ana.call('closePlan', {id});
    assert.deepEqual([closed.winnerId, closed.passedOverId], [greenhouse, cellar]);

    await ana.call('pickPlanWinner', {id, restaurantId: cellar});
    const picked = await read(ben);
    assert.deepEqual([picked.winnerId, picked.passedOverId, picked.places[0].fit], [cellar, null, 'no']);
});

test('the organiser picks when only a place that doesn’t suit someone is liked', async () => {
    const {id, ana, cleo, vote, lines} = await addDinner();
    await cleo.call('setPlanNeeds', {id, ...STEP_FREE});
    await vote(ana, cellar, 'yes');
    const {state, passedOverId} = await ana.call('closePlan', {id});
    assert.deepEqual([state, passedOverId], ['undecided', cellar]);
    assert.deepEqual(await lines(), ['The vote didn’t settle on a place, so the organiser will pick.']);
});

async function addCrew() {
    const dinner = await addDinner();
    const {ana, ben, cleo} = dinner;
    const {id: crewId} = await ana.call('createCrew', {name: 'Friday crew', friendIds: [ben.id, cleo.id]});
    return {
        ...dinner,
        crewId,
        planWith: (friends, fields?) =>
            ana.call('createPlan', planOf(server, [], friends, {restaurantIds, crewId, ...fields})),
        atCellar: async ({id}) => labelsIn(await ana.call('getPlan', {id}))[0],
    };
}

test('a crew’s needs count in its plans whoever is invited, and follow their owner’s changes', async () => {
    const {id: other, crewId, ana, ben, cleo, planWith, atCellar} = await addCrew();
    await ben.call('setCrewNeeds', {id: crewId, ...STEP_FREE});
    const plans = [await planWith([ben]), await planWith([ben]), await planWith([cleo], {needs: VEGAN}), {id: other}];
    const labels = () => Promise.all(plans.map(atCellar));
    await ben.call('setPlanNeeds', plans[1]);
    assert.deepEqual(await labels(), ['Not step-free', '', 'Not step-free', '']);

    const phone = await connectAs(server, ana);
    await ben.call('replaceAppliedNeeds', {maxPrice: 2});
    await phone.waitFor('changed', 1);
    await ben.call('setPlanNeeds', {id: other, ...STEP_FREE});
    await ben.call('replaceAppliedNeeds', {maxPrice: 1});
    const needs = {amenities: [], maxPrice: 1};
    const crews = [{id: crewId, name: 'Friday crew', needs}];
    assert.deepEqual(await labels(), ['Over budget', '', 'Over budget', 'Over budget']);
    assert.deepEqual(await ben.call('getAppliedNeeds'), {needs, planCount: 1, crews});
    assert.deepEqual((await exportOf(ben)).needs, [
        {...needs, crew: null, planStartsAt: (await ben.call('getPlan', {id: other})).startsAt},
        {...needs, crew: 'Friday crew', planStartsAt: null},
    ]);

    await ben.call('leavePlan', plans[0]);
    assert.deepEqual(await labels(), ['', '', 'Over budget', 'Over budget']);
    await ben.call('leaveCrew', {id: crewId});
    assert.deepEqual(await labels(), ['', '', 'Suits everyone', 'Over budget']);
    await ben.call('replaceAppliedNeeds', {});
    assert.equal(await atCellar({id: other}), '');
});

test('removing a member or a guest, or inviting them again, changes no label', async () => {
    const {id, crewId, ana, ben, read, addGuest, planWith, atCellar} = await addCrew();
    await ben.call('setCrewNeeds', {id: crewId, ...STEP_FREE});
    for (const [endpoint, input, label] of [
        ['setPlanRsvp', {answer: 'going'}, 'Not step-free'],
        ['setPlanRsvp', {answer: 'no'}, ''],
        ['setPlanNeeds', {maxPrice: 1}, 'Over budget'],
        ['setPlanNeeds', {}, ''],
    ]) {
        const plan = await planWith([ben]);
        await ben.call(endpoint, {...plan, ...input});
        const seen = [await atCellar(plan)];
        await ana.call('removePlanMember', {...plan, userId: ben.id});
        seen.push(await atCellar(plan));
        await ana.call('inviteToPlan', {...plan, friendIds: [ben.id]});
        assert.deepEqual([...seen, await atCellar(plan)], [label, label, label]);
    }

    const [gus, hal] = [await addGuest('Gus'), await addGuest('Hal')];
    await gus.send({maxPrice: '1'});
    await hal.send({need: 'step_free', needed: 'true'});
    await hal.send({answer: 'no'});
    for (const {id: guestId} of (await read()).guests) {
        await ana.call('removePlanGuest', {id, guestId});
    }
    assert.deepEqual([(await read()).guests, await atCellar({id})], [[], 'Over budget']);
});

test('a guest’s Can’t doesn’t pass to a crew member on the organiser’s word', async () => {
    const {crewId, ana, ben, cleo, planWith, atCellar} = await addCrew();
    await ben.call('setCrewNeeds', {id: crewId, ...STEP_FREE});
    const plan = await planWith([cleo]);
    const {url} = await ana.call('openGuestLink', plan);
    const guest = await openAsGuest(url);
    await guest.join('Gus');
    await guest.open(url, {answer: 'no'});
    await ben.call('askToJoinPlan', {token: url.split('/').at(-1)});
    const [{id: guestId, rsvp}] = (await ana.call('getPlan', plan)).guests;
    await ana.call('acceptPlanRequest', {...plan, userId: ben.id, guestId});
    assert.deepEqual([rsvp.answer, await atCellar(plan)], ['no', 'Not step-free']);
});

test('the organiser hears once, with no name, that the winner has come not to suit someone', async () => {
    const {id, ana, ben, cleo, vote, read} = await addDinner();
    await vote(ana, cellar, 'yes');
    await ana.call('closePlan', {id});
    await ben.call('setPlanNeeds', {id, ...VEGAN});
    assert.deepEqual(await warningsOf(ana), []);
    await cleo.call('setPlanNeeds', {id, ...STEP_FREE});
    await ben.call('setPlanNeeds', {id, maxPrice: 1});
    assert.deepEqual(await warningsOf(ana), ['The Cellar doesn’t suit everyone. You can still switch.']);
    assert.deepEqual([await warningsOf(ben), (await read()).winnerId], [[], cellar]);
});

test('needs that are edited or given to the crew warn the organiser too, until the plan is cancelled or past', async () => {
    const {id, crewId, ana, ben, cleo, vote, planWith} = await addCrew();
    const warned = async () =>
        (await ana.call('listNotices')).items.flatMap(({body, link}) => (body.includes('suit') ? link.slice(-36) : []));
    await vote(ana, cellar, 'yes');
    await ana.call('closePlan', {id});
    const ofCrew = await planWith([ben], {restaurantIds: [cellar]});
    await ben.call('setPlanNeeds', {id, ...VEGAN});
    await cleo.call('setCrewNeeds', {id: crewId, ...VEGAN});
    assert.deepEqual(await warned(), []);

    await ben.call('replaceAppliedNeeds', STEP_FREE);
    assert.deepEqual(await warned(), [id]);
    await ana.call('cancelPlan', {id});
    await cleo.call('setCrewNeeds', {id: crewId, ...STEP_FREE});
    assert.deepEqual(await warned(), [ofCrew.id]);
    await server.advance({hours: 28});
    assert.deepEqual(await warned(), []);
});

test('nothing that another person can read depends on who gave a need, or on how many did', async () => {
    const {id, ana, ben, cleo, addGuest} = await addDinner();
    const crew = await ana.call('createCrew', {name: 'Friday crew', planId: id, friendIds: [ben.id, cleo.id]});
    const [gus, watcher] = [await addGuest('Gus'), await addGuest('Wren')];
    const phone = await connectAs(server, ana);
    async function allThatIsSeen() {
        const {plans, needs, crews} = await exportOf(ana);
        await watcher.send();
        const replies = await Promise.all([
            ...['getPlan', 'listMessages', 'getGroupMembers'].map(name => ana.call(name, {id})),
            ...['getCrew', 'listMessages'].map(name => ana.call(name, {id: crew.id})),
            ...['listPlans', 'listCrews', 'getAppliedNeeds'].map(name => ana.call(name)),
        ]);
        return {replies, exported: {plans, needs, crews}, page: watcher.text.replace(/closes in \d+ min/, '')};
    }

    await ben.call('setPlanNeeds', {id, amenities: ['vegan', 'step_free'], maxPrice: 2});
    const fromOne = await allThatIsSeen();
    await ben.call('setPlanNeeds', {id, maxPrice: 3});
    await cleo.call('setCrewNeeds', {id: crew.id, ...STEP_FREE, maxPrice: 2});
    await gus.send({need: 'vegan', needed: 'true'});

    assert.deepEqual(await allThatIsSeen(), fromOne);
    assert.deepEqual(fitsIn(fromOne.replies[0]), ['no', 'unknown', 'yes']);
    assert.doesNotMatch(JSON.stringify(await exportOf(ana)), /vegan|step_free|maxPrice/);
    await phone.waitFor('changed', 4);
    assert.deepEqual(uniqWith(phone.frames, isEqual), [{type: 'changed', subject: 'plans'}]);
    assert.ok(assertDiscreet(logged.join('')) > 0);
});

test('a guest’s needs pass to an account only through their personal link, and show to nobody outside', async () => {
    const {id, ana, vote, read, addGuest} = await addDinner();
    const {url} = await ana.call('openGuestLink', {id});
    async function becomeMember(name, linkOf) {
        const [guest, person] = [await addGuest(name), await addPerson(server, name)];
        await guest.send({need: 'step_free', needed: 'true'});
        await guest.send({restaurantId: cellar, vote: 'no', reason: 'too_dear'});
        await person.call('askToJoinPlan', {token: linkOf(guest).split('/').at(-1)});
        await ana.call('acceptPlanRequest', {id, userId: person.id, guestId: (await read()).guests[0].id});
        const {myNeeds, places} = await read(person);
        return [myNeeds?.amenities, places[0].myVote, places[0].myReason];
    }
    const personalLinkOf = ({page}) => page.querySelector('#personal-link').getAttribute('value');
    assert.deepEqual(await becomeMember('Gus', () => url), [undefined, 'no', null]);
    assert.equal(labelsIn(await read())[0], 'Not step-free');
    assert.deepEqual(await becomeMember('Hal', personalLinkOf), [['step_free'], 'no', 'too_dear']);

    await Promise.all([vote(ana, cellar, 'yes'), vote(ana, diner, 'yes')]);
    await ana.call('closePlan', {id});
    const {text} = await openAsGuest(url);
    assert.match(text, /It’s decided.*Corner Diner/s);
    assert.doesNotMatch(text, /Step-free unknown|suit/);
});

test('a reason goes with a No, shows as a count, and may follow the close', async () => {
    const {id, ana, ben, cleo, vote, read, addGuest} = await addDinner();
    const gus = await addGuest('Gus');
    await gus.send({restaurantId: cellar, vote: 'no', reason: 'too_dear'});
    await vote(ben, cellar, 'no');
    await vote(ben, cellar, 'no', 'too_dear');
    await vote(cleo, cellar, 'no', 'too_far');
    await vote(cleo, cellar, 'yes', 'too_far');
    await vote(ana, cellar, 'no');
    await ana.call('closePlan', {id});
    assert.equal((await read(ben)).places[0].myReason, 'too_dear');

    for (const reason of ['too_far', 'nothing_for_me', 'nothing_for_me']) {
        await vote(ana, cellar, 'no', reason);
    }
    await ben.call('leavePlan', {id});
    await gus.send();
    const [{tally, reasonCounts, myReason}] = (await read()).places;
    assert.deepEqual(
        [tally, reasonCounts, myReason],
        [{yes: 1, fine: 0, no: 3}, {too_dear: 2, nothing_for_me: 1}, 'nothing_for_me'],
    );
    assert.match(gus.text, /too pricey \(2\)/);
});

test('a merge keeps the reasons, and which place was passed over', async () => {
    const [goneId] = await addPlaces(server, [{name: 'Cellar Bar', hours, lacks: ['step_free']}]);
    const {id, ana, ben, read} = await addPlan(server, {restaurantIds: [goneId, greenhouse], needs: STEP_FREE});
    await ana.call('voteInPlan', {id, restaurantId: goneId, vote: 'no', reason: 'too_far'});
    await ben.call('voteInPlan', {id, restaurantId: goneId, vote: 'yes'});
    await ana.call('closePlan', {id});
    await server.db.transaction(trx => placeData.merge(server.context, trx, {keptId: cellar, goneId}));
    const {places, passedOverId} = await read();
    assert.deepEqual([places[0].reasonCounts, places[0].myReason, passedOverId], [{too_far: 1}, 'too_far', cellar]);
});

test('needs go on leaving, cancelling and deleting, and a day after the meal wherever that has moved', async () => {
    const [moved, cancelled] = [await addDinner(), await addDinner()];
    const {id, ana, ben, cleo} = moved;
    const crew = await cancelled.ana.call('createCrew', {name: 'Lunch', friendIds: [cancelled.ben.id]});
    const kosher = {amenities: ['kosher', 'step_free']};
    const copies = async () => (await tracesOf(server, 'kosher')).length;
    await Promise.all([ben, cleo].map(person => person.call('setPlanNeeds', {id, ...kosher})));
    await cancelled.ben.call('setPlanNeeds', {id: cancelled.id, ...kosher});
    await cancelled.ben.call('setCrewNeeds', {id: crew.id, ...kosher});
    assert.equal(await copies(), 4);

    await ben.call('leavePlan', {id});
    await cancelled.ana.call('cancelPlan', {id: cancelled.id});
    assert.equal(await copies(), 2);
    await cancelled.ben.call('deleteAccount');
    assert.equal(await copies(), 1);

    await Promise.all([moved.vote(ana, cellar, 'yes'), moved.vote(ana, diner, 'fine')]);
    await ana.call('updatePlan', {id, startsAt: fromNow(server.context, {hours: 10}).toISOString()});
    await server.advance({hours: 33});
    assert.deepEqual([await copies(), (await tracesOf(server, 'passedOverId')).length], [1, 1]);
    await server.advance({hours: 1, minutes: 1});
    assert.deepEqual(await tracesOf(server, 'kosher', 'passedOverId', 'suit everyone'), []);
});

test('the needs of someone who is removed from a crew count for two more weeks, unless they withdraw them', async () => {
    const {crewId: id, ana, ben, cleo, planWith, atCellar} = await addCrew();
    const plan = await planWith([ben], {startsAt: fromNow(server.context, {days: 40}).toISOString()});
    await ben.call('setCrewNeeds', {id, ...STEP_FREE});
    await cleo.call('setCrewNeeds', {id, maxPrice: 1});
    await Promise.all([ben, cleo].map(({id: userId}) => ana.call('removeCrewMember', {id, userId})));
    await server.advance({days: 13});
    assert.equal(await atCellar(plan), 'Not step-free, Over budget');
    assert.equal((await ben.call('getAppliedNeeds')).crews[0].name, null);

    await ana.call('addCrewMembers', {id, friendIds: [cleo.id]});
    await server.advance({days: 1, minutes: 1});
    assert.equal(await atCellar(plan), 'Over budget');
    await ana.call('removeCrewMember', {id, userId: cleo.id});
    await cleo.call('replaceAppliedNeeds', STEP_FREE);
    assert.equal(await atCellar(plan), '');
});
