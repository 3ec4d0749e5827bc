import {crewChatLink} from '@sevenish/contract';
import {addToGroup, changeGroup, createGroup, deleteGroups, removeFromGroup} from '../chat';
import {announceChange} from '../notifications';
import type {LockedCrew} from './crewQueries';
import {withdrawFrom} from './notices';
import type {StoredCrew} from './tables';

// Every write that the crew's thread and list must follow goes through this file.

export async function openBelongings({trx, crew}: LockedCrew): Promise<void> {
    await createGroup(trx, {id: crew.id, title: crew.name, link: crewChatLink(crew.id), userIds: []});
}

/** None of them is in the crew yet. */
export async function addMembers({context, trx, crew}: LockedCrew, userIds: string[]): Promise<void> {
    const joinedAt = context.clock.now();
    await trx('crewMembers').insert(userIds.map(userId => ({crewId: crew.id, userId, joinedAt})));
    await addToGroup(
        trx,
        crew.id,
        userIds.map(id => ({id})),
    );
    await announceChange(trx, userIds, 'crews');
}

export async function removeMember(locked: LockedCrew, userId: string): Promise<void> {
    const {trx, crew} = locked;
    await trx('crewMembers').where({crewId: crew.id, userId}).delete();
    await removeFromGroup(trx, crew.id, [userId]);
    await withdrawFrom(locked, [userId]);
}

export async function saveName(
    {trx, crew}: LockedCrew,
    naming: Pick<StoredCrew, 'name'> & Partial<StoredCrew>,
): Promise<void> {
    await trx('crews').where({id: crew.id}).update(naming);
    await changeGroup(trx, crew.id, {title: naming.name});
}

export async function deleteCrew({trx, crew}: LockedCrew): Promise<void> {
    await trx('crews').where({id: crew.id}).delete();
    await deleteGroups(trx, [crew.id]);
}
