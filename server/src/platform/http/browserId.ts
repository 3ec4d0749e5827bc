import {Refusal} from '@sevenish/contract';
import type {Context} from '../context';
import {randomToken} from '../crypto/secrets';
import type {Exchange} from './endpoints';
import {privateCookie} from './privateCookie';

interface Cookie {
    name: string;
    /** In milliseconds. Without it, the cookie ends when the browser closes. */
    maxAge?: number;
}

/** A secret that a browser gets with the first page. Another site's form can't send it, since the cookie is Lax. */
export function browserId(
    context: Context,
    {request, response}: Exchange,
    {name, maxAge}: Cookie = {name: 'browser'},
): string {
    const held: unknown = request.cookies[name];
    if (typeof held === 'string' && held) {
        return held;
    }
    if (request.method === 'POST') {
        throw new Refusal('FORBIDDEN', 'This page needs cookies. Allow them, then open it again.');
    }
    const id = randomToken();
    response.cookie(name, id, {...privateCookie(context, request.baseUrl), maxAge});
    return id;
}
