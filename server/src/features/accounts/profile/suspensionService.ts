import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import type {ReportTarget} from '../../../platform/feature';
import {endSessions} from '../sessions/liveSessions';
import type {PersonRow} from './userQueries';

/** A suspended person is signed out everywhere and can't sign in. A deleted account stays deleted. */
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
    if (suspended) {
        await endSessions(context, trx, {userId});
    }
}

export const reportedUser: ReportTarget = {
    async copy({db}, _reporter, id) {
        const user: PersonRow | undefined = await db('users').where({id}).whereNot({status: 'deleted'}).first();
        return user && {text: user.displayName, authorId: id, restaurantId: null, photoId: user.photoId ?? undefined};
    },
    setHidden: setSuspended,
};
