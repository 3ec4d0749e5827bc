import {act, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {queryKey} from '../../src/services/api/keys';
import {fill, press, startApp} from '../app/startApp';

test('a modal closes at once while untouched, and asks first once something is typed', async () => {
    const app = await startApp();
    await app.openModal('You/EditName');
    await press('Cancel');
    expect(app.shown()).toBeUndefined();
    await app.openModal('You/EditName');
    await fill(/name/i, 'Ada R.');
    await press('Cancel');
    expect(app.shown().route).toBe('You/EditName');
    await press('Discard');
    expect(app.shown()).toBeUndefined();
});

test('a banner does not lead away from typed text without asking', async () => {
    const app = await startApp();
    const onPress = jest.fn();
    await app.openModal('You/EditName');
    await fill(/name/i, 'Ada R.');
    for (const [answer, times] of [
        ['Keep editing', 0],
        ['Discard', 1],
    ]) {
        act(() => app.services.notices.banner({title: 'Mara', body: 'Sevenish?', onPress}));
        await press('Mara: Sevenish?');
        await press(answer);
        expect(onPress).toHaveBeenCalledTimes(times);
    }
});

test('a toast outlives the screen that raised it', async () => {
    const app = await startApp();
    await app.push('Settings/List');
    await app.push('Settings/About');
    act(() => app.services.notices.toast('Saved'));
    await app.back();
    expect(screen.getByText('Saved')).toBeVisible();
});

test('a screen that breaks on a stored answer offers a retry, which asks the server again', async () => {
    const app = await startApp();
    const logged = jest.spyOn(console, 'error').mockImplementation(noop);
    app.services.queries.setQueryData(queryKey('describeService'), {});
    await app.push('Settings/About');
    logged.mockRestore();
    await press('Try again');
    expect(await screen.findByText('hello@example.com')).toBeVisible();
});
