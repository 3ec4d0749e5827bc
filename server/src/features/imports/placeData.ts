import {Refusal} from '@sevenish/contract';
import type {Knex} from 'knex';
import {tryToShareLock} from '../../platform/database/advisoryLock';
import type {PlaceData} from '../../platform/feature';
import {IMPORT_LOCK} from './importService';

export const placeData: PlaceData = {
    tables: ['imported_places'],
    async merge(_context, trx, {keptId, goneId}) {
        if (!(await tryToShareLock(trx, IMPORT_LOCK))) {
            throw new Refusal('UNAVAILABLE', 'An import is running. Please try again in a minute.');
        }
        // New ids put them after the kept place's own rows.
        await trx('importedPlaces')
            .where({restaurantId: goneId})
            .update({restaurantId: keptId, id: trx.raw('default')});
    },
};

/** Has the next import apply the place's rows even if they are the same. One that holds them now is doing so already. */
export async function forgetFingerprints(trx: Knex.Transaction, restaurantId: string): Promise<void> {
    const free = trx('importedPlaces').where({restaurantId}).select('id').forUpdate().skipLocked();
    await trx('importedPlaces').whereIn('id', free).update({fingerprint: ''});
}
