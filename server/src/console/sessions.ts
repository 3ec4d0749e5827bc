import {Duration} from 'luxon';
import {
    CONSOLE_SESSION_LENGTH,
    endConsoleSession,
    startConsoleSession,
    userOfConsoleSession,
    type ConsoleUser,
} from '../features/consoleAccess';
import type {Context} from '../platform/context';
import type {Exchange} from '../platform/http/endpoints';
import {cookieOptions, readCookie, SESSION_COOKIE} from './cookies';

export function signedInUser(context: Context, {request}: Exchange): Promise<ConsoleUser | undefined> {
    return userOfConsoleSession(context, readCookie(request, SESSION_COOKIE));
}

/** False when the address belongs to neither a moderator nor an owner. */
export async function openSession(context: Context, {response}: Exchange, email: string): Promise<boolean> {
    const token = await startConsoleSession(context, email);
    if (token) {
        const maxAge = Duration.fromObject(CONSOLE_SESSION_LENGTH).toMillis();
        response.cookie(SESSION_COOKIE, token, {...cookieOptions(context), maxAge});
    }
    return Boolean(token);
}

export async function closeSession(context: Context, {request, response}: Exchange): Promise<void> {
    await endConsoleSession(context, readCookie(request, SESSION_COOKIE));
    response.clearCookie(SESSION_COOKIE, cookieOptions(context));
}
