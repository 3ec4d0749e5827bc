import {Refusal} from '@sevenish/contract';
import {jwtVerify, SignJWT} from 'jose';
import type {Actor, Context} from '../../context';
import {deriveKey} from '../../runtime/secrets';

const ACCESS_TOKEN_MS = 15 * 60_000;

export function signAccessToken(context: Context, {id, sessionId}: Actor): Promise<string> {
    return new SignJWT({sub: id, sid: sessionId})
        .setProtectedHeader({alg: 'HS256'})
        .setIssuedAt(context.clock.now())
        .setExpirationTime(new Date(context.clock.now().getTime() + ACCESS_TOKEN_MS))
        .sign(deriveKey(context, 'access token'));
}

export async function authenticate(context: Context, accessToken = ''): Promise<Actor> {
    const verified = await jwtVerify<{sid: string}>(accessToken, deriveKey(context, 'access token'), {
        currentDate: context.clock.now(),
    }).catch(() => undefined);
    const session = verified && (await context.db('sessions').where({id: verified.payload.sid}).first());
    if (!session) {
        throw new Refusal('UNAUTHENTICATED', 'Please sign in again.');
    }
    return {id: session.userId, sessionId: session.id};
}
