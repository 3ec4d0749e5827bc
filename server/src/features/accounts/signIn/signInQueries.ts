import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {seal} from '../../../platform/crypto/sealing';
import {advisoryLock} from '../../../platform/database/advisoryLock';
import {fromNow} from '../../../platform/time/fromNow';
import type {Identity, SignInRow, UserRow} from '../tables';
import {revokeProviderTokens} from './providerTokens';

/** How long the sign-in pages stay usable, and then how long there is to finish onboarding. */
export const SIGN_IN_MINUTES = 30;

export interface ProvenIdentity extends Identity {
    /** An address that has been verified. */
    email: string;
    name?: string;
    refreshToken?: string;
}

/** Gives the row's id, which becomes the identity token's subject. The token works only while the row exists. */
export async function recordSignIn(context: Context, {refreshToken, ...identity}: ProvenIdentity): Promise<string> {
    const [signIn] = await context.db('signIns').insert(
        {
            ...identity,
            sealedRefreshToken: refreshToken && (await seal(context, refreshToken)),
            expiresAt: fromNow(context, {minutes: SIGN_IN_MINUTES}),
        },
        ['id'],
    );
    return signIn!.id;
}

export function findSignIn({db, clock}: Context, id: string): Promise<SignInRow | undefined> {
    return db('signIns').where({id}).where('expiresAt', '>', clock.now()).first();
}

export function findUserByIdentity(db: Knex, {provider, subject}: Identity): Promise<UserRow | undefined> {
    return db('identities').join('users', 'users.id', 'userId').where({provider, subject}).first('users.*');
}

/** Drops sign-ins that led to no session. Apple is told only where no account or later sign-in relies on it. */
export async function discardSignIns(
    context: Context,
    trx: Knex.Transaction,
    which: {email: string} | Knex.QueryCallback,
): Promise<void> {
    const discarded = await trx('signIns').where(which).delete('*');
    for (const signIn of discarded.filter(({sealedRefreshToken}) => sealedRefreshToken)) {
        const identity = {provider: signIn.provider, subject: signIn.subject};
        const inUse = (await findUserByIdentity(trx, identity)) ?? (await trx('signIns').where(identity).first());
        if (!inUse) {
            await revokeProviderTokens(context, trx, [signIn]);
        }
    }
}

/** Erases every unfinished attempt to sign in with this address. */
export async function forgetAttempts(context: Context, trx: Knex.Transaction, email: string): Promise<void> {
    await discardSignIns(context, trx, {email});
    await trx('mailedCodes').where({email}).delete();
}

/** Sign-ins and the deletion of one address take turns, even while it has no row to lock. */
export async function lockAddress(trx: Knex.Transaction, email: string): Promise<void> {
    await advisoryLock(trx, `account ${email}`);
}
