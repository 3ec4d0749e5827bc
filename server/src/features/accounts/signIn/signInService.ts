import {
    ageOn,
    MINIMUM_AGE,
    onboardingSchema,
    parse,
    Refusal,
    TOO_YOUNG_MESSAGE,
    type InputOf,
    type Onboarding,
    type OutputOf,
    type User,
} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Actor, Context} from '../../../platform/context';
import {keyedHash, randomToken} from '../../../platform/crypto/secrets';
import {defineLimit} from '../../../platform/rateLimit';
import {fromNow} from '../../../platform/time/fromNow';
import {flagDoubtfulName} from '../../moderation';
import {signInIdOf} from '../issuer/identityToken';
import {deleteAccount} from '../personalData/deletionService';
import {getAccount, updateAccount} from '../profile/accountService';
import {requireShowableName} from '../profile/displayName';
import {createUser} from '../profile/userQueries';
import {signAccessToken} from '../sessions/accessTokens';
import {findNewSession, openSession} from '../sessions/sessionService';
import type {SignInRow, UserRow} from '../tables';
import {findSignIn, findUserByIdentity, forgetAttempts, lockAddress, SIGN_IN_MINUTES} from './signInQueries';

type Session = OutputOf<'startSession'>;

interface Try {
    refreshToken: string;
    earlierTries: number;
    answers: Partial<Onboarding>;
}

const limitAttempts = defineLimit({
    name: 'start session',
    times: 60,
    perSeconds: 600,
    message: 'That was too many tries. Wait a few minutes, then try again.',
});

function signInExpired(): Refusal {
    return new Refusal('UNAUTHENTICATED', 'This sign-in has expired. Please sign in again.');
}

function requireAge({clock}: Context, birthDate: string): void {
    const age = ageOn(clock.now().toISOString().slice(0, 10), birthDate);
    if (age < 0) {
        throw Refusal.ofField('birthDate', 'Your date of birth can’t be in the future.');
    }
    if (age < MINIMUM_AGE) {
        throw new Refusal('UNDER_13', TOO_YOUNG_MESSAGE);
    }
}

const isBlank = (answers: Partial<Onboarding>) => Object.values(answers).every(answer => answer === undefined);
const isTooYoung = (error: unknown) => error instanceof Refusal && error.code === 'UNDER_13';

function checkAnswers(context: Context, answers: Partial<Onboarding>): Pick<Onboarding, 'displayName' | 'birthDate'> {
    if (answers.birthDate) {
        requireAge(context, answers.birthDate);
    }
    const {displayName, birthDate} = parse(onboardingSchema, answers);
    requireShowableName(displayName);
    return {displayName, birthDate};
}

async function signUp(
    context: Context,
    trx: Knex.Transaction,
    email: string,
    answers: Partial<Onboarding>,
): Promise<UserRow> {
    if (isBlank(answers)) {
        throw new Refusal('ONBOARDING_REQUIRED', 'Tell us your name and date of birth to finish signing up.');
    }
    const user = await createUser(context, trx, {email, ...checkAnswers(context, answers)});
    await flagDoubtfulName(context, trx, user);
    return user;
}

async function linkIdentity({clock}: Context, trx: Knex, signIn: SignInRow, userId: string): Promise<void> {
    const {provider, subject, sealedRefreshToken} = signIn;
    await trx('identities')
        .insert({provider, subject, sealedRefreshToken, userId, createdAt: clock.now()})
        .onConflict(['provider', 'subject'])
        .merge(['sealedRefreshToken']);
}

/** Undefined when the identity token is spent. A refusal rolls back, which leaves it usable for another try. */
async function redeem(
    context: Context,
    signIn: SignInRow,
    {refreshToken, earlierTries, answers}: Try,
): Promise<Session | undefined> {
    const {id, email} = signIn;
    try {
        return await context.db.transaction(async trx => {
            await lockAddress(trx, email);
            if ((await trx('signIns').where({id}).delete()) === 0) {
                return undefined;
            }
            const known = (await findUserByIdentity(trx, signIn)) ?? (await trx('users').where({email}).first());
            const user = known ?? (await signUp(context, trx, email, answers));
            const signUpTry = known ? undefined : earlierTries;
            const session = await openSession(context, trx, user.id, {refreshToken, signUpTry});
            await linkIdentity(context, trx, signIn, user.id);
            return session;
        });
    } catch (error) {
        if (isTooYoung(error)) {
            await context.db.transaction(trx => forgetAttempts(context, trx, email));
        }
        throw error;
    }
}

/** To the person, the first try failed, so it is the answers of this one that count. */
async function correctAnswers(context: Context, actor: Actor, answers: Partial<Onboarding>): Promise<User> {
    try {
        const {displayName, birthDate} = checkAnswers(context, answers);
        await context.db('users').where({id: actor.id, status: 'active'}).update({birthDate});
        return await updateAccount(context, actor, {displayName});
    } catch (error) {
        if (isTooYoung(error)) {
            await deleteAccount(context, actor);
        }
        throw error;
    }
}

/** Gives the session again whose reply was lost. */
async function resume(context: Context, {refreshToken, earlierTries, answers}: Try): Promise<Session> {
    const since = fromNow(context, {minutes: -SIGN_IN_MINUTES});
    const actor = await findNewSession(context, refreshToken, since);
    if (!actor) {
        throw signInExpired();
    }
    const superseded = context.db('sessions').where({id: actor.sessionId}).where('signUpTry', '<', earlierTries);
    const isCorrection = !isBlank(answers) && (await superseded.update({signUpTry: earlierTries})) > 0;
    const user = await (isCorrection ? correctAnswers(context, actor, answers) : getAccount(context, actor));
    return {accessToken: await signAccessToken(context, actor), refreshToken, user};
}

export async function startSession(
    context: Context,
    {idToken, attemptId = randomToken(), earlierTries = 0, ...answers}: InputOf<'startSession'>,
): Promise<Session> {
    const id = await signInIdOf(context, idToken);
    if (!id) {
        throw signInExpired();
    }
    await limitAttempts(context, id);
    // Derived, so that a resend finds its session, and someone with the identity token alone doesn't.
    const refreshToken = keyedHash(context, 'first refresh token', `${id} ${attemptId}`);
    const signIn = await findSignIn(context, id);
    const thisTry = {refreshToken, earlierTries, answers};
    return (signIn && (await redeem(context, signIn, thisTry))) ?? resume(context, thisTry);
}
