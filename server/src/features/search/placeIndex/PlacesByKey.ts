import {intersection} from 'es-toolkit';

/** A place's entry, and the keys that it is listed under, each once. */
export interface Listing {
    entry: number;
    keys: string[];
}

/** For each key, such as a word, the entries of the places that have it. */
export class PlacesByKey {
    private readonly lists = new Map<string, {key: string; entries: number[]}>();
    private readonly onNewKey?: (key: string) => void;

    constructor(onNewKey?: (key: string) => void) {
        this.onNewKey = onNewKey;
    }

    listsOf(keys: string[]): number[][] {
        return keys.map(key => this.lists.get(key)?.entries ?? []);
    }

    /** Touches only the lists that differ. Gives the new keys as the strings that all places share. */
    move(before: Listing, after: Listing): string[] {
        const kept = before.entry === after.entry ? intersection(before.keys, after.keys) : [];
        for (const entries of this.listsOf(before.keys.filter(key => !kept.includes(key)))) {
            entries[entries.indexOf(before.entry)] = entries.at(-1)!;
            entries.pop();
        }
        return after.keys.map(key => kept.find(shared => shared === key) ?? this.add(key, after.entry));
    }

    private add(key: string, entry: number): string {
        const list = this.lists.get(key);
        if (list) {
            list.entries.push(entry);
            return list.key;
        }
        this.lists.set(key, {key, entries: [entry]});
        this.onNewKey?.(key);
        return key;
    }
}
