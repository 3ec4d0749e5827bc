import {
    ageOn,
    MINIMUM_AGE,
    onboardingSchema,
    ownDate,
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
import {recordsOf} from './recordQueries';
import {findSignIn, findUserByIdentity, forgetAttempts, lockAddress, SIGN_IN_MINUTES} from './signInQueries';

type Session = OutputOf<'startSession'>;

interface Try {
    refreshToken: string;
    earlierTries: number;
    today: string;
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

function tooYoung(): Refusal {
    return new Refusal('UNDER_13', TOO_YOUNG_MESSAGE);
}

/** Holds nothing but a hash of the attempt, so that a resend gets the refusal that was lost. */
const refusedAttempts = (context: Context) => recordsOf(context, 'Refused');

function requireAge(today: string, birthDate: string): void {
    const age = ageOn(today, birthDate);
    if (age < 0) {
        throw Refusal.ofField('birthDate', 'Your date of birth can’t be in the future.');
    }
    if (age < MINIMUM_AGE) {
        throw tooYoung();
    }
}

const isBlank = (answers: Partial<Onboarding>) => Object.values(answers).every(answer => answer === undefined);

/** Runs `step`, and then `erase` if it refuses a child. */
async function erasingChild<T>(
    context: Context,
    {refreshToken}: Try,
    step: () => Promise<T>,
    erase: () => Promise<void>,
): Promise<T> {
    try {
        return await step();
    } catch (error) {
        if (error instanceof Refusal && error.code === 'UNDER_13') {
            await refusedAttempts(context).upsert(refreshToken, {}, SIGN_IN_MINUTES * 60);
            await erase();
        }
        throw error;
    }
}

function checkAnswers({answers, today}: Try): Pick<Onboarding, 'displayName' | 'birthDate'> {
    if (answers.birthDate) {
        requireAge(today, answers.birthDate);
    }
    const {displayName, birthDate} = parse(onboardingSchema, answers);
    requireShowableName(displayName);
    return {displayName, birthDate};
}

async function signUp(context: Context, trx: Knex.Transaction, email: string, thisTry: Try): Promise<UserRow> {
    if (isBlank(thisTry.answers)) {
        throw new Refusal('ONBOARDING_REQUIRED', 'Tell us your name and date of birth to finish signing up.');
    }
    const user = await createUser(context, trx, {email, ...checkAnswers(thisTry)});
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
function redeem(context: Context, signIn: SignInRow, thisTry: Try): Promise<Session | undefined> {
    const {db} = context;
    const {id, email} = signIn;
    async function enter(trx: Knex.Transaction) {
        await lockAddress(trx, email);
        if ((await trx('signIns').where({id}).delete()) === 0) {
            return undefined;
        }
        const known = (await findUserByIdentity(trx, signIn)) ?? (await trx('users').where({email}).first());
        const user = known ?? (await signUp(context, trx, email, thisTry));
        const signUpTry = known ? undefined : thisTry.earlierTries;
        const session = await openSession(context, trx, user.id, {refreshToken: thisTry.refreshToken, signUpTry});
        await linkIdentity(context, trx, signIn, user.id);
        return session;
    }
    const erase = () => db.transaction(trx => forgetAttempts(context, trx, email));
    return erasingChild(context, thisTry, () => db.transaction(enter), erase);
}

/** The person believes that their first try failed, so this try's answers replace the earlier ones. */
function correctAnswers(context: Context, actor: Actor, thisTry: Try): Promise<User> {
    async function correct() {
        const {displayName, birthDate} = checkAnswers(thisTry);
        await context.db('users').where({id: actor.id, status: 'active'}).update({birthDate});
        return updateAccount(context, actor, {displayName});
    }
    return erasingChild(context, thisTry, correct, () => deleteAccount(context, actor));
}

/** Repeats the session or refusal of an earlier try whose reply was lost. */
async function resume(context: Context, thisTry: Try): Promise<Session> {
    const {refreshToken, earlierTries, answers} = thisTry;
    const since = fromNow(context, {minutes: -SIGN_IN_MINUTES});
    const actor = await findNewSession(context, refreshToken, since);
    if (!actor) {
        throw (await refusedAttempts(context).find(refreshToken)) ? tooYoung() : signInExpired();
    }
    const superseded = context.db('sessions').where({id: actor.sessionId}).where('signUpTry', '<', earlierTries);
    const isCorrection = !isBlank(answers) && (await superseded.update({signUpTry: earlierTries})) > 0;
    const user = await (isCorrection ? correctAnswers(context, actor, thisTry) : getAccount(context, actor));
    return {accessToken: await signAccessToken(context, actor), refreshToken, user};
}

export async function startSession(
    context: Context,
    {idToken, attemptId = randomToken(), earlierTries = 0, today, ...answers}: InputOf<'startSession'>,
): Promise<Session> {
    const id = await signInIdOf(context, idToken);
    if (!id) {
        throw signInExpired();
    }
    await limitAttempts(context, id);
    // Derived, so that a resend finds its session, and someone with the identity token alone doesn't.
    const refreshToken = keyedHash(context, 'first refresh token', `${id} ${attemptId}`);
    const signIn = await findSignIn(context, id);
    const thisTry = {refreshToken, earlierTries, answers, today: ownDate(context.clock.now(), today)};
    return (signIn && (await redeem(context, signIn, thisTry))) ?? resume(context, thisTry);
}
