import {Refusal} from '@sevenish/contract';
import type {Actor, Context} from '../../context';
import {keyedHash, randomToken} from '../../crypto/secrets';
import type {RawResult} from '../../database/types';
import {defineLimit} from '../../rateLimit';
import {fromNow} from '../../time/fromNow';
import {PRESENCE_LIFE} from '../presence';

const TICKET_LIFE = {seconds: 30};

const limitTickets = defineLimit({
    name: 'socket ticket',
    times: 120,
    perSeconds: 60,
    message: 'This account is connecting too often. Try again in a minute.',
});

const hashTicket = (context: Context, token: string) => keyedHash(context, 'socket ticket', token);

/** A socket's URL ends up in proxy logs, so it carries a one-time ticket instead of the access token. */
export async function createSocketTicket(context: Context, {id, sessionId}: Actor): Promise<{token: string}> {
    await limitTickets(context, id);
    const token = randomToken();
    const {rowCount} = await context.db.raw<RawResult>(
        'insert into sockets (session_id, ticket_hash, expires_at) select id, ?, ? from sessions where id = ? for key share',
        [hashTicket(context, token), fromNow(context, TICKET_LIFE), sessionId],
    );
    if (rowCount === 0) {
        throw new Refusal('UNAUTHENTICATED', 'Please sign in again.');
    }
    return {token};
}

export interface Ticket {
    socketId: string;
    actor: Actor;
}

/** Uses up a ticket. The new socket's row replaces any that the phone's last socket left behind. */
export async function redeemTicket(context: Context, token: string): Promise<Ticket | undefined> {
    const {
        rows: [row],
    } = await context.db.raw<RawResult<{id: string; sessionId: string; userId: string}>>(
        `with spent as (
            update sockets set ticket_hash = null, expires_at = ?
            from sessions where sessions.id = session_id and ticket_hash = ? and sockets.expires_at > ?
            returning sockets.id, session_id, user_id
        ), superseded as (
            delete from sockets using spent where sockets.session_id = spent.session_id and ticket_hash is null
        )
        select * from spent`,
        [fromNow(context, PRESENCE_LIFE), hashTicket(context, token), context.clock.now()],
    );
    return row && {socketId: row.id, actor: {id: row.userId, sessionId: row.sessionId}};
}
