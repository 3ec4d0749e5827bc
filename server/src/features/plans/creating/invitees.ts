import {difference} from 'es-toolkit';
import type {Knex} from 'knex';
import {requireCrew} from '../../crews';
import {holdOffBlocks, requireFriends} from '../../friends';

interface Invitation {
    /** A crew that the organiser is in. Its members need not be their friends. */
    crewId?: string;
    /** With a crew, leaving this out names all of it. */
    friendIds?: string[];
}

function othersIn(trx: Knex, crewId: string, userId: string): Promise<string[]> {
    return trx('crewMembers').where({crewId}).whereNot({userId}).orderBy('position').pluck('user_id');
}

/**
 * Who gets an invitation. A crew member who can't be invited is passed over, since a refusal would tell the organiser
 * that they have been blocked, and keep them from planning for the crew at all.
 */
export async function inviteesOf(
    trx: Knex.Transaction,
    organiserId: string,
    {crewId, friendIds}: Invitation,
): Promise<string[]> {
    if (!crewId) {
        await requireFriends(trx, organiserId, friendIds ?? []);
        return friendIds ?? [];
    }
    const namedIds = friendIds ?? (await othersIn(trx, crewId, organiserId));
    await holdOffBlocks(trx, organiserId, namedIds);
    const {members} = await requireCrew(trx, crewId, organiserId);
    const memberIds = members.map(({id}) => id);
    const passedOverIds = members.filter(({id, reachable}) => !reachable || id === organiserId).map(({id}) => id);
    await requireFriends(trx, organiserId, difference(namedIds, memberIds));
    return difference(namedIds, passedOverIds);
}
