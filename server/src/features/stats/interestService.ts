import type {Context} from '../../platform/context';
import {requireOwner, type Owner} from '../places';

/** Counts alone: an owner never learns who saved their place or planned a meal there. */
export async function countInterest(
    {db}: Context,
    owner: Owner,
    placeId: string,
): Promise<{saves: number; plansWon: number}> {
    await requireOwner(db, owner, placeId);
    return db.first(
        db('listEntries').where({restaurantId: placeId}).countDistinct('addedBy').as('saves'),
        db('plans').where({winnerId: placeId, hidden: false}).whereNot({state: 'cancelled'}).count().as('plansWon'),
    );
}
