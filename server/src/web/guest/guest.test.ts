import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {PLAN_LIMITS} from '@sevenish/contract';
import {countBy, range} from 'es-toolkit';
import {connectAs} from '../../../test/chat';
import {addPlace, everyDay, metersNorth} from '../../../test/places';
import {addPlan, listenAs, openAsGuest} from '../../../test/plans';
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
    assert.match(guest.text, /^Tacos; <b>maybe<\/b>, ok\nTonight, 7 PM[^]*Ana invites you to vote/);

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

test('someone with the app is offered it', async () => {
    const {url} = await addLinkedPlan();
    const {page} = await openAsGuest(url);
    assert.equal(page.querySelector('#join a').getAttribute('href'), `sevenish:/${new URL(url).pathname}`);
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
    assert.match(headers.get('set-cookie'), /Max-Age=268[89]\d\d\d; Path=\/guest;.*HttpOnly; SameSite=Lax/);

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

test('a guest ticks times one by one, and brings extra people', async () => {
    const times = ['2027-01-16T00:00:00.000Z', '2027-01-16T01:00:00.000Z'];
    const {url, ana, read} = await addLinkedPlan({startsAt: times[0], times});
    const [guest, told] = [await openAsGuest(url), await listenAs(server, ana)];
    const counts = async () => (await read()).times.map(({count}) => count);
    assert.match(guest.text, /Tonight\s7\sPM\nTonight\s8\sPM/);
    await guest.press('Join and vote', {displayName: 'Sam', oldEnough: 'true'});
    await guest.press('Tonight 7 PM 0 can');
    await guest.press('Tonight 8 PM 0 can');
    assert.deepEqual([await counts(), await told()], [[1, 1], ['Sam joined as a guest.']]);
    await guest.press('Tonight 7 PM 1 can');
    assert.deepEqual(await counts(), [0, 1]);
    await guest.press('None of these');
    assert.deepEqual(await counts(), [0, 0]);

    for (const label of ['Maybe', '+', '+', 'Going']) {
        await guest.press(label);
    }
    assert.match(guest.text, /Going \+2[^]*3 going · 3 not answered/);
});

test('a guest finds a place by the search, with its address, facts and map, and suggests it', async () => {
    const {url, ben, read, lines} = await addLinkedPlan({startsAt: '2027-01-16T00:00:00Z'});
    const near = {...metersNorth(300), address: '214 Alder St', amenities: ['step_free']};
    await addPlace(server, {...near, name: 'Greenhouse', hours: everyDay('11:00', '23:00')});
    await addPlace(server, {...near, name: 'Greenhouse Lunch', hours: everyDay('11:00', '15:00')});
    const guest = await openAsGuest(url);
    await guest.join('Sam');
    await guest.press('Suggest a place');
    await guest.open('?q=greenhouse');
    assert.match(guest.text, /214 Alder St[^]*Step-free/);
    assert.deepEqual(
        ['a[href*=mlat]', '[name=restaurantId]'].map(found => guest.page.querySelectorAll(found).length),
        [2, 1],
    );
    await guest.press('Add to the vote');
    assert.deepEqual(
        [(await read(ben)).places[3].name, (await lines()).at(-1)],
        ['Greenhouse', 'Sam suggested Greenhouse'],
    );
    await guest.open(`${url}/suggest?q=${'x'.repeat(200)}`);
    assert.match(guest.text, /at most/);
});

test('a guest reads and writes the thread only from being let in, and learns first names alone', async () => {
    const {id, url, ana, ben, read, lines} = await addLinkedPlan();
    const [guest, phone] = [await openAsGuest(url), await connectAs(server, ben)];
    await guest.join('Sam');
    await phone.say(id, 'Who is Sam?');
    await ben.call('setPlanRsvp', {id, answer: 'going'});
    await guest.open(url, {body: 'Let me in', clientId: 'early'});
    assert.equal(guest.status, 404);
    assert.doesNotMatch(guest.text, /Ben|Who is/);

    const guestId = (await read()).guests[0].id;
    await ana.call('admitPlanGuest', {id, guestId});
    await phone.say(id, '<b>Welcome</b>');
    await guest.open(url);
    const again = {body: 'Cards only?', clientId: guest.page.querySelector('[name=clientId]').getAttribute('value')};
    await guest.press('Send', again);
    await guest.open(url, again);
    assert.deepEqual((await lines()).slice(-3), ['Sam joined the chat as a guest', '<b>Welcome</b>', 'Cards only?']);
    assert.match(guest.text, /Going: Ben[^]*<b>Welcome<\/b>[^]*Cards only\?/);
    assert.doesNotMatch(guest.page.toString(), RegExp(`Who is|Silva|Okafor|Marsh|${ana.id}|${ben.id}`));

    await guest.press('Send', {body: 'x'.repeat(2001)});
    assert.deepEqual(
        [guest.status, guest.page.querySelector('input[name=body]').getAttribute('value').length],
        [400, 2001],
    );
    await ana.call('removePlanGuest', {id, guestId});
    await guest.open(url);
    assert.doesNotMatch(guest.text, /Welcome/);
});

test('a guest reports a message that they can read, and blocks and unblocks its sender', async () => {
    const {id, url, ana, ben, read, lines} = await addLinkedPlan();
    const [guest, phone] = [await openAsGuest(url), await connectAs(server, ben)];
    await guest.join('Sam');
    const unseen = await phone.say(id, 'Before Sam');
    await ana.call('admitPlanGuest', {id, guestId: (await read()).guests[0].id});
    await phone.say(id, 'Something rude');
    for (const deed of ['report', 'block']) {
        await guest.open(`${url}/safety`, {deed, messageId: unseen.id});
        assert.equal(guest.status, 404);
    }

    await guest.open(`${url}/safety`);
    for (const button of ['Report', 'Report', 'Block the sender']) {
        await guest.press(button);
    }
    assert.doesNotMatch(guest.page.toString(), RegExp(`Okafor|${ben.id}`));
    assert.deepEqual(await server.db('reports').where({authorId: ben.id}).select('copyText'), [
        {copyText: 'Something rude'},
    ]);
    await phone.say(id, 'Ruder still');
    await guest.open(url, {body: 'Not for Ben', clientId: 'one'});
    await guest.open(`${url}/safety`);
    await guest.press('Unblock the sender');
    await phone.say(id, 'Sorry');
    await guest.open(url);
    assert.deepEqual(
        [guest.page.querySelectorAll('.bubble').map(({text}) => text), (await lines(ben)).slice(-2)],
        [
            ['Something rude', 'Not for Ben', 'Sorry'],
            ['Ruder still', 'Sorry'],
        ],
    );
});

test('a personal link brings a guest’s answers to another browser, and asks before replacing someone', async () => {
    const {url, places, read} = await addLinkedPlan();
    const [sam, tia] = [await openAsGuest(url), await openAsGuest(url)];
    await Promise.all([sam.join('Sam'), tia.join('Tia')]);
    await sam.vote(places[0], 'yes');
    const personalLink = sam.page.querySelector('#personal-link').getAttribute('value');
    assert.deepEqual(await tracesOf(server, personalLink.slice(url.length)), []);

    const laptop = await openAsGuest(personalLink);
    assert.deepEqual(
        [laptop.url.href, laptop.page.querySelector('[aria-pressed=true]').id],
        [`${url}/`, `yes-${places[0].id}`],
    );
    await laptop.press('No');
    assert.deepEqual((await read()).places[0].tally, {yes: 0, fine: 0, no: 1});

    for (const [choice, name] of [
        ['Stay as Tia', 'Tia'],
        ['Switch to Sam', 'Sam'],
    ]) {
        await tia.open(personalLink);
        await tia.press(choice);
        assert.match(tia.text, RegExp(`here as ${name}`));
    }
    assert.ok((await openAsGuest(url + 'x'.repeat(32))).page.querySelector('#join'));
});

test('the calendar file has an alert, ends its last line, and raises its sequence with each change', async () => {
    const {id, url, ana, vote} = await addLinkedPlan();
    await vote(ana, 'yes');
    await ana.call('closePlan', {id});
    const files = [];
    for (const change of [
        () => ana.call('setPlanRsvp', {id, answer: 'going'}),
        () => ana.call('updatePlan', {id, startsAt: '2027-01-16T01:00:00Z', note: 'Under Silva'}),
        () => ana.call('cancelPlan', {id}),
    ]) {
        await change();
        files.push(await (await fetch(`${url}/plan.ics`)).text());
    }
    assert.deepEqual(
        files.map(file => file.match(/SEQUENCE:(\d+)/)[1]),
        ['1', '2', '3'],
    );
    assert.ok(files.every(file => file.includes(`UID:${id}`) && file.endsWith('END:VCALENDAR\r\n')));
    assert.match(files[1], /DTSTART:20270116T010000Z[^]*TRIGGER:-PT1H/);
    assert.doesNotMatch(files[1], /Silva/, 'the note is for those who have joined');
    assert.match(files[2], /STATUS:CANCELLED/);
});

test('a day after the meal the guests are gone, and the winner stays', async () => {
    const {id, url, ana, places, read} = await addLinkedPlan();
    const guest = await openAsGuest(url);
    await guest.join('Zebedee');
    await guest.vote(places[2], 'yes');
    await ana.call('admitPlanGuest', {id, guestId: (await read()).guests[0].id});
    await guest.open(url, {body: 'Zebedee here', clientId: 'first'});
    await server.advance({hours: 26});
    assert.equal((await read()).guests.length, 1);
    await server.advance({hours: 1});
    const {winnerName, hasGuestLink} = await read();
    assert.deepEqual([await tracesOf(server, 'Zebedee'), winnerName, hasGuestLink], [[], 'Zest', false]);
    assert.deepEqual(await server.db('planVotes').where({planId: id}), []);
    assert.deepEqual([(await fetch(url)).status, (await ana.refusal('openGuestLink', {id})).status], [404, 409]);
});
