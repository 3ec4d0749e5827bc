import {setImmediate} from 'node:timers/promises';
import {chunk, keyBy, noop, union} from 'es-toolkit';
import type {Knex} from 'knex';
import {perServer, type Context} from '../../../platform/context';
import {bus, defineTopic, onBusGap} from '../../../platform/realtime/events';
import {shareRuns} from '../../../platform/shareRuns';
import {toIndexedPlace} from './IndexedPlace';
import {liveIds, readChanges, readSources} from './indexQueries';
import {PlaceIndex} from './PlaceIndex';

const PLACES_PER_READ = 250;
const PLACES_PER_TURN = 25;
/** A search waits for this many changed places. After a larger import, it answers while the rest are being read. */
export const MOST_WAITED_FOR = 10_000;

const manyChanges = defineTopic<null>('many places changed');

/** This server's index, and what keeps it in step with the database. */
const follower = perServer(context => {
    const index = new PlaceIndex();
    let snapshot: string | undefined;
    /** The ids still to be read. They are taken from the end, so that a new change doesn't wait behind an import. */
    let unread: string[] = [];
    /** How often every place was asked for, and how many of those requests have been added to `unread`. */
    const fullReads = {asked: 0, begun: 0};

    async function noteChanges(): Promise<void> {
        const {asked, begun} = fullReads;
        const changes = await readChanges(context, snapshot);
        // The snapshot comes first, so that no change falls between it and the ids.
        if (asked > begun) {
            unread = union(index.ids(), await liveIds(context));
        }
        changes.ids.forEach(id => unread.push(id));
        [snapshot, fullReads.begun] = [changes.snapshot, asked];
    }

    async function read(ids: string[]): Promise<void> {
        const live = keyBy(await readSources(context, ids), source => source.id);
        for (const some of chunk(ids, PLACES_PER_TURN)) {
            some.forEach(id => (live[id] ? index.put(toIndexedPlace(live[id])) : index.remove(id)));
            await setImmediate();
        }
    }

    const advance = shareRuns(async () => {
        await noteChanges();
        const ids = unread.slice(-PLACES_PER_READ);
        if (ids.length > 0) {
            await read(ids);
            unread.length -= ids.length;
        }
        if (unread.length > 0) {
            // If this fails, the next search carries on.
            advance().catch(noop);
        }
    });

    async function catchUp(mostWaitedFor: number): Promise<PlaceIndex> {
        do {
            await advance();
        } while (unread.length > 0 && unread.length <= mostWaitedFor);
        return index;
    }

    function readAll(): Promise<PlaceIndex> {
        fullReads.asked++;
        return catchUp(Infinity);
    }

    return {advance, catchUp, readAll};
});

/** The index, with every change that was committed before this call. Calls at the same time share one statement. */
export function currentIndex(context: Context): Promise<PlaceIndex> {
    return follower(context).catchUp(MOST_WAITED_FOR);
}

export async function loadIndex(context: Context): Promise<void> {
    const {advance, readAll} = follower(context);
    manyChanges.subscribe(context, () => advance().catch(noop));
    // A database that comes back from a crash or a failover may have lost commits that the index has.
    onBusGap(context, () => bus(context).isListening() && readAll().catch(noop));
    await readAll();
}

/** Has every server read this transaction's changes as it commits, and not only at its next search. */
export function announceManyChanges(trx: Knex.Transaction): Promise<void> {
    return manyChanges.publish(trx, null);
}
