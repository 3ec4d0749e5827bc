import {id, instant, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {readPage} from '../../platform/database/paging';
import {notify} from '../notifications/noticeService';
import {alreadyDecided} from '../moderation/moderator';
import {updatePlace, type PlaceChanges} from '../places/editing/editQueries';
import {placesWithHours, type PlaceRow, type PlaceWithHours} from '../places/placeQueries';

/** What waits for a moderator, oldest first. */
export function listPendingPlaces({db}: Context, paging: Paging): Promise<Page<PlaceWithHours>> {
    const pending = placesWithHours(db).where({status: 'pending'});
    return readPage(pending, {direction: 'asc', columns: {createdAt: instant(), id: id()}}, paging);
}

/** Lists an added place, with any corrections, or turns it down. The caller has checked that a moderator is acting. */
export async function decideAddition(
    context: Context,
    trx: Knex.Transaction,
    restaurantId: string,
    decision: 'approved' | 'rejected',
    corrections: PlaceChanges = {},
): Promise<void> {
    const place: PlaceRow | undefined = await trx('restaurants')
        .where({id: restaurantId, status: 'pending'})
        .forNoKeyUpdate()
        .first();
    if (!place) {
        throw alreadyDecided();
    }
    await updatePlace(trx, restaurantId, {...corrections, status: decision === 'approved' ? 'live' : 'hidden'});
    if (decision === 'approved' && place.createdBy) {
        await notify(context, trx, [place.createdBy], {
            title: `${corrections.name ?? place.name} is on the map`,
            body: 'Thanks for adding it.',
            link: `sevenish://place/${restaurantId}`,
        });
    }
}
