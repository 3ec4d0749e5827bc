import {Refusal, type Area, type Box, type InputOf, type Page} from '@sevenish/contract';
import type {Knex} from 'knex';
import {string} from 'yup';
import {readPage} from '../../platform/database/paging';
import {nameKey} from '../../platform/text/foldName';
import {nameFitter} from '../../platform/text/nameFit';

export const AREA_FIELDS = ['id', 'name', 'bbox', 'timeZone'] as const;

export function allAreas(db: Knex): Promise<Area[]> {
    return db('areas')
        .select(...AREA_FIELDS)
        .orderBy('name');
}

/** By id, or by name in any case and with or without its accents and punctuation. */
export function findArea(db: Knex, key: {id: string} | {name: string}): Promise<Area | undefined> {
    return db('areas')
        .where('id' in key ? {id: key.id} : {foldedName: nameKey(key.name)})
        .first(AREA_FIELDS);
}

export function unknownArea(): Refusal {
    return new Refusal('UNKNOWN_AREA', 'Sevenish doesn’t cover that area yet.');
}

export async function requireArea(db: Knex, key: {id: string} | {name: string}): Promise<Area> {
    const area = await findArea(db, key);
    if (!area) {
        throw unknownArea();
    }
    return area;
}

// Two spans of longitude touch when each starts before the other ends. Across the date line, one of these is enough.
function touching(query: Knex.QueryBuilder, [west, south, east, north]: Box): void {
    query.whereRaw(
        `bbox[2] <= :north and bbox[4] >= :south
         and (bbox[1] <= :east)::int + (bbox[3] >= :west)::int + (bbox[1] > bbox[3])::int + :crosses >= 2`,
        {west, south, east, north, crosses: Number(west > east)},
    );
}

export function listAreas(db: Knex, {q, bbox, ...paging}: InputOf<'listAreas'>, ids?: string[]): Promise<Page<Area>> {
    const query = db('areas').select(...AREA_FIELDS);
    if (q) {
        query.whereRaw('strpos(folded_name, ?) > 0', [nameKey(q)]);
    }
    if (ids) {
        query.whereIn('id', ids);
    }
    if (bbox) {
        touching(query, bbox);
    }
    return readPage(query, {direction: 'asc', columns: {name: string()}}, paging);
}

/** When no name holds `q`, lists those that it misspells or adds a state to. */
export async function listAreasForgivingly(db: Knex, {q, ...rest}: InputOf<'listAreas'>): Promise<Page<Area>> {
    const page = await listAreas(db, {q, ...rest});
    if (!q || page.items.length > 0) {
        return page;
    }
    const fitOf = nameFitter(q);
    const ids = (await allAreas(db)).filter(area => fitOf(area.name)).map(area => area.id);
    return listAreas(db, rest, ids);
}
