import {readFile} from 'node:fs/promises';
import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {befriend} from '../../server/test/chat';
import {addPerson} from '../../server/test/people';
import {addPlace, everyDay, metersNorth} from '../../server/test/places';
import {addPlan} from '../../server/test/plans';
import {expect, test, type Phone} from '../support/browser';
import {countTaps} from '../support/countTaps';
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

async function tick(phone: Phone, ...times: string[]) {
    for (const name of times) {
        await phone.getByRole('checkbox', {name}).click();
    }
}

async function calendarFileOf(guest: Page): Promise<string[]> {
    const [download] = await Promise.all([
        guest.waitForEvent('download'),
        guest.getByRole('link', {name: 'Add to calendar'}).click(),
    ]);
    return (await readFile(await download.path(), 'utf8')).split('\r\n');
}

const valueIn = (lines: string[], name: string) => lines.find(line => line.startsWith(`${name}:`))?.split(':')[1];

test('three members and a guest go from no plan to the same time, place, headcount, talk and calendar entry', async ({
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
        await button(anas, 'Offer another time').click();
        await expect(anas.screen.getByText('Open at both times')).toHaveCount(3);
        for (const name of [...PLACES, 'Ben Okafor', 'Cleo Marsh', 'Guests, with a link']) {
            await anas.getByRole('checkbox', {name}).click();
        }
        await withClockHeld(bens, async () => {
            await button(anas, 'Start the vote').click();
            await button(bens, /Ana Silva asks/).click();
        });
        await expect(anas.screen.getByText('When can you make it?')).toBeVisible();
    });
    // Three places and three invitations take nine, and a second time one more.
    expect(taps).toBe(10);

    await expect(button(bens, /^Casa Colibrí, 0\.5 mi/)).toBeVisible();
    await expect(button(anas, /^Casa Colibrí, 330 ft/)).toBeVisible();
    await cleos.openTab('People');
    await button(cleos, 'Friday dinner, Tonight, 7 PM or 1 other time, Vote now').click();

    await tick(anas, 'Tonight, 7 PM', 'Tonight, 8 PM');
    await vote(anas, 'Yes', 'Fine', 'No');
    await bens.setDevice({online: false});
    await tick(bens, 'Tonight, 8 PM');
    await vote(bens, 'Yes', 'Fine', 'Fine');
    await expect(bens.screen.getByText('4 answers will be sent later.')).toBeVisible();
    await bens.setDevice({online: true});
    await expect(anas.screen.getByText('Waiting for Cleo Marsh')).toBeVisible();
    await expect(button(cleos, /^Night Owl Noodles.*Leading$/)).toBeVisible();
    await tick(cleos, 'Tonight, 7 PM');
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
    await guest.getByRole('button', {name: 'Tonight 8 PM'}).click();
    await expect(anas.getByRole('checkbox', {name: 'Tonight, 8 PM, 3 can'})).toBeChecked();
    for (const [index, name] of ['No', 'Yes', 'Fine'].entries()) {
        const answer = guest.getByRole('group', {name: PLACES[index]}).getByRole('button', {name});
        await answer.click();
        await expect(answer).toHaveAttribute('aria-pressed', 'true');
    }
    expect((await new AxeBuilder({page: guest}).options({preload: false}).analyze()).violations).toEqual([]);

    await expect(anas.screen.getByText(/^4 of 4 voted/)).toBeVisible();
    await button(anas, 'Close voting now').click();
    await button(anas, 'Close voting').click();
    for (const phone of phones) {
        await expect(button(phone, 'It’s decided: Casa Colibrí, Tonight, 8 PM, 214 Alder St')).toBeVisible();
        await button(phone, /^Add to calendar/).click();
        await expect(button(phone, /^In your calendar/)).toBeVisible();
    }
    const result = guest.getByRole('region', {name: 'It’s decided'});
    await expect(result).toContainText(/Casa Colibrí.*8 PM/);
    const firstFile = await calendarFileOf(guest);
    expect(firstFile).toContain('DTSTART:20270116T010000Z');

    await button(anas, 'Edit the plan').click();
    await button(anas, /^Time, /).click();
    await anas.pickDate('20:30');
    await anas.getByLabel('Note').fill('Booked for 5 under Ana');
    await button(anas, 'Save changes').click();

    await anas.getByRole('radio', {name: 'Going'}).click();
    await button(bens, 'Bring more people').click();
    await button(bens, 'Me and 1 more').click();
    await cleos.getByRole('radio', {name: 'Maybe'}).click();
    await guest.getByRole('button', {name: 'Going'}).click();

    await button(anas, 'Let Sam in').click();
    await button(anas, 'Let in').click();
    await guest.getByRole('button', {name: 'On my way'}).click();
    await button(bens, 'Running late').click();

    const facts = [
        'Casa Colibrí',
        'Tonight, 8:30 PM',
        'Booked for 5 under Ana',
        '4 going · 1 maybe',
        'Ben is running late',
        'on the way',
    ];
    for (const view of [...phones.map(phone => phone.screen), guest.getByRole('main')]) {
        for (const fact of facts) {
            await expect(view).toContainText(fact);
        }
    }
    const entry = {
        title: 'Friday dinner at Casa Colibrí',
        startsAt: '2027-01-16T01:30:00.000Z',
        endsAt: '2027-01-16T03:00:00.000Z',
        location: 'Casa Colibrí, 214 Alder St',
        notes: expect.stringContaining('Booked for 5 under Ana'),
        alertMinutes: 60,
    };
    for (const phone of phones) {
        await expect.poll(async () => (await phone.device()).calendar).toMatchObject([entry]);
    }
    const lastFile = await calendarFileOf(guest);
    expect(lastFile).toEqual(
        expect.arrayContaining([
            `SUMMARY:${entry.title}`,
            'DTSTART:20270116T013000Z',
            'DTEND:20270116T030000Z',
            'LOCATION:Casa Colibrí\\, 214 Alder St',
            'BEGIN:VALARM',
            `UID:${valueIn(firstFile, 'UID')}`,
        ]),
    );
    expect(Number(valueIn(lastFile, 'SEQUENCE'))).toBeGreaterThan(Number(valueIn(firstFile, 'SEQUENCE')));

    for (const name of ['More', 'Change the place', 'Switch to this place: Greenhouse', 'Go there']) {
        await button(anas, name).click();
    }
    await expect(button(cleos, /^The organiser’s pick: Greenhouse, Tonight, 8:30 PM/)).toBeVisible();
    await expect(guest.getByText('The organiser picked this place.')).toBeVisible();
    await expect
        .poll(async () => (await cleos.device()).calendar)
        .toMatchObject([{title: 'Friday dinner at Greenhouse'}]);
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

    await page.route(page.url(), async route => {
        if (route.request().method() === 'GET') {
            return route.fulfill({status: 429, contentType: 'text/html', body: '<main>Too many requests</main>'});
        }
        await route.fetch({maxRedirects: 0});
        await route.abort();
    });
    await yes.click();
    await expect(page.getByRole('alert')).toContainText('That vote wasn’t saved');
    await (await page.waitForResponse(page.url())).finished();
    await expect(yes).toHaveAttribute('aria-pressed', 'false');

    await page.unroute(page.url());
    await expect(yes).toHaveAttribute('aria-pressed', 'true');
    await expect(page.getByText('That vote wasn’t saved')).toBeHidden();
});
