import {difference, noop, union} from 'es-toolkit';
import type {Knex} from 'knex';
import {perServer, type Context} from '../../../platform/context';
import {bus, defineTopic, onBusGap} from '../../../platform/realtime/events';
import {shareRuns} from '../../../platform/shareRuns';
import {toIndexedPlace} from './IndexedPlace';
import {liveIds, readChanges, readSources} from './indexQueries';
import {PlaceIndex} from './PlaceIndex';

const PLACES_PER_READ = 250;
/** A search waits for this many changed places. After a larger import, it answers while the rest are being read. */
export const MOST_WAITED_FOR = 10_000;

const manyChanges = defineTopic<null>('many places changed');

/** This server's index, and what keeps it in step with the database. */
const follower = perServer(context => {
    const index = new PlaceIndex();
    let snapshot: string | undefined;
    /** The ids still to be read. They are taken from the end, so that a new change doesn't wait behind an import. */
    let unread: string[] = [];

    async function read(ids: string[]): Promise<void> {
        const places = (await readSources(context, ids)).map(toIndexedPlace);
        const stillLive = places.map(place => place.id);
        places.forEach(place => index.put(place));
        difference(ids, stillLive).forEach(id => index.remove(id));
    }

    const advance = shareRuns(async () => {
        const changes = await readChanges(context, snapshot);
        snapshot = changes.snapshot;
        changes.ids.forEach(id => unread.push(id));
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

    async function readAll(): Promise<void> {
        // The snapshot comes first, so that no change falls between it and the ids.
        await advance();
        const live = await liveIds(context);
        unread = union(index.ids(), live).concat(unread);
        await catchUp(Infinity);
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
    onBusGap(context, () => {
        if (bus(context).isListening()) {
            readAll().catch(err => context.log.warn({err}, 'Could not read the places again'));
        }
    });
    await readAll();
}

/** Has every server read this transaction's changes as it commits, and not only at its next search. */
export function announceManyChanges(trx: Knex.Transaction): Promise<void> {
    return manyChanges.publish(trx, null);
}
