import type {CookieOptions, Request} from 'express';
import type {Context} from '../platform/context';
import {CONSOLE_PATH} from '../platform/http/addresses';
import type {Exchange} from '../platform/http/endpoints';
import {privateCookie} from '../platform/http/privateCookie';

export const SESSION_COOKIE = 'console';
const CONFIRMATION_COOKIE = 'console-confirmation';
const WANTED_PAGE_COOKIE = 'console-wanted';
const WANTED_PAGE_MS = 15 * 60_000;

export function cookieOptions(context: Context): CookieOptions {
    return privateCookie(context, CONSOLE_PATH);
}

export function readCookie(request: Request, name: string): string {
    const value: unknown = request.cookies[name];
    return typeof value === 'string' ? value : '';
}

/** Carries a form's result across the redirect that follows it. */
export function leaveConfirmation(context: Context, {response}: Exchange, confirmation: string): void {
    response.cookie(CONFIRMATION_COOKIE, confirmation, cookieOptions(context));
}

function takeCookie(context: Context, {request, response}: Exchange, name: string): string {
    const value = readCookie(request, name);
    if (value) {
        response.clearCookie(name, cookieOptions(context));
    }
    return value;
}

export function takeConfirmation(context: Context, exchange: Exchange): string {
    return takeCookie(context, exchange, CONFIRMATION_COOKIE);
}

/** Carries the address of a page, but not of a picture or a background refresh, across the sign-in. */
export function leaveWantedPage(context: Context, {request, response}: Exchange, page: string): void {
    if (request.get('sec-fetch-dest') === 'document') {
        response.cookie(WANTED_PAGE_COOKIE, page, {...cookieOptions(context), maxAge: WANTED_PAGE_MS});
    }
}

export function takeWantedPage(context: Context, exchange: Exchange): string {
    const path = takeCookie(context, exchange, WANTED_PAGE_COOKIE);
    return path.startsWith(`${CONSOLE_PATH}/`) ? path : CONSOLE_PATH;
}
