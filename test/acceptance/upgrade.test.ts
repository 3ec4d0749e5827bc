import {bodiesFor} from '../../server/test/chat';
import {startUpgradedServer} from '../../server/test/upgrade/upgradedServer';
import {test as base, expect, servingPhones, type Phone} from '../support/browser';
import {readPhoneStorage} from '../support/phoneStorage';
import {readRecording} from '../upgrade/recording';

const test = base.extend({
    async server({}, provide) {
        const server = await startUpgradedServer('1.0.0', servingPhones());
        await provide(server);
        await server.stop();
    },
});

const button = (phone: Phone, name: string | RegExp) => phone.screen.getByRole('button', {name, exact: true});
const composer = (phone: Phone) => phone.screen.getByRole('textbox', {name: 'Message'});

test('a later build keeps the session and all that was unsent, and delivers each thing once', async ({
    server,
    openPhone,
}) => {
    const {places, plans, threads} = server.keys;
    const {ana, ben} = server.people;
    // Long enough for the phone's access token to lapse.
    await server.advance({minutes: 20});
    await Promise.all([ana.renew(), ben.renew()]);
    const storage = readRecording('1.0.0', 'phone.json', server.url);
    const phone = await openPhone(null, {storage, device: {online: false}});
    const {screen} = phone;

    await test.step('offline, it is signed in, with its setting and its queued photo', async () => {
        await phone.openTab('You');
        await expect(screen.getByText('Ana Silva')).toBeVisible();
        await phone.jumpTo({route: 'Settings/List'});
        await expect(screen.getByRole('switch', {name: /location/i}).first()).not.toBeChecked();
        await phone.jumpTo({route: 'You/Photos'});
        await expect(screen.getByText('Yard Pizza')).toBeVisible();
    });

    await test.step('online, the queues empty, and a message whose ack was lost isn’t doubled', async () => {
        const photosOfYard = async () => (await ana.call('listPlacePhotos', {id: places.yard})).items;
        await phone.setDevice({online: true});
        await expect.poll(() => bodiesFor(ben, threads.anaAndBen)).toContain('In the tunnel');
        await expect.poll(async () => (await readPhoneStorage(phone)).files).toEqual({});
        await phone.restart();

        expect(await photosOfYard()).toMatchObject([{state: 'pending', width: 64, height: 48}]);
        expect((await bodiesFor(ben, threads.anaAndBen)).slice(3)).toEqual(['Leaving now', 'In the tunnel']);
    });

    await test.step('the screens show the threads, the draft, the plan and the saved places', async () => {
        await phone.openTab('People');
        await expect(button(phone, /^Cleo Marsh, 2 unread, See you tonight/)).toBeVisible();
        await button(phone, /^Ben Okafor, You: In the tunnel/).click();
        await expect(composer(phone)).toHaveValue('Shall I book a');
        await expect(button(phone, /^Casa Colibrí/)).toBeVisible();
        await expect(screen.getByText('Leaving now')).toHaveCount(1);
        await phone.back();

        await button(phone, /^Friday dinner/).click();
        await expect(button(phone, /^Casa Colibrí.*Leading$/)).toBeVisible();
        const myVote = screen.getByRole('radiogroup', {name: 'Your vote for Night Owl Noodles'});
        await expect(myVote.getByRole('radio', {name: 'Yes'})).toBeChecked();

        await phone.jumpTo({route: 'You/Saved'});
        await expect(button(phone, /^(Forno Nove|Casa Colibrí|Night Owl Noodles),/)).toHaveCount(3);
    });

    await test.step('an old calendar entry still follows its plan', async () => {
        const [jazz, supper] = storage.calendar;
        await phone.jumpTo({route: 'Plans/Show', params: {planId: plans.decided}});
        await expect(button(phone, /^In your calendar/)).toBeVisible();
        await ben.call('pickPlanWinner', {id: plans.decided, restaurantId: places.casa});

        await expect
            .poll(async () => (await phone.device()).calendar)
            .toMatchObject([
                {...jazz, notes: expect.stringContaining(jazz.notes), alertMinutes: 60},
                {id: supper.id, title: 'Saturday supper at Casa Colibrí'},
            ]);
    });
});
