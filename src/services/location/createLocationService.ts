import {createStore} from 'zustand/vanilla';
import type {LocateResult} from '../../definitions/Locator';
import type {Core} from '../createCore';

/** `off` is the app's own setting, and `denied` the phone's. */
export type LocationState = LocateResult | {status: 'off'} | {status: 'unknown'};

// A failed fix doesn't replace a position this recent. An older one may be from another part of town.
const KEEP_POSITION_MS = 60 * 60_000;

/** The app's only source of the phone's position, which it holds in memory only. */
export function createLocationService({platform, preferences, session}: Core) {
    const blank = (): LocationState => (preferences.getState().usesLocation ? {status: 'unknown'} : {status: 'off'});
    const store = createStore(blank);
    let fix: Promise<LocateResult> | undefined;
    let foundAt = 0;
    let visitingSettings = false;

    function forget() {
        fix = undefined;
        store.setState(blank(), true);
    }

    function accept(result: LocateResult) {
        if (result.status === 'found') {
            foundAt = Date.now();
        }
        const hasRecentPosition = store.getState().status === 'found' && Date.now() - foundAt < KEEP_POSITION_MS;
        if (result.status !== 'unavailable' || !hasRecentPosition) {
            store.setState(result, true);
        }
    }

    async function locate(): Promise<LocationState> {
        if (preferences.getState().usesLocation) {
            const awaited = (fix ??= platform.locator.locate());
            const result = await awaited;
            // The setting may have gone off, or the person signed out, while the phone was looking.
            if (fix === awaited) {
                fix = undefined;
                accept(result);
            }
        }
        return store.getState();
    }

    session.join({wipe: forget});
    preferences.subscribe(({usesLocation}, before) => usesLocation !== before.usesLocation && forget());
    platform.foreground.watch(inForeground => {
        // After a denial, locating automatically would show Android's prompt on every return to the app.
        if (inForeground && (visitingSettings || ['found', 'unavailable'].includes(store.getState().status))) {
            visitingSettings = false;
            void locate();
        }
    });

    return {
        store,
        locate,

        /** For someone who denied the permission. The position is looked for again when they come back. */
        async openPhoneSettings() {
            visitingSettings = true;
            await platform.links.openPhoneSettings();
        },
    };
}
