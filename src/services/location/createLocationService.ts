import {createStore} from 'zustand/vanilla';
import type {LocateResult} from '../../definitions/Locator';
import type {Core} from '../createCore';

/** `off` is the app's own setting, and `denied` the phone's. */
export type LocationState = LocateResult | {status: 'off'} | {status: 'unknown'};

/** The one door to the phone's position, which it holds in memory only. */
export function createLocationService({platform, preferences, session}: Core) {
    const blank = (): LocationState => (preferences.getState().usesLocation ? {status: 'unknown'} : {status: 'off'});
    const store = createStore(blank);
    let fix: Promise<LocateResult> | undefined;
    let visitingSettings = false;

    function forget() {
        fix = undefined;
        store.setState(blank(), true);
    }

    async function locate(): Promise<LocationState> {
        if (preferences.getState().usesLocation) {
            const awaited = (fix ??= platform.locator.locate());
            const result = await awaited;
            // The setting may have gone off, or the person signed out, while the phone was looking.
            if (fix === awaited) {
                fix = undefined;
                store.setState(result, true);
            }
        }
        return store.getState();
    }

    session.join({wipe: forget});
    preferences.subscribe(({usesLocation}, before) => usesLocation !== before.usesLocation && forget());
    platform.foreground.watch(inForeground => {
        // After a refusal, looking again unasked would bring Android's prompt back at every return.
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
