import {readFile} from 'node:fs/promises';
import {AxeBuilder} from '@axe-core/playwright';
import {befriend} from '../../server/test/chat';
import {addPerson} from '../../server/test/people';
import {addPlace, everyDay, metersNorth} from '../../server/test/places';
import {addPlan} from '../../server/test/plans';
import {expect, test, type Phone} from '../support/browser';
import {withClockHeld} from '../support/heldClock';
import {settle} from '../support/settle';

const PLACES = ['Night Owl Noodles', 'Casa Colibrí', 'Greenhouse'];

const button = (phone: Phone, name: string | RegExp) => phone.getByRole('button', {name, exact: true});

async function vote(phone: Phone, ...answers: string[]) {
    for (const [index, name] of answers.entries()) {
        await phone
            .getByRole('radiogroup', {name: `Your vote for ${PLACES[index]}`})
            .getByRole('radio', {name})
            .click();
    }
    await settle(phone);
}

/** Counts in the page, so that no tap can go uncounted. */
async function countTaps(phone: Phone, steps: () => Promise<void>) {
    const counter = await phone.evaluateHandle(() => {
        const taps = {count: 0};
        window.addEventListener('pointerdown', () => taps.count++, {capture: true});
        return taps;
    });
    await steps();
    return (await counter.jsonValue()).count;
}

test('three members and a guest go from no plan to the same winner and a calendar entry', async ({
    server,
    openPhone,
    page: guest,
}) => {
    test.slow();
    server.clock.set('2027-01-15T20:00:00Z');
    const people = await Promise.all(['Ana Silva', 'Ben Okafor', 'Cleo Marsh'].map(name => addPerson(server, name)));
    const [ana, ben, cleo] = people;
    await Promise.all([befriend(ana, ben), befriend(ana, cleo)]);
    for (const name of PLACES) {
        const place = await addPlace(server, {
            name,
            ...metersNorth(100),
            address: '214 Alder St',
            hours: everyDay('17:00', '23:00'),
        });
        await ana.call('savePlace', {restaurantId: place.id});
    }
    const phones = await Promise.all([
        openPhone(ana),
        openPhone(ben, {device: {position: metersNorth(900)}}),
        openPhone(cleo, {timezoneId: 'Europe/London'}),
    ]);
    const [anas, bens, cleos] = phones;

    const taps = await countTaps(anas, async () => {
        await anas.openTab('People');
        await button(anas, /^Start a plan/).click();
        await settle(anas);
        for (const name of [...PLACES, 'Ben Okafor', 'Cleo Marsh', 'Guests, with a link']) {
            await anas.getByRole('checkbox', {name}).click();
        }
        await withClockHeld(bens, async () => {
            await button(anas, 'Start the vote').click();
            await button(bens, /Ana Silva asks where/).click();
        });
        await expect(anas.screen.getByText('Tonight, 7 PM')).toBeVisible();
    });
    // Three places and three invitations may take ten at most.
    expect(taps).toBe(9);

    await expect(button(bens, /^Casa Colibrí, 0\.5 mi/)).toBeVisible();
    await expect(button(anas, /^Casa Colibrí, 330 ft/)).toBeVisible();
    await cleos.openTab('People');
    await button(cleos, 'Friday dinner, Tonight, 7 PM, Vote now').click();

    await vote(anas, 'Yes', 'Fine', 'No');
    await vote(bens, 'Yes', 'Fine', 'Fine');
    await expect(anas.screen.getByText('Waiting for Cleo Marsh')).toBeVisible();
    await expect(button(cleos, /^Night Owl Noodles.*Leading$/)).toBeVisible();
    await vote(cleos, 'Yes', 'Yes', 'No');

    await button(anas, 'Share').click();
    const sharedLink = async () =>
        JSON.stringify((await anas.device()).handoffs).match(/http:[^" ]+\/guest\/[\w-]+/)?.[0];
    await expect.poll(sharedLink).toBeDefined();
    await guest.goto(await sharedLink());
    await guest.getByLabel('Your first name').fill('Sam');
    await guest.getByLabel('I’m 13 or older').check();
    await guest.getByRole('button', {name: 'Join and vote'}).click();
    await guest.getByRole('group').first().waitFor();
    await guest.waitForLoadState();
    await guest.context().setOffline(true);
    await guest.getByRole('button', {name: 'Yes'}).first().click();
    await expect(guest.getByRole('alert')).toContainText('That vote wasn’t saved');
    await guest.context().setOffline(false);
    for (const [index, name] of ['No', 'Yes', 'Fine'].entries()) {
        const answer = guest.getByRole('group', {name: PLACES[index]}).getByRole('button', {name});
        await answer.click();
        await expect(answer).toHaveAttribute('aria-pressed', 'true');
    }
    await expect(guest.getByText('Thanks, Sam.')).toBeVisible();
    expect((await new AxeBuilder({page: guest}).options({preload: false}).analyze()).violations).toEqual([]);

    await expect(anas.screen.getByText(/^4 of 4 voted/)).toBeVisible();
    await button(anas, 'Close voting now').click();
    await button(anas, 'Close voting').click();
    for (const phone of phones) {
        await expect(button(phone, /^Casa Colibrí.*Winner$/)).toBeVisible();
    }
    await expect(guest.getByRole('region', {name: 'It’s decided'})).toContainText('Casa Colibrí');

    await button(cleos, /^Add to calendar/).click();
    await expect(button(cleos, /^In your calendar/)).toBeVisible();
    expect((await cleos.device()).calendar).toMatchObject([
        {title: 'Friday dinner at Casa Colibrí', startsAt: '2027-01-16T00:00:00.000Z'},
    ]);
    const [download] = await Promise.all([
        guest.waitForEvent('download'),
        guest.getByRole('link', {name: 'Add to calendar'}).click(),
    ]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(
        /DTSTART:20270116T000000Z[^]*SUMMARY:Friday dinner at Casa Colibrí/,
    );

    const [{id}] = (await cleos.device()).calendar;
    await button(anas, /^Switch to this place/).click();
    await button(anas, 'Go there').click();
    await expect(cleos.screen.getByText('your calendar is out of date')).toBeVisible();
    for (const view of [cleos.screen, guest]) {
        await expect(view.getByText('The organiser picked this place.')).toBeVisible();
    }
    await button(cleos, /^Update calendar/).click();
    await expect(button(cleos, /^In your calendar/)).toBeVisible();
    expect((await cleos.device()).calendar).toMatchObject([{id, title: 'Friday dinner at Night Owl Noodles'}]);
});

test('the guest page takes back “wasn’t saved” when the vote turns out to be saved, and outlasts a 429', async ({
    server,
    page,
}) => {
    const {id, ana} = await addPlan(server);
    const {url} = await ana.call('openGuestLink', {id});
    await page.goto(url);
    await page.getByLabel('Your first name').fill('Sam');
    await page.getByLabel('I’m 13 or older').check();
    await page.getByRole('button', {name: 'Join and vote'}).click();
    const yes = page.getByRole('button', {name: 'Yes'}).first();
    await yes.waitFor();
    await page.waitForLoadState();

    await page.route(url, async route => {
        if (route.request().method() === 'GET') {
            return route.fulfill({status: 429, contentType: 'text/html', body: '<main>Too many requests</main>'});
        }
        await route.fetch({maxRedirects: 0});
        await route.abort();
    });
    await yes.click();
    await expect(page.getByRole('alert')).toContainText('That vote wasn’t saved');
    await (await page.waitForResponse(url)).finished();
    await expect(yes).toHaveAttribute('aria-pressed', 'false');

    await page.unroute(url);
    await expect(yes).toHaveAttribute('aria-pressed', 'true');
    await expect(page.getByText('That vote wasn’t saved')).toBeHidden();
});
