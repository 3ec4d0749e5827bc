import {metersBetween, type Point} from '@sevenish/contract';
import TinyQueue from 'tinyqueue';
import type {IndexedPlace} from './placeIndex/IndexedPlace';

/** Where a place comes in the results. */
export interface Position {
    /** Only when they are sorted by rating, and only for a rated place. */
    score?: number;
    /** In metres, from the box's centre. */
    distance: number;
    id: string;
}

export class Hit implements Position {
    readonly place: IndexedPlace;
    readonly distance: number;
    readonly score?: number;

    constructor(place: IndexedPlace, distance: number, score?: number) {
        this.place = place;
        this.distance = distance;
        this.score = score;
    }

    /** A getter, so that sorting reads a place only to break a tie. */
    get id(): string {
        return this.place.id;
    }
}

export function hitAt(center: Point, place: IndexedPlace, score?: number): Hit {
    return new Hit(place, metersBetween(center, place), score);
}

export function byPosition(a: Position, b: Position): number {
    return (b.score ?? 0) - (a.score ?? 0) || a.distance - b.distance || Number(a.id > b.id) - Number(a.id < b.id);
}

export const follows = (position: Position, after?: Position) => !after || byPosition(position, after) > 0;

/** The hits that follow the cursor. They are sorted only as far as they are read. */
export function* inOrder(hits: Hit[], after?: Position, count = Infinity): Generator<Hit, undefined> {
    const later = hits.filter(hit => follows(hit, after));
    const queue = new TinyQueue<Hit>(later, byPosition);
    for (let left = Math.min(count, queue.length); left > 0; left--) {
        yield queue.pop()!;
    }
}

export const firstHits = (hits: Hit[], count: number, after?: Position) => [...inOrder(hits, after, count)];
