import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {bodiesFor, connectAs} from '../../../test/chat';
import {formBehind, signInModerator, signInOwner, submit} from '../../../test/console';
import {addPerson} from '../../../test/people';
import {startTestServer} from '../../../test/server';

const server = await startTestServer();
after(server.stop);

const textsOf = ({page}, selector) => page.querySelectorAll(selector).map(({text}) => text);

async function openThread() {
    const premiumPlace = await signInOwner(server);
    const guest = await addPerson(server, 'Gus Guest');
    const {id} = await guest.call('startConversation', {restaurantId: premiumPlace.place.id});
    const phone = await connectAs(server, guest);
    await phone.say(id, 'A table for eight?');
    const insult = await phone.say(id, 'You fools');
    await premiumPlace.browser.open(premiumPlace.at('inbox', id));
    return {...premiumPlace, guest, id, phone, insult};
}

test('an owner reports one message, which is all that the moderators see, and they remove it', async () => {
    const {browser, at, id, insult} = await openThread();
    await submit(browser, 'Send', {body: 'We are full'});
    await browser.open(at('inbox', id, 'report'));
    assert.deepEqual(textsOf(browser, '.stacked label'), ['A table for eight?', 'You fools']);

    await submit(browser, 'Send report', {note: 'Third time this week'});
    assert.deepEqual(textsOf(browser, '.error'), ['Choose a message.', 'Choose a reason.']);
    await submit(browser, 'Send report', {targetId: insult.id, reason: 'offensive'});
    assert.match(browser.text, /A moderator will look.*Reply as/s);

    const moderator = await signInModerator(server);
    await moderator.open('/console/reports');
    assert.match(moderator.text, /You fools.*By Gus Guest.*Offensive.*Third time this week/s);
    assert.doesNotMatch(moderator.text, /A table for eight|We are full/);
    await submit(moderator, 'Hide message');
    await browser.open(at('inbox', id));
    assert.deepEqual(textsOf(browser, '.thread p'), ['A table for eight?', 'This message was removed.', 'We are full']);
    await browser.open(at('inbox', id, 'report'));
    assert.deepEqual(textsOf(browser, '.stacked label'), ['A table for eight?']);
});

test('a blocked guest moves to a list of their own, and comes back without what they wrote meanwhile', async () => {
    const {browser, at, id, phone} = await openThread();
    async function guestsAt(path) {
        await browser.open(at(path));
        return textsOf(browser, '.inbox strong');
    }
    await submit(browser, 'Block guest');
    assert.deepEqual(textsOf(browser, 'main button'), ['Unblock guest']);
    await phone.say(id, 'During');
    assert.deepEqual([await guestsAt('inbox'), await guestsAt('inbox/blocked')], [[], ['Gus Guest']]);

    await browser.open(at('inbox', id));
    await submit(browser, 'Unblock guest');
    assert.deepEqual(textsOf(browser, '.thread p'), ['A table for eight?', 'You fools']);
    assert.deepEqual([await guestsAt('inbox'), await guestsAt('inbox/blocked')], [['Gus Guest'], []]);
});

test('a reply from a page that was opened before the block is refused, and kept', async () => {
    const {browser, guest, id} = await openThread();
    const {action, fields} = formBehind(browser, 'Send', {body: 'Please stop'});
    await submit(browser, 'Block guest');
    await browser.open(action, fields);
    assert.match(browser.text, /Unblock them to send a message/);
    assert.deepEqual(textsOf(browser, 'textarea'), ['Please stop']);
    assert.deepEqual(await bodiesFor(guest, id), ['A table for eight?', 'You fools']);
});

test('another owner can’t report, block or unblock through their own place', async () => {
    const {id, insult} = await openThread();
    const {browser, at} = await signInOwner(server);
    const csrf = formBehind(browser, 'Sign out').fields.get('csrf');
    for (const action of ['report', 'block', 'unblock']) {
        await browser.open(at('inbox', id, action), {csrf, targetId: insult.id, reason: 'spam'});
        assert.equal(browser.status, 404, action);
    }
    assert.deepEqual(await server.db('reportGroups').where({targetId: insult.id}), []);
});

test('a guest who deletes their account leaves the replies, and nothing to answer, report or block', async () => {
    const {browser, at, id, guest} = await openThread();
    await submit(browser, 'Send', {body: 'We are full'});
    await guest.call('deleteAccount');
    await browser.open(at('inbox', id));
    assert.deepEqual(textsOf(browser, 'h1, .thread p'), ['Deleted account', 'We are full']);
    assert.match(browser.text, /This guest deleted their account/);
    assert.deepEqual(textsOf(browser, 'main button, main .button'), []);
});
