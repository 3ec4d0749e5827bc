import type {PlaceData} from '../../platform/feature';
import {currentSurvey} from './answerService';
import {retireSurvey} from './ownerService';

export const placeData: PlaceData = {
    tables: ['surveys'],
    async merge(context, trx, {keptId, goneId}) {
        if (await currentSurvey(trx, keptId)) {
            await retireSurvey(context, trx, goneId);
        }
        await trx('surveys').where({restaurantId: goneId}).update({restaurantId: keptId});
    },
};
