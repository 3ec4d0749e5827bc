import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {DeviceEventEmitter, Text} from 'react-native';
import {animateToRegion} from '../../../test/app/maps';
import {runOn} from '../../../test/app/runOn';
import NativeMap from './NativeMap';

jest.mock('react-native-maps', () => require('../../../test/app/maps'));

const TOWN = [-74, 40, -73, 42];
const ACROSS_THE_DATE_LINE = [178, -18, -176, -16];
const ISLANDS = {latitude: -17, longitude: -179, latitudeDelta: 2, longitudeDelta: 6};

beforeEach(() => animateToRegion.mockClear());

test('a move asked for before the map is ready happens once it is', () => {
    const ref = createRef();
    render(<NativeMap ref={ref} initialBox={TOWN} />);
    ref.current.show(ACROSS_THE_DATE_LINE);
    expect(animateToRegion).not.toHaveBeenCalled();
    fireEvent(screen.getByTestId('map'), 'mapReady');
    ref.current.show(TOWN);
    expect(animateToRegion.mock.calls.map(([region]) => region)).toEqual([
        ISLANDS,
        {latitude: 41, longitude: -73.5, latitudeDelta: 2, longitudeDelta: 1},
    ]);
});

test.each([
    ['android', 0],
    ['ios', 1],
])('on %s, %d moves start before the keyboard has gone and the map has its size back', (os, earlyMoves) => {
    runOn(os);
    const [ref, onSettle] = [createRef(), jest.fn()];
    render(<NativeMap ref={ref} initialBox={TOWN} onSettle={onSettle} />);
    fireEvent(screen.getByTestId('map'), 'mapReady');
    act(() => DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 320}}));
    act(() => jest.advanceTimersByTime(2000));

    ref.current.show(ACROSS_THE_DATE_LINE);
    act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', ISLANDS);
    expect(animateToRegion).toHaveBeenCalledTimes(earlyMoves);
    expect(onSettle).toHaveBeenCalledTimes(earlyMoves);

    act(() => jest.advanceTimersByTime(200));
    expect(animateToRegion.mock.calls.map(([region]) => region)).toEqual([ISLANDS]);
});

test.each([6, -354])('settles on a box across the date line when its width is given as %d', longitudeDelta => {
    const onSettle = jest.fn();
    render(<NativeMap initialBox={TOWN} onSettle={onSettle} />);
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {...ISLANDS, longitudeDelta});
    expect(onSettle).toHaveBeenCalledWith(ACROSS_THE_DATE_LINE);
});

test('a marker’s anchor reaches both Google’s map and Apple’s', () => {
    const marker = {key: 'a', lat: 41, lng: -73.5, label: 'Osteria', element: <Text>Pin</Text>};
    render(<NativeMap initialBox={TOWN} markers={[{...marker, anchor: {x: 25, width: 100}}]} />);
    expect(screen.getByLabelText('Osteria').props).toMatchObject({
        anchor: {x: 0.25, y: 0.5},
        centerOffset: {x: 25, y: 0},
    });
});

test('a marker is named and can be pressed', () => {
    const marker = {key: 'a', lat: 41, lng: -73.5, label: 'Osteria', element: <Text>Pin</Text>, onPress: jest.fn()};
    render(<NativeMap initialBox={TOWN} markers={[marker]} />);
    fireEvent.press(screen.getByLabelText('Osteria'));
    expect(marker.onPress).toHaveBeenCalledTimes(1);
});
