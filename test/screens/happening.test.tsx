import {readSearchText, Refusal} from '@sevenish/contract';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {press, startApp} from '../app/startApp';
import {storedText} from '../app/storedText';
import {areaRoutes, AREAS} from '../fakeRoutes/areas';
import {onePage} from '../fakeRoutes/fakeServer';
import {anItem, happeningRoutes} from '../fakeRoutes/happening';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const FORNO = aPlace({name: 'Forno Nove', address: '9 Alder St', tier: 'premium', claimed: true});
const place = aCard(FORNO);
const photos = [1, 2].map(() => ({id: anItem().id, thumbnailUrl: '/photo.jpg', placeholder: ''}));

const JAZZ = anItem({place, kind: 'event', title: 'Jazz trio', startTime: '19:30', startsAt: '2999-01-16T00:30:00Z'});
const ITEMS = [
    JAZZ,
    anItem({place, title: 'Two pies', weekly: true, endTime: '21:00'}),
    anItem({kind: 'photos', title: '2 new photos', photos, photoCount: 2}),
    anItem({place, kind: 'news', title: 'Patio opens', date: '2027-02-03'}),
    anItem({title: 'Brisket', areaName: 'Austin'}),
];

const heading = name => screen.findByRole('heading', {name});

async function openFeed({routes, ...setup} = {}) {
    const app = await startApp({
        ...setup,
        routes: {...areaRoutes, ...happeningRoutes(ITEMS), ...placeRoutes([FORNO]), ...routes},
    });
    await app.push('Happening/Feed');
    return app;
}

test('the feed is listed by day, and each item opens its place or a report', async () => {
    const app = await openFeed();
    await heading('Happening in Brooklyn');
    await heading('Today · Friday, January 15');
    await heading('Wednesday, February 3');

    for (const name of ['Two pies at Forno Nove', 'Jazz trio']) {
        await press(name);
        expect(app.shown()).toEqual({route: 'Places/Show', params: {placeId: FORNO.id}});
        await app.back();
    }
    await press('Options for 2 new photos');
    await press('Report the second photo');
    await waitFor(() => expect(app.shown().params).toEqual({targetType: 'photo', targetId: photos[1].id}));
});

test('the strip and the month calendar mark days, and start the feed on the one picked', async () => {
    const app = await openFeed();
    expect(await screen.findByRole('radio', {name: 'Today · Friday, January 15, something on'})).toBeChecked();
    await press('Tomorrow · Saturday, January 16', 'radio');
    await screen.findByText('Nothing on this day');
    expect(screen.queryByText('Jazz trio')).toBeNull();

    await press('Calendar');
    expect(await screen.findByRole('radio', {name: /January 14/})).toBeDisabled();
    await press('Next month');
    await press('Saturday, February 27', 'radio');
    await press('Back to today');
    await screen.findByText('Jazz trio');
    expect(app.server.inputsOf('listHappening').map(({from}) => from)).toEqual([undefined, '2027-01-16', '2027-02-27']);
});

test('Add to calendar guides after a refusal, and adds again only once the entry is gone', async () => {
    let app = await openFeed();
    const {calendar, links} = app.platform;
    calendar.requestAccess.mockResolvedValueOnce(false);
    await press(/^Add to calendar/);
    await heading('Allow calendar access');
    await press('Open Settings');
    await waitFor(() => expect(links.openPhoneSettings).toHaveBeenCalled());

    const button = await screen.findByRole('button', {name: /^Add to calendar/});
    await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
    });
    await screen.findByText('Added to your calendar.');
    app = await app.restart({calendar});
    await app.push('Happening/Feed');
    await press(/^In your calendar/);
    await screen.findByText('This is already in your calendar.');
    expect(calendar.entries()).toMatchObject([
        {
            title: 'Jazz trio at Forno Nove',
            startsAt: '2999-01-16T00:30:00.000Z',
            endsAt: '2999-01-16T02:30:00.000Z',
            location: 'Forno Nove, 9 Alder St',
            alertMinutes: 60,
        },
    ]);

    calendar.set({calendar: []});
    calendar.add.mockRejectedValueOnce(new Error('This phone has no calendar to add to.'));
    await press(/^In your calendar/);
    await screen.findByText('This phone has no calendar to add to.');
    await press(/^Add to calendar/);
    await screen.findByText('Added to your calendar.');
});

test('offline, the last feed shows after a restart, and a visited area has left no trace', async () => {
    let app = await openFeed();
    await screen.findByText('Jazz trio');
    await press('Elsewhere', 'radio');
    await press('Austin', 'radio');
    await screen.findByRole('button', {name: 'Options for Brisket'});
    app.server.routes.listHappening = () => onePage([anItem({kind: 'news', title: 'Latest news', date: '2027-01-16'})]);
    await press('Around me', 'radio');
    await act(() => app.services.queries.invalidateQueries());
    await waitFor(async () => expect(await storedText()).toContain('Latest news'));
    expect(await storedText()).not.toContain('Brisket');
    expect(app.server.inputsOf('updateAccount')).toEqual([]);

    app = await app.restart();
    await app.setOnline(false);
    await app.push('Happening/Feed');
    await screen.findByText('Latest news');
    await screen.findByText('Offline');
    await press(/^Tomorrow/, 'radio');
    await screen.findByText('Latest news');
    expect(screen.queryByText('Nothing more today')).toBeNull();
});

test('without location, the tab explains itself, and Home leads to its setting', async () => {
    const locator = {locate: async () => ({status: 'denied'})};
    const app = await openFeed({platform: {locator}, user: {homeAreaConsent: true}});
    await press('Open phone settings');
    expect(app.platform.links.openPhoneSettings).toHaveBeenCalled();

    await press('Home area', 'radio');
    await press('Set home area');
    await press('Austin', 'radio');
    await heading('Happening in Austin');

    await (await app.restart()).push('Happening/Feed');
    await heading('Happening in Austin');
});

test('outside every area there is a way on, and a failed or empty feed says what to do', async () => {
    const listAreas = input => (input.bbox ? onePage([]) : areaRoutes.listAreas(input));
    const refuse = () => Promise.reject(new Refusal('RATE_LIMITED', 'Please wait a moment.'));
    const app = await openFeed({routes: {listAreas, listHappening: refuse, getHappeningOverview: refuse}});
    await heading('Not here yet');
    expect(screen.queryByRole('radio', {name: 'Home area'})).toBeNull();
    await press('Choose an area');
    await press('Austin', 'radio');
    await screen.findByText('Please wait a moment.');

    Object.assign(app.server.routes, happeningRoutes([]));
    await press('Try again');
    await heading('Nothing on yet');
    expect(screen.queryByRole('radio', {name: /^Today/})).toBeNull();
    await press('Calendar');
    await screen.findByRole('radio', {name: 'Today · Friday, January 15'});
});

test.each([
    ['Happy hour now', [{happyHour: true}], []],
    ['Open after midnight', [{openLate: true}], []],
    ['Outdoor seats, open now', [{amenities: ['outdoor_seating']}, {openNow: true}], []],
    ['Coffee with Wi-Fi', [{amenities: ['wifi']}], ['Coffee']],
])('an empty feed offers the search %s, which Explore runs in the feed’s area', async (q, filters, words) => {
    const app = await openFeed({routes: happeningRoutes([])});
    await press('Elsewhere', 'radio');
    await press('Austin', 'radio');
    await press(q);

    await screen.findByDisplayValue(q);
    expect(app.shown().route).toBe('Explore/Browse');
    const asked = () => app.server.inputsOf('searchRestaurants').find(search => search.q === q);
    await waitFor(() => expect(asked().bbox).toEqual(AREAS[0].bbox));
    expect(readSearchText(q)).toMatchObject({chips: filters.map(filter => ({filter})), words});
});

test('Place lists the place’s coming posts', async () => {
    const app = await openFeed();
    await app.push('Places/Show', {placeId: FORNO.id});
    await screen.findByText('Fridays · Until 9 PM');
    await press('Show 1 more');
    await screen.findByText('Patio opens');

    await press('Options for Jazz trio');
    await press('Report post');
    await waitFor(() => expect(app.shown().params).toEqual({targetType: 'post', targetId: JAZZ.id}));
});
