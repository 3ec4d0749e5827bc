import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {connectAs} from '../../../../test/chat';
import {addPost, addPremiumPlace} from '../../../../test/happening';
import {addPerson} from '../../../../test/people';
import {changePlace} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {deleteAccount} from '../../accounts/personalData/deletionService';
import {postReports} from '../reportTargets';
import {forgetFollowedDates} from './followingService';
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

test('an event comes with all that its calendar entry holds, and with when it last moved', async () => {
    const place = await addPremiumPlace(server, {name: 'Forno Nove', address: '9 Alder St'});
    const {id} = await addPost(server, place, QUIZ);
    const eventOf = async () => (await alex.call('getPostSchedule', {id})).event;
    await editPost(context, place.owner, {...QUIZ, id, body: 'Teams of four', endTime: '21:30'});
    assert.deepEqual(await eventOf(), {
        title: 'Quiz night',
        body: 'Teams of four',
        place: {name: 'Forno Nove', address: '9 Alder St'},
        dates: [{startsAt: '2027-03-06T00:00:00.000Z', endsAt: '2027-03-06T02:30:00.000Z'}],
        movedAt: null,
    });
    await editPost(context, place.owner, {...QUIZ, id, startTime: '20:00'});
    assert.match((await eventOf()).movedAt, /^2027-03-01T15:/);
    await changePlace(server, place.id, {status: 'hidden'});
    assert.equal(await eventOf(), null);
});

test('whoever follows a date hears once that it changed, and hears of a cancellation', async t => {
    const place = await addPremiumPlace(server);
    const weekly = {...QUIZ, repeatsUntil: '2027-03-19'};
    const {id} = await addPost(server, place, weekly);
    const [first, second] = (await scheduleOf(id)).starts;
    await alex.call('followPost', {id, starts: [first, second]});
    await alex.call('followPost', {id, starts: [first, '2027-03-07T00:00:00.000Z']});
    const phone = await connectAs(server, alex);
    t.after(() => phone.socket.close());

    await setDateSkipped(context, place.owner, {id, date: '2027-03-12', skipped: true});
    await editPost(context, place.owner, {...weekly, id, body: 'Teams of four'});
    await phone.waitFor('changed', 2);
    assert.deepEqual(phone.all('notice'), []);

    await editPost(context, place.owner, {...weekly, id, startTime: '20:00'});
    await editPost(context, place.owner, {...weekly, id, startTime: '21:00'});
    await cancelPost(context, place.owner, {id});
    await phone.waitFor('changed', 5);
    const titles = (await phone.waitFor('notice', 2)).map(({title}) => title);
    assert.deepEqual(titles, ['Quiz night has changed', 'Quiz night is cancelled']);
});

test('a followed date is forgotten once it has passed', async t => {
    t.after(() => server.clock.set('2027-03-01T15:00:00Z'));
    const {id} = await addPost(server, await addPremiumPlace(server), {...QUIZ, repeatsUntil: '2027-03-12'});
    const {starts} = await scheduleOf(id);
    await alex.call('followPost', {id, starts});
    server.clock.set('2027-03-08T12:00:00Z');
    await forgetFollowedDates.run(context);
    assert.deepEqual(await db('followedDates').where({postId: id}).select('startsAt'), [{startsAt: starts[1]}]);
});
