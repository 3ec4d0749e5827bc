import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {connectAs} from '../../../test/chat';
import {addPerson, newAddress} from '../../../test/people';
import {addPlace} from '../../../test/places';
import {startTestServer} from '../../../test/server';
import {createMailer} from '../../adapters/mailer';
import {enqueue} from '../jobs/queue';
import {sendMail} from './sendMail';

let server;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const mailTo = to => ({to, subject: 'Your claim', text: 'It is approved.'});
const offersTo = address => server.inbox.offers.filter(({to}) => to === address);

test('mail greets with the site’s name, or with the sender’s domain where the site has none', async t => {
    server.inbox.rules.checksGreeting = true;
    t.after(() => (server.inbox.rules.checksGreeting = false));
    for (const [settings, greeting] of [
        [{PUBLIC_URL: 'https://eat.example.org:8443'}, 'eat.example.org'],
        [{PUBLIC_URL: 'http://127.0.0.1:3000'}, 'sevenish.test'],
        [{PUBLIC_URL: 'http://[::1]:3000'}, 'sevenish.test'],
        [{PUBLIC_URL: 'http://localhost', MAIL_FROM: '"Us @ home" <hi@café.test>'}, 'xn--caf-dma.test'],
        [{SMTP_URL: `${server.inbox.smtpUrl}?name=out.example.org`}, 'out.example.org'],
    ]) {
        const to = newAddress();
        await createMailer({...server.context.settings, ...settings}).send(mailTo(to));
        assert.deepEqual([offersTo(to), server.inbox.latestTo(to)?.subject], [[{to, greeting}], 'Your claim']);
    }
});

test('mail that is refused for good is tried once, and logged without its address', async t => {
    const logged = t.mock.method(server.context.log, 'error', () => {});
    for (const reason of ['unknownUser', 'relayDenied']) {
        const to = newAddress();
        server.inbox.rules.refusals.set(to, reason);
        await enqueue(server.context, server.db, sendMail, mailTo(to));
        await server.advance({hours: 1});
        assert.equal(offersTo(to).length, 1);
    }
    assert.deepEqual(
        logged.mock.calls.map(call => call.arguments),
        [[{status: '554 5.7.1'}, 'The mail server refused a mail']],
    );
});

test('mail that is put off is tried until it is taken', async t => {
    t.mock.method(server.context.log, 'error', () => {});
    for (const reason of ['lookupFailed', 'unknownDomain']) {
        const to = newAddress();
        server.inbox.rules.refusals.set(to, reason);
        await enqueue(server.context, server.db, sendMail, mailTo(to));
        await server.finishJobs();
        assert.equal(server.inbox.latestTo(to), undefined);
        server.inbox.rules.refusals.delete(to);
        await server.advance({hours: 1});
        assert.equal(server.inbox.latestTo(to).subject, 'Your claim');
    }
});

test('an owner’s reminder that is refused for good is tried once too', async () => {
    const [owner, diner] = [await addPerson(server), await addPerson(server)];
    server.inbox.rules.refusals.set(owner.email, 'unknownUser');
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'premium'});
    const {id} = await diner.call('startConversation', {restaurantId: place.id});
    await (await connectAs(server, diner)).say(id, 'Is the patio open?');
    await server.advance({minutes: 6});
    await server.advance({hours: 1});
    assert.equal(offersTo(owner.email).length, 1);
});
