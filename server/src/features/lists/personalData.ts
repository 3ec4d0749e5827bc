import type {Knex} from 'knex';
import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {announceChange} from '../notifications';
import {listsOf, lockLists, membersOfLists, recount} from './listQueries';

function entriesOf(db: Knex, userId: string): Knex.QueryBuilder {
    return db('listEntries as entry')
        .leftJoin('restaurants as place', 'place.id', 'restaurantId')
        .where({addedBy: userId})
        .select('restaurantId', db.raw('coalesce(place.name, entry.name) as place_name'), 'entry.address', 'note');
}

export const personalData: PersonalData = {
    tables: ['lists', 'list_members', 'list_entries'],

    async export({db}, userId) {
        const saved = entriesOf(db, userId).where({listId: userId}).select('addedAt as savedAt');
        const listed = entriesOf(db, userId).whereNot({listId: userId}).select('listId', 'addedAt');
        const lists = listsOf(db, userId)
            .whereNot({kind: 'saved'})
            .select('lists.id', 'name', 'joinedAt', db.raw('owner_id is not distinct from user_id as mine'));
        return {
            sections: {
                savedPlaces: eachRow(saved, ['addedAt', 'entry.id']),
                lists: eachRow(lists, ['lists.id']),
                listEntries: eachRow(listed, ['entry.id']),
            },
        };
    },

    /** A shared list passes to its longest-standing member, with all that the others added. */
    async hide(_context, trx, userId) {
        const entries = () => trx('listEntries').where({addedBy: userId});
        const memberships = () => trx('listMembers').where({userId});
        const touched = trx.union([memberships().select('listId'), entries().select('listId')]);
        const listIds = (await lockLists(trx, touched)).map(list => list.id);
        await entries().delete();
        await memberships().delete();

        const heir = trx('listMembers').whereRaw('list_id = lists.id').orderBy('joinedAt').limit(1).select('userId');
        await trx('lists').where({ownerId: userId}).whereNotExists(heir).delete();
        await trx('lists')
            .where({ownerId: userId})
            .update({ownerId: trx.raw('?', [heir]), clientId: null});
        await recount(trx, listIds);
        await announceChange(trx, await membersOfLists(trx, listIds), 'lists');
    },
};
