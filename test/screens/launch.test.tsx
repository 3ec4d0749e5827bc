import {screen} from '@testing-library/react-native';
import {LONGEST_WAIT_MS} from '../../src/services/cache/createOfflineCopies';
import {pass, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {fakeChat} from '../fakeRoutes/chat';
import {aPlace, placeRoutes} from '../fakeRoutes/places';

test('the offline copies load once, though the socket opens after the first rows show', async () => {
    let shakeHands;
    const {routes, sockets} = fakeChat();
    sockets.shakeHands = arrive => (shakeHands = arrive);
    const app = await startApp({
        opensFirstTab: true,
        routes: {...routes, ...areaRoutes, ...placeRoutes([aPlace()])},
        platform: {openSocket: sockets.openSocket},
    });
    const loads = () => ['listConversations', 'listPlans', 'listFriends'].map(name => app.server.inputsOf(name).length);
    await pass(LONGEST_WAIT_MS / 3);
    expect(screen.getByText('1 place nearby')).toBeOnTheScreen();
    expect(loads()).toEqual([0, 0, 0]);

    shakeHands();
    await pass(LONGEST_WAIT_MS / 3);
    expect(loads()).toEqual([1, 1, 1]);
});
