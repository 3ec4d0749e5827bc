import {metersBetween, toRadians, type Point} from '@sevenish/contract';
import {range} from 'es-toolkit';
import type {Knex} from 'knex';
import type {RawResult} from '../../../platform/database/types';
import {BANDS_PER_DEGREE} from '../namesakes/namesakeQueries';
import type {PlaceRow} from '../tables';
import {cluesOf, SAME_PLACE_METERS, type Listing} from './comparePlaces';

const REACH_DEGREES = SAME_PLACE_METERS / 110_000;
const CELLS_PER_DEGREE = 100;
const COLUMNS = 360 * CELLS_PER_DEGREE;
const BANDS_PER_CELL = BANDS_PER_DEGREE / CELLS_PER_DEGREE;

const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number) => Math.floor((lng + 180) * CELLS_PER_DEGREE);
const cellAt = (row: number, column: number) => row * COLUMNS + ((column + COLUMNS) % COLUMNS);

function cellsRound({lat, lng}: Point): number[] {
    const reach = Math.min(1, REACH_DEGREES / Math.cos(toRadians(lat)));
    const columns = range(columnOf(lng - reach), columnOf(lng + reach) + 1);
    return range(rowOf(lat - REACH_DEGREES), rowOf(lat + REACH_DEGREES) + 1).flatMap(row =>
        columns.map(column => cellAt(row, column)),
    );
}

function isWithinReach(one: Point, other: Point): boolean {
    return Math.abs(one.lat - other.lat) <= REACH_DEGREES && metersBetween(one, other) <= SAME_PLACE_METERS;
}

/** Finds, among many listings, the few that are worth comparing with another. */
export class Lookalikes<Item> {
    private readonly cells = new Map<number, Map<string, Item[]>>();
    private readonly listingOf: (item: Item) => Listing & Point;

    constructor(items: Iterable<Item>, listingOf: (item: Item) => Listing & Point) {
        this.listingOf = listingOf;
        for (const item of items) {
            this.add(item);
        }
    }

    add(item: Item): void {
        const listing = this.listingOf(item);
        const cell = cellAt(rowOf(listing.lat), columnOf(listing.lng));
        const byClue = this.cells.get(cell) ?? new Map<string, Item[]>();
        this.cells.set(cell, byClue);
        cluesOf(listing).forEach(clue => byClue.get(clue)?.push(item) ?? byClue.set(clue, [item]));
    }

    of(listing: Listing & Point): Item[] {
        const found = new Set<Item>();
        let clues: string[] | undefined;
        for (const cell of this.cells.size > 0 ? cellsRound(listing) : []) {
            const byClue = this.cells.get(cell);
            for (const clue of byClue ? (clues ??= cluesOf(listing)) : []) {
                byClue!.get(clue)?.forEach(item => isWithinReach(listing, this.listingOf(item)) && found.add(item));
            }
        }
        return [...found];
    }
}

export type Neighbour = Pick<PlaceRow, 'id' | 'status' | 'source' | keyof Listing>;

/** Places of any status near these points, including every one that could be a duplicate. */
export async function placesRound(db: Knex, points: Point[]): Promise<Neighbour[]> {
    const cells = [...new Set(points.flatMap(cellsRound))].map(cell => ({
        band: Math.floor(cell / COLUMNS) * BANDS_PER_CELL - 90 * BANDS_PER_DEGREE,
        west: (cell % COLUMNS) / CELLS_PER_DEGREE - 180,
        east: (cell + 1) % COLUMNS ? ((cell + 1) % COLUMNS) / CELLS_PER_DEGREE - 180 : 181,
    }));
    // `offset 0` keeps this a look-up for each strip, where the planner would compare each with every place.
    const {rows} = await db.raw<RawResult<Neighbour>>(
        `select neighbour.*
         from json_to_recordset(?) as cell (band int, west float8, east float8),
             generate_series(cell.band, cell.band + ${BANDS_PER_CELL - 1}) as strip, lateral (
                 select id, status, source, name, lat, lng, address, contact_phone, website from restaurants
                 where floor(lat * ${BANDS_PER_DEGREE}) = strip and lng >= west and lng < east and merged_into is null
                 offset 0
             ) as neighbour`,
        [JSON.stringify(cells)],
    );
    return rows;
}
