import {act, fireEvent, render, screen, within} from '@testing-library/react-native';
import {Keyboard, Text} from 'react-native';
import {Navigation} from 'react-native-navigation';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {createNavigator} from '.';

const TABS = [
    {name: 'Explore', icon: 'map-search-outline', root: {route: 'map'}},
    {name: 'People', icon: 'account-multiple-outline', root: {route: 'friends'}},
];

const visible = () => within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
const shown = () => visible().getByTestId('content').props;
async function settle(command) {
    await act(async () => {
        await command();
    });
    // The mock announces a new screen a turn after it has mounted.
    await act(() => new Promise(setImmediate));
}

mockNativeComponents();
// The mock has no back button.
const presses = jest.spyOn(Navigation.events(), 'registerNavigationButtonPressedListener');
const navigator = createNavigator();
const [pressButton] = presses.mock.lastCall;

const loaded = [];
for (const route of ['map', 'friends', 'place', 'form', 'thread']) {
    navigator.register(route, () => {
        loaded.push(route);
        const Component = props => <Text testID="content" route={route} {...props} />;
        return {Component, options: {topBar: {title: `The ${route}`}, hidesTabs: route === 'thread'}};
    });
}

beforeEach(async () => {
    render(<ApplicationMock entryPoint={() => navigator.onLaunch(() => {})} />);
    await settle(() => navigator.showTabs(TABS));
});

afterEach(() => jest.restoreAllMocks());

test('loads a screen when it is pushed, and tells the one under it that it is covered', async () => {
    const seen = [];
    navigator.watch(shown().componentId, {onVisible: value => seen.push(value)});
    expect(loaded).toEqual(['map', 'friends']);

    await settle(() => navigator.push(shown().componentId, {route: 'place', params: {placeId: '7'}}));
    expect(shown()).toMatchObject({route: 'place', params: {placeId: '7'}});
    await settle(() => navigator.close(shown().componentId));
    expect(shown().route).toBe('map');
    expect(seen).toEqual([true, false, true]);
});

test('the keyboard does not follow into the next screen', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await settle(() => navigator.push(shown().componentId, {route: 'place', params: {placeId: '8'}}));
    expect(dismiss).toHaveBeenCalledTimes(1);
});

test.each([
    ['thread', {drawBehind: true}],
    ['form', undefined],
])('only a screen that hides the tabs pads itself for Android’s navigation bar: %s', async (route, navigationBar) => {
    const push = jest.spyOn(Navigation, 'push');
    await settle(() => navigator.push(shown().componentId, {route, params: {id: '9'}}));
    expect(push.mock.lastCall[1].component.options.navigationBar).toEqual(navigationBar);
});

test('a double tap opens one screen', async () => {
    const {componentId} = shown();
    await settle(() => Promise.all([1, 2].map(() => navigator.push(componentId, {route: 'place'}))));
    await settle(() => navigator.close(shown().componentId));
    expect(shown().route).toBe('map');
});

test('Cancel and the back button both leave it to a modal to close', async () => {
    await settle(() => navigator.openModal({route: 'form'}, 'Cancel'));
    const {componentId} = shown();
    const onButton = jest.fn();
    navigator.watch(componentId, {onButton});

    fireEvent.press(visible().getByText('Cancel'));
    pressButton({componentId, buttonId: 'RNN.hardwareBackButton'});
    expect(onButton.mock.calls.flat()).toEqual(['close', 'close']);

    await settle(() => navigator.push(componentId, {route: 'place'}));
    await settle(() => navigator.close(shown().componentId));
    expect(shown().route).toBe('form');
    await settle(() => navigator.close(componentId));
    expect(shown().route).toBe('map');
});

test('a link closes the modals and opens its screen over the first of its tab', async () => {
    await settle(() => navigator.showInTab('People', {route: 'form'}));
    await settle(() => navigator.openModal({route: 'form'}, 'Cancel'));
    expect(visible().getByText('Cancel')).toBeVisible();
    await settle(() => navigator.showInTab('People', {route: 'place'}));
    expect(shown().route).toBe('place');
    await settle(() => navigator.close(shown().componentId));
    expect(shown().route).toBe('friends');
});

test('a change to the top bar keeps what it does not name', async () => {
    await settle(() =>
        navigator.updateTopBar(shown().componentId, {right: [{id: 'a', label: 'Save', disabled: true}]}),
    );
    expect(visible().getByText('The map')).toBeVisible();
    expect(visible().getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a badge waits for the tabs, stops at 99 and goes at zero', async () => {
    await settle(() => navigator.showAlone({route: 'form'}));
    navigator.setBadge('People', 140);
    await settle(() => navigator.showTabs(TABS));
    expect(visible().getByText('99+')).toBeVisible();
    await settle(() => navigator.setBadge('People', 0));
    expect(visible().queryByText(/^\d/)).toBeNull();
});

test('a badge is drawn only when it changes', async () => {
    const merges = jest.spyOn(Navigation, 'mergeOptions');
    await settle(() => [0, 3, 3, 0].forEach(count => navigator.setBadge('People', count)));
    expect(merges.mock.calls.map(([, {bottomTab}]) => bottomTab.badge)).toEqual(['3', '']);
});

test('a root is not asked for until the one before it has been drawn', async () => {
    let finishDrawing;
    const setRoot = jest.spyOn(Navigation, 'setRoot');
    setRoot.mockReturnValueOnce(new Promise(resolve => (finishDrawing = resolve)));
    await settle(() => [navigator.showAlone({route: 'form'}), navigator.showAlone({route: 'place'})]);
    expect(setRoot).toHaveBeenCalledTimes(1);
    await settle(finishDrawing);
    expect(shown().route).toBe('place');
});
