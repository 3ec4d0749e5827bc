import {checksumOfLists, Refusal} from '@sevenish/contract';
import {screen, waitFor} from '@testing-library/react-native';
import {delay, range} from 'es-toolkit';
import {randomUUID} from 'node:crypto';
import {POSITION} from '../app/platform';
import {fill, pass, press, startApp} from '../app/startApp';
import {ME} from '../fakeRoutes/accounts';
import {areaRoutes} from '../fakeRoutes/areas';
import {aList, fakeLists} from '../fakeRoutes/lists';
import {aCard, aPlace, placeRoutes} from '../fakeRoutes/places';

const place = aPlace({name: 'Night Owl', ...POSITION});
const other = aPlace({name: 'Greenhouse', ...POSITION});

async function start(held = {}, {routes, ...setup} = {}) {
    const lists = fakeLists({cards: [aCard(place)], ...held});
    const app = await startApp({
        routes: {...areaRoutes, ...placeRoutes([place, other]), ...lists.routes, ...routes},
        ...setup,
    });
    app.services.offlineCopies.load();
    await pass(2000);
    return {app, held: lists.held};
}

const openPlace = app => app.push('Places/Show', {placeId: place.id});

test('one tap saves, and then a note and a new list are on offer', async () => {
    const {app, held} = await start();
    await openPlace(app);
    await press('Save');
    await waitFor(() => expect(held.saved.places).toMatchObject([{name: 'Night Owl'}]));

    await press('Add a note');
    await fill('Your note', 'The spicy miso');
    await press('Save note');
    await press('Add to a list');
    await press('New list');
    await fill('Name', 'Late nights');
    await press('Create list');
    expect(await screen.findByRole('checkbox', {name: 'Late nights', checked: true})).toBeVisible();
    await press('Close');

    expect(await screen.findByText('In Saved places and Late nights')).toBeVisible();
    expect(screen.getByText('The spicy miso')).toBeVisible();
    expect(held.lists.map(({places}) => places.map(({note}) => note))).toEqual([['The spicy miso'], ['']]);
});

test('a save and its note made offline show at once, outlast a restart, and are named at sign-out', async () => {
    const {app, held} = await start();
    await openPlace(app);
    await screen.findByRole('button', {name: 'Save'});
    await app.setOnline(false);
    await press('Save');
    await press('Add a note');
    await fill('Your note', 'Sit at the counter');
    await press('Save note');
    await pass(2000);

    const restarted = await app.restart();
    await restarted.push('You/Saved');
    expect(await screen.findByRole('button', {name: /^Night Owl.*Sit at the counter$/})).toBeVisible();
    expect(screen.getByText('1 place')).toBeVisible();
    expect(restarted.services.session.unsent()).toBe('2 changes to your lists');

    await restarted.setOnline(true);
    await pass(20_000);
    expect(held.saved.places).toMatchObject([{name: 'Night Owl', note: 'Sit at the counter'}]);
    expect(restarted.services.session.unsent()).toBe('');
});

test('a refused save undoes itself, and the list says why until that is dismissed', async () => {
    const putListPlace = () => Promise.reject(new Refusal('CONFLICT', 'Your lists are full.'));
    const {app} = await start({}, {routes: {putListPlace}});
    await openPlace(app);
    await press('Save');
    expect(await screen.findByText('Your lists are full.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save'})).toBeVisible();

    await (await app.restart()).push('You/Saved');
    expect(await screen.findByText('Night Owl wasn’t saved')).toBeVisible();
    await press('Dismiss');
    expect(screen.queryByText('Night Owl wasn’t saved')).toBeNull();
});

test('a refused save that is tried again and taken is no longer said to have failed', async () => {
    const putListPlace = jest.fn().mockRejectedValueOnce(new Refusal('CONFLICT', 'Your lists are full.'));
    const {app} = await start({}, {routes: {putListPlace}});
    await openPlace(app);
    await press('Save');
    await screen.findByText('Your lists are full.');
    await press('Save');
    await pass(20_000);
    await app.push('You/Saved');
    await screen.findByText('Nothing saved yet');
    expect(screen.queryByText('Night Owl wasn’t saved')).toBeNull();
});

test('a note that is being typed offline is still there when the connection returns', async () => {
    const {app, held} = await start({saved: [aCard(place)]});
    await app.setOnline(false);
    await app.push('You/Saved');
    await press('Options for Night Owl');
    await press('Add a note');
    await fill('Your note', 'Sit at the counter');
    const {listLists} = app.server.routes;
    app.server.routes.listLists = input => delay(500).then(() => listLists(input));
    await app.setOnline(true);
    await pass(100);
    await pass(2000);
    await press('Save note');
    await waitFor(() => expect(held.saved.places).toMatchObject([{note: 'Sit at the counter'}]));
});

test('Saved places stays on the phone however many lists are opened after it', async () => {
    const places = range(50).map(index => ({...aCard({name: `Stall ${index}`}), note: 'Good. '.repeat(300)}));
    const lists = range(3).map(index => aList(`Trip ${index}`, {places}));
    const {app} = await start({saved: [aCard(place)], lists});
    for (const {id} of lists) {
        await app.push('Lists/Show', {listId: id});
        await pass(2000);
        await app.back();
    }
    await app.setOnline(false);
    await (await app.restart()).push('You/Saved');
    expect(await screen.findByRole('button', {name: 'Options for Night Owl'})).toBeVisible();
});

test('at launch the phone shows that its marks are right, its own last save included, and keeps them', async () => {
    const {app} = await start({saved: [aCard(other)]});
    await openPlace(app);
    await press('Save');
    await pass(2000);
    const askedBefore = app.server.inputsOf('getListedPlaces').length;
    await openPlace(await app.restart());
    await pass(5000);
    const checksum = checksumOfLists([{id: ME.id, placeIds: [place.id, other.id]}]);
    expect(app.server.inputsOf('getListedPlaces').slice(askedBefore)).toEqual([{checksum}]);
    expect(screen.getByRole('button', {name: 'Saved'})).toBeVisible();
});

test('unsaving asks first when a note would go with it', async () => {
    const {app, held} = await start({saved: [{...aCard(place), note: 'Cash only'}]});
    await openPlace(app);
    await press('Saved');
    await press('Cancel');
    await pass(1000);
    expect(held.saved.places).toHaveLength(1);
    await press('Saved');
    await press('Remove');
    await waitFor(() => expect(held.saved.places).toEqual([]));
});

test('offline, a note that isn’t on the phone can’t be written over', async () => {
    const newer = range(200).map(index => aCard({name: `Place ${index}`}));
    const {app} = await start({saved: [...newer, {...aCard(place), note: 'Cash only'}]});
    await app.push('Contribute/Rate', {placeId: place.id});
    await pass(1000);
    await app.setOnline(false);
    await app.openModal('Lists/Note', {listId: ME.id, placeId: place.id});
    expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
    expect(screen.queryByLabelText('Your note')).toBeNull();
});

test('Explore marks a place from any list, and one of 10,000 is still known offline after a restart', async () => {
    const list = aList('Everything', {places: [aCard(place)]});
    const getListedPlaces = () => ({
        lists: [{id: list.id, placeIds: [...range(9999).map(() => randomUUID()), place.id]}],
    });
    const {app} = await start({lists: [list]}, {routes: {getListedPlaces}, opensFirstTab: true});
    expect(await screen.findByRole('button', {name: /^Night Owl.*, Saved/})).toBeVisible();
    expect(screen.queryByRole('button', {name: /^Greenhouse.*, Saved/})).toBeNull();

    await app.setOnline(false);
    await app.restart();
    expect(await screen.findByRole('button', {name: /^Night Owl.*, Saved/})).toBeVisible();
});
