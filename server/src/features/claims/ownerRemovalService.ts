import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {enqueue} from '../../platform/jobs/queue';
import {deletePosts} from '../happening/posts/postingService';
import {sendMail} from '../../platform/jobs/housekeeping';
import {operatorOf} from '../../platform/operator';
import {deletePhotos} from '../photos/storageService';
import {alreadyDecided} from '../moderation/moderator';
import {updatePlace} from '../places/editing/editQueries';
import {UNCLAIMED} from '../places/personalData';
import {lockPlaces} from '../places/placeQueries';
import {retireSurvey} from '../surveys/ownerService';

/**
 * Leaves the place free to be claimed. What was published in its name goes too, or the next owner's tier would bring it
 * back. The caller has checked that a moderator is acting.
 */
export async function removeOwner(
    context: Context,
    trx: Knex.Transaction,
    restaurantId: string,
    ownerUserId: string,
): Promise<void> {
    await lockPlaces(trx, [restaurantId]);
    const owned = await trx('restaurants')
        .join('users', 'users.id', 'ownerUserId')
        .where({'restaurants.id': restaurantId, ownerUserId})
        .first('name', 'email');
    if (!owned) {
        throw alreadyDecided();
    }
    await updatePlace(trx, restaurantId, UNCLAIMED);
    await deletePhotos(context, trx, trx('photos').where({restaurantId, source: 'owner'}));
    await deletePosts(trx, {restaurantId});
    await retireSurvey(context, trx, restaurantId);
    await enqueue(context, trx, sendMail, {
        to: owned.email,
        subject: `You no longer manage ${owned.name}`,
        text:
            `A moderator has ended your access to ${owned.name} on Sevenish. Your account is unchanged.\n\n` +
            `If this is a mistake, write to ${operatorOf(context).email}.`,
    });
}
