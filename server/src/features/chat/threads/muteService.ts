import type {Actor, Context} from '../../../platform/context';
import {limitChanges} from '../../friends';
import {announceChange} from '../../notifications';
import {requireMembership} from './membershipQueries';
import {lockThreads} from './threadQueries';

async function setMuted(context: Context, actor: Actor, id: string, muted: boolean): Promise<void> {
    await limitChanges(context, actor.id);
    await context.db.transaction(async trx => {
        await requireMembership(trx, {id, memberId: actor.id});
        await lockThreads(trx, [id]);
        await trx('conversationMembers').where({conversationId: id, memberId: actor.id}).update({muted});
        await announceChange(trx, [actor.id], 'conversations');
    });
}

export function muteConversation(context: Context, actor: Actor, {id}: {id: string}): Promise<void> {
    return setMuted(context, actor, id, true);
}

export function unmuteConversation(context: Context, actor: Actor, {id}: {id: string}): Promise<void> {
    return setMuted(context, actor, id, false);
}
