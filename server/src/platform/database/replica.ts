import {delay, noop} from 'es-toolkit';
import type {Knex} from 'knex';
import {perServer, type Context} from '../context';
import {connectForPreparedReads, preparedReadPool, runPrepared, runPreparedOn} from './preparedReads';
import type {RawResult} from './types';

// The time that a replica gets to replay what the primary had written.
const CHECK_MS = 1_000;
// The maximum age of a result, even when a check gets no answer.
const OLDEST_MS = 4_000;
const STATEMENT_TIMEOUT = '57014';

// Positions in the log can be compared only within one cluster and its copies.
const ORIGIN = `(select system_identifier from pg_control_system()) || ' ' || current_database()`;

/** Gives a moment up to which the replica has every commit, or throws the reason why it can't be used. */
async function requireCaughtUp(primary: Knex, copy: Knex): Promise<number> {
    const {rows: marks} = await primary.raw<RawResult<{origin: string; position: string}>>(
        `select ${ORIGIN} as origin, pg_current_wal_flush_lsn() as position`,
    );
    const markedAt = performance.now();
    await delay(CHECK_MS);
    const {rows} = await copy.raw<RawResult<{follows: boolean; caughtUp: boolean}>>(
        `select pg_is_in_recovery() and ${ORIGIN} = :origin as follows, pg_last_wal_replay_lsn() >= :position as caught_up`,
        marks[0]!,
    );
    const {follows, caughtUp} = rows[0]!;
    if (!follows || !caughtUp) {
        throw Object.assign(new Error('The replica can’t be used'), {code: follows ? 'BEHIND' : 'NOT_A_REPLICA'});
    }
    return markedAt;
}

function watchReplica(context: Context, url: string) {
    const {log, onClose} = context;
    const primary = preparedReadPool(context);
    const copy = connectForPreparedReads(url);
    const underWay = new Set<(abandoned: undefined) => void>();
    let trusted: boolean | undefined;
    let expiry: NodeJS.Timeout | undefined;
    let closed = false;

    function distrust(err: unknown): void {
        clearTimeout(expiry);
        if (trusted !== false && !closed) {
            log.warn({err}, 'Search does without the replica');
        }
        trusted = false;
        underWay.forEach(abandon => abandon(undefined));
    }

    function trust(completeAt: number): void {
        const expire = () => distrust({code: 'SILENT'});
        const leftMs = completeAt + OLDEST_MS - performance.now();
        if (leftMs <= 0) {
            return expire();
        }
        clearTimeout(expiry);
        expiry = setTimeout(expire, leftMs).unref();
        if (!trusted) {
            log.info('Search uses the replica');
        }
        trusted = true;
    }

    async function keepChecking(): Promise<void> {
        while (!closed) {
            await Promise.all([requireCaughtUp(primary, copy).then(trust, distrust), delay(CHECK_MS)]);
        }
    }

    /** Undefined if the replica fails or falls behind. A timeout is thrown, because the primary would time out too. */
    function attempt<T>(read: (db: Knex) => Promise<T>): Promise<T | undefined> {
        return new Promise((resolve, reject) => {
            underWay.add(resolve);
            void read(copy)
                .then(resolve, error => (error.code === STATEMENT_TIMEOUT ? reject(error) : resolve(undefined)))
                .finally(() => underWay.delete(resolve));
        });
    }

    void keepChecking();
    onClose(() => {
        closed = true;
        // Not awaited, because a hung replica would hold up the exit.
        copy.destroy().catch(noop);
    });
    return {attempt, isTrusted: () => trusted};
}

/** The streaming replica at DATABASE_READ_URL, if there is one. */
export const replica = perServer(context => {
    const {DATABASE_READ_URL} = context.settings;
    return DATABASE_READ_URL ? watchReplica(context, DATABASE_READ_URL) : undefined;
});

/** `runPrepared` for reads that may be a few seconds old: on the replica while it keeps up, and else on the primary. */
export async function runOnReplica<Row>(
    context: Context,
    sql: string,
    values: Record<string, unknown>,
): Promise<Row[]> {
    const watched = replica(context);
    const rows = watched?.isTrusted() ? await watched.attempt(db => runPreparedOn<Row>(db, sql, values)) : undefined;
    return rows ?? runPrepared(context, sql, values);
}
