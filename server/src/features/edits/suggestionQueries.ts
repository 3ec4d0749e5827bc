import type {Edit} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Query} from '../../platform/database/types';
import {blockExists} from '../friends';
import type {EditRow} from './tables';

export function editsBy(db: Knex, userId: string): Query<Edit> {
    return db('placeEdits as edit')
        .join('restaurants as place', 'place.id', 'restaurantId')
        .where({userId})
        .select('edit.id', 'restaurantId', 'place.name as placeName', 'state', 'changes', 'previous', 'note')
        .select('edit.createdAt', 'decidedAt');
}

export function pendingEdits(db: Knex): Query<EditRow> {
    return db<EditRow, EditRow[]>('placeEdits').where({state: 'pending'});
}

/** An owner is shown nothing from a person whom they blocked, or who is suspended. Moderators decide those. */
export function pendingForOwner(db: Knex, ownerId: string, restaurantId: string): Query<EditRow> {
    return pendingEdits(db)
        .where({restaurantId})
        .whereRaw(`not ${blockExists('?', 'place_edits.user_id')}`, [ownerId])
        .whereRaw(`(select status = 'active' from users where id = place_edits.user_id)`);
}
