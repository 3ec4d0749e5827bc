import type {Point} from '@sevenish/contract';
import {createStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Signal} from '../../src/definitions/System';
import {DEFAULT_POSITION} from '../demo/geography';
import {DEVICE_KEY, type ReceivedPush} from '../preview/api';
import type {CalendarState} from './pretendCalendar';

/** Something that the app handed to another app. */
export interface Handoff {
    kind: 'share' | 'download' | 'link' | 'directions' | 'settings';
    text: string;
    url?: string;
}

/** The pretend phone's switches, and what its other apps hold. */
export interface DeviceState extends CalendarState {
    /** Null when the phone can get no fix. */
    position: Point | null;
    locationAllowed: boolean;
    cameraAllowed: boolean;
    online: boolean;
    foreground: boolean;
    uses24HourClock: boolean;
    /** The text size setting, where 1 is the usual size. */
    fontScale: number;
    keychain: string | null;
    /** Read at launch. The shipped app has none. */
    hasPushGateway: boolean;
    pushes: ReceivedPush[];
    handoffs: Handoff[];
}

export const device = createStore<DeviceState>()(
    persist(
        (): DeviceState => ({
            position: DEFAULT_POSITION,
            locationAllowed: true,
            calendarAllowed: true,
            cameraAllowed: true,
            online: true,
            foreground: true,
            uses24HourClock: false,
            fontScale: 1,
            keychain: null,
            hasPushGateway: true,
            pushes: [],
            calendar: [],
            handoffs: [],
        }),
        {name: DEVICE_KEY, storage: createJSONStorage(() => sessionStorage)},
    ),
);

export function signalOf(name: 'online' | 'foreground'): Signal {
    return {
        watch(listener) {
            listener(device.getState()[name]);
            return device.subscribe((state, before) => state[name] !== before[name] && listener(state[name]));
        },
    };
}
