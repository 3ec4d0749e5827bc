import {
    areaHolding,
    describeContradiction,
    describeOverlap,
    differencesFrom,
    factsOf,
    findOverlaps,
    Refusal,
    WEEKDAY_NAMES,
    type Area,
    type HoursRow,
    type Perk,
} from '@sevenish/contract';
import {isEqual, omitBy, pick} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {Precondition} from '../../../platform/database/types';
import {localDay} from '../../../platform/time/localDay';
import {allAreas, checkSignsNear, checkWithinReach, holdArea} from '../../areas';
import {isOffensive} from '../../moderation';
import {lockPlaces} from '../lockQueries';
import {requireTier} from '../permissions';
import {requirePlaceWithHours, type PlaceWithHours} from '../placeQueries';
import type {PlaceRow} from '../tables';
import type {PlaceChanges} from './editQueries';

export interface PlaceEdit {
    changes: PlaceChanges;
    check?: Precondition<PlaceWithHours>;
}

/** What an owner may change, with the perk that it needs. */
const OWNER_FIELDS: Partial<Record<keyof PlaceChanges, Perk | null>> = {
    name: null,
    address: null,
    cuisines: null,
    amenities: null,
    lacks: null,
    priceLevel: null,
    hours: null,
    hoursRules: null,
    happyHours: null,
    closedForGood: null,
    contactPhone: 'contactDetails',
    website: 'contactDetails',
    socials: 'contactDetails',
    menuUrl: 'menu',
    cameraStreamUrl: 'camera',
};

async function checkPosition(trx: Knex.Transaction, before: PlaceRow, {areaId, lat, lng}: PlaceChanges): Promise<void> {
    if (lat === undefined || lng === undefined) {
        return;
    }
    const areas = await allAreas(trx);
    const chosen = areas.find(({id}) => id === areaId);
    if (!chosen && !areaHolding(areas, {lat, lng})) {
        areas.forEach(area => checkSignsNear(area, 'position', {lat, lng}));
        throw Refusal.ofField('areaId', 'This position is outside every area. Choose an area for it, or add one.');
    }
    if (chosen && (lat !== before.lat || lng !== before.lng || areaId !== before.areaId)) {
        checkWithinReach(chosen, 'position', {lat, lng});
    }
}

/** An overlap that is stored already, as an import's may be, doesn't stop another edit. */
function checkHours(before: PlaceWithHours, {hours = []}: PlaceChanges): void {
    const isNew = (row: HoursRow) => !before.hours.some(stored => isEqual(stored, row));
    const overlap = findOverlaps(hours).find(({earlier, later}) => isNew(earlier) || isNew(later));
    if (overlap) {
        throw Refusal.ofField(WEEKDAY_NAMES[overlap.later.weekday]!, describeOverlap(overlap));
    }
}

function checkFacts(before: PlaceRow, {amenities, lacks}: PlaceChanges): void {
    const facts = factsOf({amenities: amenities ?? before.amenities, lacks: lacks ?? before.lacks});
    const contradiction = (amenities || lacks) && describeContradiction(facts);
    if (contradiction) {
        throw Refusal.ofField('facts', contradiction);
    }
}

/** Locks the place, applies the rules that hold for every editor, and gives the place as it was. */
export async function beginEdit(
    trx: Knex.Transaction,
    id: string,
    {changes, check}: PlaceEdit,
): Promise<PlaceWithHours> {
    if (changes.areaId && !(await holdArea(trx, changes.areaId))) {
        throw Refusal.ofField('areaId', 'That area has been deleted. Choose another.');
    }
    await lockPlaces(trx, [id]);
    const before = await requirePlaceWithHours(trx, id);
    check?.(before);
    await checkPosition(trx, before, changes);
    checkHours(before, changes);
    checkFacts(before, changes);
    return before;
}

/** Whoever corrects the hours or the facts has checked them. */
export function withCheckDate(
    {clock}: Pick<Context, 'clock'>,
    before: PlaceWithHours,
    changes: PlaceChanges,
): PlaceChanges {
    const corrects = differencesFrom(before, pick(changes, ['hours', 'amenities', 'lacks'])).length > 0;
    return corrects ? {...changes, checkedOn: localDay(before.timeZone, clock.now()).date} : changes;
}

export function checkOwnersChanges(before: PlaceRow, changes: PlaceChanges): void {
    for (const field of Object.keys(omitBy(changes, value => value === undefined)) as (keyof PlaceChanges)[]) {
        const perk = OWNER_FIELDS[field];
        if (perk === undefined) {
            throw new Refusal('FORBIDDEN', 'Only a moderator can change that.');
        }
        if (perk) {
            requireTier(before, perk);
        }
    }
    for (const field of ['name', 'address'] as const) {
        const text = changes[field];
        if (text && text !== before[field] && isOffensive(text)) {
            throw Refusal.ofField(field, `This ${field} may offend. If it is right, ask us to change it.`);
        }
    }
}

export async function keepAreaWithLivePlaces(trx: Knex.Transaction, before: Area, after: Area | null): Promise<void> {
    if (!after && (await trx('restaurants').where({areaId: before.id, status: 'live'}).first('id'))) {
        throw new Refusal('CONFLICT', 'This area still has live places. Move or hide them first.');
    }
}
