import {boxCenter, boxWidth, EARTH_RADIUS_METERS, type Box} from '@sevenish/contract';
import type {Context} from '../../platform/context';
import {runOnReplica} from '../../platform/database/replica';
import {sphereBounds, spherePoint, type StoredCard} from '../places';
import {KEYS, type Filter, type Lookup} from './filters';
import {IN_BUSINESS} from './hoursFilter';
import {ringsOf} from './rings';

/** The most places that one request looks at when no index can answer its filters. */
export const LONGEST_WALK = 5_000;

/** The places that the matching index gives for a Lookup. */
export const LOOKED_UP = `(${KEYS} @@ :keys::tsquery or indexed_name like any (:pieces))`;

const TRIAL_STEPS_PER_RESULT = 16;
const CITY_DEGREES = 3;
const KILOMETER = 1_000 / EARTH_RADIUS_METERS;
const FIRST_RING_KM = {few: 30, guesses: 30, some: 1, many: 0.2};

/** A place in the order of a search. Distances are chords of the unit sphere, from the box's centre. */
export interface Position {
    distance: number;
    id: string;
    /** Only by rating, and only for a rated place. */
    score?: number;
}

export interface Hit extends Position, StoredCard {
    featured: boolean;
}

export interface NearestQuery {
    box: Box;
    filters: Filter[];
    after?: Position;
    count: number;
}

export interface Found {
    hits: Hit[];
    /** Set when the search gave up before it had `count` hits or had covered the box. */
    stoppedAt?: Position;
}

export const isCitySized = (box: Box) => Math.max(box[3] - box[1], boxWidth(box)) <= CITY_DEGREES;

/** The index is asked about one filter, and the text's comes first. */
export function lookupFor({box, filters}: NearestQuery): Lookup | undefined {
    return filters.find(({lookup}) => lookup && (lookup.gives !== 'guesses' || isCitySized(box)))?.lookup;
}

/** The conditions and values that every statement shares: in business, in the box, and past the cursor. */
export function scopeOf({box, filters, after, count}: NearestQuery) {
    const [west, south, east, north] = box;
    const inBox = `${IN_BUSINESS} and lat between :south and :north
        and (lng >= :west ${west <= east ? 'and' : 'or'} lng <= :east)`;
    const values = {west, south, east, north, center: spherePoint(boxCenter(box)), count, ...after};
    return {
        inScope: after ? `${inBox} and (cube_distance(point, :center), id) > (:distance, :id)` : inBox,
        matches: filters.map(filter => filter.sql).join(' and ') || 'true',
        values: Object.assign(values, ...filters.map(filter => filter.values)) as Filter['values'],
    };
}

// `offset 0` keeps the tie-break by id out of this scan, which would otherwise sort the whole box.
function nearestFirst(card: string, inScope: string): string {
    return `select id, point <-> :center as distance, featured, schedule, ${card} as card from search_rows
        where point <@ :bounds and ${inScope} order by distance offset 0`;
}

function browse(context: Context, query: NearestQuery): Promise<Hit[]> {
    const {inScope, values} = scopeOf(query);
    const sql = `select * from (${nearestFirst('card', inScope)}) as nearest order by distance, id limit :count`;
    return runOnReplica(context, sql, {...values, bounds: sphereBounds(query.box)});
}

/** Tests the nearest places one by one, for at most that many steps. */
async function walk(context: Context, query: NearestQuery, steps: number): Promise<Found> {
    const {inScope, matches, values} = scopeOf(query);
    const sql = `select * from (
            select *, row_number() over (order by distance, id rows current row) = :steps as last
            from (${nearestFirst(`case when ${matches} then card else '' end`, inScope)}) as nearest limit :steps
        ) as walked where card <> '' or last limit :count`;
    const rows = await runOnReplica<Hit & {last: boolean}>(context, sql, {
        ...values,
        steps,
        bounds: sphereBounds(query.box),
    });
    const hits = rows.filter(row => row.card);
    return {hits, stoppedAt: hits.length < query.count ? rows.find(row => row.last) : undefined};
}

/** Asks the matching index, ring by ring. PostgreSQL reads a ring only while the page is not full. */
async function lookUp(context: Context, query: NearestQuery, lookup: Lookup, past?: Position): Promise<Found> {
    const {inScope, matches, values} = scopeOf(query);
    const rings = ringsOf(query.box, FIRST_RING_KM[lookup.gives] * KILOMETER + 2 * (past?.distance ?? 0));
    const sql = `select found.*
        from unnest(:inner::float8[], :outer::float8[], :cells::text[]) as ring (nearest, furthest, cover),
        lateral (
            select id, cube_distance(point, :center) as distance, featured, schedule, card from search_rows
            where cells && (select ring.cover::int[]) and ${LOOKED_UP} and ${inScope} and ${matches}
                and cube_distance(point, :center) >= ring.nearest and cube_distance(point, :center) < ring.furthest
            order by distance, id limit :count
        ) as found limit :count`;
    const hits = await runOnReplica<Hit>(context, sql, {
        ...values,
        ...lookup,
        inner: rings.map(ring => ring.from),
        outer: rings.map(ring => ring.to),
        cells: rings.map(ring => `{${ring.cells}}`),
    });
    return {hits};
}

/** The first `count` matches in order of distance and id, by whichever path suits the filters. */
export async function findNearest(context: Context, query: NearestQuery): Promise<Found> {
    const {box, filters, count, after} = query;
    if (filters.length === 0) {
        return {hits: await browse(context, query)};
    }
    const inCity = isCitySized(box);
    const lookup = lookupFor(query);
    if (!lookup) {
        return walk(context, query, LONGEST_WALK);
    }
    if (inCity ? lookup.gives !== 'many' : lookup.gives === 'few' && filters.length === 1) {
        return lookUp(context, query, lookup, after);
    }
    // A short walk often fills the page. If not, it shows how wide to make the rings where places are far apart.
    const tryOut = (tried: Filter[]) => walk(context, {...query, filters: tried}, count * TRIAL_STEPS_PER_RESULT);
    const trial = await tryOut(filters);
    if (!trial.stoppedAt) {
        return trial;
    }
    // Where many are cheap and none is open, the index would give a country's cheap places only for them all to fail.
    const lookedUp = filters.filter(filter => filter.lookup === lookup);
    const indexIsNoHelp = !inCity && filters.some(filter => !filter.lookup) && !(await tryOut(lookedUp)).stoppedAt;
    return indexIsNoHelp ? walk(context, query, LONGEST_WALK) : lookUp(context, query, lookup, trial.stoppedAt);
}
