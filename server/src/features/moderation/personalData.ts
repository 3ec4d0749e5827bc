import type {PersonalData} from '../../platform/feature';
import {removeModerator} from './moderatorQueries';

const EXPORTED_FIELDS = ['action', 'detail', 'restaurantId', 'createdAt'];

export const personalData: PersonalData = {
    tables: ['moderation_log'],

    async export({db}, userId) {
        const entries = () => db('moderationLog').select(EXPORTED_FIELDS).orderBy('id');
        const address = db('users').where({id: userId}).select('email');
        return {
            sections: {
                moderatorsDecisions: await entries().where({personId: userId}),
                decisionsAsModerator: await entries().whereIn('moderatorEmail', address),
            },
        };
    },

    async hide(_context, trx, userId) {
        const {email} = await trx('users').where({id: userId}).first('email');
        await removeModerator(trx, email);
        await trx('moderationLog').where({moderatorEmail: email, moderatorId: null}).update({moderatorId: userId});
    },

    async purge(_context, trx, userId) {
        await trx('moderationLog').where({moderatorId: userId}).update({moderatorEmail: null});
    },
};
