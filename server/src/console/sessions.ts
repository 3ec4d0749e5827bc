import type {Knex} from 'knex';
import {Duration} from 'luxon';
import type {Context} from '../platform/context';
import {fromNow} from '../platform/time/fromNow';
import type {Exchange} from '../platform/http/endpoints';
import type {Job} from '../platform/jobs/queue';
import {keyedHash, randomToken} from '../platform/crypto/secrets';
import {cookieOptions, readCookie, SESSION_COOKIE} from './cookies';

const SESSION_LENGTH = {days: 14};

/** A moderator, an owner, or both. */
export interface ConsoleUser {
    email: string;
    /** Null for a moderator who has never used the app. */
    userId: string | null;
    moderates: boolean;
    placeCount: number;
    hasDrafts: boolean;
}

const hashOf = (context: Context, token: string) => keyedHash(context, 'console session', token);

function sessionOf(context: Context, {request}: Exchange): Knex.QueryBuilder {
    return context.db('consoleSessions').where({tokenHash: hashOf(context, readCookie(request, SESSION_COOKIE))});
}

export async function findConsoleUser(db: Knex, email: string | Knex.QueryBuilder): Promise<ConsoleUser | undefined> {
    const {rows} = await db.raw<{rows: ConsoleUser[]}>(
        `select email, users.id as user_id,
            exists (select from moderators where email = given.email) as moderates,
            exists (select from console_drafts where email = given.email) as has_drafts,
            (select count(*) from restaurants where owner_user_id = users.id) as place_count
        from (select cast(? as text) as email) as given left join users using (email)
        where coalesce(status, 'active') = 'active'`,
        [email],
    );
    return rows.find(({moderates, placeCount}) => moderates || placeCount > 0);
}

/** Rights are read afresh for every request, so that losing one takes effect at once. */
export function signedInUser(context: Context, exchange: Exchange): Promise<ConsoleUser | undefined> {
    const session = sessionOf(context, exchange).where('expiresAt', '>', context.clock.now());
    return findConsoleUser(context.db, session.select('email'));
}

/** Takes an address that has been proven. False when it has no business in the console. */
export async function openSession(context: Context, {response}: Exchange, email: string): Promise<boolean> {
    if (!(await findConsoleUser(context.db, email))) {
        return false;
    }
    const token = randomToken();
    const expiresAt = fromNow(context, SESSION_LENGTH);
    await context.db('consoleSessions').insert({tokenHash: hashOf(context, token), email, expiresAt});
    const maxAge = Duration.fromObject(SESSION_LENGTH).toMillis();
    response.cookie(SESSION_COOKIE, token, {...cookieOptions(context), maxAge});
    return true;
}

export async function closeSession(context: Context, exchange: Exchange): Promise<void> {
    await sessionOf(context, exchange).delete();
    exchange.response.clearCookie(SESSION_COOKIE, cookieOptions(context));
}

export const forgetExpiredSessions: Job = {
    name: 'forget_expired_console_sessions',
    schedule: '25 * * * *',
    run: ({db, clock}) => db('consoleSessions').where('expiresAt', '<=', clock.now()).delete(),
};
