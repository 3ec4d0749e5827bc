import {Refusal, type InputOf, type OutputOf, type SessionTokens} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {keyedHash, randomToken} from '../../../platform/crypto/secrets';
import {operatorOf} from '../../../platform/operator';
import {defineLimit} from '../../../platform/rateLimit';
import {fromNow} from '../../../platform/time/fromNow';
import {toUser} from '../profile/userQueries';
import {signAccessToken, signedOut} from './accessTokens';
import {endSessions} from './liveSessions';

export const SESSION_IDLE_DAYS = 90;
const LOST_REPLY_GRACE_SECONDS = 60;

const limitRefreshes = defineLimit({
    name: 'refresh',
    times: 120,
    perSeconds: 600,
    message: 'This phone is renewing its sign-in too often. Try again in a few minutes.',
});

const hashOf = (context: Context, refreshToken: string) => keyedHash(context, 'refresh token', refreshToken);

function holderOf(context: Context, refreshToken: string) {
    return context
        .db('refreshTokens')
        .join('sessions', 'sessions.id', 'sessionId')
        .where({hash: hashOf(context, refreshToken)})
        .where('expiresAt', '>', context.clock.now())
        .first<Actor | undefined>({id: 'userId'}, 'sessionId');
}

async function storeRefreshToken(context: Context, trx: Knex, sessionId: string, refreshToken: string): Promise<void> {
    const expiresAt = fromNow(context, {days: SESSION_IDLE_DAYS});
    await trx('refreshTokens').insert({hash: hashOf(context, refreshToken), sessionId, expiresAt});
}

export async function openSession(
    context: Context,
    trx: Knex,
    userId: string,
    {refreshToken = randomToken(), signUpTry}: {refreshToken?: string; signUpTry?: number} = {},
): Promise<OutputOf<'startSession'>> {
    // The lock makes a suspension or deletion wait, so that it ends this session too.
    const user = await trx('users').where({id: userId}).forShare().first();
    if (user?.status === 'suspended') {
        throw new Refusal('SUSPENDED', `This account is suspended. Write to ${operatorOf(context).email} to ask why.`);
    }
    if (user?.status !== 'active') {
        throw signedOut();
    }
    if (signUpTry === undefined) {
        // The account is in use from here on, so a resent sign-up may no longer change it.
        await trx('sessions').where({userId}).whereNotNull('signUpTry').update({signUpTry: null});
    }
    const [session] = await trx('sessions').insert({userId, signUpTry, createdAt: context.clock.now()}, ['id']);
    const sessionId = session!.id;
    await storeRefreshToken(context, trx, sessionId, refreshToken);
    const accessToken = await signAccessToken(context, {id: userId, sessionId});
    return {accessToken, refreshToken, user: toUser(user)};
}

/** The session that was opened with this refresh token after that moment, unless it has been refreshed or ended. */
export function findNewSession(context: Context, refreshToken: string, since: Date): Promise<Actor | undefined> {
    return holderOf(context, refreshToken).whereNull('usedAt').where('createdAt', '>', since);
}

/** Gives the next token. A spent token that is not the retry of a lost reply may be stolen, and ends the session. */
async function rotate(
    context: Context,
    trx: Knex.Transaction,
    sessionId: string,
    {refreshToken, attemptId}: InputOf<'refreshSession'>,
): Promise<string | undefined> {
    const rowOf = (token: string) => trx('refreshTokens').where({hash: hashOf(context, token)});
    // Derived, so that a retry can be given the same answer though only hashes are stored.
    const next = keyedHash(context, 'next refresh token', refreshToken);
    const attemptHash = attemptId && keyedHash(context, 'refresh attempt', attemptId);

    await trx('sessions').where({id: sessionId}).forNoKeyUpdate().first('id');
    const sent = await rowOf(refreshToken).first();
    if (!sent) {
        return undefined;
    }
    if (!sent.usedAt) {
        await rowOf(refreshToken).update({usedAt: context.clock.now().toISOString(), attemptHash});
        await storeRefreshToken(context, trx, sessionId, next);
        return next;
    }
    const withinGrace = new Date(sent.usedAt) > fromNow(context, {seconds: -LOST_REPLY_GRACE_SECONDS});
    if ((withinGrace || sent.attemptHash === attemptHash) && (await rowOf(next).whereNull('usedAt').first())) {
        return next;
    }
    await endSessions(context, trx, {id: sessionId});
    return undefined;
}

export async function refreshSession(context: Context, input: InputOf<'refreshSession'>): Promise<SessionTokens> {
    const actor = await holderOf(context, input.refreshToken);
    if (!actor) {
        throw signedOut();
    }
    await limitRefreshes(context, actor.sessionId);
    const refreshToken = await context.db.transaction(trx => rotate(context, trx, actor.sessionId, input));
    if (!refreshToken) {
        throw signedOut();
    }
    return {accessToken: await signAccessToken(context, actor), refreshToken};
}

export function endSession(context: Context, {sessionId}: Actor): Promise<void> {
    return context.db.transaction(trx => endSessions(context, trx, {id: sessionId}));
}

export function endIdleSessions(context: Context): Promise<void> {
    return context.db.transaction(async trx => {
        const expired = () => trx('refreshTokens').where('expiresAt', '<=', context.clock.now());
        await endSessions(context, trx, idle => idle.whereIn('id', expired().whereNull('usedAt').select('sessionId')));
        await expired().whereNotNull('usedAt').delete();
    });
}
