import jsQR from 'jsqr';
import sharp from 'sharp';
import {walkSignIn} from '../../dev/signIn/walkSignIn';
import {addPerson} from '../../server/test/people';
import {addPlace, everyDay} from '../../server/test/places';
import {addPlan} from '../../server/test/plans';
import {axeOn} from '../support/axe';
import {expect, test, type Phone} from '../support/browser';

const SMALL_AND_DARK = {colorScheme: 'dark', viewport: {width: 320, height: 568}} as const;

/** As a camera that reads only dark on light would. */
async function scan(phone: Phone) {
    await expect(phone.screen.getByRole('img', {name: 'QR code'})).toBeVisible();
    await phone.waitForContent();
    const {data, info} = await sharp(await phone.screenshot())
        .ensureAlpha()
        .raw()
        .toBuffer({resolveWithObject: true});
    return jsQR(new Uint8ClampedArray(data), info.width, info.height, {inversionAttempts: 'dontInvert'})!.data;
}

const tap = (phone: Phone, name: string) => phone.getByRole('button', {name}).click();
const lastHandoff = async (phone: Phone) => (await phone.device()).handoffs.at(-1);

test('a shared place opens in a browser, from a chat, and after a sign-in that outlasts a restart', async ({
    server,
    openPhone,
    page,
}) => {
    const {ana, ben} = await addPlan(server);
    const {id} = await addPlace(server, {name: 'Forno Nove', address: '9 Fir St', hours: everyDay('11:00', '22:00')});
    const url = `${server.url}/p/${id}`;
    const phone = await openPhone(null);
    await phone.openLink(url);
    await phone.restart();
    await expect(phone.screen.getByText('Someone sent you a place')).toBeVisible();
    await phone.signInWith(await walkSignIn(server, ana.email));
    await tap(phone, 'Share');
    expect(await lastHandoff(phone)).toEqual({kind: 'share', text: 'Forno Nove, 9 Fir St', url});

    const thread = await ana.call('startConversation', {userId: ben.id});
    await phone.jumpTo({route: 'People/Thread', params: {conversationId: thread.id}});
    await phone.screen.getByRole('textbox').fill(`Here? ${url}.`);
    await phone.screen.getByRole('button', {name: 'Send', exact: true}).click();
    await phone.screen.getByText(url, {exact: true}).click();
    await tap(phone, 'Open the place');
    await expect(phone.screen.getByRole('button', {name: 'Directions'})).toBeVisible();
    await phone.back();
    await expect(phone.screen.getByText(url, {exact: true})).toBeVisible();

    await page.setViewportSize(SMALL_AND_DARK.viewport);
    await page.addInitScript(() => Object.defineProperty(navigator, 'userAgent', {value: 'iPhone'}));
    await page.goto(url);
    await expect(page.getByText('Open until 10 PM')).toBeVisible();
    await expect(page.getByRole('link', {name: 'Directions'})).toHaveAttribute('href', /^https:\/\/maps\.apple\.com/);
    for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({colorScheme});
        expect((await (await axeOn(page)).analyze()).violations).toEqual([]);
    }
});

test('the invite and guest QR codes scan from the screen, and lead into the app or to the page', async ({
    server,
    openPhone,
    page,
}) => {
    const {id, ana} = await addPlan(server);
    const phone = await openPhone(ana, SMALL_AND_DARK);
    await phone.openTab('People');
    await tap(phone, 'Show your QR code');
    const inviteUrl = await scan(phone);
    await tap(phone, 'Close');
    await phone.jumpTo({route: 'Plans/Show', params: {planId: id}});
    await phone.screen.getByRole('button', {name: 'More', exact: true}).click();
    await phone.setDevice({online: false});
    await tap(phone, 'Show the guest QR code');
    await expect(phone.screen.getByText('No connection')).toBeVisible();
    await phone.setDevice({online: true});
    const guestUrl = await scan(phone);

    const other = await openPhone(null);
    await other.openLink(guestUrl);
    await other.screen.getByRole('link', {name: 'Answer as a guest instead'}).click();
    await page.goto((await lastHandoff(other))!.url!);
    await page.getByLabel('Your first name').fill('Sam');
    await page.getByRole('checkbox').check();
    await page.getByRole('button', {name: 'Join and vote'}).click();
    await expect(phone.screen.getByText('Sam joined', {exact: true})).toBeVisible();

    await other.openLink(inviteUrl);
    await expect(other.screen.getByText('Ana invited you')).toBeVisible();
    await other.signInWith(await walkSignIn(server, (await addPerson(server)).email));
    await expect(other.screen.getByText('Ana Silva')).toBeVisible();
    await other.openLink(guestUrl);
    await expect(other.screen.getByRole('button', {name: 'Ask to join'})).toBeVisible();
});
