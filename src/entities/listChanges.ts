import type {ListedPlace, ListEntry, OutputOf, Person, PlaceCard} from '@sevenish/contract';
import {sumBy, union, without} from 'es-toolkit';

/** A removal that isn't `confirmed` takes only the person's own entry, and only if it has no note. */
export type ListEdit = {kind: 'add'} | {kind: 'remove'; confirmed?: boolean} | {kind: 'note'; note: string};

/** It holds the whole card, so that a place that was saved offline can be shown in its list. */
export type ListChange = ListEdit & {listId: string; place: PlaceCard; by: Person; madeAt: string; refusal?: string};

/** The ids of the places that the person has added, by list. */
export type ListedIds = OutputOf<'getListedPlaces'>;

const COUNT_STEPS = {add: 1, remove: -1, note: 0};

/** A place's entry after a change. Undefined means no entry. */
export function entryAfter(entry: ListEntry | undefined, change: ListChange): ListEntry | undefined {
    if (change.kind === 'remove') {
        return undefined;
    }
    // The place's id stands in until the server has given the entry its own.
    const held = entry ?? {entryId: change.place.id, note: '', addedBy: change.by, addedAt: change.madeAt};
    return change.kind === 'note' ? {...held, note: change.note} : held;
}

/** A list's pages after a change. An added place comes first. */
export function pagesAfter(pages: ListedPlace[][], change: ListChange): ListedPlace[][] {
    const isChanged = ({id}: PlaceCard) => id === change.place.id;
    const rowsAfter = (row?: ListedPlace) => {
        const entry = entryAfter(row, change);
        return entry ? [{...(row ?? change.place), ...entry}] : [];
    };
    if (change.kind === 'add' && !pages.some(page => page.some(isChanged))) {
        return [[...rowsAfter(), ...(pages[0] ?? [])], ...pages.slice(1)];
    }
    return pages.map(page => page.flatMap(row => (isChanged(row) ? rowsAfter(row) : row)));
}

/** The places in a list, after a change to that list. */
export function placeIdsAfter(placeIds: string[], {kind, place}: ListChange): string[] {
    return kind === 'remove' ? without(placeIds, place.id) : union(placeIds, [place.id]);
}

export function idsAfter({lists}: ListedIds, change: ListChange): ListedIds {
    const {listId} = change;
    const placeIds = placeIdsAfter(lists.find(({id}) => id === listId)?.placeIds ?? [], change);
    return {lists: [...lists.filter(({id}) => id !== listId), {id: listId, placeIds}]};
}

export function withCountAfter<List extends {id: string; placeCount: number}>(list: List, changes: ListChange[]): List {
    const step = sumBy(changes, ({kind, listId}) => (listId === list.id ? COUNT_STEPS[kind] : 0));
    return {...list, placeCount: Math.max(list.placeCount + step, 0)};
}

export function listIdsByPlace({lists}: ListedIds): Map<string, string[]> {
    const listIds = new Map<string, string[]>();
    for (const {id, placeIds} of lists) {
        placeIds.forEach(placeId => listIds.set(placeId, [...(listIds.get(placeId) ?? []), id]));
    }
    return listIds;
}

/** The lists that hold a place, after a change to that place. */
export function listIdsAfter(listIds: string[], {kind, listId}: ListChange): string[] {
    return kind === 'remove' ? without(listIds, listId) : union(listIds, [listId]);
}
