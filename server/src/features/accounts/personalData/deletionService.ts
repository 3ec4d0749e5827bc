import type {InputOf, OutputOf} from '@sevenish/contract';
import type {Context} from '../../../platform/context';
import {advisoryLock} from '../../../platform/database/advisoryLock';
import {retriedTransaction} from '../../../platform/database/retriedTransaction';
import {enqueue, type Job} from '../../../platform/jobs/queue';
import {fromNow} from '../../../platform/time/fromNow';
import {DELETED_NAME} from '../profile/displayName';
import {formerHolderOf} from '../sessions/accessTokens';
import {endSessions} from '../sessions/liveSessions';
import {revokeProviderTokens} from '../signIn/providerTokens';
import {forgetAttempts, lockAddress} from '../signIn/signInQueries';

// About half of the promised time: moderators can finish open reports, and a failing purge has days to be retried.
const PURGE_AFTER_DAYS = 14;

const EMPTIED_ACCOUNT = {
    status: 'deleted',
    displayName: DELETED_NAME,
    email: null,
    birthDate: null,
    photoId: null,
    homeAreaConsent: false,
    homeAreaName: null,
    homeAreaBbox: null,
    notificationsOn: false,
} as const;

export const purgeAccount: Job<{userId: string}> = {
    name: 'purge_account',
    // Months of retries, since the queue forgets a job that gives up.
    maxAttempts: 1_000,
    run: (context, {userId}) =>
        context.db.transaction(async trx => {
            // Two people can share rows, such as a log entry, and purging both at once would deadlock on them.
            await advisoryLock(trx, 'purge');
            for (const {personalData} of context.features) {
                await personalData?.purge?.(context, trx, userId);
            }
            await trx('users').where({id: userId}).delete();
        }),
};

/** The address is free for a new account as soon as this returns. */
export function deleteAccount(context: Context, {id: userId}: {id: string}): Promise<void> {
    return retriedTransaction(context.db, async trx => {
        const account = () => trx('users').where({id: userId}).whereNot({status: 'deleted'});
        const user = await account().first('email');
        if (!user) {
            return;
        }
        await lockAddress(trx, user.email);
        await account().forNoKeyUpdate().first('id');
        await endSessions(context, trx, {userId});
        for (const {personalData} of context.features) {
            await personalData?.hide?.(context, trx, userId);
        }
        await account().update(EMPTIED_ACCOUNT);
        await revokeProviderTokens(context, trx, await trx('identities').where({userId}).delete('*'));
        await forgetAttempts(context, trx, user.email);
        const runAt = fromNow(context, {days: PURGE_AFTER_DAYS});
        await enqueue(context, trx, purgeAccount, {userId}, {runAt, key: `purge ${userId}`});
    });
}

export async function checkDeletion(
    context: Context,
    {accessToken}: InputOf<'checkDeletion'>,
): Promise<OutputOf<'checkDeletion'>> {
    const id = await formerHolderOf(context, accessToken);
    if (!id) {
        return {deleted: false};
    }
    return {deleted: !(await context.db('users').where({id}).whereNot({status: 'deleted'}).first('id'))};
}
