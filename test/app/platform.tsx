import {mapValues} from 'es-toolkit';
import {useImperativeHandle} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import {createStore} from 'zustand/vanilla';
import {pretendCalendar, type CalendarState} from '../../dev/phone/pretendCalendar';
import type {Platform} from '../../src/definitions/Platform';
import type {DatePickerProps, MapProps, VideoProps} from '../../src/definitions/Views';
import {unsignedToken} from '../fakeRoutes/accounts';
import {SERVER_URL} from '../fakeRoutes/fakeServer';

export const POSITION = {lat: 40.6782, lng: -73.9442};

/** A value that a test sets and the app watches. */
function settable<T>(value?: T) {
    const listeners = new Set<(next: T) => void>();
    return {
        watch(listener: (next: T) => void) {
            listeners.add(listener);
            if (value !== undefined) {
                listener(value);
            }
            return () => listeners.delete(listener);
        },
        set(next: T) {
            value = next;
            listeners.forEach(listener => listener(next));
        },
    };
}

function memorySecrets() {
    let secret: string | null = null;
    const write = async (text: string | null) => {
        secret = text;
    };
    return {read: async () => secret, write, clear: () => write(null)};
}

function memoryFiles() {
    const stored = new Map<string, Uint8Array>();
    return {
        stored,
        async write(name, bytes) {
            stored.set(name, bytes);
        },
        uri: async name => `file:///documents/${name}`,
        attach: async (form, field, name) => form.append(field, new Blob([stored.get(name)]), name),
        async remove(name) {
            stored.delete(name);
        },
    };
}

export function memoryCalendar() {
    const state = createStore<CalendarState>(() => ({calendarAllowed: true, calendar: []}));
    return {
        ...mapValues(pretendCalendar(state), method => jest.fn(method)),
        entries: () => state.getState().calendar,
        set: state.setState,
    };
}

function TestMap({ref, markers = [], ...map}: MapProps) {
    useImperativeHandle(ref, () => ({show: box => map.onSettle?.(box)}));
    return (
        <View testID="map" {...map}>
            {markers.map(({key, label, onPress}) => (
                <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
            ))}
        </View>
    );
}

function TestVideo(props: VideoProps) {
    return <View testID="video" {...props} />;
}

function TestDatePicker({onPick, ...props}: DatePickerProps) {
    return <TextInput testID="date-picker" onChangeText={onPick} {...props} />;
}

/** A phone that grants everything. What reaches outside the app is a Jest mock, to inspect or to make fail. */
export function createTestDevice() {
    return {
        settings: {serverUrl: SERVER_URL, version: '1.2.3', build: '45', os: 'ios'},
        openSocket: () => ({send() {}, close() {}}),
        online: settable(true),
        foreground: settable(true),
        uses24HourClock: () => false,
        signIn: jest.fn(async () => unsignedToken({email: 'ada@example.com'})),
        secrets: memorySecrets(),
        locator: {locate: jest.fn(async () => ({status: 'found', position: POSITION}))},
        photos: {pick: jest.fn(async () => ({status: 'cancelled'})), compress: jest.fn(), files: memoryFiles()},
        pickFiles: jest.fn(async () => ({status: 'cancelled'})),
        calendar: memoryCalendar(),
        share: {link: jest.fn(async () => {}), download: jest.fn(async () => {}), deleteCopies: jest.fn()},
        links: {
            ...settable<string>(),
            open: jest.fn(async () => {}),
            openDirections: jest.fn(async () => {}),
            lookUp: jest.fn(async () => {}),
            openPhoneSettings: jest.fn(async () => {}),
        },
        views: {Map: TestMap, Video: TestVideo, DatePicker: TestDatePicker},
    } satisfies Omit<Platform, 'navigator' | 'transport'>;
}
