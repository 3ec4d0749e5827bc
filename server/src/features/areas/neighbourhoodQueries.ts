import {randomUUID} from 'node:crypto';
import {boxCenter, metersBetween} from '@sevenish/contract';
import {groupBy, uniq} from 'es-toolkit';
import type {Knex} from 'knex';
import {insertRows} from '../../platform/database/bulkRows';
import {spokenWords} from '../../platform/text/nameFit';
import {keysOf} from '../../platform/text/spelling';
import {findArea} from './areaQueries';
import {boxRound, outline} from './boxRound';
import type {NeighbourhoodRow} from './tables';

/** Further apart than this, two neighbourhoods or streets of one name are in different towns. */
export const TOWN_METERS = 8_000;

export type Neighbourhood = Pick<NeighbourhoodRow, 'name' | 'bbox'>;

/** An existing neighbourhood grows to include the new box, since each file covers only its own places. */
export async function storeNeighbourhoods(
    trx: Knex.Transaction,
    areaName: string,
    given: Neighbourhood[],
): Promise<void> {
    const areaId = given.length > 0 && (await findArea(trx, {name: areaName}))?.id;
    if (!areaId) {
        return;
    }
    const rows: NeighbourhoodRow[] = await trx('neighbourhoods').where({areaId}).delete().returning('*');
    const bySound = groupBy(rows, row => row.keys[0]!);
    for (const {name, bbox} of given) {
        const words = spokenWords(name);
        const keys = uniq([words.join(''), ...words.slice(0, 1)].flatMap(keysOf));
        const known = bySound[keys[0]!]?.find(row => metersBetween(boxCenter(row.bbox), boxCenter(bbox)) < TOWN_METERS);
        if (known) {
            known.bbox = boxRound([...outline(known.bbox), ...outline(bbox)], 0);
        } else {
            rows.push({id: randomUUID(), areaId, name, bbox, keys});
        }
    }
    await insertRows(trx, 'neighbourhoods', rows);
}
