import {boxAround, MAX_SEARCH_WORDS, PLAN_LIMITS} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {POSITION} from '../app/platform';
import {fill, press, startApp} from '../app/startApp';
import {storedText} from '../app/storedText';
import {areaRoutes} from '../fakeRoutes/areas';
import {onePage} from '../fakeRoutes/fakeServer';
import {fakeLists} from '../fakeRoutes/lists';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const north = meters => ({lat: POSITION.lat + meters / 111_195});
const OPEN = {openState: {isOpen: true, changes: []}};

const PLACES = [
    aPlace({name: 'Greenhouse', ...north(100), ...OPEN, amenities: ['vegan', 'outdoor_seating']}),
    aPlace({name: 'Cedar House', ...north(300), amenities: ['vegan'], ratingAvg: 5, ratingCount: 1}),
    aPlace({name: 'Night Owl', ...north(500), cuisines: ['ramen'], ratingAvg: 4.7, ratingCount: 40}),
    aPlace({name: 'Lone Star', lat: 30.3, lng: -97.75, cuisines: ['ramen']}),
];

async function openExplore(places = PLACES) {
    const app = await startApp({opensFirstTab: true, routes: {...areaRoutes, ...placeRoutes(places)}});
    await screen.findByText(/places nearby/);
    return app;
}

const field = () => screen.getByLabelText('Search restaurants');
const type = words => fill('Search restaurants', words);
const names = () =>
    screen
        .queryAllByRole('button', {name: /, (Open|Closed|Hours unknown)/})
        .map(row => row.props.accessibilityLabel.split(', ')[0]);
const lists = (...expected) => waitFor(() => expect(names()).toEqual(expected));

describe('words that name a filter', () => {
    test('become chips in one request, and removing a chip cuts its words', async () => {
        const app = await openExplore();
        await type('vegan with a patio');
        await lists('Greenhouse');
        expect(app.server.inputsOf('searchRestaurants').map(({q}) => q)).toEqual([undefined, 'vegan with a patio']);

        await press(/^Remove Outdoor seat/);
        await lists('Greenhouse', 'Cedar House');
        expect(field()).toHaveDisplayValue('vegan');
    });

    test('are ticked in Refine, and unticking one there cuts its words', async () => {
        await openExplore();
        await type('house, vegan, open now');
        await screen.findByText('1 match open now');
        await press('Refine');
        expect(await screen.findByRole('checkbox', {name: 'Vegan options'})).toBeChecked();
        expect(screen.getByRole('radio', {name: 'Open now'})).toBeChecked();
        await press('Any time', 'radio');
        await press('Show places');

        await lists('Greenhouse', 'Cedar House');
        expect(field()).toHaveDisplayValue('house, vegan');
    });
});

test('a search in a named locality moves the map there, until the person searches elsewhere', async () => {
    await openExplore();
    await type('ramen in austin');
    await screen.findByText('1 match in Austin');
    await screen.findByRole('button', {name: 'Pin: Lone Star'});
    expect(screen.getByRole('button', {name: 'Remove Austin'})).toBeOnTheScreen();

    fireEvent(screen.getByTestId('map'), 'settle', boxAround(POSITION, 0.02, 0.02));
    await press('Search this area');
    await lists('Night Owl');
    expect(field()).toHaveDisplayValue('ramen');
});

test('Best rated puts forty ratings of 4.7 before one of five, chosen or typed', async () => {
    await openExplore();
    await press('Sort by: Nearest');
    await press('Best rated');
    await lists('Night Owl', 'Cedar House', 'Greenhouse');

    await type('best house');
    await lists('Cedar House', 'Greenhouse');
    await press('Sort by: Best rated');
    await press('Nearest');
    await lists('Greenhouse', 'Cedar House');
    expect(field()).toHaveDisplayValue('house');
});

test('Best rated says so when nothing has a rating', async () => {
    await openExplore(PLACES.map(place => ({...place, ratingAvg: 0, ratingCount: 0})));
    await type('best');
    expect(await screen.findByText(/None of these has a rating yet/)).toBeOnTheScreen();
});

describe('a thin or empty result', () => {
    test('offers the places that the filters hide once, and adding a place last', async () => {
        await openExplore();
        await press('Open now', 'checkbox');
        await lists('Greenhouse');
        const offers = screen.getAllByRole('button', {name: /unknown hours|filters|wider|missing/});
        expect(offers.map(({props}) => props.accessibilityLabel)).toEqual([
            'Show 2 places with unknown hours',
            'Search a wider area',
            'Add a missing place',
        ]);

        await press('Show 2 places with unknown hours');
        await screen.findByText('3 places nearby');
        await press('Remove Or unknown hours');
        await screen.findByText('1 place open now');
    });

    test('says that no happy hour is on, and offers the time when some are', async () => {
        const app = await openExplore();
        const later = {openAtLocal: '2099-01-16T17:00', count: 12};
        const nothing = {...onePage([]), approximate: false, cut: false, leftOut: {count: 40, unknown: [], later}};
        app.server.routes.searchRestaurants = () => nothing;
        await type('happy hour now');
        await screen.findByText('We know of no happy hour here right now.');
        expect(screen.getByText('No matches nearby')).toBeOnTheScreen();

        await press('Show 12 with happy hour Fri 5 PM');
        const asked = () => app.server.inputsOf('searchRestaurants').at(-1);
        await waitFor(() => expect(asked()).toMatchObject({happyHour: true, openAtLocal: later.openAtLocal}));
        expect(field()).toHaveDisplayValue('');
    });

    test('says that nobody has a price, and clearing the filters cuts the typed one', async () => {
        await openExplore();
        await type('cheap');
        await screen.findByText('No place here has a price yet.');
        await type('cheap ramen');
        await screen.findByText('Show 1 place with unknown prices');
        await press('No places match — clear filters');
        await lists('Night Owl');
        expect(field()).toHaveDisplayValue('ramen');
    });
});

test.each([
    ['x '.repeat(MAX_SEARCH_WORDS + 1), /at most \d+ words/],
    ['x'.repeat(5000), /at most \d+ characters/],
])('a search past a limit is refused on the phone (%#)', async (words, message) => {
    const app = await openExplore();
    await type(words);
    await screen.findByText(message);
    expect([names(), app.server.inputsOf('searchRestaurants').length]).toEqual([[], 1]);
});

test('a search that was sent is offered again after a restart, until it is cleared or the person signs out', async () => {
    const send = words => type(words).then(() => act(async () => fireEvent(field(), 'submitEditing')));
    let app = await openExplore();
    await type('gree');
    await lists('Greenhouse');
    await send('cedar hou');

    app = await app.restart();
    await screen.findByText('3 places nearby');
    fireEvent(field(), 'focus');
    expect(screen.queryByText('gree')).toBeNull();
    await press('cedar hou');
    await lists('Cedar House');

    fireEvent(field(), 'focus');
    await press('Clear search');
    await press('Clear recent searches');
    expect(screen.queryByText('Recent searches')).toBeNull();
    await waitFor(async () => expect(await storedText()).not.toContain('cedar hou'));

    await send('zzyzx');
    expect(await storedText()).toContain('zzyzx');
    await act(() => app.services.session.signOut());
    expect(await storedText()).not.toContain('zzyzx');
});

test('Start a vote ticks places from several searches into a new plan, up to its limit', async () => {
    const stalls = range(PLAN_LIMITS.places).map(index => aPlace({name: `Stall ${index}`, ...north(index)}));
    const app = await openExplore([...stalls, ...PLACES]);
    const openModal = jest.spyOn(app.platform.navigator, 'openModal').mockResolvedValue();
    await press('Start a vote');
    await type('ramen');
    await lists('Night Owl');
    await press(/^Night Owl, /);
    await type('stall');
    for (const {name} of stalls) {
        await press(name, 'checkbox');
    }
    await screen.findByText(`A plan takes ${PLAN_LIMITS.places} places. Untick one first.`);
    await press(`Vote on these ${PLAN_LIMITS.places}`);

    const placeIds = [PLACES[2], ...stalls.slice(0, -1)].map(({id}) => id);
    expect(openModal).toHaveBeenCalledWith({route: 'Plans/New', params: {placeIds}}, 'Cancel');
    expect(screen.queryByRole('checkbox', {name: 'Stall 0'})).toBeNull();
});

describe('the place picker', () => {
    async function openPicker(prepare = async _app => {}) {
        const {routes} = fakeLists({saved: [PLACES[3], PLACES[2]].map(aCard)});
        const places = PLACES.map(place => ({...place, featured: place.name === 'Night Owl'}));
        const app = await startApp({routes: {...areaRoutes, ...placeRoutes(places), ...routes}});
        await prepare(app);
        await app.openModal('People/PickPlace', {conversationId: PLACES[0].id});
    }

    test('lists the nearest first, reads the same words, and has the saved places apart', async () => {
        await openPicker();
        await lists('Greenhouse', 'Cedar House', 'Night Owl');
        await type('vegan');
        await lists('Greenhouse', 'Cedar House');
        expect(screen.getByRole('button', {name: 'Remove Vegan options'})).toBeOnTheScreen();
        await press('Saved', 'radio');
        await lists('Night Owl', 'Lone Star');
    });

    test('offline, offers the saved places', async () => {
        await openPicker(async app => {
            app.services.offlineCopies.load();
            await waitFor(async () => expect(await storedText()).toContain('Lone Star'));
            await app.setOnline(false);
        });
        await lists('Night Owl', 'Lone Star');
    });
});
