import {createContext, useContext, useEffect} from 'react';
import {createStore, useStore} from 'zustand';
import {isTemporary} from '../../services/api/errors';

/** Counts the answers that one screen still shows though their reload failed. */
export const createOutdatedCount = () => createStore(() => 0);

export const OutdatedContext = createContext(createOutdatedCount());

export function useOutdated(): boolean {
    return useStore(useContext(OutdatedContext), count => count > 0);
}

/** Has the screen's `OfflineBanner` own up while an older answer stands in for one that failed. */
export function useNoteOutdated(showsOlder: boolean, error: unknown): void {
    const count = useContext(OutdatedContext);
    const outdated = showsOlder && isTemporary(error);
    useEffect(() => {
        if (outdated) {
            count.setState(others => others + 1);
            return () => count.setState(all => all - 1);
        }
    }, [count, outdated]);
}
