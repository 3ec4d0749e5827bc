import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {fieldErrors, formBehind, signInOwner, submit} from '../../../test/console';
import {addPerson, MODERATOR} from '../../../test/people';
import {listenAs} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {releasePlaces} from '../../features/places';
import {decideReports} from '../../features/reports/decisionService';

const server = await startTestServer();
after(server.stop);
const {context, db} = server;

async function ratedPlace() {
    const {owner, place, at, browser} = await signInOwner(server, {tier: 'free'});
    const [ana, ben] = [await addPerson(server, 'Ana'), await addPerson(server, 'Ben')];
    const {mine} = await ana.call('rateRestaurant', {id: place.id, stars: 2, text: 'Slow tonight'});
    const openReply = () => browser.open(at('ratings', mine.id));
    const reply = async text => {
        await openReply();
        await submit(browser, 'Publish reply', {text});
    };
    const seenBy = async person => (await person.call('listRatings', {id: place.id})).items[0].reply;
    return {owner, place, at, browser, ana, ben, openReply, reply, seenBy};
}

async function decide(decision) {
    const group = await db('reportGroups').where({targetType: 'reply', state: 'open'}).first();
    await decideReports(context, MODERATOR, group.id, decision);
}

test('an owner on any tier sees their ratings, saves and plans won', async () => {
    const {place, at, browser, ana, ben} = await ratedPlace();
    await ana.call('savePlace', {restaurantId: place.id});
    await ben.call('savePlace', {restaurantId: place.id});
    const startsAt = new Date(server.clock.now().getTime() + 86_400_000).toISOString();
    const plan = {title: 'Dinner', startsAt, restaurantIds: [place.id], withGuestLink: true};
    await ana.call('createPlan', plan);
    await ben.call('cancelPlan', await ben.call('createPlan', plan));

    await browser.open(at('ratings'));
    assert.match(browser.text, /2\.0 from 1 rating\s*2 saves\s*1 plan won.*Ana.*Slow tonight/s);
});

test('a rating has one reply, which its owner can replace or remove, but not from an older tab', async () => {
    const {place, browser, ana, ben, openReply, reply, seenBy} = await ratedPlace();
    await openReply();
    const olderTab = formBehind(browser, 'Publish reply', {text: 'From the other tab'});
    await reply('Sorry, <b>Ana</b>.');
    await reply('Sorry. We were a cook short.');
    await browser.open(olderTab.action, olderTab.fields);
    assert.match(browser.text, /Someone else changed this/);
    assert.equal((await seenBy(ben)).text, 'Sorry. We were a cook short.');
    assert.equal((await ana.call('getRatingSummary', {id: place.id})).mine.reply.state, 'shown');

    await reply('\u200b');
    assert.deepEqual(Object.values(fieldErrors(browser)), ['Write a reply first.']);
    await reply('x'.repeat(501));
    assert.deepEqual(Object.values(fieldErrors(browser)), ['Your reply can be at most 500 characters.']);
    await openReply();
    await submit(browser, 'Remove reply');
    assert.equal(await seenBy(ben), undefined);
});

test('an offensive reply waits for a moderator, and one that they hide stays hidden', async () => {
    const {browser, ben, reply, seenBy} = await ratedPlace();
    await reply('Fuck off');
    assert.match(browser.text, /will show once a moderator has read it/);
    assert.equal(await seenBy(ben), undefined);

    await reply('Never come back');
    await ben.call('sendReport', {targetType: 'reply', targetId: (await seenBy(ben)).id, reason: 'offensive'});
    await decide('hide');
    await reply('Never come back, ever');
    assert.match(browser.text, /A moderator has hidden this reply/);
    assert.equal(await seenBy(ben), undefined);
});

test('the diner is told of a reply once, when it first shows', async () => {
    const {ana, reply} = await ratedPlace();
    const told = await listenAs(server, ana);
    await reply('That was a shit night, sorry');
    assert.deepEqual(await told(), []);
    await decide('dismiss');
    await reply('That was a bad night, sorry');
    assert.deepEqual(await told(), ['The owner replied to your rating.']);
});

test('a reply is kept from whoever blocked its author, and goes when the owner does', async () => {
    const {owner, place, ana, ben, reply, seenBy} = await ratedPlace();
    await reply('Thank you');
    await ana.call('blockPerson', {userId: owner.id});
    assert.deepEqual([await seenBy(ana), (await seenBy(ben)).text], [undefined, 'Thank you']);

    await db.transaction(trx => releasePlaces(context, trx, [place.id]));
    assert.equal(await seenBy(ben), undefined);
});
