import {metersBetween, toRadians, type Point} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {PlaceRow} from '../tables';
import {isSameName, sharedPart} from './sameName';

export const NAMESAKE_METERS = 50;

const REACH_DEGREES = NAMESAKE_METERS / 110_000;
// As in the index restaurants_by_position.
export const BANDS_PER_DEGREE = 1000;

export type NamedPoint = Point & {name: string};
type Namesake = Pick<PlaceRow, 'id' | 'name' | 'lat' | 'lng' | 'status'>;

export function areNamesakes(one: NamedPoint, other: NamedPoint): boolean {
    return metersBetween(one, other) <= NAMESAKE_METERS && isSameName(one.name, other.name);
}

const bandOf = (lat: number): number => Math.floor(lat * BANDS_PER_DEGREE);

/** The one or two strips of latitude in which a place's namesakes lie. At the date line they span all longitudes. */
export function stripsRound({lat, lng}: Point): {band: number; west: number; east: number}[] {
    const reach = REACH_DEGREES / Math.cos(toRadians(lat));
    const [west, east] = Math.abs(lng) + reach > 180 ? [-180, 180] : [lng - reach, lng + reach];
    const [south, north] = [bandOf(lat - REACH_DEGREES), bandOf(lat + REACH_DEGREES)];
    return (south === north ? [south] : [south, north]).map(band => ({band, west, east}));
}

/** Places of any status with the same name within 50 m, nearest first. */
export async function findNamesakes(db: Knex, place: NamedPoint): Promise<Namesake[]> {
    const strips = stripsRound(place);
    const neighbours = await db('restaurants')
        .select('id', 'name', 'lat', 'lng', 'status')
        .whereRaw(`floor(lat * ${BANDS_PER_DEGREE}) = any(?)`, [strips.map(strip => strip.band)])
        .whereBetween('lng', [strips[0]!.west, strips[0]!.east])
        .whereRaw('strpos(folded_name, ?) > 0', [sharedPart(place.name)])
        .whereNull('mergedInto');
    return sortBy(
        neighbours.filter(other => areNamesakes(place, other)),
        [other => metersBetween(place, other)],
    );
}
