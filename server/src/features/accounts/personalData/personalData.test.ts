import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {ACCOUNT_PAGES, AMENITIES, DELETION_DAYS} from '@sevenish/contract';
import {difference} from 'es-toolkit';
import {FormBrowser} from '../../../../../dev/signIn/FormBrowser';
import {latestCode} from '../../../../../dev/signIn/walkSignIn';
import {befriend, connectAs} from '../../../../test/chat';
import {addPerson, newAddress} from '../../../../test/people';
import {assertBare, cameraPhoto, decidePhotos, storedFiles} from '../../../../test/photos';
import {addPlace, metersNorth} from '../../../../test/places';
import {planOf} from '../../../../test/plans';
import {startTestServer} from '../../../../test/server';
import {signInByEmail} from '../../../../test/signIn';
import {tracesOf} from '../../../../test/traces';
import {unzip} from '../../../../test/unzip';
import {setSuspended} from '../profile/suspensionService';

const ADDED_DETAILS = {hours: [{weekday: 2, opens: '17:00', closes: '23:30'}], amenities: [AMENITIES[0]]};

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

/** Someone who has used the whole app, with a friend, and a critic who reported and blocked them. */
async function addRegular() {
    const own = {
        email: newAddress(),
        displayName: 'Quillon Marsh',
        birthDate: '1971-11-23',
        rating: 'Quietly superb broth',
        message: 'Meet me by the fountain',
        businessEmail: 'quillon@bistro.test',
        addedPlace: 'Corner Bistro',
        plan: 'Quillon’s leaving do',
    };
    const me = await signInByEmail(server, own.email, own);
    const {id} = me.user;
    const [friend, critic] = [await addPerson(server), await addPerson(server, 'Verity Stern')];
    const [place, owned] = [await addPlace(server), await addPlace(server, {ownerUserId: id, tier: 'free'})];

    await me.call('rateRestaurant', {id: place.id, stars: 5, text: own.rating});
    await friend.call('rateRestaurant', {id: place.id, stars: 2, text: ''});
    await me.call('savePlace', {restaurantId: place.id});
    await me.call('claimRestaurant', {...own, id: place.id, name: own.displayName, role: 'Chef'});
    await me.call('suggestEdit', {id: place.id, priceLevel: 4, note: `Seen by ${own.displayName}`});
    await me.call('setPushToken', {token: `phone-of-${id}`});
    const added = await me.call('addRestaurant', {
        ...metersNorth(900),
        name: own.addedPlace,
        address: '1 Main Street',
        cuisines: ['french'],
        priceLevel: 2,
        ...ADDED_DETAILS,
    });
    const photo = await me.call('uploadPhoto', {restaurantId: place.id, photo: await cameraPhoto()});
    await me.call('uploadProfilePhoto', {photo: await cameraPhoto()});
    const photoIds = await server.db('photos').pluck('id');
    await decidePhotos(server, ...photoIds.map(photoId => ({id: photoId})));

    await befriend(friend, {...me, email: own.email});
    const thread = await me.call('startConversation', {userId: friend.id});
    const ack = await (await connectAs(server, me)).say(thread.id, own.message);
    await friend.call('sendReport', {targetType: 'message', targetId: ack.id, reason: 'spam'});
    const ownPlan = await me.call('createPlan', planOf(server, [place, owned], [friend], {title: own.plan}));
    await friend.call('sendReport', {targetType: 'plan', targetId: ownPlan.id, reason: 'spam'});
    const friendsPlan = await friend.call('createPlan', planOf(server, [place, owned], [{id}]));
    await me.call('voteInPlan', {id: friendsPlan.id, restaurantId: place.id, vote: 'yes'});
    const rating = await server.db('ratings').where({userId: id}).first();
    for (const [targetType, targetId] of Object.entries({user: id, photo: photo.id, rating: rating.id})) {
        await critic.call('sendReport', {targetType, targetId, reason: 'other', note: 'A private complaint'});
    }
    await critic.call('blockPerson', {userId: id});
    return {me, own, friend, critic, place, keptPlaceIds: [owned.id, added.id]};
}

test('every table that refers to users is some feature’s to export and purge', async () => {
    const {rows} = await server.db.raw(
        `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
    );
    const referring = rows.map(({name}) => name);
    const handled = server.context.features.flatMap(({personalData}) => personalData?.tables ?? []);
    assert.ok(referring.includes('sessions'));
    assert.deepEqual(difference(referring, handled), []);
});

test('a person takes their data and leaves', async t => {
    const {me, own, friend, critic, place, keptPlaceIds} = await addRegular();

    await t.test('the export holds what they gave and their photos, and nothing of who reported them', async () => {
        const response = await me.send('exportAccount');
        assert.equal(response.headers.get('content-type'), 'application/zip');
        const {'data.json': json, ...photos} = await unzip(response);
        const inExport = text => json.includes(text);
        assert.deepEqual(Object.values(own).filter(inExport), Object.values(own));
        assert.deepEqual([critic.id, critic.displayName, 'A private complaint', friend.email].filter(inExport), []);

        const listed = JSON.parse(json).photos.map(({file}) => file);
        assert.deepEqual([Object.keys(photos), listed.length], [listed, 2]);
        await Promise.all(Object.values(photos).map(assertBare));
    });

    await t.test('it names each place, and has the hours and amenities of one that they added', async () => {
        const questions = ['Food', 'Service', 'Noise'].map(prompt => ({prompt, choices: ['Good', 'Poor']}));
        const survey = {questions: JSON.stringify(questions), createdAt: server.clock.now()};
        const surveys = [place.id, keptPlaceIds[0]].map(restaurantId => ({...survey, restaurantId}));
        const [{id: surveyId, createdAt}] = await server.db('surveys').insert(surveys, '*');
        await server.db('surveyResponses').insert({surveyId, userId: me.user.id, answers: '[1, 0, 0]', createdAt});

        const data = JSON.parse((await unzip(await me.send('exportAccount')))['data.json']);
        const [{hours, amenities}] = data.addedPlaces;
        assert.deepEqual({hours, amenities}, ADDED_DETAILS);
        for (const section of [
            'claims',
            'suggestedEdits',
            'surveyResponses',
            'ownedSurveys',
            'ratings',
            'savedPlaces',
        ]) {
            assert.deepEqual(
                data[section].map(({placeName}) => placeName),
                [place.name],
                section,
            );
        }
        assert.deepEqual(data.surveyResponses[0].answers[0], {question: 'Food', answer: 'Poor'});
    });

    await t.test('an export that loses the media store fails, and never looks complete', async ({mock}) => {
        mock.method(server.context.log, 'error', () => {});
        mock.method(server.context.media, 'get').mock.mockImplementationOnce(() => Promise.reject(new Error()), 1);
        await assert.rejects(async () => (await me.send('exportAccount')).arrayBuffer());
    });

    await t.test('deletion hides their content and corrects the average at once', async () => {
        await Promise.all([me.send('deleteAccount'), me.send('deleteAccount')]);
        const {ratingAvg, ratingCount, photos} = await friend.call('getRestaurant', {id: place.id});
        assert.deepEqual([ratingAvg, ratingCount, photos], [2, 1, []]);
        assert.deepEqual((await friend.call('listFriends')).items, []);
        assert.equal((await friend.refusal('sendFriendRequest', {email: own.email})).code, 'UNKNOWN_EMAIL');
    });

    await t.test('the purge leaves no trace, and keeps their places', async () => {
        await server.advance({days: DELETION_DAYS});
        const personal = difference(Object.values(own), [own.addedPlace]);
        assert.deepEqual(await tracesOf(server, me.user.id, ...personal), []);
        assert.deepEqual(await storedFiles(server), []);
        const kept = await server
            .db('restaurants')
            .whereIn('id', keptPlaceIds)
            .where({ownerUserId: null, createdBy: null});
        assert.equal(kept.length, 2);
    });
});

test('a deleted account’s address can sign up at once, and the purge spares the new account', async () => {
    const old = await signInByEmail(server);
    await old.call('deleteAccount');
    const renewed = await signInByEmail(server, old.user.email);
    assert.notEqual(renewed.user.id, old.user.id);

    await server.advance({days: DELETION_DAYS});
    assert.deepEqual(await tracesOf(server, old.user.id), []);
    assert.equal((await signInByEmail(server, old.user.email)).user.id, renewed.user.id);
});

async function proveOnTheWeb(email) {
    const browser = new FormBrowser();
    await browser.open(server.url + ACCOUNT_PAGES.deletion);
    await browser.press('Send me a code', {email});
    await browser.press('Continue', {code: latestCode(server.inbox, email)});
    return browser;
}

test('the web page deletes an account, a suspended one too, only after a fresh code and a confirmation', async () => {
    const {id, email} = await addPerson(server);
    await server.db.transaction(trx => setSuspended(server.context, trx, id, true));
    const status = async () => (await server.db('users').where({id}).first()).status;

    const forger = await proveOnTheWeb(email);
    await forger.press('Delete my account', {permit: id});
    const latecomer = await proveOnTheWeb(email);
    await server.advance({minutes: 10});
    await latecomer.press('Delete my account');
    assert.deepEqual([forger.status, latecomer.status, await status()], [403, 403, 'suspended']);

    const browser = await proveOnTheWeb(email);
    await browser.press('Delete my account');
    assert.deepEqual([/is deleted/.test(browser.text), await status()], [true, 'deleted']);
    assert.match((await proveOnTheWeb(email)).text, /nothing to delete/);
});

test('another site’s form can’t make the deletion page send mail', async () => {
    const [browser, email] = [new FormBrowser(), newAddress()];
    await browser.open(server.url + ACCOUNT_PAGES.deletion, {email});
    assert.deepEqual([browser.status, server.inbox.latestTo(email)], [403, undefined]);
});
