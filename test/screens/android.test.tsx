import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {POSITION} from '../app/platform';
import {runOn} from '../app/runOn';
import {press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {fakeChat} from '../fakeRoutes/chat';
import {placeRoutes} from '../fakeRoutes/places';

test('the back button lowers a raised panel, and is otherwise left to the navigator', async () => {
    runOn('android');
    const listening = jest.spyOn(BackHandler, 'addEventListener');
    const pressBack = async () => await act(async () => listening.mock.lastCall[1]());
    const app = await startApp({opensFirstTab: true, routes: {...areaRoutes, ...placeRoutes([])}});
    await press('Expand the list');

    await app.push('Settings/About');
    expect(await pressBack()).toBe(false);
    await app.back();
    expect(await pressBack()).toBe(true);
    expect(screen.getByRole('button', {name: 'Expand the list'})).toBeOnTheScreen();
    expect(await pressBack()).toBe(false);
});

test.each([
    ['android', 0],
    ['ios', 1],
])('on %s a thread mounts %d keyboard providers', async (os, count) => {
    runOn(os);
    const chat = fakeChat();
    const {conversationId} = chat.addFriend('Mara Okafor');
    const app = await startApp({routes: chat.routes, platform: {openSocket: chat.sockets.openSocket}});
    await app.push('People/Thread', {conversationId});
    await screen.findByLabelText('Message');

    expect(screen.UNSAFE_queryAllByType(KeyboardProvider)).toHaveLength(count);
});

test.each([
    ['a failed fix keeps a recent position', 'unavailable', 59, {status: 'found', position: POSITION}],
    ['a failed fix drops a position that is an hour old', 'unavailable', 60, {status: 'unavailable'}],
    ['a refusal drops the position at once', 'denied', 1, {status: 'denied'}],
])('%s', async (_, status, minutes, expected) => {
    const {services, platform} = await startApp();
    await services.location.locate();
    jest.setSystemTime(Date.now() + minutes * 60_000);
    platform.locator.locate.mockResolvedValue({status});

    expect(await services.location.locate()).toEqual(expected);
});
