import {union} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {announceChange} from '../../notifications';
import {insertMembers, lockList} from '../listQueries';

interface CrewListChanges {
    name?: string;
    memberIds?: string[];
}

/** The crew has checked permission, here and below. */
export async function createCrewList({clock}: Context, trx: Knex, name: string): Promise<string> {
    const [list] = await trx('lists').insert({kind: 'crew', name, changedAt: clock.now()}, ['id']);
    return list!.id;
}

/** `memberIds` are all who are in it from now on. What the others added stays. */
export async function changeCrewList(
    {clock}: Context,
    trx: Knex,
    listId: string,
    {name, memberIds}: CrewListChanges,
): Promise<void> {
    const list = await lockList(trx, listId);
    if (!list) {
        return;
    }
    if (name !== undefined) {
        await trx('lists').where({id: listId}).update({name});
    }
    if (memberIds) {
        await trx('listMembers').where({listId}).whereNotIn('userId', memberIds).delete();
        await insertMembers(trx, listId, memberIds, clock.now());
    }
    await announceChange(trx, union(list.memberIds, memberIds ?? []), 'lists');
}

export async function deleteCrewList(trx: Knex, listId: string): Promise<void> {
    const list = await lockList(trx, listId);
    if (list) {
        await trx('lists').where({id: listId}).delete();
        await announceChange(trx, list.memberIds, 'lists');
    }
}
