import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {CREW_LIMITS} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {befriend, bodiesFor} from '../../../test/chat';
import {addCrew} from '../../../test/crews';
import {sectionsOf} from '../../../test/exports';
import {addPerson, MODERATOR} from '../../../test/people';
import {addOpenPlaces, addPlan, listenAs, planOf} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {tracesOf} from '../../../test/traces';
import {decideSuspension} from '../accounts';
import {purgeAccount} from '../accounts/personalData/deletionService';
import {crewsData} from './personalData';
import {crewReports} from './reportTarget';

const server = await startTestServer();
after(server.stop);
const places = await addOpenPlaces(server, ['Xi’an House', 'Zest']);

const firstNames = ({members}) => members.map(({displayName}) => displayName.split(' ')[0]).join(' ');

async function planFor(organiser, crewId, friendIds = undefined) {
    const plan = await organiser.call('createPlan', planOf(server, places, [], {crewId, friendIds}));
    return organiser.call('getPlan', plan);
}

async function addFriendOf(person, name = 'Finn Doyle') {
    const friend = await addPerson(server, name);
    await befriend(person, friend);
    return friend;
}

test('a crew’s thread and list follow its name and its members, who are told', async () => {
    const {id, people} = await addCrew(server);
    const [ana, ben] = people;
    const finn = await addFriendOf(ana);
    const [bensNews, finnsNews] = [await listenAs(server, ben), await listenAs(server, finn)];
    const list = {id: (await ben.call('getCrew', {id})).listId};
    await ben.call('putListPlace', {...list, restaurantId: places[0].id});

    await ana.call('renameCrew', {id, name: 'Supper club'});
    await ana.call('addCrewMembers', {id, friendIds: [finn.id, ben.id]});
    await ana.call('removeCrewMember', {id, userId: ben.id});

    assert.equal(firstNames(await finn.call('getCrew', {id})), 'Ana Cleo Dev Elif Finn');
    assert.equal((await finn.call('getConversation', {id})).party.name, 'Supper club');
    assert.deepEqual((await bodiesFor(finn, id)).sort(), ['Ben was removed', 'Finn was added']);
    assert.equal((await finn.call('getList', list)).name, 'Supper club');
    assert.deepEqual(await finnsNews(), ['Ana Silva added you to this crew.']);
    assert.deepEqual(await bensNews(), ['You’re no longer in this crew.']);
    assert.deepEqual((await ben.call('listCrews')).items, []);
    await assert.rejects(ben.call('listMessages', {id}), /NOT_FOUND/);
    await assert.rejects(ben.call('getList', list), /NOT_FOUND/);
});

test('tries with one clientId make one crew, and its name and size are checked', async () => {
    const ana = await addPerson(server);
    const input = {name: 'Friday crew', clientId: randomUUID()};
    const tries = await Promise.all(range(4).map(() => ana.call('createCrew', input)));
    const [{id}, ...others] = (await ana.call('listCrews')).items;
    assert.deepEqual([others, tries.map(crew => crew.id)], [[], [id, id, id, id]]);

    await assert.rejects(ana.call('createCrew', {name: 'Fuck brunch'}), /word filter/);
    await assert.rejects(ana.call('renameCrew', {id, name: 'Fuck brunch'}), /word filter/);

    const friends = await Promise.all(range(CREW_LIMITS.members).map(() => addPerson(server)));
    const friendIds = friends.map(friend => friend.id);
    const friendship = {requesterId: ana.id, state: 'accepted', createdAt: server.clock.now()};
    await server.db('friendships').insert(friendIds.map(addresseeId => ({...friendship, addresseeId})));
    const halves = [friendIds.slice(0, 15), friendIds.slice(15)];
    const replies = await Promise.all(halves.map(half => ana.send('addCrewMembers', {id, friendIds: half})));
    assert.deepEqual(replies.map(({status}) => status).sort(), [204, 409]);
});

test('any member plans for the crew, and a plan stays with the people who were in it', async () => {
    const {id, people} = await addCrew(server);
    const [ana, ben, cleo] = people;
    const plan = await planFor(ben, id);
    assert.deepEqual([firstNames(plan), plan.crew], ['Ben Ana Cleo Dev Elif', {id, name: 'Friday crew'}]);

    const finn = await addFriendOf(ana);
    await assert.rejects(planFor(finn, id), /UNKNOWN_CREW/);
    await assert.rejects(planFor(ben, id, [cleo.id, finn.id]), /NOT_FRIENDS/);
    const withOutsider = await planFor(ana, id, [cleo.id, finn.id]);
    assert.equal(firstNames(withOutsider), 'Ana Cleo Finn');
    assert.equal((await finn.call('getPlan', {id: withOutsider.id})).crew, null);

    await ana.call('addCrewMembers', {id, friendIds: [finn.id]});
    await assert.rejects(finn.call('getPlan', {id: plan.id}), /UNKNOWN_PLAN/);
    await ben.call('inviteToPlan', {id: plan.id, friendIds: [finn.id]});
    assert.equal((await finn.call('getPlan', {id: plan.id})).crew.id, id);

    await ben.call('removePlanMember', {id: plan.id, userId: cleo.id});
    await ben.call('leaveCrew', {id});
    assert.equal((await ben.call('getPlan', {id: plan.id})).crew, null);
    await assert.rejects(ben.call('inviteToPlan', {id: plan.id, friendIds: [cleo.id]}), /NOT_FRIENDS/);
});

test('a crew made from a plan has it as its first, and a second crew doesn’t take it away', async () => {
    const {id: planId, ana, ben, cleo, read} = await addPlan(server);
    const {id} = await ben.call('createCrew', {name: 'Friday crew', friendIds: [ana.id], planId});
    await cleo.call('createCrew', {name: 'Another', friendIds: [ana.id], planId});
    assert.deepEqual([(await read(ana)).crew.id, (await read(cleo)).crew], [id, null]);
});

test('two members with a block between them both stay, and are left out of each other’s plans', async () => {
    const {id, people} = await addCrew(server);
    const [ana, ben, cleo, dev] = people;
    const before = await cleo.call('getCrew', {id});
    await ben.call('blockPerson', {userId: cleo.id});

    assert.deepEqual(await cleo.call('getCrew', {id}), before);
    assert.equal(firstNames(await ben.call('getCrew', {id})), 'Ana Ben Dev Elif');
    assert.equal(firstNames(await planFor(ben, id)), 'Ben Ana Dev Elif');
    assert.equal(firstNames(await planFor(cleo, id, [ben.id, dev.id])), 'Cleo Dev');

    await dev.call('blockPerson', {userId: ana.id});
    await assert.rejects(dev.call('getCrew', {id}), /UNKNOWN_CREW/);
    assert.deepEqual(await bodiesFor(cleo, id), ['Dev left']);
});

test('someone who blocks a member as that member starts a plan doesn’t end up in it', async () => {
    const {id, people} = await addCrew(server);
    const [, ben, ...strangers] = people;
    for (const stranger of range(2).flatMap(() => strangers)) {
        await Promise.all([planFor(ben, id), stranger.call('blockPerson', {userId: ben.id})]);
        assert.deepEqual((await stranger.call('listPlans')).items, []);
        await stranger.call('unblockPerson', {userId: ben.id});
    }
});

const WAYS_TO_GO = {
    leaves: (ana, id) => ana.call('leaveCrew', {id}),
    'is suspended': ana => decideSuspension(server.context, MODERATOR, ana.id, true),
    'is deleted': ana => ana.call('deleteAccount'),
};
for (const [goes, go] of Object.entries(WAYS_TO_GO)) {
    test(`when whoever runs it ${goes}, a crew passes to the first active member whom the fewest have blocked`, async () => {
        const {id, people} = await addCrew(server);
        const [ana, ben, cleo, dev, elif] = people;
        await decideSuspension(server.context, MODERATOR, ben.id, true);
        for (const [blocker, blocked] of [
            [dev, cleo],
            [elif, cleo],
            [cleo, dev],
            [cleo, elif],
        ]) {
            await blocker.call('blockPerson', {userId: blocked.id});
        }
        const [cleosNews, devsNews] = [await listenAs(server, cleo), await listenAs(server, dev)];
        await go(ana, id);

        const {name, isLeader} = await dev.call('getCrew', {id});
        assert.deepEqual([name, isLeader, await devsNews()], ['Friday crew', true, ['You run this crew now.']]);
        await assert.rejects(cleo.call('getCrew', {id}), /UNKNOWN_CREW/);
        assert.match((await cleosNews()).join(), /someone you’ve blocked runs it/);
    });
}

test('a suspended leader stays in the crew, unless it passes to someone they have blocked', async () => {
    const ana = await addPerson(server, 'Ana Silva');
    const [finn, gus] = [await addFriendOf(ana), await addFriendOf(ana, 'Gus Lind')];
    const pair = await ana.call('createCrew', {name: 'Pair', friendIds: [finn.id]});
    const trio = await ana.call('createCrew', {name: 'Trio', friendIds: [finn.id, gus.id]});
    await ana.call('blockPerson', {userId: finn.id});
    await decideSuspension(server.context, MODERATOR, ana.id, true);

    const crews = await Promise.all([pair, trio].map(({id}) => finn.call('getCrew', {id})));
    assert.deepEqual(
        crews.map(crew => [crew.leaderId, firstNames(crew)]),
        [
            [finn.id, 'Finn'],
            [gus.id, 'Ana Finn Gus'],
        ],
    );
});

test('a suspended organiser’s plan passes on with no word of why, and they stay as a member', async () => {
    const {ana, ben, read, lines} = await addPlan(server, {title: 'Ana’s own words'});
    await decideSuspension(server.context, MODERATOR, ana.id, true);
    const {isOrganiser, title} = await read(ben);
    assert.deepEqual([isOrganiser, title], [true, 'Friday lunch']);
    assert.equal((await lines(ben))[0], 'Ben is the organiser now');
    assert.equal(firstNames(await read(ben)), 'Ana Ben Cleo');
});

test('an export names a person’s crews, and the last member takes the crew with them but leaves its plans', async () => {
    const ana = await addPerson(server);
    const finn = await addFriendOf(ana);
    const {id} = await ana.call('createCrew', {name: 'Telltale table'});
    const plan = await planFor(ana, id, [finn.id]);
    const {crews} = await sectionsOf(crewsData, server.context, ana.id);
    assert.deepEqual(crews, [{id, name: 'Telltale table', runByYou: true, joinedAt: crews[0].joinedAt}]);

    await ana.call('deleteAccount');
    await purgeAccount.run(server.context, {userId: ana.id});
    assert.deepEqual(await tracesOf(server, id, 'Telltale table'), []);
    assert.equal((await finn.call('getPlan', {id: plan.id})).isOrganiser, true);
});

test('a moderator hides a reported name everywhere, and the crew goes on', async () => {
    const {id, people} = await addCrew(server);
    const [ana, ben] = people;
    const setHidden = hidden => server.db.transaction(trx => crewReports.setHidden(server.context, trx, id, hidden));
    async function namesShown() {
        const {name, listId} = await ben.call('getCrew', {id});
        return [
            name,
            (await ben.call('getConversation', {id})).party.name,
            (await ben.call('getList', {id: listId})).name,
        ];
    }
    const report = {targetType: 'crew', targetId: id, reason: 'offensive'};
    await ben.call('sendReport', report);
    await assert.rejects((await addPerson(server)).call('sendReport', report), /NOT_FOUND/);

    await setHidden(true);
    assert.deepEqual(await namesShown(), Array(3).fill('Our crew'));
    await setHidden(false);
    assert.deepEqual(await namesShown(), Array(3).fill('Friday crew'));

    await setHidden(true);
    await assert.rejects(ana.call('renameCrew', {id, name: 'Friday crew'}), /moderator/);
    await ana.call('renameCrew', {id, name: 'Supper club'});
    await setHidden(false);
    assert.deepEqual(await namesShown(), Array(3).fill('Supper club'));
});
