import {areaNameField, boundingBox, boxCenter, parse, Refusal, type Area} from '@sevenish/contract';
import type {Knex} from 'knex';
import {IANAZone} from 'luxon';
import {object, string, type InferType} from 'yup';
import {isUniqueViolation} from '../../platform/database/connect';
import {nameKey} from '../../platform/text/foldName';
import {AREA_FIELDS, requireArea} from './areaQueries';
import {timeZoneAt} from '../../platform/time/timeZoneAt';

export const areaDetailsSchema = object({
    name: areaNameField().required('Enter the area’s name.'),
    bbox: boundingBox().required('Enter the area’s box as west,south,east,north.'),
    /** When empty, the zone of the box's centre. */
    timeZone: string()
        .trim()
        .test('zone', 'Enter a time zone such as America/New_York.', zone => !zone || IANAZone.isValidZone(zone)),
});
export type AreaDetails = InferType<typeof areaDetailsSchema>;

async function saveArea(details: AreaDetails, write: (row: object) => Knex.QueryBuilder): Promise<Area> {
    const {name, bbox, timeZone} = parse(areaDetailsSchema, details);
    try {
        const row = {name, foldedName: nameKey(name), bbox, timeZone: timeZone || timeZoneAt(boxCenter(bbox))};
        const [area] = await write(row).returning(AREA_FIELDS);
        return area;
    } catch (error) {
        const message = 'There is already an area with that name.';
        throw isUniqueViolation(error) ? new Refusal('CONFLICT', message, {name: message}) : error;
    }
}

async function lockArea(trx: Knex.Transaction, id: string): Promise<Area> {
    await trx('areas').where({id}).forUpdate();
    return requireArea(trx, {id});
}

export function createArea(db: Knex, details: AreaDetails): Promise<Area> {
    return saveArea(details, row => db('areas').insert(row));
}

/** People who chose it as their home area keep it, under its new name and box. */
export async function updateArea(trx: Knex.Transaction, id: string, details: AreaDetails): Promise<Area> {
    const before = await lockArea(trx, id);
    const area = await saveArea(details, row => trx('areas').where({id}).update(row));
    await trx('users').where({homeAreaName: before.name}).update({homeAreaName: area.name, homeAreaBbox: area.bbox});
    return area;
}

export async function removeArea(trx: Knex.Transaction, id: string): Promise<void> {
    const {name} = await lockArea(trx, id);
    if (await trx('restaurants').where({areaId: id, status: 'live'}).first('id')) {
        throw new Refusal('CONFLICT', 'This area still has live places. Move or hide them first.');
    }
    await trx('users').where({homeAreaName: name}).update({homeAreaName: null, homeAreaBbox: null});
    await trx('areas').where({id}).delete();
}
