import type {PersonalData} from '../../platform/feature';

export const personalData: PersonalData = {
    tables: ['claims'],
    async export({db}, userId) {
        const fields = ['restaurantId', 'name', 'role', 'businessEmail', 'state', 'createdAt'];
        return {sections: {claims: await db('claims').where({userId}).select(fields).orderBy('createdAt')}};
    },
    async hide(_context, trx, userId) {
        await trx('claims').where({userId}).delete();
    },
};
