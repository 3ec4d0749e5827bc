import {boxAround, Refusal, WEEKDAY_NAMES} from '@sevenish/contract';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {POSITION} from '../app/platform';
import {fill, pick, press, startApp} from '../app/startApp';
import {onePage} from '../fakeRoutes/fakeServer';
import {aCard, aPlace} from '../fakeRoutes/places';

const DOOR = {lat: 40.7, lng: -73.95};

async function openForm(routes, platform) {
    const app = await startApp({
        platform,
        routes: {
            suggestAddresses: () => onePage([{kind: 'address', label: '214 Alder St', locality: 'Brooklyn', ...DOOR}]),
            listNamesakes: () => onePage([]),
            addRestaurant: ({name}) => ({...aPlace({name, status: 'pending'}), possibleDuplicate: false}),
            ...routes,
        },
    });
    await app.openModal('Contribute/AddPlace');
    await fill('Name', 'Joes Cafe');
    await press(/^Cuisine, /);
    await press('Bagels', 'checkbox');
    await press('Done');
    await press('$$', 'radio');
    await fill('Address', '214 ald');
    return app;
}

const restMapOn = point =>
    act(async () => fireEvent(screen.getByTestId('map'), 'settle', boxAround(point, 0.002, 0.002)));

test('a place is added at the chosen address with its hours, and the exact position stays on the phone', async () => {
    const app = await openForm();
    await press(/^214 Alder St/);
    await restMapOn({lat: DOOR.lat + 0.000005, lng: DOOR.lng});
    await press('Add hours');
    for (const day of ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday']) {
        await press(day, 'checkbox');
    }
    await pick('Closes', '02:00');
    await press('Submit for review');

    expect(await screen.findByRole('heading', {name: 'Pending review'})).toBeVisible();
    const hours = [5, 6].map(weekday => ({weekday, opens: '17:00', closes: '02:00'}));
    expect(app.server.inputsOf('addRestaurant')).toMatchObject([
        {name: 'Joes Cafe', address: '214 Alder St', ...DOOR, cuisines: ['bagels'], priceLevel: 2, hours},
    ]);
    expect(JSON.stringify(app.server.calls)).not.toContain(String(POSITION.lat));
});

test('a namesake at the pin is shown before sending, and a failure keeps the form and comes into view', async () => {
    const app = await openForm({listNamesakes: () => onePage([aCard({name: 'Joe’s Café'})])});
    await press(/^214 Alder St/);
    expect(await screen.findByText('Joe’s Café is already listed at this spot.')).toBeVisible();

    await app.setOnline(false);
    await press('Submit for review');
    expect(await screen.findByText(/can’t be reached/)).toBeVisible();
    expect(screen.getByDisplayValue('214 Alder St')).toBeVisible();
    fireEvent(screen.getByText(/can’t be reached/), 'layout');
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a form goes again under the same client id, and a corrected one with a higher revision', async () => {
    const app = await openForm({addRestaurant: () => Promise.reject(new Error('The reply was lost.'))});
    await press(/^214 Alder St/);
    await press('Submit for review');
    await press('Submit for review');
    await fill('Name', 'Joe’s Café');
    await press('Submit for review');
    expect(app.server.faults.splice(0)).toHaveLength(3);
    const tries = app.server.inputsOf('addRestaurant');
    const [{clientId}] = tries;
    expect(tries).toMatchObject([
        {clientId: expect.any(String), revision: 0},
        {clientId, revision: 0},
        {clientId, revision: 1, name: 'Joe’s Café'},
    ]);
});

test('without suggestions the pin is set by hand, and counts only once the map has been moved', async () => {
    const app = await openForm({suggestAddresses: () => Promise.reject(new Refusal('RATE_LIMITED', 'Not now.'))});
    await press('Submit for review');
    expect(screen.getByText('Choose a suggested address, or set the pin.')).toBeVisible();

    await press('Set the pin myself');
    await act(async () => fireEvent(screen.getByTestId('map'), 'settle', screen.getByTestId('map').props.initialBox));
    await press('Submit for review');
    expect(screen.getByText('Move the map until the pin is on the place.')).toBeVisible();

    await restMapOn(DOOR);
    await press('Submit for review');
    expect(app.server.inputsOf('addRestaurant')).toMatchObject([
        {address: '214 ald', lat: expect.closeTo(DOOR.lat, 6), lng: expect.closeTo(DOOR.lng, 6)},
    ]);
});

test('on a phone with no map, another address doesn’t keep the position of the one before', async () => {
    const app = await openForm({}, {views: {}});
    await press(/^214 Alder St/);
    await fill('Address', '9 Mill Lane');
    await press('Submit for review');
    expect(screen.getByText('Choose a suggested address.')).toBeVisible();
    expect(app.server.inputsOf('addRestaurant')).toEqual([]);
});

test('a retyped address doesn’t keep the pin of the one before, while an added unit does', async () => {
    const app = await openForm();
    await press(/^214 Alder St/);
    await fill('Address', '214 Alder St, Unit 2');
    expect(screen.getByTestId('map')).toBeVisible();

    await fill('Address', '9 Mill Lane');
    await press('Submit for review');
    expect(app.server.inputsOf('addRestaurant')).toEqual([]);
    expect(screen.getByText('Choose a suggested address, or set the pin.')).toBeVisible();
});

test('a pin that was set by hand goes with its address too, and one tap brings it back', async () => {
    const app = await openForm();
    await press('Set the pin myself');
    await restMapOn(DOOR);
    await fill('Address', '214 Alder Street');
    await press('Submit for review');
    expect(app.server.inputsOf('addRestaurant')).toEqual([]);

    await press('Keep the pin where it was');
    await press('Submit for review');
    expect(app.server.inputsOf('addRestaurant')).toMatchObject([
        {address: '214 Alder Street', lat: expect.closeTo(DOOR.lat, 6), lng: expect.closeTo(DOOR.lng, 6)},
    ]);
});

test('hours with no day, or that overlap, are refused beside their set', async () => {
    const app = await openForm();
    await press(/^214 Alder St/);
    await press('Add hours');
    await pick('Opens', '14:00');
    for (const day of WEEKDAY_NAMES) {
        await press(day, 'checkbox');
    }
    await press('Submit for review');
    expect(app.server.inputsOf('addRestaurant')).toEqual([]);
    expect(screen.getByLabelText('Hours 1')).toHaveTextContent(/Choose a day for these hours, or remove them/);

    for (const day of WEEKDAY_NAMES) {
        await press(day, 'checkbox');
    }
    await press('Add more hours');
    await press('Submit for review');
    expect(screen.getByLabelText('Hours 2')).toHaveTextContent(/2 PM – 10 PM overlaps noon – 2:30 PM/);

    await press('Remove Hours 1');
    await press('Submit for review');
    expect(app.server.inputsOf('addRestaurant').map(({hours}) => hours.length)).toEqual([7]);
});
