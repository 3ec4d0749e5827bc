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

/** Gives back the hits that follow the cursor, in order. They are sorted only as far as they are read. */
export class HitQueue {
    private readonly queue = new TinyQueue<Hit>([], byPosition);
    private readonly after?: Position;

    constructor(after?: Position) {
        this.after = after;
    }

    add(hit: Hit): void {
        if (follows(hit, this.after)) {
            this.queue.push(hit);
        }
    }

    *take(count = Infinity): Generator<Hit, undefined> {
        for (let left = Math.min(count, this.queue.length); left > 0; left--) {
            yield this.queue.pop()!;
        }
    }
}

export function firstHits(hits: Hit[], count: number, after?: Position): Hit[] {
    const queue = new HitQueue(after);
    hits.forEach(hit => queue.add(hit));
    return [...queue.take(count)];
}
