import {PAGE_SIZE, type Point} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Query} from '../../../platform/database/types';
import {spherePoint} from '../../places';
import {listsOf} from '../listQueries';
import type {EntryRow} from '../tables';

/** Leaves out the lists that they have left, and places that were taken down, since they can't remove those. */
export function entriesAddedBy(db: Knex, userId: string): Query<EntryRow> {
    return db('listEntries')
        .where({addedBy: userId, takenDown: false})
        .whereIn('listEntries.listId', listsOf(db, userId).select('lists.id'));
}

/** A page of Saved places, the last added first. */
export function savedPlaceIds(db: Knex, userId: string): Promise<string[]> {
    return db('listEntries')
        .where({listId: userId, takenDown: false})
        .whereNotNull('restaurantId')
        .orderBy('addedAt', 'desc')
        .limit(PAGE_SIZE.most)
        .pluck('restaurant_id');
}

/** A page of the places that they added to any list: the nearest to that place, or without one, to that point. */
export function listedPlaceIdsNear(db: Knex, userId: string, point: Point, placeId?: string): Promise<string[]> {
    const center = 'coalesce((select point from search_rows where id = ?), ?)';
    return (
        db('searchRows')
            .whereIn('id', entriesAddedBy(db, userId).select('restaurantId'))
            // Adding zero keeps the planner from walking the index of every place in search of these few.
            .orderByRaw(`(point <-> ${center}) + 0, id`, [placeId ?? null, spherePoint(point)])
            .limit(PAGE_SIZE.most)
            .pluck('id')
    );
}
