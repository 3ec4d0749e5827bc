import assert from 'node:assert/strict';
import {after, beforeEach, describe, test} from 'node:test';
import {addPair, connectAs} from '../../../test/chat';
import {signInModerator, submit} from '../../../test/console';
import {untilWaiting} from '../../../test/database';
import {addPost, addPremiumPlace, addSponsoredCard} from '../../../test/happening';
import {addPerson, MODERATOR} from '../../../test/people';
import {cameraPhoto, decidePhotos} from '../../../test/photos';
import {addPlace, changePlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {decideSuspension} from '../../features/accounts';
import {removeSponsoredCard} from '../../features/happening';
import {editPost} from '../../features/happening/posts/postingService';
import {undoPhotoReview} from '../../features/photos';

const TODAY = '2027-01-07';

const server = await startTestServer({now: `${TODAY}T17:00:00Z`});
const {context, db} = server;
after(server.stop);
const [dana, eli] = [await signInModerator(server), await signInModerator(server)];
const reader = await addPerson(server);

const report = (targetType, {id}, by = reader) => by.call('sendReport', {targetType, targetId: id, reason: 'spam'});
const buttons = ({page}) => page.querySelectorAll('.decisions button').map(({text}) => text);
const notice = ({page}) => page.querySelector('.notice[role]').text.trim();
const lastLogged = async () => (await db('moderationLog').orderBy('id', 'desc').first()).action;

async function decide(moderator, page, button) {
    await moderator.open(`/console/${page}`);
    await submit(moderator, button);
}

async function assertTold(moderator, action) {
    assert.deepEqual([notice(moderator), await lastLogged()], [`${action}.`, action]);
}

const WRITERS = {
    async rating() {
        const [{id}, author] = [await addPlace(server), await addPerson(server)];
        const write = async text => (await author.call('rateRestaurant', {id, stars: 1, text})).mine;
        const shown = async () => (await reader.call('listRatings', {id})).items.map(({text}) => text);
        return {id, author, write, shown, target: await write('Buy watches')};
    },
    async post() {
        const place = await addPremiumPlace(server);
        const {id, owner} = place;
        const target = await addPost(server, place, {title: 'Buy watches'});
        const write = title => editPost(context, owner, {id: target.id, kind: 'special', date: TODAY, title});
        const shown = async () => (await reader.call('listComingPosts', {id})).items.map(({title}) => title);
        return {id, author: owner, write, shown, target};
    },
};

describe('a card whose target has changed', () => {
    beforeEach(() => db('reportGroups').delete());

    for (const [type, publish] of Object.entries(WRITERS)) {
        test(`restores no other wording of a ${type} than its own, and leads to the page that can`, async () => {
            const {target, write, shown} = await publish();
            await report(type, target);
            await write('Buy knives');
            await decide(dana, 'reports', `Hide ${type}`);
            const {id: item} = await db('reportGroups').first();
            const csrf = dana.page.querySelector('[name=csrf]').getAttribute('value');
            await dana.open('/console/reports/decided', {csrf, item, decision: 'restore'});
            assert.deepEqual([dana.status, await shown(), buttons(dana)], [409, [], []]);
            assert.match(dana.text, /Buy watches.*It now reads.*Buy knives/s);

            await dana.press(`Open the place’s hidden ${type}s`);
            await submit(dana, 'Restore');
            assert.deepEqual(await shown(), ['Buy knives']);
        });

        test(`doesn’t hide, or offer to restore, a ${type} whose new wording was kept hidden`, async () => {
            const {target, write} = await publish();
            await report(type, target);
            await dana.open('/console/reports');
            await write('Fuck you all');
            await decide(eli, 'held', 'Keep hidden');
            await submit(dana, `Hide ${type}`);
            await assertTold(dana, `Closed the reports on a ${type} that was already hidden`);
            await dana.open('/console/reports/decided');
            assert.deepEqual(buttons(dana), [`Restore ${type}`]);
        });

        test(`doesn’t offer, or claim, to restore a ${type} that has been published since`, async () => {
            const {target, write} = await publish();
            await report(type, target);
            await write('Holy shit');
            await decide(dana, 'reports', `Hide ${type}`);
            await decide(eli, 'held', 'Publish');
            await dana.open('/console/reports/decided');
            assert.doesNotMatch(dana.text, /to restore that wording/);

            await write('Buy watches');
            const {id: item} = await db('reportGroups').where({kind: 'reported'}).first();
            const csrf = dana.page.querySelector('[name=csrf]').getAttribute('value');
            await dana.open('/console/reports/decided', {csrf, item, decision: 'restore'});
            assert.deepEqual([dana.status, await lastLogged()], [409, `Published a ${type}`]);
        });

        test(`doesn’t claim to publish the held ${type} of a deleted account`, async () => {
            const {author, write} = await publish();
            await write('Holy shit');
            await dana.open('/console/held');
            await author.call('deleteAccount');
            await submit(dana, 'Publish');
            await assertTold(dana, `Closed the review of a ${type} that was already deleted`);
            assert.match(dana.text, /No text is waiting/);
        });
    }

    test('publishes no abuse that was kept hidden, from an older tab of the reports or of the place', async () => {
        const {id, target, write, shown} = await WRITERS.rating();
        await report('rating', target);
        await decide(dana, 'reports', 'Hide rating');
        for (const [page, button, abuse] of [
            ['reports/decided', 'Restore rating', 'Fuck you'],
            [`places/${id}/ratings?hidden=yes`, 'Restore', 'Fuck you all'],
        ]) {
            await dana.open(`/console/${page}`);
            await write(abuse);
            await decide(eli, 'held', 'Keep hidden');
            await submit(dana, button);
            assert.deepEqual([await shown(), await lastLogged()], [[], 'Hid a rating'], page);
            assert.match(notice(dana), /Its author has changed it since/);
        }
    });

    test('doesn’t claim to restore a deleted rating, but frees its author to rate again', async () => {
        const {id, author, target, write} = await WRITERS.rating();
        await report('rating', target);
        await decide(dana, 'reports', 'Hide rating');
        await dana.open('/console/reports/decided');
        await author.call('removeRating', {id});
        await eli.open('/console/reports/decided');
        await submit(dana, 'Restore rating');
        await assertTold(dana, 'Withdrew the decision on a rating that was already deleted');
        assert.deepEqual([buttons(eli), buttons(dana)], [['Withdraw the decision'], []]);
        assert.equal((await write('Fine')).state, 'shown');
    });

    test('takes down a photo whose review was undone, and can restore it', async () => {
        const [{id}, author] = [await addPlace(server), await addPerson(server)];
        const photo = await author.call('uploadPhoto', {restaurantId: id, photo: await cameraPhoto()});
        const {reviewId} = await decidePhotos(server, photo);
        await report('photo', photo);
        await undoPhotoReview(context, MODERATOR, reviewId);
        await decide(dana, 'reports', 'Hide photo');
        await assertTold(dana, 'Hid a photo');
        assert.equal((await author.call('listMyPhotos')).items[0].state, 'rejected');

        await decide(dana, 'reports/decided', 'Restore photo');
        assert.equal((await fetch(photo.url)).status, 200);
    });

    test('says so when its target of any kind is deleted, and can only be closed', async () => {
        const {ana, ben, id} = await addPair(server);
        const place = await addPlace(server, {ownerUserId: ben.id, tier: 'premium'});
        const photo = await ben.call('uploadPhoto', {restaurantId: place.id, photo: await cameraPhoto()});
        await decidePhotos(server, photo);
        const ad = await addSponsoredCard(server, place);
        const targets = [
            ['message', 'a message', await (await connectAs(server, ben)).say(id, 'Buy watches')],
            ['rating', 'a rating', (await ben.call('rateRestaurant', {id: place.id, stars: 5})).mine],
            ['post', 'a post', await addPost(server, place)],
            ['photo', 'a photo', photo],
            ['ad', 'an ad', ad],
            ['user', 'an account', ben],
        ];
        for (const [type, , target] of targets) {
            await report(type, target, ana);
        }
        await dana.open('/console/reports');
        await ben.call('deleteAccount');
        await removeSponsoredCard(context, MODERATOR, ad.id);

        for (const [type, noun] of targets) {
            await submit(dana, type === 'message' ? 'Hide message' : 'Close', {decision: 'hide'});
            await assertTold(dana, `Closed the reports on ${noun} that was already deleted`);
            assert.ok(buttons(dana).every(label => label === 'Close'));
        }
        await dana.open('/console/reports/decided');
        assert.deepEqual(buttons(dana), []);
    });

    test('doesn’t claim to suspend an account, or to hide a place, a second time', async () => {
        const [person, place] = [await addPerson(server), await addPlace(server)];
        await report('user', person);
        await report('place', place);
        await dana.open('/console/reports');
        await decideSuspension(context, MODERATOR, person.id, true);
        await changePlace(server, place.id, {status: 'hidden'});
        await submit(dana, 'Suspend account');
        await assertTold(dana, 'Closed the reports on an account that was already suspended');
        await submit(dana, 'Close');
        await assertTold(dana, 'Closed the reports on a place that was already hidden');
    });
});

test('of two moderators who delete a sponsored card at once, only one is said to have', async () => {
    const {id} = await addSponsoredCard(server, await addPlace(server));
    const gate = await db.transaction();
    await gate('sponsoredCards').where({id}).forUpdate();
    const tries = Promise.allSettled([1, 2].map(() => removeSponsoredCard(context, MODERATOR, id)));
    await untilWaiting(db, 2).finally(() => gate.commit());

    assert.deepEqual((await tries).map(({status}) => status).sort(), ['fulfilled', 'rejected']);
});
