import {
    PERK_TIERS,
    Refusal,
    TIER_LABELS,
    tierAllows,
    type Amenity,
    type Cuisine,
    type HoursRow,
    type Perk,
    type PlaceStatus,
    type Tier,
} from '@sevenish/contract';
import type {Knex} from 'knex';

/** The `source` of places from OpenStreetMap, which must be credited wherever they are shown. */
export const OSM_SOURCE = 'osm';

/** A row of `restaurants`. */
export interface PlaceRow {
    id: string;
    name: string;
    foldedName: string;
    lat: number;
    lng: number;
    timeZone: string;
    areaId: string | null;
    address: string | null;
    cuisines: Cuisine[];
    amenities: Amenity[];
    priceLevel: number | null;
    starCounts: number[];
    ratingCount: number;
    ratingAvg: number;
    tier: Tier;
    featured: boolean;
    ownerUserId: string | null;
    contactPhone: string | null;
    socials: string[];
    menuUrl: string | null;
    cameraStreamUrl: string | null;
    status: PlaceStatus;
    createdBy: string | null;
    possibleDuplicateOf: string | null;
    /** What a person has changed, which imports then leave alone. */
    editedFields: string[];
    source: string | null;
    createdAt: string;
}

export interface PlaceWithHours extends PlaceRow {
    hours: HoursRow[];
}

/** An `hours` column for a query on `restaurants`. */
export const HOURS_COLUMN = `(
    select coalesce(json_agg(day order by weekday, opens, closes), '[]')
    from (select weekday, opens, closes from opening_hours where restaurant_id = restaurants.id) as day
) as hours`;

export function placesWithHours(db: Knex): Knex.QueryBuilder {
    return db('restaurants').select('restaurants.*', db.raw(HOURS_COLUMN));
}

/** Holds off other writers until the commit. Read only afterwards, so as to see what they wrote. */
export async function lockPlaces(trx: Knex.Transaction, ids: readonly string[]): Promise<void> {
    await trx.raw('select from restaurants where id = any(?) order by id for no key update', [[...ids]]);
}

export function placeNotFound(): Refusal {
    return new Refusal('NOT_FOUND', 'This place is not listed.');
}

async function requirePlace(db: Knex, where: Partial<PlaceRow>): Promise<PlaceRow> {
    const place = await db('restaurants').where(where).first();
    if (!place) {
        throw placeNotFound();
    }
    return place;
}

export function requireLivePlace(db: Knex, id: string): Promise<PlaceRow> {
    return requirePlace(db, {id, status: 'live'});
}

/** The place, live or not, if this person owns it. */
export async function requireOwner(db: Knex, actor: {id: string}, id: string): Promise<PlaceRow> {
    const place = await requirePlace(db, {id});
    if (place.ownerUserId !== actor.id) {
        throw new Refusal('FORBIDDEN', 'Only this place’s owner can do that.');
    }
    return place;
}

export function requireTier({tier}: {tier: Tier}, perk: Perk): void {
    if (!tierAllows(tier, perk)) {
        throw new Refusal('TIER_REQUIRED', `This needs a place with a ${TIER_LABELS[PERK_TIERS[perk]]} listing.`);
    }
}
