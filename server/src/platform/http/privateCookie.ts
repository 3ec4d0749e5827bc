import type {CookieOptions} from 'express';
import type {Context} from '../context';

/** No script can read it, and no other site's form can send it. */
export function privateCookie({settings}: Context, path: string): CookieOptions {
    return {path, httpOnly: true, sameSite: 'lax', secure: settings.PUBLIC_URL.startsWith('https:')};
}
