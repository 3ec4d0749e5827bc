import {act, screen} from '@testing-library/react-native';
import {delay} from 'es-toolkit';
import {pass, press, startApp} from '../app/startApp';
import {ME} from '../fakeRoutes/accounts';
import {areaRoutes} from '../fakeRoutes/areas';
import {fakeChat} from '../fakeRoutes/chat';
import {aList, anEntry, fakeLists} from '../fakeRoutes/lists';
import {aCard, placeRoutes} from '../fakeRoutes/places';

const [owl, cedar, greenhouse] = ['Night Owl', 'Cedar House', 'Greenhouse'].map(name => aCard({name}));

async function start() {
    const {sockets, routes: chatRoutes} = fakeChat();
    const list = aList('Fridays', {places: [cedar], names: [{name: 'Prado', address: null}]});
    const {routes, held} = fakeLists({saved: [owl], lists: [list], cards: [greenhouse]});
    const app = await startApp({
        routes: {...areaRoutes, ...placeRoutes([]), ...chatRoutes, ...routes, getPlanCandidates: () => ({places: []})},
        platform: {openSocket: sockets.openSocket},
    });
    await pass(5000);
    return {
        app,
        list,
        saved: held.saved,
        loadsOf: listId => app.server.inputsOf('listListPlaces').filter(({id}) => id === listId).length,
        announceChange: () => act(async () => sockets.push({type: 'changed', subject: 'lists'})),
        async reconnect() {
            await act(async () => sockets.dropAll());
            await pass(3000);
        },
        slowDown(endpoint) {
            app.server.routes[endpoint] = input => delay(2000).then(() => routes[endpoint](input));
        },
    };
}

test('Look again opens even if a list changes while it loads', async () => {
    const {app, list, slowDown, announceChange} = await start();
    slowDown('listListNames');
    await app.openModal('Takeout/Retry', {listId: list.id});
    await pass(100);
    await announceChange();
    await pass(5000);
    expect(screen.getByText('Where to look for 1 place')).toBeVisible();
});

test('lists load once at launch, and again after a break in the socket', async () => {
    const {app, list, reconnect} = await start();
    expect(app.server.inputsOf('listLists')).toHaveLength(1);
    await app.push('Lists/Show', {listId: list.id});
    await screen.findByText('Cedar House');
    list.places.push(anEntry(greenhouse));
    await reconnect();
    expect(screen.getByText('Greenhouse')).toBeVisible();
});

test('the picker never shows one list’s places under another’s chip', async () => {
    const {app, slowDown} = await start();
    await app.push('Plans/FindPlace', {times: [{date: '2027-01-15', time: '19:00'}], chosenIds: []});
    await press('Saved', 'radio');
    await screen.findByText('Night Owl');
    slowDown('listListPlaces');
    await press('Fridays', 'radio');
    expect(screen.queryByText('Night Owl')).toBeNull();
    await pass(2500);
    expect(await screen.findByText('Cedar House')).toBeVisible();
});

test('Saved places is downloaded again only when it has changed', async () => {
    const {app, list, saved, loadsOf, announceChange, reconnect} = await start();
    await app.push('Lists/Show', {listId: list.id});
    await screen.findByText('Cedar House');
    await act(async () => app.services.lists.change(list.id, greenhouse, {kind: 'add'}));
    await pass(1000);
    expect([loadsOf(ME.id), loadsOf(list.id)]).toEqual([1, 2]);

    await announceChange();
    await reconnect();
    expect(loadsOf(ME.id)).toBe(1);
    saved.places.push(anEntry(cedar));
    await reconnect();
    expect(loadsOf(ME.id)).toBe(2);
});
