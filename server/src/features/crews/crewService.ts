import {CREW_LIMITS, Refusal, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import {runHooks} from '../../platform/hooks';
import {lockUsers, requireUser} from '../accounts';
import {requireFriends} from '../friends';
import {addMembers, insertCrew, saveName} from './belongings';
import {changeAsLeader} from './changeService';
import {limitNewCrews} from './limits';
import {addLine, tellAdded} from './notices';
import {requireShowableName} from './rules';

export async function createCrew(
    context: Context,
    actor: Actor,
    {name, friendIds = [], planId, clientId}: InputOf<'createCrew'>,
): Promise<OutputOf<'createCrew'>> {
    await limitNewCrews(context, actor.id);
    return context.db.transaction(async trx => {
        // The lock lets a resend find the first try, and keeps simultaneous requests within the limit.
        await lockUsers(trx, [actor.id]);
        const own = await trx('crews').where({leaderId: actor.id}).select('id', 'clientId');
        const earlier = own.find(crew => crew.clientId === clientId);
        if (earlier) {
            return {id: earlier.id, conversationId: earlier.id, repeated: true};
        }
        if (own.length >= CREW_LIMITS.runByOne) {
            throw new Refusal('CONFLICT', `You run ${CREW_LIMITS.runByOne} crews. Leave one to make another.`);
        }
        requireShowableName(name);
        await requireFriends(trx, actor.id, friendIds);

        const locked = await insertCrew(context, trx, {name, leaderId: actor.id, clientId: clientId ?? null});
        const {id} = locked.crew;
        if (planId) {
            await runHooks(context, 'crewMadeFromPlan', trx, {crewId: id, planId, makerId: actor.id});
        }
        await addMembers(locked, [actor.id, ...friendIds]);
        await tellAdded(locked, await requireUser(trx, actor.id), friendIds);
        return {id, conversationId: id};
    });
}

export function renameCrew(context: Context, actor: Actor, {id, name}: InputOf<'renameCrew'>): Promise<void> {
    return changeAsLeader(context, actor, id, async locked => {
        if (name === locked.crew.hiddenName) {
            throw Refusal.ofField('name', 'A moderator removed that name. Choose another.');
        }
        if (name !== locked.crew.name) {
            requireShowableName(name);
            await saveName(locked, {name, namedBy: actor.id, hiddenName: null});
            // The line leaves out the new name, since a moderator may have to hide it.
            await addLine(locked, actor.id, 'renamed the crew');
        }
    });
}
