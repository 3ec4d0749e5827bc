import {randomUUID} from 'node:crypto';
import {areaHolding, Refusal, type Area, type HoursRow} from '@sevenish/contract';
import {differenceBy, isEqual, keyBy, omit, sortBy, uniq, uniqWith} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {insertRows, updateRows} from '../../../platform/database/bulkRows';
import {runHooks} from '../../../platform/hooks';
import {nameKey} from '../../../platform/text/foldName';
import {timeZoneAt} from '../../../platform/time/timeZoneAt';
import {allAreas} from '../../areas';
import {lockFreeRows, lockPlaces, lockRowsForImport} from '../lockQueries';
import {placeNotFound, placesWithHours, type PlaceWithHours} from '../placeQueries';
import {ratingFigures} from '../refreshQueries';
import {writeFirstSearchRows, writeSearchRows} from '../searchRow/searchRowQueries';
import {isEditor, type Editor, type Source} from '../sources';
import {withChanges} from './fieldSources';

export type Stored = Omit<PlaceWithHours, 'ratingAvg' | 'ratingCount'>;
type Details = Omit<Stored, 'id' | 'foldedName' | 'fieldSources' | 'createdAt'>;

/** The zone and the area follow from the position, unless they are given. */
export type PlaceChanges = Partial<Details>;
export type NewPlaceRow = PlaceChanges & Pick<Details, 'name' | 'lat' | 'lng' | 'status'> & {id?: string};

const BLANK = {
    timeZone: '',
    areaId: null,
    otherNames: [],
    kind: null,
    address: null,
    neighbourhood: null,
    cuisines: [],
    amenities: [],
    lacks: [],
    checkedOn: null,
    priceLevel: null,
    hours: [],
    hoursRules: [],
    happyHours: [],
    closedForGood: false,
    starCounts: [0, 0, 0, 0, 0],
    dinersPrice: null,
    tier: 'none',
    featured: false,
    ownerUserId: null,
    contactPhone: null,
    website: null,
    socials: [],
    menuUrl: null,
    cameraStreamUrl: null,
    createdBy: null,
    possibleDuplicateOf: null,
    mergedInto: null,
    fieldSources: {},
    source: null,
} satisfies Partial<Stored>;

const FIELDS = new Set(['name', 'lat', 'lng', 'status', ...Object.keys(BLANK)]);

function tidyHours(hours: HoursRow[]): HoursRow[] {
    const rows = hours.map(({weekday, opens, closes}) => ({weekday, opens, closes}));
    const same = (a: HoursRow, b: HoursRow) => a.weekday === b.weekday && a.opens === b.opens && a.closes === b.closes;
    return sortBy(uniqWith(rows, same), ['weekday', 'opens', 'closes']);
}

/** The given fields in the form in which they are stored, so that saving the same again changes nothing. */
function tidy(given: PlaceChanges): PlaceChanges {
    const {cuisines, amenities, lacks, hours} = given;
    const fields = Object.entries({
        ...given,
        cuisines: cuisines && uniq(cuisines),
        amenities: amenities && uniq(amenities).sort(),
        lacks: lacks && uniq(lacks).sort(),
        hours: hours && tidyHours(hours),
        happyHours: given.happyHours && tidyHours(given.happyHours),
    });
    return Object.fromEntries(
        fields
            .filter(([field, value]) => FIELDS.has(field) && value !== undefined)
            .map(([field, value]) => [field, value === '' ? null : value]),
    );
}

function withDerivedFields(place: Omit<Stored, 'foldedName'>, areas: Area[]): Stored {
    if (place.mergedInto && place.status !== 'hidden') {
        throw new Refusal('CONFLICT', `${place.name} was merged into another place, so it can’t be listed again.`);
    }
    const areaId = place.areaId ?? areaHolding(areas, place)?.id ?? null;
    if (place.status === 'live' && !areaId) {
        throw new Refusal('UNKNOWN_AREA', `${place.name} is outside every area. Choose an area for it, or add one.`);
    }
    return {...place, areaId, foldedName: nameKey(place.name), timeZone: place.timeZone || timeZoneAt(place)};
}

const columnsOf = (place: Stored) => omit(place, ['hours']);

/** Each week travels as one short text, since a JSON object for each day takes longer to read than to store. */
async function insertHours(trx: Knex.Transaction, places: Stored[]): Promise<void> {
    const weeks = places.map(({hours}) => hours.map(row => `${row.weekday}${row.opens}${row.closes}`).join());
    if (!weeks.some(Boolean)) {
        return;
    }
    await trx.raw(
        `insert into opening_hours (restaurant_id, weekday, opens, closes)
        select id, left(span, 1)::smallint, substr(span, 2, 5), substr(span, 7)
        from unnest(?::uuid[], ?::text[]) as place (id, week), string_to_table(week, ',') as span`,
        [places.map(place => place.id), weeks],
    );
}

/** As `createPlaces`, for an import, which has read the areas once. */
export async function insertPlaces(
    trx: Knex.Transaction,
    given: NewPlaceRow[],
    now: Date,
    areas: Area[],
): Promise<string[]> {
    const createdAt = now.toISOString();
    const places = given.map(place => {
        const {id = randomUUID(), name, lat, lng, status} = place;
        return withDerivedFields({id, name, lat, lng, status, createdAt, ...BLANK, ...tidy(place)}, areas);
    });
    await insertRows(trx, 'restaurants', places.map(columnsOf));
    await insertHours(trx, places);
    await writeFirstSearchRows(
        trx,
        places.map(place => ({...place, ...ratingFigures(place.starCounts)})),
    );
    return places.map(place => place.id);
}

/** Adds places whose details are already checked, and gives their ids in the same order. */
export async function createPlaces(trx: Knex.Transaction, given: NewPlaceRow[], now: Date): Promise<string[]> {
    return insertPlaces(trx, given, now, await allAreas(trx));
}

export async function createPlace(trx: Knex.Transaction, place: NewPlaceRow, now: Date): Promise<string> {
    const [id] = await createPlaces(trx, [place], now);
    return id!;
}

function edited(before: Stored, changes: PlaceChanges, source: Source, areas: Area[]): Stored {
    const after = withChanges<Stored>(before, tidy(changes), source);
    if (after.lat !== before.lat || after.lng !== before.lng) {
        after.timeZone = after.timeZone === before.timeZone ? timeZoneAt(after) : after.timeZone;
        after.areaId = changes.areaId ? after.areaId : (areaHolding(areas, after)?.id ?? before.areaId);
    }
    return after;
}

/** Happening copies a place's area and zone, so nothing may be posted there while they change. */
async function lockRelocated(trx: Knex.Transaction, before: PlaceWithHours[], after: Stored[]): Promise<void> {
    const relocated = differenceBy(after, before, ({id, areaId, timeZone}) => [id, areaId, timeZone].join());
    if (relocated.length > 0) {
        await lockPlaces(
            trx,
            relocated.map(place => place.id),
        );
    }
}

/** Stores what `rewrite` makes of each place, and gives the ids of those that came out different. */
export async function rewritePlaces(
    context: Pick<Context, 'features'>,
    trx: Knex.Transaction,
    ids: string[],
    source: Source,
    rewrite: (before: Stored, areas: Area[]) => Stored,
): Promise<string[]> {
    if (isEditor(source)) {
        await lockPlaces(trx, ids);
    }
    const locked = await (isEditor(source) ? lockFreeRows : lockRowsForImport)(trx, ids);
    const stored: PlaceWithHours[] = await placesWithHours(trx).whereRaw('id = any(?)', [ids]);
    if (stored.length < ids.length) {
        throw placeNotFound();
    }
    // Waiting would hold up every diner of the place, behind this change.
    if (locked.length < ids.length) {
        throw new Refusal('UNAVAILABLE', 'An import is updating this place. Please try again in a minute.');
    }
    const areas = await allAreas(trx);
    const places = stored.flatMap(place => {
        const before = omit(place, ['ratingAvg', 'ratingCount']);
        const after = rewrite(before, areas);
        return isEqual(after, before) ? [] : withDerivedFields(after, areas);
    });
    const changedIds = places.map(place => place.id);
    await lockRelocated(trx, stored, places);
    await updateRows(trx, 'restaurants', places.map(columnsOf));
    await trx('openingHours').whereRaw('restaurant_id = any(?)', [changedIds]).delete();
    await insertHours(trx, places);
    await writeSearchRows(trx, changedIds);
    await runHooks(context, 'placesChanged', trx, changedIds);
    const withNewStatus = differenceBy(places, stored, ({id, status}) => id + status).map(place => place.id);
    await runHooks(context, 'placeStatusesChanged', trx, withNewStatus);
    return changedIds;
}

/** Changes many places in a fixed number of statements, and gives the ids of those that came out different. */
export function updatePlaces(
    context: Pick<Context, 'features'>,
    trx: Knex.Transaction,
    changes: (PlaceChanges & {id: string})[],
    source: Source,
): Promise<string[]> {
    const changesById = keyBy(changes, change => change.id);
    return rewritePlaces(context, trx, Object.keys(changesById), source, (before, areas) =>
        edited(before, changesById[before.id]!, source, areas),
    );
}

/** A person's change to one place. */
export async function updatePlace(
    context: Pick<Context, 'features'>,
    trx: Knex.Transaction,
    id: string,
    changes: PlaceChanges,
    editor: Editor = 'staff',
): Promise<void> {
    await updatePlaces(context, trx, [{...changes, id}], editor);
}

/** A place that was ever listed is hidden instead, since ratings, plans and links refer to it. */
export async function deletePendingPlaces(trx: Knex.Transaction, ids: Knex.QueryBuilder): Promise<void> {
    await trx('restaurants').where({status: 'pending'}).whereIn('id', ids).delete();
}
