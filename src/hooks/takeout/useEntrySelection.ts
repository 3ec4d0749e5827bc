import {xor} from 'es-toolkit';
import {useMemo, useState} from 'react';
import type {SavedEntry} from '../../entities/takeout';

/** Which entries may be sent: those of the ticked lists, and of the doubtful ones only those that are vouched for. */
export function useEntrySelection(all: SavedEntry[]) {
    const [untickedLists, setUntickedLists] = useState<string[]>([]);
    const [businesses, setBusinesses] = useState<ReadonlySet<SavedEntry>>(new Set());

    return useMemo(() => {
        const sizes = new Map<string, number>();
        all.forEach(({list}) => sizes.set(list, (sizes.get(list) ?? 0) + 1));
        const inTickedLists = all.filter(({list}) => !untickedLists.includes(list));
        return {
            lists: Array.from(sizes, ([name, size]) => ({name, size, ticked: !untickedLists.includes(name)})),
            doubtful: inTickedLists.filter(entry => entry.mayBePrivate),
            businesses,
            entries: inTickedLists.filter(entry => !entry.mayBePrivate || businesses.has(entry)),
            toggleList: (name: string) => setUntickedLists(xor(untickedLists, [name])),
            toggleBusinesses: (entries: SavedEntry[]) => setBusinesses(new Set(xor([...businesses], entries))),
        };
    }, [all, untickedLists, businesses]);
}

export type EntrySelection = ReturnType<typeof useEntrySelection>;
