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
} from '@sevenish/contract';
import type {Knex} from 'knex';
import type {Context} from '../../context';
import {defineLimit} from '../../runtime/rateLimit';
import {flagDoubtfulName} from '../reports/holds';
import {requireShowableName} from './displayName';
import {signInIdOf} from './issuer/identityToken';
import {openSession} from './sessions';
import {findSignIn, findUserByIdentity, forgetAttempts, lockAddress, type SignInRow} from './signIns';
import {createUser, type UserRow} from './users';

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

async function signUp(
    context: Context,
    trx: Knex.Transaction,
    email: string,
    answers: Partial<Onboarding>,
): Promise<UserRow> {
    if (Object.values(answers).every(answer => answer === undefined)) {
        throw new Refusal('ONBOARDING_REQUIRED', 'Tell us your name and date of birth to finish signing up.');
    }
    if (answers.birthDate) {
        requireAge(context, answers.birthDate);
    }
    const {displayName, birthDate} = parse(onboardingSchema, answers);
    requireShowableName(displayName);
    const user = await createUser(context, trx, {email, displayName, birthDate});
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

/** A refusal rolls back, which leaves the identity token usable for another try. */
function redeem(context: Context, signIn: SignInRow, answers: Partial<Onboarding>): Promise<OutputOf<'startSession'>> {
    const {id, email} = signIn;
    return context.db.transaction(async trx => {
        await lockAddress(trx, email);
        if ((await trx('signIns').where({id}).delete()) === 0) {
            throw signInExpired();
        }
        const user: UserRow =
            (await findUserByIdentity(trx, signIn)) ??
            (await trx('users').where({email}).first()) ??
            (await signUp(context, trx, email, answers));
        const session = await openSession(context, trx, user.id);
        await linkIdentity(context, trx, signIn, user.id);
        return session;
    });
}

export async function startSession(
    context: Context,
    {idToken, ...answers}: InputOf<'startSession'>,
): Promise<OutputOf<'startSession'>> {
    const id = await signInIdOf(context, idToken);
    const signIn = id && (await findSignIn(context, id));
    if (!signIn) {
        throw signInExpired();
    }
    await limitAttempts(context, signIn.id);
    try {
        return await redeem(context, signIn, answers);
    } catch (error) {
        if (error instanceof Refusal && error.code === 'UNDER_13') {
            await context.db.transaction(trx => forgetAttempts(context, trx, signIn.email));
        }
        throw error;
    }
}
