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
        // New ids sort these rows after the kept place's own.
        await trx('importedPlaces')
            .where({restaurantId: goneId})
            .update({restaurantId: keptId, id: trx.raw('default')});
    },
};

/**
 * Makes the next import apply the place's rows even if they are unchanged. Rows that an import has locked are skipped,
 * since it is already applying them.
 */
export async function forgetFingerprints(trx: Knex.Transaction, restaurantId: string): Promise<void> {
    const free = trx('importedPlaces').where({restaurantId}).select('id').forUpdate().skipLocked();
    await trx('importedPlaces').whereIn('id', free).update({fingerprint: ''});
}
