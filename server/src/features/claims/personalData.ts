import {eachRow} from '../../platform/database/batches';
import type {PersonalData} from '../../platform/feature';

export const personalData: PersonalData = {
    tables: ['claims'],
    async export({db}, userId) {
        const claims = db('claims as claim')
            .join('restaurants as place', 'place.id', 'restaurantId')
            .where({userId})
            .select('restaurantId', 'place.name as placeName', 'claim.name', 'role', 'businessEmail')
            .select('state', 'claim.createdAt', 'decidedAt');
        return {sections: {claims: eachRow(claims, ['claim.createdAt', 'claim.id'])}};
    },
    async hide(_context, trx, userId) {
        await trx('claims').where({userId}).delete();
    },
};
