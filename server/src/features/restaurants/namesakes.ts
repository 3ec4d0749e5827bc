import {metersBetween, type Point} from '@sevenish/contract';
import {groupBy, sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import {nameKey} from '../search/foldName';
import type {Restaurant} from './restaurants';

export const NAMESAKE_METERS = 50;

const NAMESAKE_LATITUDE_DEGREES = NAMESAKE_METERS / 110_000;

type NamedPoint = Point & {name: string};

/** For each of many places in one statement, what `findNamesakes` gives. */
export async function findNamesakesOfEach(db: Knex, places: readonly NamedPoint[]): Promise<Restaurant[][]> {
    // `offset 0` keeps this a look-up for each place. During an import the planner would read the whole table.
    const {rows} = await db.raw<{rows: (Restaurant & {position: number})[]}>(
        `select given.position, namesake.*
         from unnest(:names ::text[], :latitudes ::float8[]) with ordinality as given (name, lat, position), lateral (
             select * from restaurants
             where folded_name = given.name and lat between given.lat - :reach and given.lat + :reach offset 0
         ) as namesake`,
        {
            names: places.map(place => nameKey(place.name)),
            latitudes: places.map(place => place.lat),
            reach: NAMESAKE_LATITUDE_DEGREES,
        },
    );
    const candidates = groupBy(rows, row => row.position - 1);
    return places.map((place, index) => {
        const meters = (other: Point) => metersBetween(place, other);
        return sortBy(candidates[index] ?? [], [meters]).filter(other => meters(other) <= NAMESAKE_METERS);
    });
}

/** Places of any status with the same folded name within 50 m, nearest first. */
export async function findNamesakes(db: Knex, place: NamedPoint): Promise<Restaurant[]> {
    return (await findNamesakesOfEach(db, [place])).flat();
}
