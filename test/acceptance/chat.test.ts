import {range} from 'es-toolkit';
import {walkSignIn} from '../../dev/signIn/walkSignIn';
import {sendMessages} from '../../server/src/features/chat/sending/sendingService';
import {addPair, bodiesFor} from '../../server/test/chat';
import {addPerson} from '../../server/test/people';
import {addPlace, everyDay, metersNorth} from '../../server/test/places';
import {expect, test, type Phone} from '../support/browser';
import {withClockHeld} from '../support/heldClock';
import {settle} from '../support/settle';

const button = (phone: Phone, name: string | RegExp) => phone.getByRole('button', {name, exact: true});

async function say(phone: Phone, text: string) {
    await phone.getByRole('textbox', {name: 'Message'}).fill(text);
    await button(phone, 'Send').click();
}

async function openThread(phone: Phone, friendName: string) {
    await phone.openTab('People');
    await button(phone, `Message ${friendName}`).click();
    await phone.getByRole('textbox', {name: 'Message'}).waitFor();
    await settle(phone);
}

async function twoInAThread(server, openPhone) {
    const {ana, ben, id} = await addPair(server);
    const [anas, bens] = await Promise.all([openPhone(ana), openPhone(ben)]);
    await Promise.all([openThread(anas, 'Ben Okafor'), openThread(bens, 'Ana Silva')]);
    return {ana, ben, id, anas, bens};
}

test('check 6: a new friend’s message shows live in the open thread, and as a push in the background', async ({
    server,
    openPhone,
}) => {
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    await addPlace(server, {...metersNorth(100), hours: everyDay('00:00', '00:00')});
    const [anas, bens] = await Promise.all([openPhone(ana), openPhone(ben, {device: {position: metersNorth(900)}})]);

    await anas.openTab('People');
    await button(anas, 'Add a friend').click();
    await anas.getByLabel('Your friend’s e-mail').fill(ben.email);
    await withClockHeld(bens, async () => {
        await button(anas, 'Send request').click();
        await button(bens, /Sent you a friend request/).click();
    });
    await button(bens, 'Accept Ana Silva').click();
    await openThread(bens, 'Ana Silva');
    await openThread(anas, 'Ben Okafor');

    // The two seconds are counted on the phones' clocks: none for sending, and less than two for showing.
    await withClockHeld(bens, async () => {
        await withClockHeld(anas, async () => {
            await say(anas, 'Food tonight?');
            await expect.poll(() => bens.socketFrames.map(({body}) => body)).toContain('Food tonight?');
        });
        await bens.clock.runFor(1999);
        await expect(bens.screen.getByText('Food tonight?')).toBeVisible();
    });
    await expect(anas.screen.getByText('Read', {exact: true})).toBeVisible();

    await button(anas, 'Send a place').click();
    await button(anas, /^Night Owl Noodles/).click();
    await expect(button(anas, /^Night Owl Noodles, 330 ft/)).toBeVisible();
    await expect(button(bens, /^Night Owl Noodles, 0\.5 mi.*Open/)).toBeVisible();

    await bens.back();
    await bens.setDevice({foreground: false});
    await expect.poll(() => server.db('sockets').whereNull('ticketHash')).toHaveLength(1);
    await expect.poll(() => server.db('pushTokens')).toHaveLength(2);
    await say(anas, 'Sevenish?');
    const pushes = async () => (await bens.device()).pushes.filter(({body}) => body === 'Sent you a message');
    await expect.poll(pushes).toMatchObject([{title: 'Ana Silva'}]);
    await bens.tapPush((await pushes())[0]);
    await expect(bens.screen.getByText('Sevenish?')).toBeVisible();
});

test('check 7: a blocked friend’s message is not delivered, and they leave the friends list', async ({
    server,
    openPhone,
}) => {
    const {ana, id, anas, bens} = await twoInAThread(server, openPhone);
    await say(bens, 'Before');
    await expect(anas.screen.getByText('Before')).toBeVisible();

    await button(anas, 'Options').click();
    await button(anas, 'Block').click();
    await anas.getByText('Block Ben Okafor?').waitFor();
    await button(anas, 'Block').click();
    await expect(anas.screen.getByText('You blocked Ben Okafor')).toBeVisible();

    await say(bens, 'Are you there?');
    await expect(bens.getByLabel('You: Are you there?, Sent')).toBeVisible();
    expect(await bodiesFor(ana, id)).toEqual(['Before']);
    await expect(anas.getByText('Are you there?')).toHaveCount(0);
    await anas.back();
    await expect(anas.screen.getByText('Dinner’s better with company')).toBeVisible();
    await expect(button(anas, /Ben Okafor/)).toHaveCount(0);
});

test('check 12: a message written offline is queued, outlives a restart and is delivered once', async ({
    server,
    openPhone,
}) => {
    const {ben, id, anas, bens} = await twoInAThread(server, openPhone);

    await anas.setDevice({online: false});
    await say(anas, 'On my way');
    await expect(anas.screen.getByText('Waiting to send')).toBeVisible();
    await anas.restart();
    await anas.openTab('People');
    expect(await bodiesFor(ben, id)).toEqual([]);

    await anas.setDevice({online: true});
    await expect(button(anas, /^Ben Okafor, You: On my way/)).toBeVisible();
    await expect(bens.screen.getByText('On my way')).toHaveCount(1);
    expect(await bodiesFor(ben, id)).toEqual(['On my way']);
});

test('a long thread opens at its end, pages back to its start, and holds its place as messages come', async ({
    server,
    openPhone,
}) => {
    const {ana, ben, id} = await addPair(server);
    const benWrites = (bodies: string[]) =>
        sendMessages(
            server.context,
            bodies.map(body => ({conversationId: id, senderId: ben.id, clientId: body, body})),
        );
    await benWrites(range(1, 901).map(number => `Number ${number}`));
    const phone = await openPhone(ana);
    const message = (body: string) => phone.screen.getByText(body, {exact: true});
    await openThread(phone, 'Ben Okafor');
    await expect(message('Number 900')).toBeInViewport();
    const readSeq = async () => (await ben.call('getConversation', {id})).partyReadSeq;
    await expect.poll(readSeq).toBe(900);

    await phone.mouse.move(200, 400);
    async function scrollUp() {
        await phone.mouse.wheel(0, -6000);
        await settle(phone);
        return message('Number 1').evaluateAll(([first]) => first?.getBoundingClientRect().top > 0);
    }
    await expect.poll(scrollUp, {intervals: [0], timeout: 0}).toBe(true);
    await expect(message('Number 1')).toBeInViewport();
    expect(await phone.screen.getByText(/^Number/).count()).toBeLessThan(100);

    await benWrites(['Newest']);
    await button(phone, '1 new message').waitFor();
    await settle(phone);
    await expect(message('Number 1')).toBeInViewport();
    expect(await readSeq()).toBe(900);
    await button(phone, '1 new message').click();
    await expect(message('Newest')).toBeInViewport();
    await expect.poll(readSeq).toBe(901);
    await expect(button(phone, '1 new message')).toHaveCount(0);

    await scrollUp();
    await say(phone, 'Caught up');
    await expect(message('Caught up')).toBeInViewport();
});

test('a double tap on Accept opens nothing that takes its place', async ({server, openPhone}) => {
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    await ana.call('sendFriendRequest', {email: ben.email});
    const phone = await openPhone(ben);
    await phone.openTab('People');
    await button(phone, 'Accept Ana Silva').hover();
    async function tap(clickCount: number) {
        await phone.mouse.down({clickCount});
        await phone.mouse.up({clickCount});
    }

    await withClockHeld(phone, async () => {
        await tap(1);
        const isAccepted = () => phone.clock.runFor(5).then(() => button(phone, 'Message Ana Silva').count());
        await expect.poll(isAccepted).toBe(1);
        await tap(2);
    });
    await settle(phone);
    await expect(phone.getByText('Say hello')).toHaveCount(0);
    await tap(1);
    await expect(phone.screen.getByText('Say hello')).toBeVisible();
});

test('an invite link that is opened before signing in leads to a friendship', async ({server, openPhone, page}) => {
    const [ana, ben] = [await addPerson(server, 'Ana Silva'), await addPerson(server, 'Ben Okafor')];
    await page.goto((await ana.call('getMyInvite')).url);
    const link = await page.getByRole('link', {name: 'Open in Sevenish'}).getAttribute('href');

    const phone = await openPhone(null);
    await button(phone, 'Continue with e-mail').waitFor();
    await phone.openLink(link);
    await phone.signInWith(await walkSignIn(server, ben.email));
    await button(phone, 'Send friend request').click();
    await expect(phone.screen.getByText('has your request')).toBeVisible();

    await ana.call('acceptFriendRequest', {id: (await ana.call('listFriendRequests')).items[0].id});
    await button(phone, 'Send a message').click();
    await expect(phone.screen.getByText('Say hello')).toBeVisible();
    expect((await ana.call('getMyInvite')).uses).toBe(1);
});
