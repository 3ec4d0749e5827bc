import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {checksumOfLists, DELETION_DAYS, listLink} from '@sevenish/contract';
import {omit} from 'es-toolkit';
import {addPair, befriend, connectAs} from '../../../../test/chat';
import {signInModerator, submit} from '../../../../test/console';
import {untilWaiting} from '../../../../test/database';
import {sectionsOf} from '../../../../test/exports';
import {addPerson, MODERATOR} from '../../../../test/people';
import {addPlaces} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {tracesOf} from '../../../../test/traces';
import {mergePlaces} from '../../places';
import {decideReports} from '../../reports/decisionService';
import {listOpenReports} from '../../reports/queueService';
import {personalData} from '../personalData';
import {changeCrewList, createCrewList, deleteCrewList} from './crewListService';

const server = await startTestServer();
after(() => server.stop());
const {context, db} = server;

/** Ana's list. Ben and Cy are her friends and not each other's, and each of the three has added a place. */
async function aSharedList() {
    const {ana, ben} = await addPair(server);
    const cy = await addPerson(server, 'Cy');
    await befriend(ana, cy);
    const {id} = await ana.call('createList', {name: 'Date nights'});
    const placeIds = await addPlaces(server, [{name: 'A'}, {name: 'B'}, {name: 'C'}]);
    for (const [at, person] of [ana, ben, cy].entries()) {
        await ana.call('addListMember', {id, userId: person.id});
        await person.call('putListPlace', {id, restaurantId: placeIds[at], note: `Tip ${at}`});
    }
    const seenBy = async (person, q = undefined) =>
        (await person.call('listListPlaces', {id, q})).items
            .map(place => [place.name, place.note, place.addedBy?.displayName].join('|'))
            .sort();
    const opens = async person => (await person.send('getList', {id})).ok;
    return {ana, ben, cy, id, placeIds, seenBy, opens};
}

const [ANAS, BENS, CYS] = ['A|Tip 0|Ana Silva', 'B|Tip 1|Ben Okafor', 'C|Tip 2|Cy'];

test('a friend is told once of a shared list and of each new place, and until then can’t learn of it', async () => {
    const {ana, ben} = await addPair(server);
    const {id} = await ana.call('createList', {name: 'Lunches'});
    const [restaurantId] = await addPlaces(server, [{name: 'Zest'}]);
    const refusalOf = async listId =>
        omit(await ben.refusal('putListPlace', {id: listId, restaurantId}), ['requestId']);
    assert.deepEqual(await refusalOf(id), await refusalOf(randomUUID()));

    const phone = await connectAs(server, ben);
    const twice = (name, input) => Promise.all([ana.call(name, input), ana.call(name, input)]);
    await twice('addListMember', {id, userId: ben.id});
    await twice('putListPlace', {id, restaurantId});

    assert.deepEqual(
        (await phone.waitFor('notice', 2)).map(({title, body, link}) => [title, body, link]),
        ['Ana Silva shared this list with you.', 'Ana Silva added Zest.'].map(body => ['Lunches', body, listLink(id)]),
    );
    assert.ok(phone.all('changed').some(({subject}) => subject === 'lists'));
});

test('whoever leaves, or is no longer the owner’s friend, loses the list, and what they added stays', async () => {
    const {ana, ben, cy, id, seenBy, opens} = await aSharedList();
    await ben.call('removeListMember', {id, userId: ben.id});
    await cy.call('removeFriend', {userId: ana.id});

    assert.deepEqual([await opens(ben), await opens(cy), await seenBy(ana)], [false, false, [ANAS, BENS, CYS]]);
    assert.deepEqual(await ben.call('getListedPlaces'), {lists: []});
    for (const person of [ben, cy]) {
        assert.doesNotMatch(JSON.stringify(await person.call('listNotices', {})), /Date nights/);
    }
});

test('a removal that the person wasn’t asked about takes no note, and nobody else’s place', async () => {
    const {ana, ben, id, placeIds, seenBy} = await aSharedList();
    const [own, bens] = placeIds.map(restaurantId => ({id, restaurantId}));
    const unasked = entry => ({...entry, onlyOwnWithoutNote: true});
    await ben.call('putListPlace', {...bens, note: ''});
    assert.match((await ana.refusal('removeListPlace', unasked(own))).message, /has a note/);
    assert.match((await ana.refusal('removeListPlace', unasked(bens))).message, /Someone else/);

    await ana.call('putListPlace', {...own, note: ''});
    await ana.call('removeListPlace', unasked(own));
    assert.deepEqual(await seenBy(ana), ['B||Ben Okafor', CYS]);
});

test('the ids of someone’s places are sent again only when their phone’s copy is wrong', async () => {
    const {ana, ben, id, placeIds} = await aSharedList();
    const restaurantId = placeIds[1];
    const checksum = checksumOfLists([{id, placeIds: [restaurantId]}]);
    assert.deepEqual(await ben.call('getListedPlaces', {checksum}), {lists: [], unchanged: true});

    await ana.call('removeListPlace', {id, restaurantId});
    await ben.call('savePlace', {restaurantId});
    assert.deepEqual(await ben.call('getListedPlaces', {checksum}), {lists: [{id: ben.id, placeIds: [restaurantId]}]});
});

test('between two members, a block hides the other’s name and words, and changes nothing for that other', async () => {
    const {ben, cy, id, seenBy} = await aSharedList();
    await cy.call('addListEntries', {id, items: [{name: 'Call me, Ben'}]});
    await ben.call('blockPerson', {userId: cy.id});

    assert.deepEqual(
        [await seenBy(ben), await seenBy(ben, 'tip')],
        [
            [ANAS, BENS, 'C||'],
            [ANAS, BENS],
        ],
    );
    assert.deepEqual((await ben.call('listListNames', {id})).items, []);
    const {members, memberCount, nameCount} = await ben.call('getList', {id});
    assert.deepEqual([nameCount, (await cy.call('getList', {id})).nameCount], [0, 1]);
    assert.deepEqual([members.map(({displayName}) => displayName), memberCount], [['Ana Silva', 'Ben Okafor'], 3]);
    assert.doesNotMatch(await (await ben.send('exportList', {id})).text(), /Cy|Tip 2|Call me/);
    assert.deepEqual([await seenBy(cy), (await cy.call('getList', {id})).members.length], [[ANAS, BENS, CYS], 3]);
});

test('the word filter leaves private words alone, and keeps them from others', async () => {
    const {ana, ben, id, placeIds, seenBy} = await aSharedList();
    const rude = 'Fucking great';
    await ana.call('putListPlace', {id, restaurantId: placeIds[0], note: rude});
    const [own] = (await ana.call('listListPlaces', {id, q: 'great'})).items;
    assert.deepEqual([own.note, own.withheld, await seenBy(ben)], [rude, true, ['A||Ana Silva', BENS, CYS]]);

    const unshared = await ana.call('createList', {name: rude});
    assert.match((await ana.refusal('addListMember', {...unshared, userId: ben.id})).message, /word filter/);
    assert.match((await ana.refusal('renameList', {id, name: rude})).message, /word filter/);
});

test('a moderator hides a reported note or list from all but its writer, and can restore it', async () => {
    const {ana, ben, cy, id, seenBy, opens} = await aSharedList();
    async function reportAndHide(targetType, targetId) {
        await ben.call('sendReport', {targetType, targetId, reason: 'spam'});
        const {items} = await listOpenReports(context, MODERATOR, 'reported', {});
        const group = items.find(open => open.targetId === targetId);
        await decideReports(context, MODERATOR, group.id, 'hide');
        return () => decideReports(context, MODERATOR, group.id, 'restore');
    }
    const restoreNote = await reportAndHide('note', (await ben.call('listListPlaces', {id})).items[0].entryId);
    assert.deepEqual(
        [await seenBy(ana), await seenBy(cy)],
        [
            [ANAS, BENS, 'C||Cy'],
            [ANAS, BENS, CYS],
        ],
    );
    const restoreList = await reportAndHide('list', id);
    assert.deepEqual([await opens(ben), (await ana.call('getList', {id})).hidden], [false, true]);

    await restoreNote();
    await restoreList();
    assert.deepEqual(await seenBy(ben), [ANAS, BENS, CYS]);
});

test('the console restores a hidden list or note that was reworded, in the wording that it shows', async () => {
    const moderator = await signInModerator(server);
    for (const targetType of ['list', 'note']) {
        const {ana, ben, id, placeIds, seenBy} = await aSharedList();
        const {entryId} = (await ben.call('listListPlaces', {id})).items.find(({name}) => name === 'A');
        const reword = words =>
            targetType === 'list'
                ? ana.call('renameList', {id, name: words})
                : ana.call('putListPlace', {id, restaurantId: placeIds[0], note: words});
        await ben.call('sendReport', {targetType, targetId: targetType === 'list' ? id : entryId, reason: 'spam'});
        await moderator.open('/console/reports');
        await submit(moderator, `Hide ${targetType}`);
        await reword('Sorry');
        await moderator.open('/console/reports/decided');
        await reword('Buy knives');
        await submit(moderator, `Restore ${targetType}`);
        assert.equal(moderator.status, 409);
        assert.match(moderator.text, /It now reads.*Buy knives/s);

        await submit(moderator, `Restore ${targetType}`);
        assert.equal((await seenBy(ben))[0], targetType === 'list' ? ANAS : 'A|Buy knives|Ana Silva');
    }
});

test('deleting a shared list takes only the owner’s places, and ends it if nobody else added any', async () => {
    const {ana, ben, cy, id, placeIds, seenBy, opens} = await aSharedList();
    await ana.call('deleteList', {id});
    const {mine, placeCount} = await ben.call('getList', {id});
    assert.deepEqual([await opens(ana), mine, placeCount, await seenBy(cy)], [false, true, 2, [BENS, CYS]]);
    assert.match((await cy.call('listNotices', {})).items[0].body, /^Ana Silva left this list/);

    await cy.call('removeListPlace', {id, restaurantId: placeIds[2]});
    await ben.call('deleteList', {id});
    assert.deepEqual(await db('lists').where({id}), []);
});

test('nobody inherits a hidden name, or is left in the list of someone they have blocked', async () => {
    const oneWay = await aSharedList();
    await oneWay.cy.call('blockPerson', {userId: oneWay.ben.id});
    await db('lists').where({id: oneWay.id}).update({hidden: true});
    await oneWay.ana.call('deleteAccount');
    const {name, owner} = await oneWay.ben.call('getList', {id: oneWay.id});
    assert.deepEqual([name, owner.displayName], ['Our list', 'Cy']);

    const {ana, ben, cy, opens} = await aSharedList();
    await cy.call('blockPerson', {userId: ben.id});
    await ben.call('blockPerson', {userId: cy.id});
    await ana.call('deleteAccount');
    assert.deepEqual([await opens(ben), await opens(cy)], [true, false]);
});

test('a deletion and a block that need a crew and a list in opposite orders both go through', async () => {
    const {ana, ben, cy, id} = await aSharedList();
    const crew = await ana.call('createCrew', {name: 'Supper club', friendIds: [ben.id, cy.id]});
    const gate = await db.transaction();
    await gate('crews').where({id: crew.id}).forUpdate();
    const deleting = cy.call('deleteAccount');
    await untilWaiting(db, 1);
    const blocking = ben.call('blockPerson', {userId: ana.id});
    await untilWaiting(db, 2).finally(() => gate.commit());
    await Promise.all([deleting, blocking]);

    const groups = [await ana.call('getList', {id}), await ana.call('getCrew', {id: crew.id})];
    assert.deepEqual(
        groups.map(({members}) => members.length),
        [1, 1],
    );
});

test('merging two places in one list loses no note', async () => {
    const {ana, id, placeIds, seenBy} = await aSharedList();
    const [twin] = await addPlaces(server, [{name: 'A too'}]);
    await ana.call('putListPlace', {id, restaurantId: twin, note: 'Upstairs'});
    for (const goneId of [twin, placeIds[1]]) {
        await mergePlaces(context, MODERATOR, {keptId: placeIds[0], goneId});
    }

    assert.deepEqual(await seenBy(ana), ['A|Tip 0\n\nUpstairs|Ana Silva', CYS]);
    const [{name, note}] = (await ana.call('listListNames', {id})).items;
    assert.deepEqual([name, note, (await ana.call('getList', {id})).placeCount], ['A', 'Tip 1', 2]);
    assert.equal((await ana.call('addListEntries', {id, items: [{name: 'A too', restaurantId: twin}]})).added, 0);
});

test('a crew’s list follows the crew, and any member can remove a place', async () => {
    const {ana, ben, cy, placeIds} = await aSharedList();
    const id = await createCrewList(context, db, 'Supper club');
    await changeCrewList(context, db, id, {memberIds: [ana.id, ben.id]});
    await ana.call('putListPlace', {id, restaurantId: placeIds[0]});
    await changeCrewList(context, db, id, {name: 'Lunch club', memberIds: [ben.id, cy.id]});
    await cy.call('removeListPlace', {id, restaurantId: placeIds[0]});

    const {name, placeCount} = await cy.call('getList', {id});
    assert.deepEqual([name, placeCount, (await ana.refusal('getList', {id})).status], ['Lunch club', 0, 404]);
    assert.equal((await ben.refusal('deleteList', {id})).status, 403);
    await deleteCrewList(db, id);
    assert.equal((await ben.refusal('getList', {id})).status, 404);
});

test('an export and a deletion take what is that person’s, and a shared list passes to a member', async () => {
    const {ana, ben, id, seenBy} = await aSharedList();
    const unshared = await ana.call('createList', {name: 'Quillon haunts'});
    await ana.call('addListEntries', {...unshared, items: [{name: 'Quillon Diner', note: 'Pie'}]});
    const {lists, listEntries} = await sectionsOf(personalData, context, ana.id);
    assert.deepEqual(lists.map(({name}) => name).sort(), ['Date nights', 'Quillon haunts']);
    assert.deepEqual(listEntries.map(({placeName, note}) => `${placeName}: ${note}`).sort(), [
        'A: Tip 0',
        'Quillon Diner: Pie',
    ]);

    await ana.call('deleteAccount');
    const {mine, placeCount, memberCount} = await ben.call('getList', {id});
    assert.deepEqual([mine, placeCount, memberCount], [true, 2, 2]);
    await server.advance({days: DELETION_DAYS});
    assert.deepEqual([await seenBy(ben), await tracesOf(server, ana.id, 'Quillon')], [[BENS, CYS], []]);
});
