import {openStateAt, type PlaceCard, type Schedule, type SearchResults} from '@sevenish/contract';
import {sumBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {LRUCache} from 'lru-cache';
import type {Context} from '../../../platform/context';
import {JsonText} from '../../../platform/http/endpoints';

const MAX_REMEMBERED_STATES = 50_000;

/** A card's JSON without its open state, and the schedule from which that follows. */
export interface StoredCard {
    card: string;
    schedule: string;
}

export function writeSchedule({timeZone, spans}: Schedule): string {
    return JSON.stringify([timeZone, ...spans]);
}

export function readSchedule(text: string): Schedule {
    const [timeZone, ...spans] = JSON.parse(text);
    return {timeZone, spans};
}

/** Escaped to ASCII: one wider character would double a whole reply in memory, and slow its encoding. */
export function writeCard(card: Omit<PlaceCard, 'openState'>): string {
    const escape = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return JSON.stringify(card).replace(/[^ -~]/g, escape);
}

/** Gives open states as JSON, each kept until it changes. The key is the schedule itself, so no edit leaves one stale. */
function rememberOpenStates(): (schedule: string, at: Date) => string {
    const states = new LRUCache<string, {json: string; from: number; until: number}>({max: MAX_REMEMBERED_STATES});
    return (schedule, at) => {
        const from = at.getTime();
        const known = states.get(schedule);
        if (known && known.from <= from && from < known.until) {
            return known.json;
        }
        const state = openStateAt(readSchedule(schedule), at);
        const json = JSON.stringify(state);
        states.set(schedule, {json, from, until: state?.changes[0] ? Date.parse(state.changes[0].at) : Infinity});
        return json;
    };
}

const stateNow = rememberOpenStates();
const stateThen = rememberOpenStates();

/** The whole card as JSON, made without parsing the stored part. */
export function cardJson({card, schedule}: StoredCard, now: Date, then?: Date): string {
    const later = then ? `,"openStateThen":${stateThen(schedule, then)}` : '';
    return `${card.slice(0, -1)},"openState":${stateNow(schedule, now)}${later}}`;
}

/** Writes each in turn. Joined first, a long page would be a string so large that V8 maps new memory for it. */
function asciiBytes(texts: string[]): Buffer {
    const bytes = Buffer.allocUnsafe(sumBy(texts, text => text.length));
    let written = 0;
    for (const text of texts) {
        written += bytes.write(text, written, 'ascii');
    }
    return bytes;
}

/** A page of whole cards. Like them, its other fields must be ASCII, which is copied out with no encoding. */
export function cardPage(
    cards: string[],
    fields: Pick<SearchResults, 'nextCursor'> & Partial<SearchResults>,
): JsonText {
    const items = cards.map((card, index) => (index === 0 ? card : `,${card}`));
    return new JsonText(asciiBytes(['{"items":[', ...items, `],${JSON.stringify(fields).slice(1)}`]));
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
