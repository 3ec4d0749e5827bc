import {crewChatLink} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {runHooks} from '../../platform/hooks';
import {addToGroup, changeGroup, createGroup, deleteGroups, removeFromGroup} from '../chat';
import {changeCrewList, createCrewList, deleteCrewList} from '../lists';
import {announceChange} from '../notifications';
import type {LockedCrew} from './crewQueries';
import {withdrawFrom} from './notices';
import type {StoredCrew} from './tables';

// Every write that the crew's thread and list must follow goes through this file.

/** Creates the crew with no members. */
export async function insertCrew(
    context: Context,
    trx: Knex.Transaction,
    {name, leaderId, clientId}: Pick<StoredCrew, 'name' | 'leaderId' | 'clientId'>,
): Promise<LockedCrew> {
    const listId = await createCrewList(context, trx, name);
    const values = {name, leaderId, clientId, listId, namedBy: leaderId, createdAt: context.clock.now()};
    const crew = (await trx('crews').insert(values, '*'))[0]!;
    await createGroup(trx, {id: crew.id, title: name, link: crewChatLink(crew.id), userIds: []});
    return {context, trx, crew: {...crew, members: []}};
}

async function shareListWithMembers({context, trx, crew}: LockedCrew): Promise<void> {
    const memberIds = await trx('crewMembers').where({crewId: crew.id}).pluck('user_id');
    await changeCrewList(context, trx, crew.listId, {memberIds});
}

/** The caller has checked that none of these people is in the crew. */
export async function addMembers(locked: LockedCrew, userIds: string[]): Promise<void> {
    const {context, trx, crew} = locked;
    const joinedAt = context.clock.now();
    await trx('crewMembers').insert(userIds.map(userId => ({crewId: crew.id, userId, joinedAt})));
    await shareListWithMembers(locked);
    await addToGroup(
        trx,
        crew.id,
        userIds.map(id => ({id})),
    );
    await announceChange(trx, userIds, 'crews');
}

export async function removeMember(locked: LockedCrew, userId: string, {byLeader = false} = {}): Promise<void> {
    const {context, trx, crew} = locked;
    await trx('crewMembers').where({crewId: crew.id, userId}).delete();
    await runHooks(context, 'crewMemberGone', context, trx, {crewId: crew.id, userId, byLeader});
    await shareListWithMembers(locked);
    await removeFromGroup(trx, crew.id, [userId]);
    await withdrawFrom(locked, [userId]);
}

export async function saveName(
    {context, trx, crew}: LockedCrew,
    naming: Pick<StoredCrew, 'name'> & Partial<StoredCrew>,
): Promise<void> {
    await trx('crews').where({id: crew.id}).update(naming);
    await changeCrewList(context, trx, crew.listId, {name: naming.name});
    await changeGroup(trx, crew.id, {title: naming.name});
}

export async function deleteCrew({trx, crew}: LockedCrew): Promise<void> {
    await trx('crews').where({id: crew.id}).delete();
    await deleteCrewList(trx, crew.listId);
    await deleteGroups(trx, [crew.id]);
}
