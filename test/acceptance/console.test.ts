import {PHOTO_REJECTIONS} from '@sevenish/contract';
import {connectAs} from '../../server/test/chat';
import {queueCopies} from '../../server/test/console';
import {addPerson} from '../../server/test/people';
import {cameraPhoto} from '../../server/test/photos';
import {addArea, addPlace, metersNorth} from '../../server/test/places';
import {expect, test} from '../support/browser';
import {follow, press, proveAddress, signInToConsole, startModerating} from '../support/console';

test('check 2: places added in the app and approved in the console are listed nearest first', async ({
    server,
    openPhone,
    page,
}) => {
    await addArea(server);
    // On North Street, a house's number is its distance in meters.
    server.context.geocoder = {
        suggest: async ({q}) => [{address: `${q} St`, locality: null, ...metersNorth(parseInt(q, 10))}],
    };
    const distances = {'Far Fork': 1300, 'Near Noodles': 159, 'Mid Market': 161};
    const phone = await openPhone(await addPerson(server));
    for (const [name, meters] of Object.entries(distances)) {
        await press(phone.screen, 'Add a missing place');
        await phone.screen.getByLabel('Name').fill(name);
        await phone.screen.getByLabel('Address').fill(`${meters} North`);
        await press(phone.screen, `${meters} North St`);
        await press(phone.screen, /^Cuisine, /);
        await phone.getByRole('checkbox', {name: 'Bagels'}).click();
        await press(phone, 'Done');
        await phone.screen.getByRole('radio', {name: '$$', exact: true}).click();
        await press(phone.screen, 'Submit for review');
        await expect(phone.screen.getByText('Pending review')).toBeVisible();
        await press(phone.screen, 'Done');
    }
    expect(await server.db('restaurants').pluck('status')).toEqual(['pending', 'pending', 'pending']);

    await startModerating(page, server);
    await follow(page, /Added places 3 waiting/);
    for (const name of Object.keys(distances)) {
        await press(page.getByRole('listitem').filter({hasText: name}), 'Approve');
        await expect(page.getByRole('status')).toHaveText(`${name} is live.`);
    }

    await phone.restart();
    await expect(phone.getByRole('region', {name: 'Results'}).getByRole('button', {name: /Hours unknown/})).toHaveText([
        /Near Noodles520 ft/,
        /Mid Market0.1 mi/,
        /Far Fork0.8 mi/,
    ]);
});

test('a claim leads to Premium, a weekly special in the ticker and a reply to a guest', async ({
    server,
    openPhone,
    page,
}) => {
    server.clock.set('2027-01-15T16:00:00-05:00');
    await addPlace(server);
    const owner = await addPerson(server, 'Kenji Mori');
    const ownersPhone = await openPhone(owner);
    await press(ownersPhone.screen, /^Night Owl Noodles/);
    await press(ownersPhone.screen, 'Own this place? Claim it');
    await ownersPhone.screen.getByLabel('Your role').fill('Owner');
    await ownersPhone.screen.getByLabel('Business e-mail').fill('kenji@owl.test');
    await press(ownersPhone.screen, 'Send claim');
    await press(ownersPhone.screen, 'Done');
    await ownersPhone.close();

    await startModerating(page, server);
    await follow(page, 'Claims');
    await press(page, 'Approve');
    await follow(page, /^Places/);
    await page.getByLabel('Name').fill('night owl');
    await press(page, 'Search');
    await follow(page, 'Night Owl Noodles');
    await page.getByLabel('Premium').check();
    await press(page, 'Save listing');
    await press(page, 'Sign out');
    await server.finishJobs();
    expect(server.inbox.latestTo(owner.email).subject).toBe('Your claim on Night Owl Noodles is approved');

    await page.setViewportSize({width: 360, height: 740});
    await signInToConsole(page, server, owner.email);
    await follow(page, 'Posts');
    await follow(page, 'New post');
    await page.getByLabel('Title').fill('Half-price gyoza');
    await page.getByLabel('Day').fill('friday');
    await page.getByLabel('Starts').fill('5');
    await page.getByLabel('Ends').fill('9pm');
    await page.getByLabel('Repeat every week').check();
    await press(page, 'Publish');
    await expect(page.getByText('Special · Fridays · 5 – 9 PM')).toBeVisible();

    server.clock.set('2027-01-22T18:00:00-05:00');
    const guest = await openPhone(await addPerson(server, 'Ana Silva'), {reducedMotion: 'reduce'});
    await guest.openTab('Happening');
    await press(guest.screen, 'Half-price gyoza at Night Owl Noodles');
    await press(guest.screen, /^Message venue/);
    await guest.getByRole('textbox', {name: 'Message'}).fill('A table for six?');
    await press(guest, 'Send');
    await expect(guest.getByLabel('You: A table for six?, Sent')).toBeVisible();

    await follow(page, 'Night Owl Noodles');
    await follow(page, /Guest inbox.*1 unread/);
    await follow(page, 'Ana Silva A table for six?');
    await page.getByLabel('Reply as Night Owl Noodles').fill('Come at seven.');
    await press(page, 'Send');
    await expect(guest.screen.getByText('Come at seven.')).toBeVisible();
});

test('a reported rating is hidden, and the average changes', async ({server, openPhone, page}) => {
    const {id} = await addPlace(server);
    await (await addPerson(server, 'Ben Adler')).call('rateRestaurant', {id, stars: 5, text: 'Superb'});
    await (await addPerson(server, 'Sam Ortiz')).call('rateRestaurant', {id, stars: 1, text: 'Cheap watches'});
    const phone = await openPhone(await addPerson(server));
    await press(phone.screen, /^Night Owl Noodles.*rated 3.0 by 2/);
    await press(phone.screen, 'Options for the rating by Sam Ortiz');
    await press(phone, 'Report rating');
    await phone.getByRole('radio', {name: 'Spam'}).click();
    await Promise.all([phone.waitForResponse(/\/reports$/), press(phone, 'Send report')]);

    await startModerating(page, server);
    await follow(page, 'Reports');
    await press(page.getByRole('listitem').filter({hasText: 'Cheap watches'}), 'Hide rating');
    await expect(page.getByText('No reports are waiting')).toBeVisible();

    await phone.restart();
    await press(phone.screen, /^Night Owl Noodles.*rated 5.0 by 1/);
    await expect(phone.screen.getByText('Superb')).toBeVisible();
    await expect(phone.screen.getByText('Cheap watches')).toHaveCount(0);
});

test('an owner on a phone copies hours, picks a day, manages photos and sees a message arrive', async ({
    server,
    page,
}) => {
    const [owner, guest] = [await addPerson(server), await addPerson(server)];
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'premium'});
    const open = section => page.goto(`${server.url}/console/my/${place.id}/${section}`);
    await page.clock.install({time: server.clock.now()});
    await page.setViewportSize({width: 360, height: 740});
    await signInToConsole(page, server, owner.email);

    await open('hours');
    await page.getByLabel('Monday', {exact: true}).fill('noon to 10');
    await press(page, 'Copy Monday to every day');
    await press(page, 'Save');
    await expect(page.getByLabel('Sunday', {exact: true})).toHaveValue('noon – 10 PM');

    await open('photos');
    for (const [buffer, answer] of [
        [Buffer.alloc(15_000_001), /at most 15 MB/],
        [await cameraPhoto(), /is on your page/],
    ]) {
        await page.getByLabel('Add a photo').setInputFiles({name: 'room.jpg', mimeType: 'image/jpeg', buffer});
        await press(page, 'Upload');
        await expect(page.locator('.notice')).toHaveText(answer);
    }
    for (const [answer, left] of Object.entries({dismiss: 1, accept: 0})) {
        page.once('dialog', dialog => dialog[answer]());
        await press(page, 'Delete');
        await expect(page.getByAltText('Header 1')).toHaveCount(left);
    }

    await open('inbox');
    const thread = await guest.call('startConversation', {restaurantId: place.id});
    await (await connectAs(server, guest)).say(thread.id, 'Still open?');
    await page.clock.fastForward(10_000);
    await expect(page.getByText('Still open?')).toBeVisible();

    await open('posts/new');
    await page.locator('[type=date]').first().fill('2027-02-03');
    await expect(page.getByLabel('Day')).toHaveValue('Feb 3, 2027');
});

async function queuePhotos(server, count) {
    const uploader = await addPerson(server);
    const photo = await cameraPhoto({width: 160, height: 120});
    await queueCopies(
        server,
        await uploader.call('uploadPhoto', {restaurantId: (await addPlace(server)).id, photo}),
        count - 1,
    );
    return {uploader, ids: await server.db('photos').orderBy('createdAt').pluck('id')};
}

const tileOf = (page, id) => page.locator(`.photos img[src*="${id}"]`);
const pressAndLoad = (page, key) => Promise.all([page.waitForEvent('load'), page.keyboard.press(key)]);

test('300 photos of which 10 are bad are cleared in at most 40 clicks and key presses', async ({server, page}) => {
    const {uploader, ids} = await queuePhotos(server, 300);
    const bad = ids.filter((_, index) => index % 30 === 29);
    await startModerating(page, server);
    let inputs = 0;
    await page.exposeFunction('noteInput', () => inputs++);
    await page.addInitScript(() =>
        ['keydown', 'mousedown'].forEach(type => window.addEventListener(type, () => window.noteInput())),
    );

    await follow(page, /Photos 300 waiting/);
    while (await page.locator('.photos img').count()) {
        for (const id of bad) {
            if (await tileOf(page, id).count()) {
                await tileOf(page, id).click();
                await page.keyboard.press('2');
            }
        }
        await pressAndLoad(page, 'a');
    }

    expect(inputs).toBeGreaterThan(bad.length);
    expect(inputs).toBeLessThanOrEqual(40);
    const idsThatAre = state => server.db('photos').where({state}).orderBy('createdAt').pluck('id');
    expect(await idsThatAre('rejected')).toEqual(bad);
    expect(await idsThatAre('approved')).toHaveLength(290);
    expect((await uploader.call('listMyPhotos')).items[0].rejectionReason).toBe(PHOTO_REJECTIONS.quality);
});

test('photos are enlarged, marked and undone from the keyboard', async ({server, page}) => {
    await queuePhotos(server, 3);
    await startModerating(page, server);
    await follow(page, 'Photos');
    const marks = page.locator('.photos option:checked');
    for (const key of ['1', 'u', 'ArrowRight', '4', 'ArrowRight', 'Space']) {
        await page.keyboard.press(key);
    }
    await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 160);
    await page.keyboard.press('Space');
    await expect(marks).toHaveText(['Approve', 'Offensive', 'Approve']);

    await pressAndLoad(page, 'a');
    await expect(page.getByRole('status')).toHaveText('2 approved, 1 rejected.');
    await pressAndLoad(page, 'u');
    await expect(marks).toHaveText(['Approve', 'Offensive', 'Approve']);
    expect(await server.db('photos').distinct().pluck('state')).toEqual(['pending']);
});

test('a reply outlasts the session, and goes out only when it is sent again', async ({server, page}) => {
    const REPLY = 'Come at seven.\nAsk for Kenji.';
    const [owner, guest] = [await addPerson(server), await addPerson(server)];
    const place = await addPlace(server, {ownerUserId: owner.id, tier: 'premium'});
    const {id} = await guest.call('startConversation', {restaurantId: place.id});
    await (await connectAs(server, guest)).say(id, 'A table for six? '.repeat(50));
    const replies = () => server.db('messages').where({body: REPLY});
    await page.setViewportSize({width: 360, height: 640});
    await signInToConsole(page, server, owner.email);
    await page.goto(`${server.url}/console/my/${place.id}/inbox/${id}`);
    await page.getByLabel('Reply as').fill(REPLY);
    await page.context().clearCookies();
    await press(page, 'Send');
    await proveAddress(page, server, owner.email);

    await expect(page.getByLabel('Reply as')).toHaveValue(REPLY);
    await expect(page.getByLabel('Reply as')).toBeInViewport();
    await expect(page.getByText('Press the button again')).toBeInViewport();
    const [question] = await Promise.all([
        page.waitForEvent('dialog').then(dialog => dialog.dismiss().then(() => dialog.type())),
        page.getByRole('link', {name: 'Guest inbox'}).click({noWaitAfter: true}),
    ]);
    expect([question, await replies()]).toEqual(['beforeunload', []]);
    await press(page, 'Send');
    await expect.poll(replies).toHaveLength(1);
});

test('a moderator who hides a rating far down a place’s list stays there', async ({server, page}) => {
    const {id} = await addPlace(server);
    for (const text of ['Buy watches', ...Array(9).fill('Lovely broth')]) {
        await (await addPerson(server)).call('rateRestaurant', {id, stars: 5, text});
    }
    await page.setViewportSize({width: 360, height: 640});
    await startModerating(page, server);
    await page.goto(`${server.url}/console/places/${id}`);
    await follow(page, 'Ratings');
    await press(page.getByRole('listitem').filter({hasText: 'Buy watches'}), 'Hide');

    await expect(page.getByRole('listitem')).toHaveText(Array(9).fill(/Lovely broth/));
    await expect(page.getByRole('listitem').last()).toBeInViewport();
    await expect(page.getByText('Hid a rating.')).toBeInViewport();
});
