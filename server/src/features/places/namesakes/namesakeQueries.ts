import {metersBetween, toRadians, type Point} from '@sevenish/contract';
import {groupBy, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import type {PlaceRow} from '../tables';
import {isSameName, sharedPart} from './sameName';

export const NAMESAKE_METERS = 50;

const REACH_DEGREES = NAMESAKE_METERS / 110_000;
// As in the index restaurants_by_position.
const BANDS_PER_DEGREE = 1000;

export type NamedPoint = Point & {name: string};
type Namesake = Pick<PlaceRow, 'id' | 'name' | 'lat' | 'lng' | 'status'>;

export function areNamesakes(one: NamedPoint, other: NamedPoint): boolean {
    return metersBetween(one, other) <= NAMESAKE_METERS && isSameName(one.name, other.name);
}

export const bandOf = (lat: number): number => Math.floor(lat * BANDS_PER_DEGREE);

/** The one or two strips of latitude in which a place's namesakes lie. At the date line they go right round. */
export function stripsRound({lat, lng}: Point): {band: number; west: number; east: number}[] {
    const reach = REACH_DEGREES / Math.cos(toRadians(lat));
    const [west, east] = Math.abs(lng) + reach > 180 ? [-180, 180] : [lng - reach, lng + reach];
    const [south, north] = [bandOf(lat - REACH_DEGREES), bandOf(lat + REACH_DEGREES)];
    return (south === north ? [south] : [south, north]).map(band => ({band, west, east}));
}

/** For each of many places in one statement, what `findNamesakes` gives. */
export async function findNamesakesOfEach(db: Knex, places: readonly NamedPoint[]): Promise<Namesake[][]> {
    const strips = places.flatMap((place, position) =>
        stripsRound(place).map(strip => ({position, part: sharedPart(place.name), ...strip})),
    );
    // `offset 0` keeps this a look-up for each place. During an import the planner would read the whole table.
    const {rows} = await db.raw<RawResult<Namesake & {position: number}>>(
        `select strip.position, neighbour.*
         from json_to_recordset(?) as strip (position int, part text, band float8, west float8, east float8), lateral (
             select id, name, lat, lng, status from restaurants
             where floor(lat * ${BANDS_PER_DEGREE}) = strip.band and lng between strip.west and strip.east
                 and strpos(folded_name, strip.part) > 0
             offset 0
         ) as neighbour`,
        [JSON.stringify(strips)],
    );
    const neighbours = groupBy(rows, row => row.position);
    return places.map((place, position) => {
        const namesakes = neighbours[position]?.filter(other => areNamesakes(place, other)) ?? [];
        return sortBy(namesakes, [other => metersBetween(place, other)]);
    });
}

/** Places of any status with the same name within 50 m, nearest first. */
export async function findNamesakes(db: Knex, place: NamedPoint): Promise<Namesake[]> {
    return (await findNamesakesOfEach(db, [place])).flat();
}
