import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {REPORT_TARGET_TYPES} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {addPerson, MODERATOR} from '../../../test/people';
import {assertBare, cameraPhoto, decidePhotos, storedFiles} from '../../../test/photos';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {decideReports} from './decisionService';
import {listDecidedReports, listOpenReports, readReportedPhoto} from './queueService';

const server = await startTestServer();
after(() => server.stop());
const {context} = server;

async function fixture() {
    const [ana, ben] = [await addPerson(server, 'Ana'), await addPerson(server, 'Ben')];
    const {id} = await addPlace(server);
    const photo = await ana.call('uploadPhoto', {restaurantId: id, photo: await cameraPhoto()});
    const {mine: rating} = await ana.call('rateRestaurant', {id, stars: 2, text: 'Call me for cheap watches'});
    return {ana, ben, id, photo, rating};
}

const about = (targetType, {id}, rest) => ({targetType, targetId: id, reason: 'spam', ...rest});
const openGroupsOf = async ({id}) =>
    (await listOpenReports(context, MODERATOR, 'reported', {})).items.filter(group => group.targetId === id);
const decide = (group, decision) => decideReports(context, MODERATOR, group.id, decision);

test('twelve reports on one photo are one group, which one decision closes', async () => {
    const {photo} = await fixture();
    await decidePhotos(server, photo);
    await Promise.all(range(12).map(async () => (await addPerson(server)).call('sendReport', about('photo', photo))));
    const [group, ...others] = await openGroupsOf(photo);
    assert.deepEqual([group.reportCount, group.reports[0].authorName, others], [12, 'Ana', []]);

    const outcomes = await Promise.allSettled([decide(group, 'hide'), decide(group, 'hide')]);
    assert.deepEqual(
        outcomes.flatMap(outcome => outcome.reason?.code ?? []),
        ['CONFLICT'],
    );
    assert.deepEqual([await openGroupsOf(photo), (await fetch(photo.url)).status], [[], 404]);
    const [decided] = (await listDecidedReports(context, MODERATOR, {})).items;
    assert.deepEqual([decided.state, decided.targetHidden], ['actioned', true]);

    const restore = () => decideReports(context, MODERATOR, group.id, 'restore');
    await restore();
    assert.equal((await fetch(photo.url)).status, 200);
    await assert.rejects(restore(), {code: 'CONFLICT'});
});

test('a dismissal stands against a later decision to hide', async () => {
    const {ben, id, rating} = await fixture();
    await ben.call('sendReport', about('rating', rating));
    const [group] = await openGroupsOf(rating);
    await decide(group, 'dismiss');
    await assert.rejects(decide(group, 'hide'), {code: 'CONFLICT'});
    assert.equal((await ben.call('listRatings', {id})).items.length, 1);
});

test('a report keeps its copy through an edit or a deletion, and sending it again adds none', async () => {
    const {ana, ben, id, photo, rating} = await fixture();
    await decidePhotos(server, photo);
    const first = await ben.call('sendReport', about('rating', rating));
    const ofPhoto = await ben.call('sendReport', about('photo', photo));
    await ana.call('rateRestaurant', {id, stars: 5, text: 'Lovely'});
    await ana.call('removePhoto', {id: photo.id});
    await server.finishJobs();

    assert.deepEqual(await ben.call('sendReport', about('rating', rating, {reason: 'other', note: 'An ad'})), first);
    const [{reports}] = await openGroupsOf(rating);
    assert.deepEqual(
        reports.map(({copyText, note}) => [copyText, note]),
        [['★★ Call me for cheap watches', 'An ad']],
    );
    await assertBare(await readReportedPhoto(context, MODERATOR, ofPhoto.id));
});

test('people and places can be reported, but not oneself, one’s own things or what one can’t see', async () => {
    const {ana, ben, id, photo, rating} = await fixture();
    await ben.call('sendReport', about('user', ana));
    await ben.call('sendReport', about('place', {id}, {reason: 'wrong'}));
    assert.equal((await ana.refusal('sendReport', about('rating', rating))).status, 400);
    assert.equal((await ben.refusal('sendReport', about('photo', photo))).status, 404);
    assert.ok((await ben.refusal('sendReport', about('rating', rating, {reason: 'dull'}))).fields.reason);
    for (const type of REPORT_TARGET_TYPES) {
        assert.equal((await ben.refusal('sendReport', about(type, {id: randomUUID()}))).status, 404);
    }
});

test('deleting an account takes its ratings and photos at once, and their copies within 30 days', async () => {
    const {ana, ben, id, photo, rating} = await fixture();
    await decidePhotos(server, photo);
    await ben.call('sendReport', about('rating', rating));
    await ben.call('sendReport', about('photo', photo));
    await ana.call('sendReport', about('user', ben, {note: 'He is my neighbour'}));

    await ana.call('deleteAccount');
    const place = await ben.call('getRestaurant', {id});
    assert.deepEqual([place.ratingCount, place.photos, (await fetch(photo.url)).status], [0, [], 404]);

    await server.advance({days: 30});
    assert.deepEqual([...(await openGroupsOf(rating)), ...(await openGroupsOf(photo))], []);
    assert.deepEqual(
        (await storedFiles(server)).filter(file => file.includes(photo.id)),
        [],
    );
    assert.equal((await openGroupsOf(ben))[0].reports[0].note, null);
});

test('a copy that a repeated report made, and no report holds, goes with its photo', async () => {
    const [ana, ben] = [await addPerson(server), await addPerson(server)];
    async function reportNewPortrait() {
        const portrait = await ana.call('uploadProfilePhoto', {photo: await cameraPhoto()});
        await decidePhotos(server, portrait);
        await ben.call('sendReport', about('user', ana));
        return portrait;
    }
    const portraits = [await reportNewPortrait(), await reportNewPortrait()];
    await ana.call('removeProfilePhoto');
    await server.advance({hours: 1});

    const files = await storedFiles(server);
    assert.deepEqual(
        portraits.map(({id}) => files.filter(file => file.includes(id)).length),
        [1, 0],
    );
});

test('a real name that trips the filter is taken, and shown to the moderators once', async () => {
    const ana = await addPerson(server);
    await ana.call('updateAccount', {displayName: 'Ana Shah'});
    assert.deepEqual(await openGroupsOf(ana), []);
    await ana.call('updateAccount', {displayName: 'Anal Shah'});
    assert.equal((await ana.call('updateAccount', {displayName: 'Anal Shah'})).displayName, 'Anal Shah');
    const [{reports}] = await openGroupsOf(ana);
    assert.deepEqual(
        reports.map(report => report.copyText),
        ['Anal Shah'],
    );
});
