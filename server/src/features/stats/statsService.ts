import type {OutputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {entriesAddedBy} from '../lists';
import {sharedBy} from '../photos';
import {placesAddedBy} from '../places';

/** Counted from the person's own records each time. What a moderator turned down doesn't count. */
export function getMyStats({db}: Context, {id: userId}: Actor): Promise<OutputOf<'getMyStats'>> {
    return db.first(
        db('ratings').where({userId}).whereRaw('(held or not hidden)').count().as('placesRated'),
        sharedBy(db('photos as p'), userId).whereNot({state: 'rejected'}).count().as('photosShared'),
        entriesAddedBy(db, userId).countDistinct('restaurantId').as('placesSaved'),
        placesAddedBy(db, userId).whereNot({status: 'hidden'}).count().as('placesAdded'),
    );
}
