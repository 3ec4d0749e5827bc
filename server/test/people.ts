import {randomUUID} from 'node:crypto';
import {signAccessToken} from '../src/features/accounts/authenticate';
import {createClient} from './client';
import type {TestServer} from './server';

/** A signed-in person, whose token stays good however the clock moves. */
export async function addPerson({context, url}: Pick<TestServer, 'context' | 'url'>, displayName = 'Alex Rivera') {
    const createdAt = context.clock.now();
    const email = `${randomUUID()}@sevenish.test`;
    const [user] = await context.db('users').insert({email, displayName, birthDate: '1990-05-17', createdAt}, ['id']);
    const [session] = await context.db('sessions').insert({userId: user.id, createdAt}, ['id']);
    const actor = {id: user.id as string, sessionId: session.id as string};
    const accessToken = () => signAccessToken(context, actor);
    return {id: actor.id, email, displayName, actor, accessToken, ...createClient(url, accessToken)};
}

export type TestPerson = Awaited<ReturnType<typeof addPerson>>;
