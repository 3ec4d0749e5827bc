import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {POST_LIMITS} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {addLonePremiumPlace, addPost} from '../../../../test/happening';
import {addPerson, MODERATOR} from '../../../../test/people';
import {changePlace} from '../../../../test/places';
import {startTestServer} from '../../../../test/server';
import {decideReports} from '../../reports/decisionService';
import {getOwnPost, listOwnPosts} from './ownPostService';
import {cancelPost, createPost, editPost, setDateSkipped} from './postingService';

const FORM = {kind: 'special', title: 'Half-price gyoza', date: '2027-01-15'};

const server = await startTestServer({now: '2027-01-15T15:00:00Z'});
const {context, db} = server;
const alex = await addPerson(server);
after(server.stop);

const shown = async (area, field = 'title') =>
    (await alex.call('listHappening', {area})).items.map(item => item[field]);

async function decide({id: targetId}, decision) {
    const group = await db('reportGroups').where({targetId, state: 'open'}).first();
    await decideReports(context, MODERATOR, group.id, decision);
}

test('an owner skips a date, edits the series, brings the date back and cancels', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    const {owner} = premiumPlace;
    const weekly = {...FORM, startTime: '', endTime: '', repeatsUntil: '2027-02-04'};
    const {id} = await addPost(server, premiumPlace, weekly);

    await setDateSkipped(context, owner, {id, date: '2027-01-22', skipped: true});
    await editPost(context, owner, {...weekly, id, title: 'Free gyoza'});
    assert.deepEqual(await shown(area), ['Free gyoza', 'Free gyoza']);
    assert.deepEqual((await alex.call('getHappeningOverview', {area})).markedDays, ['2027-01-15', '2027-01-29']);
    assert.deepEqual((await getOwnPost(context, owner, {id, restaurantId: premiumPlace.id})).comingDates, [
        {date: '2027-01-15', skipped: false},
        {date: '2027-01-22', skipped: true},
        {date: '2027-01-29', skipped: false},
    ]);
    await assert.rejects(setDateSkipped(context, owner, {id, date: '2027-01-23', skipped: true}), /doesn’t run/);

    await setDateSkipped(context, owner, {id, date: '2027-01-22', skipped: false});
    assert.deepEqual(await shown(area, 'date'), ['2027-01-15', '2027-01-22', '2027-01-29']);
    await cancelPost(context, owner, {id});
    assert.deepEqual(await shown(area), []);
    await assert.rejects(cancelPost(context, owner, {id}), {code: 'NOT_FOUND'});
});

test('only the owner may manage posts, and writing them needs Premium', async () => {
    const {premiumPlace} = await addLonePremiumPlace(server);
    const input = {...FORM, ...(await addPost(server, premiumPlace)), skipped: true};
    for (const service of [createPost, editPost, setDateSkipped, cancelPost, getOwnPost, listOwnPosts]) {
        await assert.rejects(service(context, alex, input), {code: 'FORBIDDEN'});
    }

    await changePlace(server, premiumPlace.id, {tier: 'basic'});
    for (const service of [createPost, editPost, setDateSkipped]) {
        await assert.rejects(service(context, premiumPlace.owner, input), {code: 'TIER_REQUIRED'});
    }
    assert.equal((await listOwnPosts(context, premiumPlace.owner, {restaurantId: premiumPlace.id})).items.length, 1);
});

test('a refused form names its field', async () => {
    const {premiumPlace} = await addLonePremiumPlace(server);
    for (const [field, form] of [
        ['title', {title: ' '}],
        ['title', {title: 'x'.repeat(81)}],
        ['body', {body: 'x'.repeat(501)}],
        ['date', {date: '2027-01-14'}],
        ['date', {date: '2028-02-01'}],
        ['startTime', {kind: 'event', startTime: ''}],
        ['startTime', {startTime: '24:00'}],
        ['endTime', {startTime: '18:00', endTime: '18:00'}],
        ['repeatsUntil', {date: '2027-01-20', repeatsUntil: '2027-01-19'}],
        ['repeatsUntil', {repeatsUntil: '2999-01-01'}],
    ]) {
        const {fields} = await addPost(server, premiumPlace, form).catch(refusal => refusal);
        assert.deepEqual(Object.keys(fields), [field], JSON.stringify(form));
    }
});

test('the limit on coming posts holds when they arrive at once', async () => {
    const {premiumPlace} = await addLonePremiumPlace(server);
    const outcomes = await Promise.allSettled(
        range(POST_LIMITS.currentPerPlace + 3).map(() => addPost(server, premiumPlace)),
    );
    assert.deepEqual(
        outcomes.flatMap(outcome => outcome.reason?.code ?? []),
        ['CONFLICT', 'CONFLICT', 'CONFLICT'],
    );
    const first = await alex.call('listComingPosts', {id: premiumPlace.id});
    const second = await alex.call('listComingPosts', {id: premiumPlace.id, cursor: first.nextCursor});
    assert.equal(new Set([...first.items, ...second.items].map(post => post.id)).size, POST_LIMITS.currentPerPlace);
});

test('filtered text waits for a moderator, and no edit brings back a hidden post', async () => {
    const {area, premiumPlace} = await addLonePremiumPlace(server);
    const post = await addPost(server, premiumPlace, {title: 'Wings', body: 'Hot as fuck'});
    assert.deepEqual([post.state, await shown(area)], ['held', []]);
    await decide(post, 'dismiss');
    assert.deepEqual(await shown(area), ['Wings']);

    await alex.call('sendReport', {targetType: 'post', targetId: post.id, reason: 'offensive'});
    await decide(post, 'hide');
    await assert.rejects(editPost(context, premiumPlace.owner, {...FORM, id: post.id}), {code: 'CONFLICT'});
    await setDateSkipped(context, premiumPlace.owner, {id: post.id, date: FORM.date, skipped: false});
    assert.deepEqual([await shown(area), (await alex.call('listComingPosts', {id: premiumPlace.id})).items], [[], []]);
});

test('posts go with their author’s account', async () => {
    const {premiumPlace} = await addLonePremiumPlace(server);
    const {id} = await addPost(server, premiumPlace);
    await premiumPlace.owner.call('deleteAccount');
    assert.deepEqual(await db('posts').where({id}), []);
});

test('a post that a moderator published is held again only for new words', async () => {
    const {premiumPlace} = await addLonePremiumPlace(server);
    const wings = {...FORM, title: 'Wings', body: 'Hot as fuck'};
    const {id} = await addPost(server, premiumPlace, wings);
    const edit = async changes => (await editPost(context, premiumPlace.owner, {...wings, id, ...changes})).state;
    assert.equal(await edit({startTime: '17:00'}), 'held');
    await decide({id}, 'dismiss');
    assert.equal(await edit({startTime: '18:00'}), 'live');
    assert.equal(await edit({title: 'Our waiters'}), 'held');
});
