import {randomUUID} from 'node:crypto';
import {memoize} from 'es-toolkit';
import {createUser} from '../src/features/accounts/profile/userQueries';
import {signAccessToken} from '../src/features/accounts/sessions/accessTokens';
import type {ConsoleActor} from '../src/features/moderation/moderator';
import {createClient} from './client';
import type {TestServer} from './server';

export const ONBOARDING = {displayName: 'Alex Rivera', birthDate: '1990-05-17', acceptsTerms: true};

export function newAddress() {
    return `${randomUUID()}@sevenish.test`;
}

/** A signed-in person, whose token stays good however the clock moves. */
export async function addPerson(
    {context, url}: Pick<TestServer, 'context' | 'url'>,
    displayName = ONBOARDING.displayName,
) {
    const email = newAddress();
    const {id, createdAt} = await createUser(context, context.db, {
        email,
        displayName,
        birthDate: ONBOARDING.birthDate,
    });
    const [session] = await context.db('sessions').insert({userId: id, createdAt}, ['id']);
    const actor = {id, sessionId: session!.id};
    // Tokens that are signed in the same second are identical.
    const tokenAt = memoize((_second: number) => signAccessToken(context, actor));
    const accessToken = () => tokenAt(Math.floor(context.clock.now().getTime() / 1000));
    return {id, email, displayName, actor, accessToken, ...createClient(url, accessToken)};
}

export type TestPerson = Awaited<ReturnType<typeof addPerson>>;

export const MODERATOR: ConsoleActor = {email: 'moderator@sevenish.test', userId: null, moderates: true};
