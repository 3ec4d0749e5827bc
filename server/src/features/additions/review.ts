import {id, instant, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../context';
import {readPage} from '../../database/paging';
import {notify} from '../notifications/notify';
import {alreadyDecided} from '../reports/alreadyDecided';
import {updateRestaurant, type RestaurantChanges} from '../restaurants/editRestaurants';
import {restaurantsWithHours, type Restaurant, type RestaurantWithHours} from '../restaurants/restaurants';

/** What waits for a moderator, oldest first. */
export function listPendingPlaces({db}: Context, paging: Paging): Promise<Page<RestaurantWithHours>> {
    const pending = restaurantsWithHours(db).where({status: 'pending'});
    return readPage(pending, {direction: 'asc', columns: {createdAt: instant(), id: id()}}, paging);
}

/** Lists an added place, with any corrections, or turns it down. The caller has checked that a moderator is acting. */
export async function decideAddition(
    context: Context,
    trx: Knex.Transaction,
    restaurantId: string,
    decision: 'approved' | 'rejected',
    corrections: RestaurantChanges = {},
): Promise<void> {
    const place: Restaurant | undefined = await trx('restaurants')
        .where({id: restaurantId, status: 'pending'})
        .forNoKeyUpdate()
        .first();
    if (!place) {
        throw alreadyDecided();
    }
    await updateRestaurant(trx, restaurantId, {...corrections, status: decision === 'approved' ? 'live' : 'hidden'});
    if (decision === 'approved' && place.createdBy) {
        await notify(context, trx, [place.createdBy], {
            title: `${corrections.name ?? place.name} is on the map`,
            body: 'Thanks for adding it.',
            link: `sevenish://place/${restaurantId}`,
        });
    }
}
