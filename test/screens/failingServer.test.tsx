import {Refusal} from '@sevenish/contract';
import {act, screen} from '@testing-library/react-native';
import {invalidate} from '../../src/services/api/keys';
import {fill, pass, press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {RawReply} from '../fakeRoutes/fakeServer';
import {anItem, happeningRoutes} from '../fakeRoutes/happening';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

const OWL = aPlace({name: 'Night Owl'});
const ROUTES = {...areaRoutes, ...placeRoutes([OWL]), ...happeningRoutes([anItem({kind: 'news', title: 'Two pies'})])};
const SIGNS = ['Night Owl', 'Two pies', 'Couldn’t update', 'Offline', 'This didn’t load', 'No connection'];

const refusal = (code, status) => new RawReply({status, text: JSON.stringify({code, message: 'Not now.'})});
const FAILURES = [
    ['a proxy’s 504', new RawReply({status: 504, text: '<h1>Gateway Time-out</h1>'})],
    ['a 500', refusal('INTERNAL', 500)],
    ['a 503', refusal('UNAVAILABLE', 503)],
    ['a 429', refusal('RATE_LIMITED', 429)],
];
const slowly = failure => () => new Promise((_, reject) => setTimeout(() => reject(failure), 300));

/** Every different look that the screen has in that time. */
async function looksDuring(seconds) {
    const looks = new Set();
    for (let step = 0; step < seconds * 5; step++) {
        await pass(200);
        looks.add(SIGNS.filter(sign => screen.queryAllByText(sign).length > 0).join(', '));
    }
    return [...looks];
}

test.each(FAILURES)('%s at launch leaves the saved results under one message, until it passes', async (_, failure) => {
    const first = await startApp({opensFirstTab: true, routes: ROUTES});
    const {server} = first;
    await pass(5000);
    server.routes.searchRestaurants = slowly(failure);
    server.calls.length = 0;
    await first.restart();
    await pass(100);
    await pass(500);

    expect(await looksDuring(10)).toEqual(['Night Owl, Couldn’t update']);
    expect(server.inputsOf('searchRestaurants')).toHaveLength(3);
    Object.assign(server.routes, ROUTES);
    await screen.findByText('1 place nearby');
    expect(await looksDuring(1)).toEqual(['Night Owl']);
});

test.each(FAILURES)('%s with nothing saved is one steady page, which then loads by itself', async (_, failure) => {
    const app = await startApp({routes: {...ROUTES, listHappening: slowly(failure)}});
    await app.push('Happening/Feed');
    await screen.findByRole('button', {name: 'Try again'});

    expect(await looksDuring(10)).toEqual(['This didn’t load']);
    expect(app.server.inputsOf('listHappening')).toHaveLength(3);
    Object.assign(app.server.routes, ROUTES);
    await screen.findByText('Two pies');
});

test('a place that closes leaves the last results under Open now, and stays in them with no filter', async () => {
    jest.setSystemTime(new Date('2027-01-16T02:58:30Z'));
    const closing = [
        {at: '2027-01-16T03:00:00.000Z', day: 'Fri', time: '10 PM'},
        {at: '2027-01-16T22:00:00.000Z', day: 'Sat', time: '5 PM'},
    ];
    const places = [
        aPlace({name: 'Night Owl', openState: {isOpen: true, changes: []}}),
        aPlace({name: 'Early Bird', openState: {isOpen: true, changes: closing}}),
    ];
    const listed = () => places.map(({name}) => name).filter(name => screen.queryAllByText(name).length > 0);
    const app = await startApp({opensFirstTab: true, routes: {...ROUTES, ...placeRoutes(places)}});
    await press('Open now', 'checkbox');
    await screen.findByText('2 places open now');
    app.server.routes.searchRestaurants = slowly(refusal('INTERNAL', 500));
    await fill('Search restaurants', 'pizza');
    await screen.findByText('Your last results');

    await pass(90_000);
    expect(listed()).toEqual(['Night Owl']);

    await app.restart();
    await screen.findByText('Your last results');
    expect(listed()).toEqual(['Night Owl', 'Early Bird']);
});

test('a failed reload is owned up to on its screen alone', async () => {
    const app = await startApp({routes: ROUTES});
    await app.push('Happening/Feed');
    await screen.findByText('Two pies');
    app.server.routes.listHappening = () => Promise.reject(new Refusal('INTERNAL', 'Not now.'));
    await act(async () => {
        void invalidate(app.services.queries, 'listHappening');
    });

    expect(await looksDuring(3)).toEqual(['Two pies, Couldn’t update']);
    await app.push('Places/Show', {placeId: OWL.id});
    await screen.findAllByText('Night Owl');
    expect(screen.queryByText('Couldn’t update')).toBeNull();
});

test('nothing is asked of a route before its Retry-After, whatever is pressed, and other routes carry on', async () => {
    const tooMany = new RawReply({...refusal('RATE_LIMITED', 429).reply, retryAfter: '20'});
    const app = await startApp({routes: {...ROUTES, listHappening: () => Promise.reject(tooMany)}});
    await app.push('Happening/Feed');
    await press('Try again');
    Object.assign(app.server.routes, ROUTES);
    await app.push('Places/Show', {placeId: OWL.id});
    await screen.findAllByText('Night Owl');
    await app.back();
    await pass(15_000);

    expect(app.server.inputsOf('listHappening')).toHaveLength(1);
    await pass(40_000);
    expect(screen.getByText('Two pies')).toBeOnTheScreen();
});

test('nothing is tried again in the background, after leaving the screen, or when the answer is final', async () => {
    const app = await startApp({routes: {...ROUTES, listHappening: () => Promise.reject(refusal('INTERNAL', 500))}});
    async function askedInAMinute(name) {
        await pass(100);
        app.server.calls.length = 0;
        await pass(60_000);
        return app.server.inputsOf(name).length;
    }
    await app.push('Happening/Feed');
    await screen.findByText('Not now.');
    await act(async () => app.platform.foreground.set(false));
    expect(await askedInAMinute('listHappening')).toBe(0);
    await act(async () => app.platform.foreground.set(true));
    expect(await askedInAMinute('listHappening')).toBeGreaterThan(0);
    await app.back();
    expect(await askedInAMinute('listHappening')).toBe(0);

    await app.push('Places/Show', {placeId: aPlace().id});
    await screen.findByText('Not available');
    expect(await askedInAMinute('getRestaurant')).toBe(0);
});
