import {DateTime} from 'luxon';
import {latestCode} from '../../dev/signIn/walkSignIn';
import {addPerson, newAddress} from '../../server/test/people';
import {addPlace, TOWN} from '../../server/test/places';
import {tracesOf} from '../../server/test/traces';
import {expect, test, type Phone} from '../support/browser';
import {settle} from '../support/settle';

const button = (within, name: string | RegExp) => within.getByRole('button', {name, exact: true});

/** The phone's ordinary storage and its keychain. */
const storedOn = (phone: Phone) => phone.evaluate(() => JSON.stringify(sessionStorage));

async function continueWithEmail(phone: Phone, server, email: string) {
    await button(phone, 'Continue with e-mail').click();
    const [address, code] = ['E-mail address', 'Code'].map(label => phone.signInPages.getByLabel(label));
    await address.fill(email);
    await address.press('Enter');
    await expect.poll(() => server.inbox.latestTo(email)).toBeDefined();
    await code.fill(latestCode(server.inbox, email));
    await code.press('Enter');
}

async function answerProvider(phone: Phone, provider: string, answer: string) {
    await button(phone, `Continue with ${provider}`).click();
    await button(phone.signInPages, answer).click();
    if (provider === 'Apple') {
        await button(phone.signInPages, 'Return to Sevenish').click();
    }
    await phone.signInPages.getByRole('link', {name: /Continue|Back to Sevenish/}).click();
}

async function createAccount(phone: Phone, birthDate: string) {
    await button(phone, /^Date of birth/).click();
    await phone.pickDate(birthDate);
    await phone.getByRole('checkbox', {name: 'I accept the terms of use'}).click();
    await button(phone, 'Create account').click();
}

async function openSettings(phone: Phone) {
    await phone.openTab('You');
    await button(phone, 'Settings').click();
}

async function signOut(phone: Phone) {
    await openSettings(phone);
    await button(phone, 'Sign out').click();
    await button(phone.getByRole('dialog'), 'Sign out').click();
    await expect(phone.getByRole('link', {name: 'Terms'})).toBeVisible();
}

test('check 1: a twelve-year-old is refused, and nothing of them is stored', async ({server, openPhone}) => {
    const email = newAddress();
    const birthDate = DateTime.fromJSDate(server.clock.now()).minus({years: 12, months: 6}).toISODate();
    const phone = await openPhone(null);
    await continueWithEmail(phone, server, email);
    await phone.getByLabel('Your name').fill('Pip Larkspur');
    await createAccount(phone, birthDate);

    await expect(phone.getByText('You must be 13 or older')).toBeVisible();
    await server.finishJobs();
    expect(await server.db('users')).toEqual([]);
    expect(await tracesOf(server, email, birthDate, 'Larkspur')).toEqual([]);
    expect(await storedOn(phone)).not.toMatch(new RegExp(`${email}|${birthDate}|Larkspur`));
    await button(phone, 'Back to the start').click();
    await expect(button(phone, /^Continue with/)).toHaveText([/e-mail/]);
});

for (const timezoneId of ['Europe/Berlin', 'Pacific/Honolulu']) {
    test(`signing up in ${timezoneId} keeps the birth date as picked`, async ({server, openPhone}) => {
        server.clock.set('2030-06-01T12:00:00Z');
        const place = await addPlace(server);
        // Identity tokens bear the real time, so a phone that is ahead of it would find them expired.
        const phone = await openPhone(null, {timezoneId, now: '2025-01-07T17:00:00Z'});
        await continueWithEmail(phone, server, newAddress());
        await phone.getByLabel('Your name').fill('Noor Haddad');
        await createAccount(phone, '2012-01-07');
        await button(phone, 'Continue').click();

        const consent = phone.getByRole('switch', {name: 'Remember my home area'});
        await expect(consent).not.toBeChecked();
        await consent.click();
        await expect(button(phone, `Home area, ${TOWN.name}`)).toBeVisible();
        await button(phone, 'Start exploring').click();

        await expect(phone.getByRole('region', {name: 'Results'}).getByText(place.name)).toBeVisible();
        await expect
            .poll(() => server.db('users'))
            .toMatchObject([{displayName: 'Noor Haddad', birthDate: '2012-01-07', homeAreaName: TOWN.name}]);
    });
}

test.describe('with Apple and Google on offer', () => {
    test.use({pretendProviders: true});

    test('refusing is quiet, Apple’s name is filled in, and Google finds the same account', async ({
        server,
        openPhone,
    }) => {
        const phone = await openPhone(null);
        await answerProvider(phone, 'Apple', 'Don’t allow');
        await expect(button(phone, 'Continue with Apple')).not.toHaveAttribute('aria-busy', 'true');
        await expect(phone.getByRole('status')).toHaveCount(0);

        await answerProvider(phone, 'Apple', 'Allow');
        await expect(phone.getByLabel('Your name')).toHaveValue('Robin Okafor');
        await createAccount(phone, '1995-04-02');
        await button(phone, 'Continue').click();
        await button(phone, 'Start exploring').click();
        await signOut(phone);

        await answerProvider(phone, 'Google', 'Allow');
        await phone.openTab('You');
        await expect(phone.screen.getByText('Robin Okafor')).toBeVisible();
        expect(await server.db('users')).toMatchObject([{homeAreaConsent: false, homeAreaName: null}]);
    });
});

test('signing out offline clears the phone at once, and ends the session later', async ({server, openPhone}) => {
    const ana = await addPerson(server, 'Ana Quintero');
    await ana.call('endSession');
    const place = await addPlace(server);
    const phone = await openPhone(ana);
    await expect.poll(() => storedOn(phone)).toContain(place.name);
    const {refreshToken} = JSON.parse((await phone.device()).keychain).value.signedIn.credentials;

    await phone.setDevice({online: false});
    await signOut(phone);
    expect(await storedOn(phone)).not.toMatch(new RegExp(`${ana.id}|${ana.email}|Quintero|${place.name}`));

    await phone.setDevice({online: true});
    await expect.poll(async () => (await phone.device()).keychain).toBeNull();
    expect(await server.nobody.refusal('refreshSession', {refreshToken})).toMatchObject({status: 401});
});

test('a person exports their data, then deletes the account on every phone', async ({server, openPhone}) => {
    const ana = await addPerson(server, 'Ana Quintero');
    const otherPhone = await openPhone(ana);
    const phone = await openPhone(ana);
    await openSettings(phone);

    await button(phone, /^Export my data/).click();
    await expect.poll(async () => (await phone.device()).handoffs).toHaveLength(1);
    const [{url}] = (await phone.device()).handoffs;
    const zip = await phone.evaluate(async address => (await fetch(address)).text(), url);
    expect(zip).toMatch(/^PK.*\.json/s);

    await button(phone, 'Delete account').click();
    await button(phone, 'Delete my account').click();
    await button(phone, 'Delete for good').click();
    await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
    await expect(otherPhone.getByText(/You’ve been signed out/)).toBeVisible();

    await server.advance({days: 30});
    expect(await tracesOf(server, ana.id, ana.email, 'Quintero')).toEqual([]);
});

test('Welcome gives the inviter’s first name, and the invite outlasts restarts and a double tap', async ({
    server,
    openPhone,
}) => {
    const mara = await addPerson(server, 'Mara Okafor');
    const phone = await openPhone(null);
    await phone.openLink((await mara.call('getMyInvite')).url);
    await expect(phone.getByText('Mara invited you', {exact: true})).toBeVisible();
    await phone.restart();
    await continueWithEmail(phone, server, newAddress());
    await phone.getByLabel('Your name').fill('Noor Haddad');
    await createAccount(phone, '1999-05-20');
    await expect(phone.getByText('Find places near you')).toBeVisible();
    await phone.restart();
    await button(phone, 'Continue').click();
    await button(phone, 'Start exploring').click();
    await button(phone, 'Send friend request').waitFor();
    // The second half falls on the People tab.
    await phone.getByRole('tab', {name: 'People'}).hover();
    await phone.mouse.down({clickCount: 2});
    await phone.mouse.up({clickCount: 2});
    await settle(phone);
    await expect(button(phone, 'Send friend request')).toBeVisible();
});
