import {PAGE_SIZE, type Point} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {Query} from '../../../platform/database/types';
import {currentIndex, firstHits, hitAt} from '../../search';
import {listsOf} from '../listQueries';
import type {EntryRow} from '../tables';

/** Leaves out the lists that they have left, and places that were taken down, since they can't remove those. */
export function entriesAddedBy(db: Knex, userId: string): Query<EntryRow> {
    return db<EntryRow, EntryRow[]>('listEntries')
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
export async function listedPlaceIdsNear(
    context: Context,
    userId: string,
    point: Point,
    placeId = '',
): Promise<string[]> {
    const [entries, index] = await Promise.all([
        entriesAddedBy(context.db, userId).whereNotNull('restaurantId').distinct('restaurantId'),
        currentIndex(context),
    ]);
    const center = index.get(placeId) ?? point;
    const hits = index.getAll(entries.map(entry => entry.restaurantId!)).map(place => hitAt(center, place));
    return firstHits(hits, PAGE_SIZE.most).map(hit => hit.id);
}
