import {id, Refusal, type Page, type Paging} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {readPage} from '../../../platform/database/paging';
import {runHooks} from '../../../platform/hooks';
import {
    alreadyDecided,
    moderate,
    recordRestored,
    requireModerator,
    type ConsoleActor,
    type Logged,
} from '../../moderation';
import {endSessions} from '../sessions/liveSessions';
import type {UserRow} from '../tables';
import {lockUsers, requireUser, setProfilePhotos} from './userQueries';

/** A suspended person is signed out everywhere, can't sign in and shows no photo. A deleted account stays deleted. */
export async function setSuspended(
    context: Context,
    trx: Knex.Transaction,
    userId: string,
    suspended: boolean,
): Promise<void> {
    await trx('users')
        .where({id: userId})
        .whereNot({status: 'deleted'})
        .update({status: suspended ? 'suspended' : 'active'});
    await setProfilePhotos(trx, [userId]);
    if (suspended) {
        await endSessions(context, trx, {userId});
        await runHooks(context, 'personSuspended', context, trx, userId);
    }
}

/** By the start of a name or a whole address. With no text, those that are suspended. */
export async function findAccounts(
    {db}: Context,
    actor: ConsoleActor,
    text: string | undefined,
    paging: Paging,
): Promise<Page<UserRow>> {
    requireModerator(actor);
    const users = text
        ? db('users').whereRaw(
              `status <> 'deleted' and (email = lower(:text) or starts_with(lower(display_name), lower(:text)))`,
              {text},
          )
        : db('users').where({status: 'suspended'});
    return readPage<UserRow>(users, {direction: 'asc', columns: {id: id()}}, paging);
}

export async function getAnyAccount({db}: Context, actor: ConsoleActor, personId: string): Promise<UserRow> {
    requireModerator(actor);
    return requireUser(db, personId);
}

/** It would lock them out of the console, perhaps as its only moderator. */
export function refuseOwnSuspension(actor: ConsoleActor, personId: string): void {
    if (personId === actor.userId) {
        throw new Refusal('CONFLICT', 'You can’t suspend your own account.');
    }
}

export function decideSuspension(
    context: Context,
    actor: ConsoleActor,
    personId: string,
    suspending: boolean,
): Promise<Logged<{user: UserRow}>> {
    return moderate(context, actor, async trx => {
        refuseOwnSuspension(actor, personId);
        await lockUsers(trx, [personId]);
        const user = await requireUser(trx, personId);
        if (user.status !== (suspending ? 'active' : 'suspended')) {
            throw alreadyDecided();
        }
        await setSuspended(context, trx, personId, suspending);
        if (!suspending) {
            await recordRestored(trx, {targetType: 'user', targetId: personId});
        }
        return {user, log: {action: suspending ? 'Suspended an account' : 'Restored an account', personId}};
    });
}
