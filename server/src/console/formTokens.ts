import {Refusal} from '@sevenish/contract';
import {doubleCsrf} from 'csrf-csrf';
import type {Request} from 'express';
import {jwtVerify, SignJWT} from 'jose';
import {perServer, type Context} from '../platform/context';
import {deriveKey, keyedHash, randomToken} from '../platform/crypto/secrets';
import {fromNow} from '../platform/time/fromNow';
import {cookieOptions, readCookie, SESSION_COOKIE} from './cookies';
import type {RequestContext} from './requestContext';

const ALGORITHM = 'HS256';
const SEPARATOR = '~';
const AUTHOR_KNOWN_FOR = {days: 30};

const partsOf = (request: Request) => String(request.body?.csrf ?? '').split(SEPARATOR);
const authorKey = perServer(context => deriveKey(context, 'console form authors'));

const csrf = perServer(context =>
    doubleCsrf({
        cookieName: 'console-csrf',
        cookieOptions: cookieOptions(context),
        getSecret: () => keyedHash(context, 'console forms', ''),
        getSessionIdentifier: request => readCookie(request, SESSION_COOKIE),
        getCsrfTokenFromRequest: request => partsOf(request)[0],
    }),
);

/**
 * The first part ends with the session, and authorises the form. The second lasts longer and names the form's author,
 * so that their input can be restored after signing in without letting another site fill in a form.
 * Its random id lets `actOnce` distinguish a repeat from a new form with the same values.
 */
export async function issueFormToken({context, exchange: {request, response}, actor}: RequestContext): Promise<string> {
    const author = await new SignJWT({sub: actor.email, jti: randomToken()})
        .setProtectedHeader({alg: ALGORITHM})
        .setExpirationTime(fromNow(context, AUTHOR_KNOWN_FOR))
        .sign(authorKey(context));
    return csrf(context).generateCsrfToken(request, response) + SEPARATOR + author;
}

/** The e-mail address of the person for whom the posted form was rendered. */
export async function authorOfForm(context: Context, request: Request): Promise<string | undefined> {
    const verified = await jwtVerify(partsOf(request)[1] ?? '', authorKey(context), {
        algorithms: [ALGORITHM],
        currentDate: context.clock.now(),
    }).catch(() => undefined);
    return verified?.payload.sub;
}

/** The form may come from another site, so its values are never shown. */
export const FOREIGN_FORM = new Refusal(
    'FORBIDDEN',
    'This form is out of date, so nothing was changed. Open its page again.',
);

/** Shown above a form that is given back to its author. */
export function sessionEnded(): Refusal {
    return new Refusal('CONFLICT', 'Your session had ended, so that didn’t go through. Press the button again.');
}

export async function requireFormToken({context, exchange: {request}, actor}: RequestContext): Promise<void> {
    if (!csrf(context).validateRequest(request)) {
        throw (await authorOfForm(context, request)) === actor.email ? sessionEnded() : FOREIGN_FORM;
    }
}
