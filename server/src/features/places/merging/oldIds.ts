import {noop} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {movedIds} from '../../../platform/movedIds';
import {defineTopic, onBusGap} from '../../../platform/realtime/events';

interface Move {
    oldIds: string[];
    keptId: string;
}

const placesMerged = defineTopic<Move>('places merged');

function learn(context: Context, {oldIds, keptId}: Move): void {
    oldIds.forEach(id => movedIds(context).set(id, keptId));
}

async function learnAll(context: Context): Promise<void> {
    for (const {id, mergedInto} of await context
        .db('restaurants')
        .whereNotNull('mergedInto')
        .select('id', 'mergedInto')) {
        movedIds(context).set(id, mergedInto!);
    }
}

/** Only a moderator's merge leaves an old id, so they are few enough for each server to hold them all. */
export async function followMerges(context: Context): Promise<void> {
    placesMerged.subscribe(context, move => learn(context, move));
    // A failure is ignored: the gap is announced again when it ends and the database can answer.
    onBusGap(context, () => learnAll(context).catch(noop));
    await learnAll(context);
}

export async function announceMerge(context: Context, trx: Knex.Transaction, move: Move): Promise<void> {
    await placesMerged.publish(trx, move);
    // The next request can reach this process before the bus's event does.
    trx.executionPromise.then(() => learn(context, move), noop);
}
