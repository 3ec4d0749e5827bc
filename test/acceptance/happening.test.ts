import {boxAround} from '@sevenish/contract';
import {addPost, addPremiumPlace, addSponsoredCard} from '../../server/test/happening';
import {addPerson} from '../../server/test/people';
import {addArea, TOWN} from '../../server/test/places';
import {expect, test} from '../support/browser';
import {withClockHeld} from '../support/heldClock';

const DOWNTOWN = {lat: 34.05, lng: -118.24};
const LOS_ANGELES = {name: 'Los Angeles', bbox: boxAround(DOWNTOWN, 0.5, 0.5)};

test('check 9: turning consent off empties the home area, and Happening hides Home', async ({server, openPhone}) => {
    await addArea(server, TOWN);
    await addArea(server, LOS_ANGELES);
    await addPost(server, await addPremiumPlace(server, DOWNTOWN), {kind: 'news', title: 'News from home'});
    const alex = await addPerson(server);
    const phone = await openPhone(alex);
    const {screen} = phone;
    const consent = screen.getByRole('switch', {name: 'Remember my home area'});
    const home = screen.getByRole('radio', {name: 'Home area'});
    const stored = () => server.db('users').where({id: alex.id}).first('homeAreaName', 'homeAreaBbox');

    await phone.openTab('You');
    await screen.getByRole('button', {name: 'Settings'}).click();
    await consent.click();
    await screen.getByRole('button', {name: /^Home area/}).click();
    await screen.getByRole('radio', {name: 'Los Angeles'}).click();
    await expect.poll(stored).toEqual({homeAreaName: 'Los Angeles', homeAreaBbox: LOS_ANGELES.bbox});
    await phone.openTab('Happening');
    await home.click();
    await expect(screen.getByText('News from home')).toBeVisible();

    await phone.openTab('You');
    await consent.click();
    await expect.poll(stored).toEqual({homeAreaName: null, homeAreaBbox: null});
    await phone.openTab('Happening');
    await expect(screen.getByRole('heading', {name: 'Happening in Testville'})).toBeVisible();
    await expect(home).toBeHidden();
});

test('check 10: an event reaches the calendar once, at the venue’s time, from any zone', async ({
    server,
    openPhone,
}) => {
    server.clock.set('2027-01-16T00:30:00Z');
    await addArea(server, LOS_ANGELES);
    const premiumPlace = await addPremiumPlace(server, {...DOWNTOWN, name: 'Forno Nove', address: '9 Alder St'});
    await addPost(server, premiumPlace, {
        kind: 'event',
        title: 'Jazz trio',
        date: '2027-01-15',
        startTime: '19:00',
        endTime: '22:00',
    });
    await addPost(server, premiumPlace, {title: 'Two pies', date: '2027-01-15'});
    const phone = await openPhone(await addPerson(server), {
        timezoneId: 'Pacific/Honolulu',
        device: {position: DOWNTOWN},
    });
    const {screen} = phone;

    await phone.openTab('Happening');
    await expect(screen.getByRole('heading', {name: /January/})).toHaveText(['Today · Friday, January 15']);
    await expect(screen.getByRole('button', {name: /Special Two pies/})).toBeVisible();
    await expect(screen.getByText('7 – 10 PM')).toBeVisible();
    await screen.getByRole('button', {name: 'Add to calendar'}).click();
    const added = screen.getByRole('button', {name: 'In your calendar'});
    await expect(added).toBeVisible();
    await withClockHeld(phone, async () => {
        await added.click();
        await expect(screen.getByText('This is already in your calendar.')).toBeVisible();
    });

    expect((await phone.device()).calendar).toMatchObject([
        {
            title: 'Jazz trio at Forno Nove',
            startsAt: '2027-01-16T03:00:00.000Z',
            endsAt: '2027-01-16T06:00:00.000Z',
            location: 'Forno Nove, 9 Alder St',
        },
    ]);
});

test('check 11: a sponsored card shows in its own area alone, and is reported as an ad', async ({
    server,
    openPhone,
}) => {
    await addArea(server, TOWN);
    await addArea(server, LOS_ANGELES);
    const card = await addSponsoredCard(server, await addPremiumPlace(server, DOWNTOWN));
    const phone = await openPhone(await addPerson(server));
    const {screen} = phone;

    await phone.openTab('Happening');
    await expect(screen.getByText('Nothing on yet')).toBeVisible();
    await expect(screen.getByText(card.headline)).toBeHidden();

    await screen.getByRole('radio', {name: 'Elsewhere'}).click();
    await screen.getByRole('radio', {name: 'Los Angeles'}).click();
    await expect(screen.getByRole('button', {name: `Sponsored ${card.headline}`})).toBeVisible();
    await screen.getByRole('button', {name: `Options for ${card.headline}`}).click();
    await phone.getByRole('button', {name: 'Report ad'}).click();
    await screen.getByRole('radio', {name: 'Spam'}).click();
    await screen.getByRole('button', {name: 'Send report'}).click();
    await expect.poll(() => server.db('reportGroups')).toMatchObject([{targetType: 'ad', targetId: card.id}]);
});

test('the ticker moves, pauses under a finger, opens the place, and respects reduced motion', async ({
    server,
    openPhone,
}) => {
    await addPost(server, await addPremiumPlace(server, {name: 'Casa Colibrí'}), {
        title: 'Two tacos and a horchata for five dollars',
    });
    const alex = await addPerson(server);
    async function openTicker(reducedMotion) {
        const phone = await openPhone(alex, {reducedMotion});
        await phone.openTab('Happening');
        const special = phone.screen.getByRole('button', {name: /dollars at Casa Colibrí$/});
        const {y, height} = await special.boundingBox();
        await phone.mouse.move(200, y + height / 2);
        async function moves() {
            const {x} = await special.boundingBox();
            await phone.clock.runFor(700);
            return (await special.boundingBox()).x !== x;
        }
        return {phone, moves};
    }

    const {phone, moves} = await openTicker('no-preference');
    await withClockHeld(phone, async () => {
        await expect.poll(moves).toBe(true);
        await phone.mouse.down();
        await expect.poll(moves).toBe(false);
        await phone.mouse.up();
        await expect.poll(moves).toBe(true);
        await phone.mouse.down();
        await phone.mouse.up();
    });
    await expect(phone.screen.getByRole('heading', {name: 'Coming up'})).toBeVisible();

    const calm = await openTicker('reduce');
    expect(await calm.moves()).toBe(false);
});
