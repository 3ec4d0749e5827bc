import {without} from 'es-toolkit';
import type {Knex} from 'knex';
import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';
import {announceChange} from '../notifications';
import {listsOf, lockLists, membersOfLists} from './listQueries';
import {withdrawFromLists} from './members/heirQueries';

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

    async hide(_context, trx, userId) {
        const touched = trx.union([
            trx('listMembers').where({userId}).select('listId'),
            trx('listEntries').where({addedBy: userId}).select('listId'),
        ]);
        const listIds = (await lockLists(trx, touched)).map(list => list.id);
        await announceChange(trx, without(await membersOfLists(trx, listIds), userId), 'lists');
        await withdrawFromLists(trx, userId, listIds);
    },
};
