import type {PersonalData} from '../../../platform/feature';
import {requireUser, toUser} from '../profile/userQueries';

export const accountData: PersonalData = {
    tables: ['identities', 'sessions'],
    async export(context, userId) {
        const {db} = context;
        const [user, signInMethods, sessions] = await Promise.all([
            requireUser(db, userId),
            db('identities').where({userId}).orderBy('createdAt').select('provider', 'subject', 'createdAt'),
            db('sessions').where({userId}).orderBy('createdAt').select('createdAt'),
        ]);
        return {sections: {account: toUser(user), signInMethods, sessions}};
    },
};
