import type {Knex} from 'knex';
import type {Context} from '../../../platform/context';
import {runHooks} from '../../../platform/hooks';
import {updatePlaces, type PlaceChanges} from './editQueries';

// The next owner must not inherit this one's phone number and links.
const UNCLAIMED: PlaceChanges = {
    ownerUserId: null,
    tier: 'none',
    contactPhone: null,
    website: null,
    socials: [],
    menuUrl: null,
    cameraStreamUrl: null,
};

/** Leaves the places free to be claimed. */
export async function releasePlaces(context: Context, trx: Knex.Transaction, ids: string[]): Promise<void> {
    await updatePlaces(
        context,
        trx,
        ids.map(id => ({id, ...UNCLAIMED})),
        'staff',
    );
    for (const id of ids) {
        await runHooks(context, 'ownerRemoved', context, trx, id);
    }
}
