import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {PLAN_LIMITS} from '@sevenish/contract';
import {countBy, range} from 'es-toolkit';
import {addPlan, openAsGuest} from '../../../test/plans';
import {startTestServer} from '../../../test/server';
import {tracesOf} from '../../../test/traces';

let server;
before(async () => (server = await startTestServer({now: '2027-01-15T17:00:00Z'})));
after(() => server.stop());

async function addLinkedPlan(fields) {
    const plan = await addPlan(server, fields);
    return {...plan, ...(await plan.ana.call('openGuestLink', {id: plan.id}))};
}

test('a guest joins, votes, and later gets the result with a map link and a calendar file', async () => {
    const title = 'Tacos; <b>maybe</b>, ok';
    const {id, url, ana, ben, places, read} = await addLinkedPlan({title, startsAt: '2027-01-16T00:00:00Z'});
    const guest = await openAsGuest(url);
    const pages = [guest.page.toString()];
    assert.match(guest.text, /^Tacos; <b>maybe<\/b>, ok\nTonight, 7 PM[^]*Ana asks/);

    await guest.join('Sam Whitfield');
    await guest.vote(places[1], 'no');
    await guest.vote(places[1], 'yes');
    pages.push(guest.page.toString());
    assert.deepEqual(
        guest.page.querySelectorAll('[aria-pressed=true]').map(button => button.id),
        [`yes-${places[1].id}`],
    );
    const plan = await read(ben);
    assert.deepEqual(
        [plan.guests[0].displayName, plan.voterCount, plan.places[1].tally],
        ['Sam Whitfield', 4, {yes: 1, fine: 0, no: 0}],
    );

    await ana.call('closePlan', {id});
    await guest.vote(places[0], 'yes');
    pages.push(guest.page.toString());
    assert.equal(guest.status, 409);
    assert.match(guest.text, /Voting has closed\.\nIt’s decided\nYard Pizza/);
    assert.match(guest.page.querySelector('.winner a').getAttribute('href'), /mlat=40\.7&mlon=-73\.95/);
    assert.doesNotMatch(pages.join(), RegExp(`Silva|Okafor|Marsh|Whitfield|@|/photos/|${ana.id}`));

    const file = await fetch(`${url}/plan.ics`);
    assert.match(file.headers.get('content-type'), /^text\/calendar/);
    assert.match(
        await file.text(),
        /DTSTART:20270116T000000Z\r\nDTEND:20270116T013000Z\r\nSUMMARY:Tacos\\; <b>maybe<\/b>\\, ok at Yard Pizza/,
    );
});

test('joining needs a name and the age confirmation, keeps what was typed, and happens once', async () => {
    const {url, places, read} = await addLinkedPlan();
    const guest = await openAsGuest(url);
    for (const [form, message] of [
        [{displayName: 'Tiny Tim'}, /must be 13 or older/],
        [{displayName: 'Tiny Tim', oldEnough: 'false'}, /must be 13 or older/],
        [{displayName: ' ', oldEnough: 'true'}, /Enter your first name/],
        [{displayName: 'x'.repeat(21), oldEnough: 'true'}, /at most 20/],
        [{displayName: 'Fucker', oldEnough: 'true'}, /word filter/],
    ]) {
        await guest.press('Join and vote', form);
        assert.match(guest.text, message);
        assert.deepEqual(
            [guest.status, guest.page.querySelector('[name=displayName]').getAttribute('value')],
            [400, form.displayName],
        );
    }
    await guest.vote(places[0], 'yes');
    assert.deepEqual([guest.status, await tracesOf(server, 'Tiny Tim')], [403, []]);

    await Promise.all([guest.join('Sam'), guest.join('Sam')]);
    await guest.vote(places[0], 'maybe');
    assert.deepEqual(
        [guest.status, (await read()).guests.length, (await fetch(`${url}/plan.ics`)).status],
        [400, 1, 404],
    );
});

test('a name that is already there is refused in another browser, which gets none of its votes', async () => {
    const {id, url, ana, places, read} = await addLinkedPlan();
    const [zoe, sam, second] = await Promise.all(range(3).map(() => openAsGuest(url)));
    await zoe.join('Zoë');
    await zoe.vote(places[0], 'yes');
    await sam.join('Sam W.');
    for (const name of ['Zoë', ' ZOE ', 'zoe.', 'Zoe\u0308', 'sam w', 'Sam']) {
        await second.join(name);
        assert.match(second.text, /has already joined\. If that’s you.*add an initial/, name);
    }
    await second.vote(places[0], 'no');
    assert.deepEqual([second.status, (await read()).places[0].tally], [403, {yes: 1, fine: 0, no: 0}]);

    await (await openAsGuest(url)).join('Sam K');
    await ana.call('removePlanGuest', {id, guestId: (await read()).guests[0].id});
    await second.join('Zoe');
    const twins = [await openAsGuest(url), await openAsGuest(url)];
    await Promise.all(twins.map(twin => twin.join('Ben')));
    assert.deepEqual(
        (await read()).guests.map(({displayName}) => displayName),
        ['Sam W.', 'Sam K', 'Zoe', 'Ben'],
    );
});

test('a member who opens the link is sent to the app', async () => {
    const {id, url} = await addLinkedPlan();
    const {page} = await openAsGuest(url);
    assert.equal(page.querySelector('#join a').getAttribute('href'), `sevenish://plan/${id}`);
});

test('guests who join at once don’t pass the cap', async () => {
    const {url, read} = await addLinkedPlan();
    const crowd = await Promise.all(range(PLAN_LIMITS.guests + 3).map(() => openAsGuest(url)));
    await Promise.all(crowd.map((guest, index) => guest.join(`Guest${index}`)));
    assert.deepEqual(
        countBy(crowd, ({status}) => status),
        {200: PLAN_LIMITS.guests, 409: 3},
    );
    assert.equal((await read()).guests.length, PLAN_LIMITS.guests);
});

test('the link is long, stable, not stored and not indexed, and the organiser can end it or remove a guest', async () => {
    const {id, url, ana, ben, places, read} = await addLinkedPlan();
    const [, token] = url.match(/\/guest\/([\w-]{32})$/);
    assert.deepEqual([await ana.call('openGuestLink', {id}), await tracesOf(server, token)], [{url}, []]);
    const {headers} = await fetch(url);
    assert.deepEqual([headers.get('x-robots-tag'), headers.get('cache-control')], ['noindex, nofollow', 'no-store']);
    assert.match(headers.get('set-cookie'), /Max-Age=9[67]\d\d\d; Path=\/guest;.*HttpOnly; SameSite=Lax/);

    const [sam, tia] = [await openAsGuest(url), await openAsGuest(url)];
    for (const [guest, name] of [
        [sam, 'Sam'],
        [tia, 'Tia'],
    ]) {
        await guest.join(name);
        await guest.vote(places[0], 'yes');
    }
    await ana.call('removePlanGuest', {id, guestId: (await read()).guests[0].id});
    await ana.call('removePlanGuest', {id, guestId: ben.id});
    await sam.vote(places[0], 'yes');
    await ana.call('revokeGuestLink', {id});
    await tia.vote(places[1], 'yes');
    const plan = await read();
    assert.deepEqual([sam.status, tia.status, plan.voterCount, plan.places[0].tally.yes], [403, 404, 4, 1]);

    await tia.open((await ana.call('openGuestLink', {id})).url);
    assert.match(tia.text, /Answer for each place, Tia/);
    assert.equal((await fetch(url)).status, 404);
});

test('a day after the meal the guests are gone, and the winner stays', async () => {
    const {id, url, ana, places, read} = await addLinkedPlan();
    const guest = await openAsGuest(url);
    await guest.join('Zebedee');
    await guest.vote(places[2], 'yes');
    await server.advance({hours: 26});
    assert.equal((await read()).guests.length, 1);
    await server.advance({hours: 1});
    const {winnerName, hasGuestLink} = await read();
    assert.deepEqual([await tracesOf(server, 'Zebedee'), winnerName, hasGuestLink], [[], 'Zest', false]);
    assert.deepEqual(await server.db('planVotes').where({planId: id}), []);
    assert.deepEqual([(await fetch(url)).status, (await ana.refusal('openGuestLink', {id})).status], [404, 409]);
});
