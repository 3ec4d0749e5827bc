import {MAX_LISTED_PLACES, PAGE_SIZE} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Query} from '../../../platform/database/types';
import {listsOf} from '../listQueries';
import type {EntryRow} from '../tables';

/** Leaves out the lists that they have left, and places that were taken down, since they can't remove those. */
export function entriesAddedBy(db: Knex, userId: string): Query<EntryRow> {
    return db('listEntries')
        .where({addedBy: userId, takenDown: false})
        .whereIn('listEntries.listId', listsOf(db, userId).select('lists.id'));
}

/** Its live places, the last added first. */
export function placeIdsInList(db: Knex, listId: string, limit = MAX_LISTED_PLACES): Promise<string[]> {
    return db('listEntries')
        .where({listId, takenDown: false})
        .whereNotNull('restaurantId')
        .orderBy('addedAt', 'desc')
        .limit(limit)
        .pluck('restaurant_id');
}

/** A page of the latest. */
export function savedPlaceIds(db: Knex, userId: string): Promise<string[]> {
    return placeIdsInList(db, userId, PAGE_SIZE.most);
}
