import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {FormBrowser} from '../../../../dev/signIn/FormBrowser';
import {latestCode} from '../../../../dev/signIn/walkSignIn';
import {bodiesFor, connectAs} from '../../../test/chat';
import {fieldErrors, formBehind, signInOwner, submit} from '../../../test/console';
import {addPost} from '../../../test/happening';
import {addPerson} from '../../../test/people';
import {startTestServer} from '../../../test/server';
import {hideTarget} from '../../features/reports/unreported';

// Still Thursday the 7th in New York.
const server = await startTestServer({now: '2027-01-08T01:00:00Z'});
after(server.stop);
const {browser, place, owner, at} = await signInOwner(server);
const rival = await signInOwner(server);
const diner = await addPerson(server);

const asDinersSeeIt = () => diner.call('getRestaurant', {id: place.id});
const refusedFields = () => Object.keys(fieldErrors(browser));

test('details, hours, contact and links reach diners', async () => {
    for (const [section, typed] of Object.entries({
        details: {
            name: ' Night  Owl ',
            cuisines: ['ramen', '', 'bar'],
            facts: ['vegan_only', '', 'no_cash', 'wifi'],
            priceLevel: '2',
        },
        hours: {Friday: '11:30-2pm, 6pm to 2am'},
        contact: {contactPhone: '(415) 555–0123', socials: 'owl.example/a,b,\r\n\r\nwww.owl.example'},
        links: {menuUrl: 'owl.example/menu.pdf'},
    })) {
        await browser.open(at(section));
        await submit(browser, 'Save', typed);
        assert.match(browser.text, /Saved\./, section);
    }
    const seen = await asDinersSeeIt();
    assert.deepEqual(seen, {
        ...seen,
        name: 'Night Owl',
        cuisines: ['ramen', 'bar'],
        amenities: ['cards', 'vegan', 'vegan_only', 'vegetarian', 'vegetarian_only', 'wifi'],
        lacks: ['cash'],
        priceLevel: 2,
        hours: [
            {weekday: 5, opens: '11:30', closes: '14:00'},
            {weekday: 5, opens: '18:00', closes: '02:00'},
        ],
        contactPhone: '(415) 555-0123',
        socials: ['https://owl.example/a,b', 'https://www.owl.example'],
        menuUrl: 'https://owl.example/menu.pdf',
    });
});

test('a refused form names every bad field, keeps what was typed and saves nothing', async () => {
    const {hours} = await asDinersSeeIt();
    await browser.open(at('hours'));
    await submit(browser, 'Save', {Monday: '9-5', Tuesday: 'noon-3pm', Sunday: 'late', Friday: ''});
    assert.deepEqual([browser.status, refusedFields()], [400, ['Monday', 'Sunday']]);
    assert.deepEqual((await asDinersSeeIt()).hours, hours);

    await submit(browser, 'Save', {Monday: '', Sunday: 'closed'});
    assert.deepEqual((await asDinersSeeIt()).hours, [{weekday: 2, opens: '12:00', closes: '15:00'}]);
    await browser.open(at('contact'));
    await submit(browser, 'Save', {contactPhone: 'ask', socials: 'owl.example\ndata:text/html,hi'});
    assert.deepEqual(refusedFields(), ['contactPhone', 'socials']);
});

test('a weekly special takes one form, and is then edited, skipped and cancelled', async () => {
    const days = () => server.db('feedEntries').orderBy('date').pluck('date');
    await browser.open(at('posts/new'));
    await submit(browser, 'Publish', {
        title: 'Gyoza',
        startTime: '5',
        endTime: '11pm',
        weekly: 'on',
        repeatsUntil: 'Jan 21',
    });
    assert.match(browser.text, /until Jan 21, 2027.*Special · Thursdays · 5 – 11 PM/s);
    assert.deepEqual(await days(), ['2027-01-07', '2027-01-14', '2027-01-21']);

    const editor = browser.page.querySelector('a.row').getAttribute('href');
    await browser.open(editor);
    await submit(browser, 'Skip Thursday, Jan 14');
    await submit(browser, 'Skip Thursday, Jan 21');
    await submit(browser, 'Bring back Thursday, Jan 21');
    await submit(browser, 'Save', {repeatsUntil: '1/28'});
    assert.deepEqual(await days(), ['2027-01-07', '2027-01-21', '2027-01-28']);

    await browser.open(editor);
    await submit(browser, 'Save', {kind: 'event', startTime: ''});
    assert.deepEqual(refusedFields(), ['startTime']);
    await submit(browser, 'Cancel post');
    assert.deepEqual(await days(), []);
});

test('“Tuesdays” makes a post weekly, and one that is already over isn’t called published', async () => {
    for (const date of ['Tuesdays', 'every tue']) {
        await rival.browser.open(rival.at('posts/new'));
        await submit(rival.browser, 'Publish', {title: 'Tacos', date});
        assert.match(rival.browser.text, /published, and repeats until Jan 8, 2028.*Special · Tuesdays/s);
    }
    await rival.browser.open(rival.at('posts/new'));
    await submit(rival.browser, 'Publish', {title: 'Lunch', startTime: '11', endTime: '2pm'});
    assert.match(rival.browser.text, /diners won’t see it/);
    await submit(rival.browser, 'Save', {date: 'tomorrow'});
    assert.match(rival.browser.text, /“Lunch” is saved/);
});

test('a survey may skip a slot, and shows its totals', async () => {
    const slot = (index, prompt, choices) => ({
        [`questions[${index}].prompt`]: prompt,
        [`questions[${index}].choices`]: choices,
    });
    await browser.open(at('survey/questions'));
    await submit(browser, 'Save survey', {
        ...slot(0, 'Hot?', 'Yes, No'),
        ...slot(2, 'Quick?', 'Yes, very\r\n\r\nNo'),
        ...slot(4, 'Back?', 'Yes'),
    });
    assert.deepEqual(refusedFields(), ['questions[4].choices']);
    await submit(browser, 'Save survey', slot(4, 'Back?', 'Soon / Never'));

    const {survey} = await diner.call('getSurvey', {id: place.id});
    await diner.call('answerSurvey', {id: place.id, surveyId: survey.id, answers: [1, 0, 0]});
    await browser.press('Edit questions');
    await submit(browser, 'Save survey');
    assert.deepEqual(
        browser.page.querySelectorAll('.total').map(({text}) => text),
        ['Yes 0', 'No 1', 'Yes, very 1', 'No 0', 'Soon 1', 'Never 0'],
    );
    await submit(browser, 'End survey');
    assert.equal((await diner.call('getSurvey', {id: place.id})).survey, null);
});

test('an unread message is mailed, a reply arrives live and once, and another owner reaches neither', async () => {
    const {id} = await diner.call('startConversation', {restaurantId: place.id});
    await (await connectAs(server, diner)).say(id, 'Table for six?');
    await server.advance({minutes: 6});
    assert.match(server.inbox.latestTo(owner.email).text, /message to Night Owl is waiting/);
    await browser.open(at('inbox'));
    assert.match(browser.text, /Table for six\?\s*1 unread/);

    const socket = await connectAs(server, diner);
    await browser.open(at('inbox', id));
    const {action, fields} = formBehind(browser, 'Send', {body: 'Of course'});
    await browser.open(action, fields);
    await browser.open(action, fields);
    await socket.waitFor('message');

    const csrf = formBehind(rival.browser, 'Sign out').fields.get('csrf');
    await rival.browser.open(rival.at('inbox', id), {csrf, clientId: 'x', body: 'Come to us instead'});
    assert.equal(rival.browser.status, 404);
    assert.deepEqual(await bodiesFor(diner, id), ['Table for six?', 'Of course']);
});

test('the mail’s link leads through the sign-in to the guest’s thread', async () => {
    const {id} = await diner.call('startConversation', {restaurantId: rival.place.id});
    await (await connectAs(server, diner)).say(id, 'Is the patio open?');
    await server.advance({minutes: 6});
    const {email} = rival.owner;
    const [link] = server.inbox.latestTo(email).text.match(/http\S+/);
    const phone = new FormBrowser();
    const {headers} = await fetch(link, {headers: {'sec-fetch-dest': 'document'}, redirect: 'manual'});
    phone.cookies.setCookieSync(headers.get('set-cookie'), link);
    await phone.open(server.url + headers.get('location'));
    await phone.press('Send me a code', {email});
    await phone.press('Continue', {code: latestCode(server.inbox, email)});
    assert.match(phone.text, /Is the patio open\?.*Reply as/s);
});

test('a post that a moderator hid offers only to be cancelled', async () => {
    const {id} = await addPost(server, rival.place, {repeatsUntil: '2027-06-01'});
    await server.db.transaction(trx => hideTarget(server.context, trx, {targetType: 'post', targetId: id}));
    await rival.browser.open(rival.at('posts', id));
    const buttons = rival.browser.page.querySelectorAll('main button').map(({text}) => text);
    assert.deepEqual(buttons, ['Cancel post']);
});

test('an owner can’t reach another’s post through their own place', async () => {
    const {id} = await addPost(server, place);
    const form = {
        csrf: formBehind(rival.browser, 'Sign out').fields.get('csrf'),
        kind: 'news',
        title: 'Closed',
        date: 'today',
        skip: '2027-01-07',
    };
    for (const [path, posted] of [[id], [id, form], [`${id}/dates`, form], [`${id}/cancel`, form]]) {
        await rival.browser.open(rival.at('posts', path), posted);
        assert.equal(rival.browser.status, 403);
    }
    assert.deepEqual(await server.db('posts').where({id}).pluck('title'), ['$2 tacos']);
});
