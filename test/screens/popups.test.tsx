import {act, screen} from '@testing-library/react-native';
import {pass, press, startApp} from '../app/startApp';
import {areaRoutes} from '../fakeRoutes/areas';
import {placeRoutes} from '../fakeRoutes/places';

// Unlike its mock, the real Modal stays until iOS reports that it has been dismissed.
jest.unmock('react-native/Libraries/Modal/Modal');

const nativeModals = () => screen.UNSAFE_root.findAll(({type}) => type === 'RCTModalHostView');
const presented = () => nativeModals().map(({props}) => props.visible);
const finishFading = () => act(async () => nativeModals()[0].props.onDismiss());

async function openRefine() {
    const app = await startApp({opensFirstTab: true, routes: {...areaRoutes, ...placeRoutes([])}});
    await press(/^Refine/);
    expect(presented()).toEqual([true]);
    return app;
}

test('a link closes an open sheet and waits until it has gone, and the sheet can open again', async () => {
    const app = await openRefine();
    const showInTab = jest.spyOn(app.platform.navigator, 'showInTab').mockResolvedValue();

    await app.receiveLink('sevenish://people');
    expect(presented()).toEqual([false]);
    expect(showInTab).not.toHaveBeenCalled();
    await finishFading();
    expect(showInTab).toHaveBeenCalledTimes(1);

    await press(/^Refine/);
    expect(presented()).toEqual([true]);
});

test('every command that changes the screen waits, and they keep their order', async () => {
    const app = await openRefine();
    const commands = ['push', 'close', 'openModal', 'showInTab', 'showTabs', 'showAlone'];
    const ran = [];
    await act(async () => {
        for (const command of commands) {
            jest.spyOn(app.platform.navigator, command).mockImplementationOnce(async () => ran.push(command));
            app.services.platform.navigator[command]();
        }
    });
    expect(ran).toEqual([]);
    await finishFading();
    expect(ran).toEqual(commands);
});

test('a dialog that a link closes counts as cancelled, and can be asked again', async () => {
    const app = await startApp();
    jest.spyOn(app.platform.navigator, 'showInTab').mockResolvedValue();
    await app.push('Settings/DeleteAccount');
    await press('Delete my account');

    await app.receiveLink('sevenish://people');
    await finishFading();
    expect([presented(), app.server.inputsOf('deleteAccount')]).toEqual([[], []]);

    await press('Delete my account');
    expect(presented()).toEqual([true]);
});

test('a sign-out unmounts the open sheet, and leaves it time to fade', async () => {
    const app = await openRefine();
    await act(() => app.services.session.forget());
    expect([presented(), app.shown().route]).toEqual([[], 'Explore/Browse']);
    await pass(500);
    expect(app.shown().route).toBe('Auth/Welcome');
});

test('a link opens in the end if iOS never reports the dismissal', async () => {
    const app = await openRefine();
    const showInTab = jest.spyOn(app.platform.navigator, 'showInTab').mockResolvedValue();
    await app.receiveLink('sevenish://people');
    await pass(1500);
    expect(showInTab).toHaveBeenCalledTimes(1);
});
