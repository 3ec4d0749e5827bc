import {boxAround, nearbySearchBox, Refusal, snapBoxOutward} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {LONGEST_WAIT_MS} from '../../src/services/cache/createOfflineCopies';
import {createTestDevice, POSITION} from '../app/platform';
import {fill, pass, pick, press, startApp} from '../app/startApp';
import {storedText} from '../app/storedText';
import {ME} from '../fakeRoutes/accounts';
import {areaRoutes, AREAS} from '../fakeRoutes/areas';
import {aPhoto, SAM} from '../fakeRoutes/contributions';
import {onePage, SERVER_URL} from '../fakeRoutes/fakeServer';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const [AUSTIN, BROOKLYN] = AREAS;
const north = meters => ({lat: POSITION.lat + meters / 111_195});
const never = () => new Promise(() => {});
const locatorGiving = result => ({locate: jest.fn(async () => result)});

const PLACES = [
    aPlace({
        name: 'Night Owl',
        ...north(98),
        openState: {isOpen: true, changes: []},
        ratingAvg: 4.6,
        ratingCount: 128,
        priceLevel: 2,
        cuisines: ['ramen'],
    }),
    aPlace({name: 'Forno Nove', ...north(400), fromOsm: true}),
    aPlace({name: 'Greenhouse', ...north(-700)}),
    aPlace({name: 'Casa Colibrí', ...north(1000), featured: true}),
    aPlace({name: 'Harbor Shack', ...north(20_000)}),
    aPlace({name: 'Lone Star', lat: 30.3, lng: -97.75}),
];

function openExplore({places = PLACES, routes = {}, ...setup} = {}) {
    return startApp({opensFirstTab: true, routes: {...areaRoutes, ...placeRoutes(places), ...routes}, ...setup});
}

const rows = () =>
    screen.queryAllByRole('button', {name: /, (Open|Closed|Hours unknown)/}).map(row => row.props.accessibilityLabel);
const searches = app => app.server.inputsOf('searchRestaurants');

describe('what is kept for offline use', () => {
    const KEPT = [
        'listLists',
        'getListedPlaces',
        'listConversations',
        'listFriendRequests',
        'listPlans',
        'listFriends',
    ];
    const loaded = app => KEPT.filter(name => app.server.inputsOf(name).length > 0);

    test('loads as soon as the first rows show, and no sooner', async () => {
        let answer;
        const {searchRestaurants} = placeRoutes(PLACES);
        const slowSearch = input => new Promise(resolve => (answer = () => resolve(searchRestaurants(input))));
        const app = await openExplore({routes: {searchRestaurants: slowSearch}});
        await pass(LONGEST_WAIT_MS / 3);
        expect(loaded(app)).toEqual([]);
        answer();
        await pass(LONGEST_WAIT_MS / 3);
        expect([rows().length, loaded(app)]).toEqual([4, KEPT]);
    });

    test('loads in the end when the phone finds no position', async () => {
        const app = await openExplore({platform: {locator: {locate: never}}});
        await pass(LONGEST_WAIT_MS);
        expect(loaded(app)).toEqual(KEPT);
    });
});

describe('searching', () => {
    test('one request lists the places by true distance, with a featured one two steps up', async () => {
        const app = await openExplore();
        await screen.findByText('4 places nearby');

        expect(rows()).toEqual([
            'Night Owl, 320 ft, rated 4.6 by 128, $$, Ramen, Open, 24 hours',
            'Casa Colibrí, 0.6 mi, Featured, Hours unknown',
            'Forno Nove, 0.2 mi, Hours unknown',
            'Greenhouse, 0.4 mi, Hours unknown',
        ]);
        expect(searches(app)).toEqual([{bbox: nearbySearchBox(POSITION), explain: true, limit: 200}]);
        expect(screen.getByRole('link', {name: /OpenStreetMap contributors/})).toBeOnTheScreen();
    });

    test('another page loads only while the last ends near the centre, and the footer tells of the rest', async () => {
        const crowd = (count, meters) => range(count).map(() => aPlace(north(meters)));
        const app = await openExplore({places: [...crowd(210, 20), ...crowd(200, 900)]});

        await screen.findByText('400+ places nearby');
        expect(searches(app)).toHaveLength(2);
        expect(screen.getByText(/Only the closest places are listed/)).toBeOnTheScreen();
    });

    test('a name with no match in view is found in the wider area, and the map goes there', async () => {
        await openExplore();
        await fill('Search restaurants', 'harbor');

        await screen.findByText('1 match in the wider area');
        await screen.findByRole('button', {name: 'Pin: Harbor Shack'});
        expect(screen.queryByText('Search this area')).toBeNull();
    });

    test('a similar name in view gives way to a true match farther off, and is otherwise called similar', async () => {
        const {searchRestaurants} = placeRoutes(PLACES);
        const similar = {items: [aCard({name: 'Arbor'})], nextCursor: null, approximate: true, cut: false};
        const forgiving = input => (searchRestaurants(input).items.length > 0 ? searchRestaurants(input) : similar);
        await openExplore({routes: {searchRestaurants: forgiving}});

        await fill('Search restaurants', 'harbor');
        await screen.findByText('Harbor Shack');
        await fill('Search restaurants', 'arbur');
        await screen.findByText('Nothing matches “arbur” exactly, so these results are approximate.');
        expect(screen.getByText('1 place nearby')).toBeOnTheScreen();
    });

    test('a place leaves the Open now list when it closes', async () => {
        jest.setSystemTime(new Date('2027-01-16T02:58:30Z'));
        const changes = [
            {at: '2027-01-16T03:00:00.000Z', day: 'Fri', time: '10 PM'},
            {at: '2027-01-16T22:00:00.000Z', day: 'Sat', time: '5 PM'},
        ];
        await openExplore({places: [PLACES[0], aPlace({...north(50), openState: {isOpen: true, changes}})]});
        await press('Open now', 'checkbox');
        await screen.findByText('2 places open now');

        await pass(90_000);

        expect(screen.getByText('1 place open now')).toBeOnTheScreen();
        expect(rows()).toEqual([expect.stringMatching(/^Night Owl/)]);
    });

    test('typing an area’s name offers to go there', async () => {
        const app = await openExplore();
        await fill('Search restaurants', 'aus');
        await press('Go to Austin');

        await screen.findByText('1 place in Austin');
        expect(screen.getByLabelText('Search restaurants')).toHaveDisplayValue('');
        expect(searches(app).at(-1)).toEqual({bbox: AUSTIN.bbox, explain: true, limit: 200});
    });

    test('the Refine sheet sends all its choices in one request, and none when it is closed', async () => {
        const app = await openExplore();
        await press('Price');
        await press('$', 'checkbox');
        await press('Close');
        await waitFor(() => expect(screen.queryByText('Show places')).toBeNull());

        await press('Refine');
        await press('Open at', 'radio');
        await pick('Time', '20:30');
        await press('4+ stars', 'radio');
        await press('All cuisines');
        for (const choice of ['$$$', '$$', 'Thai', 'Ramen', 'Wi-Fi']) {
            await press(choice, 'checkbox');
        }
        await press('Show places');

        await screen.findByRole('button', {name: 'Cuisine: Ramen +1'});
        expect(searches(app).slice(1)).toMatchObject([
            {
                openAtLocal: expect.stringMatching(/T20:30$/),
                minRating: 4,
                price: [2, 3],
                cuisine: ['ramen', 'thai'],
                amenities: ['wifi'],
            },
        ]);
    });

    test('with nothing to show, it offers to clear the filters, then to look wider', async () => {
        await openExplore({places: PLACES.slice(4)});
        await press('Open now', 'checkbox');
        await press('No places match — clear filters');
        await press('Search a wider area');

        await screen.findByText('1 place in the wider area');
        expect(screen.getByRole('checkbox', {name: 'Open now'})).not.toBeChecked();
    });

    test('a slow search shows a skeleton, and a refused one the server’s words and a retry', async () => {
        const app = await openExplore();
        await screen.findByText('4 places nearby');
        const {searchRestaurants} = app.server.routes;
        let refuse;
        app.server.routes.searchRestaurants = () => new Promise((_, reject) => (refuse = reject));

        await press('Open now', 'checkbox');
        await screen.findByRole('progressbar', {name: 'Loading'});
        expect(rows()).toEqual([]);
        refuse(new Refusal('INVALID_INPUT', 'That box is too large.'));
        await screen.findByText('That box is too large.');

        app.server.routes.searchRestaurants = searchRestaurants;
        await press('Try again');
        await screen.findByText('1 place open now');
    });
});

describe('Open at', () => {
    // Thursday at 8:20 PM in Brooklyn, and 7:20 PM in Austin. The tests' phone is on UTC, where it is Friday.
    beforeEach(() => jest.setSystemTime(new Date('2027-01-08T01:20:00Z')));

    async function chooseOpenAt(day, time) {
        await press('Refine');
        await press('Open at', 'radio');
        await press(day, 'radio');
        if (time) {
            await pick('Time', time);
        }
    }

    test.each([
        ['00:30', 'Tomorrow', '2027-01-08T00:30'],
        ['13:00', 'Tomorrow', '2027-01-08T13:00'],
        ['21:00', 'Today', '2027-01-07T21:00'],
        [undefined, 'Today', '2027-01-07T20:30'],
    ])('at 8:20 PM, Today and the time %s show %s and search %s', async (time, day, openAtLocal) => {
        const app = await openExplore();
        await chooseOpenAt('Today', time);
        expect(screen.getByRole('radio', {name: day})).toBeChecked();
        await press('Show places');
        await waitFor(() => expect(searches(app).at(-1)).toMatchObject({openAtLocal}));
    });

    const atHomeInAustin = {
        user: {homeAreaConsent: true, homeAreaName: AUSTIN.name, homeAreaBBox: AUSTIN.bbox},
        platform: {locator: {locate: async () => ({status: 'denied'})}},
    };

    test.each([
        ['that was gone to', {}, () => fill('Search restaurants', 'aus').then(() => press('Go to Austin'))],
        ['that the map was moved to', {}, () => fireEvent(screen.getByTestId('map'), 'settle', AUSTIN.bbox)],
        ['that is shown for want of a position', atHomeInAustin, () => {}],
    ])('a time has passed only by the clock of the area %s', async (_, setup, lookAtAustin) => {
        const app = await openExplore(setup);
        await screen.findByText(/^\d places? (nearby|in Austin)/);
        await lookAtAustin();
        await chooseOpenAt('Today', '19:45');
        await press('Show places');
        await pass(120_000);
        expect(searches(app).filter(({openNow, openAtLocal}) => openNow || openAtLocal)).toMatchObject([
            {openAtLocal: '2027-01-07T19:45'},
        ]);
    });

    test('becomes Open now once its time has passed', async () => {
        await openExplore();
        await chooseOpenAt('Today', '20:21');
        await press('Show places');
        await screen.findByText(/places open Thu 8:21 PM/);
        await pass(120_000);
        await screen.findByText('1 place open now');
        expect(screen.getByRole('checkbox', {name: 'Open now'})).toBeChecked();
    });

    test('lists no place that has closed since, where its clock is ahead of its area’s', async () => {
        const closes = {at: '2027-01-07T19:00:00.000Z', day: 'Thu', time: '10 PM'};
        const opens = {at: '2027-01-08T14:00:00.000Z', day: 'Fri', time: '5 PM'};
        const closed = {openState: {isOpen: false, changes: [opens]}, openStateThen: {isOpen: true, changes: [closes]}};
        const always = {...PLACES[0], openStateThen: PLACES[0].openState};
        await openExplore({places: [always, aPlace({name: 'Early Bird', ...closed})]});
        await chooseOpenAt('Today', '21:00');
        await press('Show places');

        await screen.findByText('1 place open Thu 9 PM');
        expect(rows()).toEqual([expect.stringMatching(/^Night Owl.*Open then/)]);
    });
});

test('a row leaves out the photo of someone whom the person has blocked', async () => {
    const {id, placeholder} = aPhoto();
    const photoBy = uploaderId => ({id, placeholder, uploaderId, thumbnailUrl: `/by/${uploaderId}`});
    const listBlocks = () => onePage([{kind: 'person', id: SAM.id, name: SAM.displayName, photoUrl: null}]);
    await openExplore({places: [aPlace({photos: [photoBy(SAM.id), photoBy(ME.id)]})], routes: {listBlocks}});

    const pictures = () => screen.root.findAllByType('Image').map(({props}) => props.source.uri);
    await waitFor(() => expect(pictures()).toEqual([`${SERVER_URL}/by/${ME.id}`]));
});

describe('the map and the panel', () => {
    test('a pan asks nothing until Search this area, which sends the view snapped outward', async () => {
        const app = await openExplore();
        await screen.findByText('4 places nearby');
        const view = boxAround(PLACES[4], 0.0123, 0.0171);

        fireEvent(screen.getByTestId('map'), 'settle', view);
        expect(searches(app)).toHaveLength(1);
        await press('Search this area');
        await screen.findByText('1 place in this area');
        expect(searches(app)[1].bbox).toEqual(snapBoxOutward(view));
        expect(screen.queryByText('Search this area')).toBeNull();

        await press('Search near me');
        await screen.findByText('4 places nearby');
    });

    test.each([
        ['in the same spot', {status: 'found', position: {...POSITION}}],
        ['a few blocks on', {status: 'found', position: {...POSITION, ...north(600)}}],
        ['with no fix', {status: 'unavailable'}],
    ])('a pan outlasts a return to the app %s', async (_, fix) => {
        const locator = locatorGiving({status: 'found', position: POSITION});
        const app = await openExplore({platform: {locator}});
        await screen.findByText('4 places nearby');
        const view = boxAround(PLACES[4], 0.0123, 0.0171);
        fireEvent(screen.getByTestId('map'), 'settle', view);

        await act(async () => app.platform.foreground.set(false));
        await pass(60_000);
        locator.locate.mockResolvedValue(fix);
        await act(async () => app.platform.foreground.set(true));
        await pass(1000);
        await pass(1000);

        await press('Search this area');
        await screen.findByText('1 place in this area');
        expect(searches(app).at(-1).bbox).toEqual(snapBoxOutward(view));
    });

    test('places at one spot share a pin that asks which to open', async () => {
        const stalls = [aPlace({name: 'Stall One'}), aPlace({name: 'Stall Two', cuisines: ['thai']})];
        const app = await openExplore({places: stalls});

        await press('Pin: 2 places');
        await press('Stall Two, Thai');
        await waitFor(() => expect(app.shown()).toEqual({route: 'Places/Show', params: {placeId: stalls[1].id}}));
    });

    test('moving the panel, panning and typing render no row again', async () => {
        const rowRenders = jest.spyOn(require('../../src/entities/placeWording'), 'spokenPlace');
        // Rows do render when the minute turns.
        const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
        await openExplore();
        await screen.findByText('4 places nearby');
        expect(rowRenders).toHaveBeenCalled();
        rowRenders.mockClear();

        await act(async () =>
            fireGestureHandler(getByGestureTestId('panel-drag'), [
                {translationY: 0},
                {translationY: -90},
                {translationY: -400, velocityY: -2000},
            ]),
        );
        await press('Show the map');
        await press('Show the list');
        fireEvent(screen.getByTestId('map'), 'settle', boxAround(POSITION, 1, 1));
        ['n', 'ni', 'nig'].forEach(text => fireEvent.changeText(screen.getByLabelText('Search restaurants'), text));

        expect(rowRenders).not.toHaveBeenCalled();
        [rowRenders, clock].forEach(spy => spy.mockRestore());
    });

    test('a phone with no map shows the list alone', async () => {
        await openExplore({platform: {views: {...createTestDevice().views, Map: undefined}}});
        await press('Open now', 'checkbox');

        await screen.findByText('1 place open now');
        expect(screen.queryByRole('button', {name: 'Expand the list'})).toBeNull();
    });
});

describe('location', () => {
    test('denied, it shows the home area without distances, until it is allowed in Settings', async () => {
        const locator = locatorGiving({status: 'denied'});
        const user = {homeAreaConsent: true, homeAreaName: BROOKLYN.name, homeAreaBBox: BROOKLYN.bbox};
        const {platform} = await openExplore({platform: {locator}, user});
        await screen.findByText('4 places in Brooklyn');
        expect(screen.queryByText(/\d (ft|mi)$/)).toBeNull();

        await act(async () => platform.foreground.set(true));
        expect(locator.locate).toHaveBeenCalledTimes(1);

        await press('Turn on');
        await press('Open Settings');
        await waitFor(() => expect(platform.links.openPhoneSettings).toHaveBeenCalled());
        locator.locate.mockResolvedValue({status: 'found', position: POSITION});
        await act(async () => platform.foreground.set(true));
        await screen.findByText('4 places nearby');
        expect(screen.getByText('320 ft')).toBeOnTheScreen();
    });

    test('with no fix and no home area, it shows the first area', async () => {
        await openExplore({platform: {locator: locatorGiving({status: 'unavailable'})}});

        await screen.findByText('1 place in Austin');
        expect(screen.getByText('Your position couldn’t be found.')).toBeOnTheScreen();
    });

    test('with the setting off, a fix under way is dropped and none is asked for, after a restart too', async () => {
        let answer;
        const locator = {locate: jest.fn(() => new Promise(resolve => (answer = resolve)))};
        const app = await openExplore({platform: {locator}});
        await waitFor(() => expect(locator.locate).toHaveBeenCalled());

        await act(async () => app.services.preferences.setState({usesLocation: false}));
        await act(async () => answer({status: 'found', position: POSITION}));
        await screen.findByText('1 place in Austin');
        await app.restart();
        await press('Search near me');
        await press('Cancel');

        await screen.findByText('1 place in Austin');
        expect(locator.locate).toHaveBeenCalledTimes(1);
    });
});

test('the phone keeps the last search alone, and shows it after a restart before anything answers', async () => {
    const app = await openExplore({places: PLACES.map(place => ({...place, lng: place.lng + 0.001}))});
    await screen.findByText('4 places nearby');
    await fill('Search restaurants', 'austin');
    await press('Go to Austin');
    await waitFor(async () => expect(await storedText()).toContain('Lone Star'));
    expect(await storedText()).not.toMatch(new RegExp(`Night Owl|${POSITION.lng}|${nearbySearchBox(POSITION)}`));

    await app.restart({transport: never, locator: {locate: never}});

    await screen.findByText('Your last results');
    expect(rows()).toEqual(['Lone Star, Hours unknown']);
    expect(screen.getByRole('button', {name: 'Pin: Lone Star'})).toBeOnTheScreen();
});
