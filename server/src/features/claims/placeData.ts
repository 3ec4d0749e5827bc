import {Refusal} from '@sevenish/contract';
import type {PlaceData} from '../../platform/feature';

export const placeData: PlaceData = {
    tables: ['claims'],
    async merge(_context, trx, {keptId, goneId}) {
        const pendingOn = (restaurantId: string) => trx('claims').where({restaurantId, state: 'pending'});
        const [kept, gone] = [await pendingOn(keptId).first(), await pendingOn(goneId).first()];
        if (kept && gone) {
            if (kept.userId !== gone.userId) {
                throw new Refusal('CONFLICT', 'Two people have each claimed one of these. Decide a claim first.');
            }
            await pendingOn(goneId).delete();
        }
        await trx('claims').where({restaurantId: goneId}).update({restaurantId: keptId});
    },
};
