import {createHash} from 'node:crypto';
import type {ImportedEntry} from '@sevenish/contract';
import {groupBy, partition, union, uniq} from 'es-toolkit';
import {nameKey} from '../../../platform/text/foldName';
import type {EntryRow} from '../tables';
import {joinNotes, notesFit} from '../words';

const MAX_IMPORT_KEYS = 10;

export type NewEntry = Pick<EntryRow, 'restaurantId' | 'name' | 'address' | 'note' | 'importKeys' | 'hidden'>;

export interface ImportSteps {
    added: NewEntry[];
    /** Stored entries, as they are to be. */
    changed: EntryRow[];
    /** Stored names that a place now stands for. */
    resolvedIds: string[];
    /** How many of `added` only replace such a name. */
    replacements: number;
}

/** A digest, since it may be kept on someone else's entry. */
export function importKey({name, address}: ImportedEntry): string {
    return createHash('sha256')
        .update(`${nameKey(name)} ${nameKey(address ?? '')}`)
        .digest('base64url')
        .slice(0, 16);
}

const isKnownAs = (entry: EntryRow | undefined, key: string) => Boolean(entry?.importKeys?.includes(key));

/** A note that comes under a new name follows the stored ones, which are never cut or replaced. */
function notesAfterImport(earlier: EntryRow[], items: ImportedEntry[]): string {
    const stored = joinNotes(earlier);
    const isNew = (item: ImportedEntry) =>
        !earlier.some(entry => isKnownAs(entry, importKey(item))) && !stored.includes(item.note ?? '');
    return joinNotes([{note: stored}, ...(stored ? items.filter(isNew) : items)]);
}

function placeSteps(steps: ImportSteps, items: ImportedEntry[], stored: EntryRow[], userId: string): void {
    const restaurantId = items[0]!.restaurantId!;
    const entry = stored.find(other => other.restaurantId === restaurantId);
    const keys = uniq(items.map(importKey)).filter(key => !isKnownAs(entry, key));
    if (keys.length === 0) {
        return;
    }
    const isMine = !entry || entry.addedBy === userId;
    const earlier = entry ? [entry] : [];
    const names = stored.filter(
        other => other.name && other.addedBy === userId && !steps.resolvedIds.includes(other.id),
    );
    for (const name of names.filter(other => keys.some(key => isKnownAs(other, key)))) {
        // A name stays if the place can't take its note.
        if (isMine ? notesFit([...earlier, name]) : !name.note) {
            earlier.push(name);
            steps.resolvedIds.push(name.id);
        }
    }

    const merged = {
        note: isMine ? notesAfterImport(earlier, items) : entry.note,
        hidden: isMine ? earlier.some(({hidden}) => hidden) : entry.hidden,
        importKeys: union(entry?.importKeys ?? [], keys).slice(-MAX_IMPORT_KEYS),
    };
    if (entry) {
        steps.changed.push({...entry, ...merged});
    } else {
        steps.added.push({restaurantId, name: null, address: null, ...merged});
        steps.replacements += Math.min(earlier.length, 1);
    }
}

/**
 * What importing these items does to a list. `stored` has its entries that share a place or a key with one of them.
 * A place remembers its keys, so the same file adds nothing in an area where that place isn't found.
 */
export function importSteps(items: ImportedEntry[], stored: EntryRow[], userId: string): ImportSteps {
    const steps: ImportSteps = {added: [], changed: [], resolvedIds: [], replacements: 0};
    // Only its adder writes on an entry, so a note that a friend's entry can't take is kept on a name.
    const canStandFor = (entry: EntryRow, {note}: ImportedEntry) =>
        !note || note === entry.note || (entry.addedBy === userId && !steps.resolvedIds.includes(entry.id));
    const [found, unfound] = partition(
        items,
        item =>
            Boolean(item.restaurantId) &&
            stored.every(entry => entry.restaurantId !== item.restaurantId || canStandFor(entry, item)),
    );
    for (const repeats of Object.values(groupBy(found, item => item.restaurantId!))) {
        placeSteps(steps, repeats, stored, userId);
    }
    for (const [key, repeats] of Object.entries(groupBy(unfound, importKey))) {
        if (!stored.some(entry => isKnownAs(entry, key) && repeats.every(item => canStandFor(entry, item)))) {
            const {name, address} = repeats[0]!;
            const note = joinNotes(repeats);
            steps.added.push({
                restaurantId: null,
                name,
                address: address || null,
                note,
                importKeys: [key],
                hidden: false,
            });
        }
    }
    return steps;
}
