import {Refusal, type HoursRow} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Query} from '../../platform/database/types';
import type {PlaceRow} from './tables';

export interface PlaceWithHours extends PlaceRow {
    hours: HoursRow[];
}

/** An `hours` column for a query on `restaurants`. */
export const HOURS_COLUMN = `(
    select coalesce(json_agg(day order by weekday, opens, closes), '[]')
    from (select weekday, opens, closes from opening_hours where restaurant_id = restaurants.id) as day
) as hours`;

/** An `ownerIsActive` column for a query that has a place under that name. False when it has no owner. */
export function ownerIsActiveColumn(place: string): string {
    return `${place}.owner_user_id is not null
        and (select status = 'active' from users where id = ${place}.owner_user_id) as owner_is_active`;
}

export function placesWithHours(db: Knex): Query<PlaceWithHours> {
    return db('restaurants').select('restaurants.*', db.raw(HOURS_COLUMN));
}

export function placeNotFound(): Refusal {
    return new Refusal('NOT_FOUND', 'This place is not listed.');
}

export async function requirePlace(db: Knex, where: Partial<PlaceRow>): Promise<PlaceRow> {
    const place = await db('restaurants').where(where).first();
    if (!place) {
        throw placeNotFound();
    }
    return place;
}

/** Whatever its status. */
export async function requirePlaceWithHours(db: Knex, id: string): Promise<PlaceWithHours> {
    const place = await placesWithHours(db).where({id}).first();
    if (!place) {
        throw placeNotFound();
    }
    return place;
}

/** Whatever their status. */
export function placesByIds(db: Knex, ids: string[]): Promise<PlaceRow[]> {
    return db('restaurants').whereRaw('id = any(?)', [ids]);
}

export function placesAddedBy(db: Knex, userId: string): Query<PlaceRow> {
    return db<PlaceRow, PlaceRow[]>('restaurants').where({createdBy: userId});
}

export function requireLivePlace(db: Knex, id: string): Promise<PlaceRow> {
    return requirePlace(db, {id, status: 'live'});
}
