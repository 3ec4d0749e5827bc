import {uniq} from 'es-toolkit';
import type {IndexedPlace} from './IndexedPlace';

/** For each key, such as a word, the places that have it. */
export class PlacesByKey {
    private readonly entries = new Map<string, {key: string; places: IndexedPlace[]}>();
    private readonly onNewKey?: (key: string) => void;

    constructor(onNewKey?: (key: string) => void) {
        this.onNewKey = onNewKey;
    }

    get(key: string): IndexedPlace[] {
        return this.entries.get(key)?.places ?? [];
    }

    /** Moves a place from its old keys to its new ones. Gives those as the strings that all places share. */
    move(place: IndexedPlace, before: string[], after: string[]): string[] {
        for (const key of uniq(before).filter(old => !after.includes(old))) {
            const places = this.get(key);
            places.splice(places.indexOf(place), 1);
        }
        return uniq(after).map(key => (before.includes(key) ? this.entries.get(key)!.key : this.add(key, place)));
    }

    private add(key: string, place: IndexedPlace): string {
        const entry = this.entries.get(key);
        if (entry) {
            entry.places.push(place);
            return entry.key;
        }
        this.entries.set(key, {key, places: [place]});
        this.onNewKey?.(key);
        return key;
    }
}
