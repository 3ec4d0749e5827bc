import type {InputOf} from '@sevenish/contract';
import type {Actor, Context} from '../../platform/context';
import type {Hooks} from '../../platform/hooks';
import {findHeir, type Heir} from '../friends';
import {deleteCrew, removeMember} from './belongings';
import {changeAsMember, changeCrews} from './changeService';
import {crewsOf, type LockedCrew, type Member} from './crewQueries';
import {addLine, tell, tellRemoved} from './notices';
import {memberOf} from './rules';

// A suspended leader is still a member, so their blocks count as anyone's do.
const MEMBERS = 'select user_id, position as turn from crew_members where crew_id = :id';

function heirOf({trx, crew: {id}}: LockedCrew): Promise<Heir | undefined> {
    return findHeir(trx, MEMBERS, {id});
}

async function handOver(locked: LockedCrew, heir: Heir): Promise<void> {
    await locked.trx('crews').where({id: locked.crew.id}).update({leaderId: heir.id, clientId: null});
    for (const userId of heir.blockerIds) {
        await removeMember(locked, userId);
        await addLine(locked, userId, 'left');
        const body = 'You’re no longer in this crew: someone you’ve blocked runs it now.';
        await tellRemoved(locked, userId, {body, from: []});
    }
    await addLine(locked, heir.id, 'runs the crew now');
    await tell(locked, [heir.id], {kind: 'change', body: 'You run this crew now.', from: []});
}

/** For when the leader has been taken out. With nobody left, the crew ends. */
export async function replaceLeader(locked: LockedCrew): Promise<void> {
    const heir = await heirOf(locked);
    await (heir ? handOver(locked, heir) : deleteCrew(locked));
}

async function leave(locked: LockedCrew, me: Member): Promise<void> {
    const {leaderId} = locked.crew;
    await removeMember(locked, me.id);
    await addLine(locked, me.id, 'left');
    await (me.id === leaderId
        ? replaceLeader(locked)
        : tell(locked, [leaderId], {kind: 'departure', body: `${me.displayName} left.`, from: [me.id]}));
}

export function leaveCrew(context: Context, actor: Actor, {id}: InputOf<'leaveCrew'>): Promise<void> {
    return changeAsMember(context, actor, id, leave);
}

/** To the others it looks as if the blocker had left each crew by hand. */
export const leaveCrewsOfBlocked: Hooks['personBlocked'] = (context, trx, userId, blockedId) =>
    changeCrews(context, trx, crewsOf(trx, userId).where({leaderId: blockedId}), async locked => {
        const me = memberOf(locked.crew, userId);
        if (me) {
            await leave(locked, me);
        }
    });

/** The suspended leader stays a member, since a suspension can be lifted. */
export const replaceSuspendedLeader: Hooks['personSuspended'] = (context, trx, leaderId) =>
    changeCrews(context, trx, trx('crews').where({leaderId}), async locked => {
        const heir = await heirOf(locked);
        if (heir?.active) {
            await handOver(locked, heir);
        }
    });
