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

export interface Hit extends Position {
    place: IndexedPlace;
}

export function hitAt(center: Point, place: IndexedPlace, score?: number): Hit {
    return {score, distance: metersBetween(center, place), id: place.id, place};
}

export function byPosition(a: Position, b: Position): number {
    return (b.score ?? 0) - (a.score ?? 0) || a.distance - b.distance || Number(a.id > b.id) - Number(a.id < b.id);
}

export const follows = (position: Position, after?: Position) => !after || byPosition(position, after) > 0;

/** The first `count` hits that follow the cursor, in order. */
export function firstHits(hits: Hit[], count: number, after?: Position): Hit[] {
    const queue = new TinyQueue<Hit>(
        hits.filter(hit => follows(hit, after)),
        byPosition,
    );
    return Array.from({length: Math.min(count, queue.length)}, () => queue.pop()!);
}
