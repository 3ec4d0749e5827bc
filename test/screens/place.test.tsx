import {openStateAt, placeToday, weekSpans} from '@sevenish/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {pass, press, startApp} from '../app/startApp';
import {fakeContributions} from '../fakeRoutes/contributions';
import {onePage} from '../fakeRoutes/fakeServer';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const PREMIUM = aPlace({
    address: '214 Alder St',
    amenities: ['wifi'],
    tier: 'premium',
    claimed: true,
    takesMessages: true,
    contactPhone: '+1 (718) 555-0100',
    website: 'http://nightowl.example/',
    socials: ['https://www.instagram.com/nightowl/', 'https://instagram.com.example.com/'],
    menuUrl: 'https://example.com/menu',
    cameraStreamUrl: 'https://example.com/room.m3u8',
});

function start(place, setup = {}) {
    const routes = {
        ...fakeContributions({place}).routes,
        ...placeRoutes([place]),
        listComingPosts: () => onePage([]),
    };
    return startApp({routes, ...setup});
}

async function open(place, route = 'Places/Show') {
    const app = await start(place);
    await app.push(route, {placeId: place.id});
    return app;
}

test('a place opens from its row’s data, before its own request ends', async () => {
    const app = await start(PREMIUM, {opensFirstTab: true});
    app.server.routes.getRestaurant = () => new Promise(() => {});

    await press(/^Night Owl Noodles, /);
    await press('Directions');

    const {name, lat, lng} = PREMIUM;
    expect(app.platform.links.openDirections).toHaveBeenCalledWith({name, lat, lng});
    expect(screen.getByText(/^214 Alder St/)).toBeOnTheScreen();
});

test('a Premium place leads to its menu, phone and links, each named for where it really goes', async () => {
    const app = await open(PREMIUM);
    for (const row of [
        'Menu',
        /^Call/,
        'Website, nightowl.example',
        'Instagram, instagram.com/nightowl',
        'Website, instagram.com.example.com',
    ]) {
        await press(row);
    }

    expect(app.platform.links.open.mock.calls.flat()).toEqual([
        PREMIUM.menuUrl,
        'tel:+17185550100',
        PREMIUM.website,
        ...PREMIUM.socials,
    ]);
    expect(screen.getByText('Message venue')).toBeOnTheScreen();
    expect(screen.getByText('Wi-Fi')).toBeOnTheScreen();
});

test('an imported place says what is unknown, invents nothing and carries its credit', async () => {
    await open(aPlace({fromOsm: true, fromOverture: true}));

    for (const words of [
        'Hours unknown',
        'No hours listed',
        'No street address listed',
        /OpenStreetMap/,
        /Overture Maps/,
    ]) {
        await screen.findByText(words);
    }
    expect(screen.queryByText(/\$|Good to know|Checked in|From the restaurant|Photos|Ratings/)).toBeNull();
    await press('Add opening hours');
    expect(await screen.findByText('Opening hours')).toBeVisible();
});

test('the top bar takes the name only once the header has scrolled away', async () => {
    await open(aPlace({name: 'Miatzil'}));
    const name = await screen.findByText('Miatzil');
    fireEvent(name, 'layout', {nativeEvent: {layout: {y: 0, height: 100}}});
    const namesAt = (y: number) => {
        fireEvent.scroll(name, {nativeEvent: {contentOffset: {y}}});
        return screen.getAllByText('Miatzil').length;
    };
    expect([20, 100, 0].map(namesAt)).toEqual([1, 2, 1]);
});

test('a place says what it has and lacks and when that was checked, and without contacts leads to Maps', async () => {
    const facts = {amenities: ['partly_step_free', 'vegan', 'vegan_only', 'vegetarian'], lacks: ['cards']};
    const place = aPlace({...facts, kind: 'cafe', checkedOn: '2026-11-01'});
    const app = await open(place);

    for (const words of ['All vegan', 'Partly step-free', 'No cards, cash only', /^Café/, 'Checked in November 2026']) {
        await screen.findByText(words);
    }
    expect(screen.queryByText(/options|reservations/)).toBeNull();
    await press(/^Look up in Maps/);
    expect(app.platform.links.lookUp).toHaveBeenCalledWith({name: place.name, lat: place.lat, lng: place.lng});
});

test('a place that waits for review offers only directions', async () => {
    await open(aPlace({status: 'pending'}));

    await screen.findByText('Pending review');
    expect(screen.getByRole('button', {name: 'Directions'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^(Save|Rate|Send|More)$/})).toBeNull();
});

test('a place that is gone says so, though its row is still at hand', async () => {
    const app = await start(PREMIUM, {opensFirstTab: true});
    app.server.routes.getRestaurant = placeRoutes([]).getRestaurant;

    await press(/^Night Owl Noodles, /);

    await screen.findByText('This place is no longer listed.');
    expect(screen.queryByRole('button', {name: /^(Directions|More)$/})).toBeNull();
});

test('the chip and today follow the place’s clock, and offline the chip claims no more than it knows', async () => {
    const now = new Date('2027-01-08T16:00-05:00');
    jest.setSystemTime(now);
    const timeZone = 'America/New_York';
    const hours = [
        {weekday: 5, opens: '12:00', closes: '14:30'},
        {weekday: 5, opens: '18:00', closes: '22:00'},
    ];
    const openState = openStateAt({timeZone, spans: weekSpans(hours)}, now);
    const app = await open(aPlace({hours, openState, today: placeToday(timeZone, now)}));
    await screen.findByText(/^Closed · opens at 6 PM/);
    await app.setOnline(false);

    jest.setSystemTime(new Date('2027-01-09T00:59Z'));
    await pass(60_000);
    expect(screen.getByText(/^Open until 10 PM/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, Friday, Noon – 2:30 PM, 6 – 10 PM')).toBeOnTheScreen();

    jest.setSystemTime(new Date('2027-01-08T23:59-05:00'));
    await pass(60_000);
    expect(screen.getByText('Check hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Today, Saturday, Closed')).toBeOnTheScreen();
});

describe('the live camera', () => {
    const video = () => screen.getByTestId('video');

    test('is unavailable after an error, and can be tried again', async () => {
        await open(PREMIUM);
        await press('Live camera');
        fireEvent(video(), 'error');
        expect(screen.getByText('Live view unavailable')).toBeOnTheScreen();

        await press('Try again');
        fireEvent(video(), 'progress');
        expect(screen.getByText('Live')).toBeOnTheScreen();
    });

    test('is unavailable after 15 seconds without a new picture, not counting time in the background', async () => {
        const {platform} = await open(PREMIUM, 'Places/Camera');
        await screen.findByTestId('video');
        await act(async () => platform.foreground.set(false));
        await pass(60_000);
        expect(video()).toHaveProp('paused', true);

        await act(async () => platform.foreground.set(true));
        await pass(14_000);
        fireEvent(video(), 'progress');
        await pass(14_000);
        expect(video()).toHaveProp('paused', false);
        await pass(1000);
        expect(screen.getByText('Live view unavailable')).toBeOnTheScreen();
    });
});
