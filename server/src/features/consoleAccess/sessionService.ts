import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import {keyedHash, randomToken} from '../../platform/crypto/secrets';
import type {RawResult} from '../../platform/database/types';
import type {Job} from '../../platform/jobs/queue';
import {fromNow} from '../../platform/time/fromNow';
import {deleteModerator, type ConsoleActor} from '../moderation';

export const CONSOLE_SESSION_LENGTH = {days: 14};

/** A moderator, an owner, or both. */
export interface ConsoleUser extends ConsoleActor {
    placeCount: number;
    hasDrafts: boolean;
}

const hashOf = (context: Context, token: string) => keyedHash(context, 'console session', token);

const sessionOf = (context: Context, token: string) =>
    context.db('consoleSessions').where({tokenHash: hashOf(context, token)});

export async function findConsoleUser(db: Knex, email: string | Knex.QueryBuilder): Promise<ConsoleUser | undefined> {
    const {rows} = await db.raw<RawResult<ConsoleUser>>(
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
export function userOfConsoleSession(context: Context, token: string): Promise<ConsoleUser | undefined> {
    const session = sessionOf(context, token).where('expiresAt', '>', context.clock.now());
    return findConsoleUser(context.db, session.select('email'));
}

/** Gives a session token for a verified address, or nothing if it is neither a moderator's nor an owner's. */
export async function startConsoleSession(context: Context, email: string): Promise<string | undefined> {
    if (!(await findConsoleUser(context.db, email))) {
        return undefined;
    }
    const token = randomToken();
    const expiresAt = fromNow(context, CONSOLE_SESSION_LENGTH);
    await context.db('consoleSessions').insert({tokenHash: hashOf(context, token), email, expiresAt});
    return token;
}

export async function endConsoleSession(context: Context, token: string): Promise<void> {
    await sessionOf(context, token).delete();
}

/** Also ends their console sessions. False when the address wasn't a moderator's. */
export function removeModerator(db: Knex, email: string): Promise<boolean> {
    return db.transaction(async trx => {
        const removed = await deleteModerator(trx, email);
        if (removed) {
            await trx('consoleSessions').where({email}).delete();
        }
        return removed;
    });
}

export const forgetExpiredSessions: Job = {
    name: 'forget_expired_console_sessions',
    schedule: '25 * * * *',
    run: ({db, clock}) => db('consoleSessions').where('expiresAt', '<=', clock.now()).delete(),
};
