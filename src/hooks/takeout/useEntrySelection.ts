import type {ListSummary} from '@sevenish/contract';
import {uniq, xor} from 'es-toolkit';
import {useMemo, useState} from 'react';
import {ownListNamed, type IncomingList, type SavedEntry, type Takeout} from '../../entities/takeout';

/** The entries that may be sent: those in ticked lists, except doubtful ones that the person hasn't confirmed. */
export function useEntrySelection({entries: all, isListChosen = false}: Takeout, existing?: ListSummary[]) {
    const [listTicks, setListTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
    const [businesses, setBusinesses] = useState<ReadonlySet<SavedEntry>>(new Set());

    return useMemo(() => {
        const cleared = all.filter(entry => !entry.mayBePrivate || businesses.has(entry));
        const sizes = new Map<string, number>();
        cleared.forEach(({list}) => sizes.set(list, (sizes.get(list) ?? 0) + 1));
        const lists = uniq(all.map(({list}) => list)).map((name): IncomingList => {
            const joins = ownListNamed(existing ?? [], name);
            // A file may happen to have the same name as a shared list, and friends would then see its notes.
            const startsTicked = isListChosen || !joins || joins.memberCount === 1;
            return {name, joins, size: sizes.get(name) ?? 0, ticked: listTicks.get(name) ?? startsTicked};
        });
        const tickedNames = new Set(lists.filter(({ticked}) => ticked).map(({name}) => name));
        return {
            lists,
            doubtful: all.filter(entry => entry.mayBePrivate && tickedNames.has(entry.list)),
            businesses,
            entries: cleared.filter(({list}) => tickedNames.has(list)),
            toggleList: (name: string) => setListTicks(new Map(listTicks).set(name, !tickedNames.has(name))),
            toggleBusinesses: (entries: SavedEntry[]) => setBusinesses(new Set(xor([...businesses], entries))),
        };
    }, [all, isListChosen, existing, listTicks, businesses]);
}

export type EntrySelection = ReturnType<typeof useEntrySelection>;
