import {noop} from 'es-toolkit';
import type {Knex} from 'knex';
import {LRUCache} from 'lru-cache';
import {perServer, type Context} from '../../../platform/context';
import {bus, onBusGap} from '../../../platform/realtime/events';
import {sessionsEnded} from '../../../platform/realtime/sessionsEnded';

export const MAX_REMEMBERED_SESSIONS = 50_000;
// A listener whose connection died silently reports no gap. This bounds how long that can matter.
const RECHECK_AFTER_MS = 60_000;

const memory = perServer(context => {
    const state = {
        live: new LRUCache<string, true>({max: MAX_REMEMBERED_SESSIONS, ttl: RECHECK_AFTER_MS}),
        changes: 0,
        forget(sessionIds: string[]) {
            state.changes++;
            sessionIds.forEach(id => state.live.delete(id));
        },
    };
    sessionsEnded.subscribe(context, ({sessionIds}) => state.forget(sessionIds));
    onBusGap(context, () => state.forget([...state.live.keys()]));
    return state;
});

/** Answers from memory while the event bus is connected, since the bus reports every session that ends. */
export async function isSessionLive(context: Context, id: string): Promise<boolean> {
    const known = memory(context);
    if (known.live.get(id)) {
        return true;
    }
    const changesBefore = known.changes;
    const session = await context.db('sessions').where({id}).first('id');
    // An event that came while the query ran may be newer than its answer.
    if (session && known.changes === changesBefore && bus(context).isListening()) {
        known.live.set(id, true);
    }
    return Boolean(session);
}

/** Refresh tokens, push tokens and socket tickets go with their sessions. */
export async function endSessions(
    context: Context,
    trx: Knex.Transaction,
    which: {id: string} | {userId: string} | Knex.QueryCallback,
): Promise<void> {
    const ended: {id: string}[] = await trx('sessions').where(which).delete('id');
    const ids = ended.map(({id}) => id);
    await sessionsEnded.publish(trx, {sessionIds: ids});
    // The caller's next request can reach this process before the bus's event does.
    trx.executionPromise.then(() => memory(context).forget(ids), noop);
}
