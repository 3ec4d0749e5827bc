import {perServer} from '../context';
import type {RawResult} from '../database/types';
import {runHooks} from '../hooks';
import type {Job} from '../jobs/queue';
import {fromNow} from '../time/fromNow';
import {createBatcher} from './batcher';
import {HEARTBEAT_MS, type Connection} from './socket/Connection';

/** How long a socket counts as open after its server last said so, in case that server dies. */
export const PRESENCE_LIFE = {milliseconds: 3 * HEARTBEAT_MS};
const DEPARTURES_PER_BATCH = 1000;

interface Departure {
    connection: Connection;
    /** The socket ended without a close frame, so the last frames may not have arrived. */
    vanished: boolean;
}

/** Keeps the `sockets` table up to date, so that every server knows which phones need a push. */
export const presence = perServer(context => {
    const sockets = (connections: Connection[]) =>
        context.db('sockets').whereRaw('id = any(?)', [connections.map(({id}) => id)]);
    const warn = (err: unknown) => context.log.warn({err}, 'Could not record which sockets are open');

    async function forget(departed: Departure[]): Promise<void> {
        await sockets(departed.map(({connection}) => connection)).delete();
        await runHooks(
            context,
            'socketsLost',
            context,
            departed.flatMap(({connection, vanished}) =>
                vanished ? {userId: connection.actor.id, since: connection.heardAt} : [],
            ),
        );
    }

    return {
        renew: (open: Connection[]) =>
            sockets(open)
                .update({expiresAt: fromNow(context, PRESENCE_LIFE)})
                .catch(warn),
        departures: createBatcher<Departure>(DEPARTURES_PER_BATCH, departed => forget(departed).catch(warn)),
    };
});

/** A dead server's sockets suppress pushes until they expire. This removes them and sends those pushes. */
export const forgetSockets: Job = {
    name: 'forget_sockets',
    schedule: '* * * * *',
    async run(context) {
        const {rows} = await context.db.raw<RawResult<{userId: string; since: Date}>>(
            `with expired as (delete from sockets where expires_at < ? returning *)
            select user_id, expires_at - ? * interval '1 millisecond' as since
            from expired join sessions on sessions.id = session_id where ticket_hash is null`,
            [context.clock.now(), PRESENCE_LIFE.milliseconds + HEARTBEAT_MS],
        );
        await runHooks(context, 'socketsLost', context, rows);
    },
};
