import {areaNameField, boundingBox, boxCenter, parse, Refusal, type Area} from '@sevenish/contract';
import type {Knex} from 'knex';
import {IANAZone} from 'luxon';
import {object, string, type InferType} from 'yup';
import type {Context} from '../../platform/context';
import {isUniqueViolation} from '../../platform/database/connect';
import type {Precondition} from '../../platform/database/types';
import {runHooks} from '../../platform/hooks';
import {nameKey} from '../../platform/text/foldName';
import {timeZoneAt} from '../../platform/time/timeZoneAt';
import {AREA_FIELDS, requireArea} from './areaQueries';
import type {AreaRow} from './tables';

export const areaDetailsSchema = object({
    name: areaNameField().required('Enter the area’s name.'),
    bbox: boundingBox().required('Enter the area’s box as west,south,east,north.'),
    /** When empty, the zone of the box's centre. */
    timeZone: string()
        .trim()
        .test('zone', 'Enter a time zone such as America/New_York.', zone => !zone || IANAZone.isValidZone(zone)),
});

export type AreaDetails = InferType<typeof areaDetailsSchema>;

async function storeArea(details: AreaDetails, write: (row: Omit<AreaRow, 'id'>) => Knex.QueryBuilder): Promise<Area> {
    const {name, bbox, timeZone} = parse(areaDetailsSchema, details);
    try {
        const row = {name, foldedName: nameKey(name), bbox, timeZone: timeZone || timeZoneAt(boxCenter(bbox))};
        const [area] = await write(row).returning<Area[]>(AREA_FIELDS);
        return area!;
    } catch (error) {
        const message = 'There is already an area with that name.';
        throw isUniqueViolation(error) ? new Refusal('CONFLICT', message, {name: message}) : error;
    }
}

export async function lockArea(trx: Knex.Transaction, id: string): Promise<Area> {
    await trx('areas').where({id}).forUpdate();
    return requireArea(trx, {id});
}

export function createArea(db: Knex, details: AreaDetails): Promise<Area> {
    return storeArea(details, row => db('areas').insert(row));
}

export async function updateArea(
    context: Pick<Context, 'features'>,
    trx: Knex.Transaction,
    id: string,
    details: AreaDetails,
    check?: Precondition<Area>,
): Promise<Area> {
    const before = await lockArea(trx, id);
    check?.(before);
    const area = await storeArea(details, row => trx('areas').where({id}).update(row));
    await runHooks(context, 'areaChanged', trx, before, area);
    return area;
}

/** Keeps the area from being deleted until the commit. False when it is gone already. */
export async function holdArea(trx: Knex.Transaction, id: string): Promise<boolean> {
    return Boolean(await trx('areas').where({id}).forKeyShare().first('id'));
}
