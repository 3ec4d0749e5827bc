import {act, fireEvent, screen} from '@testing-library/react-native';
import {pass, press, startApp} from '../app/startApp';
import {startWithFriend} from '../app/withFriend';
import {aPerson} from '../fakeRoutes/chat';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

async function tapOn(control, touch: {timestamp: number; pageY?: number}) {
    const nativeEvent = {pageX: 300, pageY: 200, ...touch};
    await act(async () => ['pressIn', 'press'].forEach(event => fireEvent(control, event, {nativeEvent})));
    await pass(50);
}

const tap = async (name: string, touch) => tapOn(await screen.findByRole('button', {name}), touch);

async function openRequests(...names: string[]) {
    const {app, chat} = await startWithFriend();
    names.forEach(name => chat.addRequest({direction: 'incoming', person: aPerson(name)}));
    await app.push('People/List');
    await act(async () => chat.sockets.push({type: 'changed', subject: 'friends'}));
    return app;
}

it.each([
    ['Options for Ana', 10_000],
    ['Accept Ben', 20_000],
])('a double tap on Accept leaves alone “%s”, which took its place', async (successor, timestamp) => {
    const app = await openRequests('Ana', 'Ben');
    await tap('Accept Ana', {timestamp});
    await screen.findByRole('button', {name: 'Message Ana'});
    await tap(successor, {timestamp: timestamp + 200, pageY: 206});
    expect(screen.queryAllByText('Block')).toHaveLength(0);
    expect(app.server.inputsOf('acceptFriendRequest')).toHaveLength(1);
});

it('a tap counts when it comes later, or elsewhere, or from a screen reader', async () => {
    const app = await openRequests('Ana', 'Ben', 'Cam', 'Dee');
    await tap('Accept Ana', {timestamp: 30_000});
    await tap('Accept Ben', {timestamp: 30_500});
    await tap('Accept Cam', {timestamp: 30_600, pageY: 244});
    await press('Accept Dee');
    expect(app.server.inputsOf('acceptFriendRequest')).toHaveLength(4);
});

it('a double tap doesn’t close the sheet that it opened', async () => {
    await openRequests();
    await tap('Options for Mara Okafor', {timestamp: 40_000});
    await tapOn(screen.getByTestId('RNE__Overlay__backdrop'), {timestamp: 40_200});
    expect(screen.getByRole('button', {name: 'Block'})).toBeOnTheScreen();
});

it('a quick second tap undoes a toggle, though its label has changed', async () => {
    const place = aPlace();
    const app = await startApp({routes: {...placeRoutes([place]), putListPlace() {}, removeListPlace() {}}});
    await app.push('Places/Show', {placeId: place.id});
    await tap('Save', {timestamp: 50_000});
    await tap('Saved', {timestamp: 50_200});
    expect(app.server.inputsOf('removeListPlace')).toMatchObject([{restaurantId: place.id}]);
});
