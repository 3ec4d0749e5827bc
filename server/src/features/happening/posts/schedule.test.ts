import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {addPost, addPremiumPlace} from '../../../../test/happening';
import {addPerson} from '../../../../test/people';
import {changePlace} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {deleteAccount} from '../../accounts/personalData/deletionService';
import {postReports} from '../reportTargets';
import {cancelPost, deletePosts, editPost, setDateSkipped} from './postingService';
import {forgetCancelledPosts} from './scheduleService';

const QUIZ = {kind: 'event', title: 'Quiz night', date: '2027-03-05', startTime: '19:00'};

const server = await startTestServer({now: '2027-03-01T15:00:00Z'});
const {context, db} = server;
const alex = await addPerson(server);
after(server.stop);

const scheduleOf = async id => (await alex.call('getPostSchedule', {id})).schedule;

test('a schedule leaves out skipped dates, and a cancelled post has none', async () => {
    const premiumPlace = await addPremiumPlace(server);
    const {id} = await addPost(server, premiumPlace, {...QUIZ, repeatsUntil: '2027-03-19'});
    await setDateSkipped(context, premiumPlace.owner, {id, date: '2027-03-12', skipped: true});
    const starts = ['2027-03-06T00:00:00.000Z', '2027-03-19T23:00:00.000Z'];
    assert.deepEqual(await scheduleOf(id), {weekly: true, starts});
    assert.deepEqual(await scheduleOf((await addPost(server, premiumPlace, QUIZ)).id), {
        weekly: false,
        starts: [starts[0]],
    });

    await cancelPost(context, premiumPlace.owner, {id});
    assert.deepEqual(await scheduleOf(id), {weekly: false, starts: []});
});

test('an event that becomes an all-day special keeps its day', async () => {
    const premiumPlace = await addPremiumPlace(server);
    const {id} = await addPost(server, premiumPlace, QUIZ);
    await editPost(context, premiumPlace.owner, {id, kind: 'special', title: 'Quiz all day', date: QUIZ.date});
    assert.deepEqual(await scheduleOf(id), {weekly: false, starts: ['2027-03-05T05:00:00.000Z']});
});

test('a post that is out of sight, or went with its owner, doesn’t pass for cancelled', async () => {
    for (const hide of [
        post => db.transaction(trx => postReports.setHidden(context, trx, post.id, true)),
        post => changePlace(server, post.restaurantId, {tier: 'basic'}),
        post => changePlace(server, post.restaurantId, {status: 'hidden'}),
        (_post, premiumPlace) => deleteAccount(context, premiumPlace.owner),
        ({restaurantId}) => db.transaction(trx => deletePosts(trx, {restaurantId})),
    ]) {
        const premiumPlace = await addPremiumPlace(server);
        const post = await addPost(server, premiumPlace, QUIZ);
        await hide(post, premiumPlace);
        assert.equal(await scheduleOf(post.id), null);
    }
});

test('a cancellation is remembered until a week after the post’s last date', async t => {
    t.after(() => server.clock.set('2027-03-01T15:00:00Z'));
    const place = await addPremiumPlace(server);
    const {id} = await addPost(server, place, {...QUIZ, repeatsUntil: '2027-03-19'});
    await cancelPost(context, place.owner, {id});
    const scheduleOn = async day => {
        server.clock.set(`${day}T12:00:00Z`);
        await forgetCancelledPosts.run(context);
        return scheduleOf(id);
    };
    assert.deepEqual(await scheduleOn('2027-03-25'), {weekly: false, starts: []});
    assert.equal(await scheduleOn('2027-03-28'), null);
});
