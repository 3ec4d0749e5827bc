import {Refusal} from '@sevenish/contract';
import {compactVerify, decodeJwt, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {perServer, type Actor, type Context} from '../../../platform/context';
import {deriveKey} from '../../../platform/crypto/secrets';
import {fromNow} from '../../../platform/time/fromNow';
import {isSessionLive, MAX_REMEMBERED_SESSIONS} from './liveSessions';

const ACCESS_TOKEN_LIFE = {minutes: 15};
const ALGORITHM = 'HS256';

interface Bearer {
    actor: Actor;
    expiresAtMs: number;
}

const signingKey = perServer(context => deriveKey(context, 'access token'));
const verifiedTokens = perServer(() => new LRUCache<string, Bearer>({max: MAX_REMEMBERED_SESSIONS}));

export function signedOut(): Refusal {
    return new Refusal('UNAUTHENTICATED', 'Please sign in again.');
}

export function signAccessToken(context: Context, {id, sessionId}: Actor): Promise<string> {
    return new SignJWT({sub: id, sid: sessionId})
        .setProtectedHeader({alg: ALGORITHM})
        .setIssuedAt(context.clock.now())
        .setExpirationTime(fromNow(context, ACCESS_TOKEN_LIFE))
        .sign(signingKey(context));
}

async function verify(context: Context, accessToken: string): Promise<Bearer> {
    const {payload} = await jwtVerify<{sub: string; sid: string; exp: number}>(accessToken, signingKey(context), {
        algorithms: [ALGORITHM],
        currentDate: context.clock.now(),
    }).catch(() => Promise.reject(signedOut()));
    const bearer = {actor: {id: payload.sub, sessionId: payload.sid}, expiresAtMs: payload.exp * 1000};
    verifiedTokens(context).set(accessToken, bearer);
    return bearer;
}

/** The user whom this server gave the token to, even if it has expired. This doesn't prove that they are signed in. */
export function formerHolderOf(context: Context, accessToken: string): Promise<string | undefined> {
    return compactVerify(accessToken, signingKey(context), {algorithms: [ALGORITHM]}).then(
        () => decodeJwt(accessToken).sub,
        () => undefined,
    );
}

/** A token that was seen before costs neither a signature check nor a query. */
export async function authenticate(context: Context, authorization = ''): Promise<Actor> {
    const accessToken = authorization.replace(/^Bearer /i, '');
    const {actor, expiresAtMs} = verifiedTokens(context).get(accessToken) ?? (await verify(context, accessToken));
    if (expiresAtMs <= context.clock.now().getTime() || !(await isSessionLive(context, actor.sessionId))) {
        throw signedOut();
    }
    return actor;
}
