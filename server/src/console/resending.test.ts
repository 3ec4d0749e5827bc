import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {connectAs} from '../../test/chat';
import {formBehind, signInModerator, signInOwner, submit, upload} from '../../test/console';
import {visit} from '../../test/fixture/web';
import {addPost} from '../../test/happening';
import {addPerson} from '../../test/people';
import {cameraPhoto} from '../../test/photos';
import {changePlace} from '../../test/places';
import {startTestServer} from '../../test/server';
import {forgetSentForms} from '../features/consoleAccess/sentFormService';

const server = await startTestServer({now: '2027-01-07T17:00:00Z'});
after(server.stop);
const {browser: owner, place, at} = await signInOwner(server);
const moderator = await signInModerator(server);

const rowsOf = (table, which) => server.db(table).where(which);

/** Opens a page, and gives a function that posts one of its forms as it was then. */
async function fillIn(browser, page, button, typed) {
    await browser.open(page);
    const {action, fields} = formBehind(browser, button, typed);
    return () => browser.open(action, fields);
}

for (const [table, browser, page, button, named, rest] of [
    ['posts', owner, at('posts/new'), 'Publish', {title: 'Gyoza'}],
    [
        'sponsoredCards',
        moderator,
        `/console/sponsored/new?place=${place.id}`,
        'Save card',
        {headline: 'Pie'},
        {endDate: 'Feb 3'},
    ],
    [
        'areas',
        moderator,
        '/console/areas/new',
        'Save area',
        {name: 'Lisbon'},
        {southWest: '38.6, -9.3', northEast: '38.8, -9'},
    ],
]) {
    test(`“${button}” makes one, whether it is pressed twice at once or its page is reloaded`, async () => {
        await browser.open(page);
        const {action, fields: body} = formBehind(browser, button, {...named, ...rest});
        const press = async () => (await visit({browser}, new URL(action, server.url).href, {body})).status;
        assert.deepEqual(await Promise.all([press(), press()]), [303, 303]);
        await browser.open(action, body);

        assert.equal((await rowsOf(table, named)).length, 1);
        assert.match(browser.text, new RegExp(`already been sent.*${Object.values(named)}`, 's'));
    });
}

test('a header photo is added once, while another file from the same page is another photo', async () => {
    await owner.open(at('photos'));
    const [first, second] = [await cameraPhoto(), await cameraPhoto({width: 500})];
    const csrf = formBehind(owner, 'Upload').fields.get('csrf');
    for (const photo of [first, first, second]) {
        await upload(owner, photo, csrf);
    }
    assert.equal((await rowsOf('photos', {restaurantId: place.id})).length, 2);
});

test('a report that is sent again after it was dismissed stays dismissed', async () => {
    const guest = await addPerson(server);
    const {id} = await guest.call('startConversation', {restaurantId: place.id});
    const {id: targetId} = await (await connectAs(server, guest)).say(id, 'Buy watches');
    const send = await fillIn(owner, at('inbox', id, 'report'), 'Send report', {targetId, reason: 'spam'});
    await send();
    await moderator.open('/console/reports');
    await submit(moderator, 'Dismiss');
    await send();
    assert.equal((await rowsOf('reportGroups', {targetId})).length, 1);
});

test('an edit or a cancellation that is sent again is no error', async () => {
    const {id} = await addPost(server, place);
    for (const button of ['Save', 'Cancel post']) {
        const send = await fillIn(owner, at('posts', id), button, {title: '$3 tacos'});
        await send();
        await send();
        assert.deepEqual([owner.status, owner.url.pathname], [200, at('posts')], button);
    }
});

test('the same words on a fresh page, or other words on the same page, are another post', async () => {
    const send = await fillIn(owner, at('posts/new'), 'Publish', {kind: 'news', title: 'Quiz'});
    const other = formBehind(owner, 'Publish', {kind: 'news', title: 'Bingo'});
    const sendAfresh = await fillIn(owner, at('posts/new'), 'Publish', {kind: 'news', title: 'Quiz'});
    await send();
    await sendAfresh();
    await owner.open(other.action, other.fields);
    assert.deepEqual(await rowsOf('posts', {kind: 'news'}).orderBy('title').pluck('title'), ['Bingo', 'Quiz', 'Quiz']);
});

test('a form that was refused is carried out once the cause is gone', async () => {
    const card = {headline: 'Soup', endDate: 'Feb 3'};
    const send = await fillIn(moderator, `/console/sponsored/new?place=${place.id}`, 'Save card', card);
    for (const [status, count] of Object.entries({hidden: 0, live: 1})) {
        await changePlace(server, place.id, {status});
        await send();
        assert.equal((await rowsOf('sponsoredCards', {headline: 'Soup'})).length, count);
    }
});

test('when a server stopped half-way through a form, a reload says so and gives the form back', async () => {
    const send = await fillIn(owner, at('posts/new'), 'Publish', {title: 'Oysters'});
    await send();
    await server.db('sentConsoleForms').update({done: false});
    await server.advance({minutes: 1});
    await send();

    assert.match(owner.text, /may have gone through/);
    assert.equal((await rowsOf('posts', {title: 'Oysters'})).length, 1);
    await submit(owner, 'Publish');
    assert.match(owner.text, /“Oysters” is published/);
});

test('sent forms are remembered for as long as a session lasts', async () => {
    for (const [days, remembered] of [
        [13, true],
        [1, false],
    ]) {
        await server.advance({days});
        await forgetSentForms.run(server.context);
        assert.equal((await rowsOf('sentConsoleForms', {})).length > 0, remembered);
    }
});
