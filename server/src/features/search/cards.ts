import {openStateAt, type PlaceCard, type Schedule} from '@sevenish/contract';
import type {Knex} from 'knex';
import {LRUCache} from 'lru-cache';
import type {Context} from '../../context';

/** A card's JSON without its open state, and the schedule from which that follows. */
export interface StoredCard {
    card: string;
    schedule: string;
}

export function writeSchedule({timeZone, spans}: Schedule): string {
    return JSON.stringify([timeZone, ...spans]);
}

function readSchedule(text: string): Schedule {
    const [timeZone, ...spans] = JSON.parse(text);
    return {timeZone, spans};
}

// Keyed by the schedule itself, so an edit can't leave an entry stale.
const openStates = new LRUCache<string, {json: string; from: number; until: number}>({max: 50_000});

function openStateJson(schedule: string, at: Date, {remember}: {remember: boolean}): string {
    const from = at.getTime();
    const known = openStates.get(schedule);
    if (known && known.from <= from && from < known.until) {
        return known.json;
    }
    const state = openStateAt(readSchedule(schedule), at);
    const json = JSON.stringify(state);
    if (remember) {
        openStates.set(schedule, {json, from, until: state?.changes[0] ? Date.parse(state.changes[0].at) : Infinity});
    }
    return json;
}

/** The whole card as JSON, made without parsing the stored part. */
export function cardJson({card, schedule}: StoredCard, now: Date, then?: Date): string {
    const stateThen = then ? `,"openStateThen":${openStateJson(schedule, then, {remember: false})}` : '';
    return `${card.slice(0, -1)},"openState":${openStateJson(schedule, now, {remember: true})}${stateThen}}`;
}

async function storedCards(db: Knex, ids: readonly string[]): Promise<(StoredCard & {id: string})[]> {
    return ids.length === 0
        ? []
        : db('searchRows')
              .select('id', 'card', 'schedule')
              .whereRaw('id = any(?)', [[...ids]]);
}

/** The cards of those places that are live, in one statement. With `then`, each has its `openStateThen`. */
export async function cardsByIds(
    {db, clock}: Pick<Context, 'db' | 'clock'>,
    ids: readonly string[],
    then?: Date,
): Promise<Map<string, PlaceCard>> {
    const rows = await storedCards(db, ids);
    return new Map(rows.map(row => [row.id, JSON.parse(cardJson(row, clock.now(), then))]));
}

/** The schedules of those places that are live, for `isOpenFor`. */
export async function schedulesByIds(db: Knex, ids: readonly string[]): Promise<Map<string, Schedule>> {
    return new Map((await storedCards(db, ids)).map(row => [row.id, readSchedule(row.schedule)]));
}
