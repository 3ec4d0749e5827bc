import {createContext, useContext, useLayoutEffect} from 'react';
import {createStore, useStore} from 'zustand';
import {isTemporary} from '../../services/api/errors';

/** `outdated` is old data whose reload failed. `unreachable` is a "No connection" page. */
type Failure = 'outdated' | 'unreachable';

/** Counts the failures that one screen is showing, for its `OfflineBanner`. */
export const createFailureCounts = () => createStore<Record<Failure, number>>(() => ({outdated: 0, unreachable: 0}));

export const FailuresContext = createContext(createFailureCounts());

export function useShowsFailure(kind: Failure): boolean {
    return useStore(useContext(FailuresContext), counts => counts[kind] > 0);
}

export function useNoteFailure(kind: Failure, showing: boolean): void {
    const store = useContext(FailuresContext);
    useLayoutEffect(() => {
        if (showing) {
            const add = (step: number) => store.setState(counts => ({[kind]: counts[kind] + step}));
            add(1);
            return () => add(-1);
        }
    }, [store, kind, showing]);
}

/** Makes the screen's `OfflineBanner` say so while old data shows after a failed reload. */
export function useNoteOutdated(showsOlder: boolean, error: unknown): void {
    useNoteFailure('outdated', showsOlder && isTemporary(error));
}
