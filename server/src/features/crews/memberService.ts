import {CREW_LIMITS, Refusal, type InputOf} from '@sevenish/contract';
import {difference} from 'es-toolkit';
import type {Actor, Context} from '../../platform/context';
import {requireFriends} from '../friends';
import {addMembers, removeMember} from './belongings';
import {changeAsLeader} from './changeService';
import {addLine, tellAdded, tellRemoved} from './notices';
import {memberIdsOf, memberOf} from './rules';

export function addCrewMembers(context: Context, actor: Actor, input: InputOf<'addCrewMembers'>): Promise<void> {
    return changeAsLeader(context, actor, input.id, async (locked, me) => {
        const {trx, crew} = locked;
        const newIds = difference(input.friendIds, memberIdsOf(crew));
        if (newIds.length === 0) {
            return;
        }
        await requireFriends(trx, me.id, newIds);
        if (crew.members.length + newIds.length > CREW_LIMITS.members) {
            const message = `A crew takes ${CREW_LIMITS.members} people, and this one has ${crew.members.length}.`;
            throw new Refusal('CONFLICT', message, {friendIds: message});
        }
        await addMembers(locked, newIds);
        await (newIds.length === 1
            ? addLine(locked, newIds[0]!, 'was added')
            : addLine(locked, me.id, `added ${newIds.length} friends`));
        await tellAdded(locked, me, newIds);
    });
}

export function removeCrewMember(
    context: Context,
    actor: Actor,
    {id, userId}: InputOf<'removeCrewMember'>,
): Promise<void> {
    return changeAsLeader(context, actor, id, async locked => {
        if (userId === actor.id) {
            throw new Refusal('CONFLICT', 'To take yourself out, leave the crew.');
        }
        if (memberOf(locked.crew, userId)) {
            await removeMember(locked, userId, {byLeader: true});
            await addLine(locked, userId, 'was removed');
            await tellRemoved(locked, userId, {body: 'You’re no longer in this crew.', from: [actor.id]});
        }
    });
}
