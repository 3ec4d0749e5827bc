import type {ReportTarget} from '../../../platform/reportTarget';
import {setSuspended} from './suspensionService';

export const reportedUser: ReportTarget = {
    async copy({db}, _reporter, id) {
        const user = await db('users').where({id}).whereNot({status: 'deleted'}).first();
        return user && {text: user.displayName, authorId: id, restaurantId: null, photoId: user.photoId ?? undefined};
    },

    async present(db, ids) {
        const users = await db('users').whereIn('id', ids).whereNot({status: 'deleted'});
        return users.map(({id, status, photoId}) => ({id, state: status === 'active' ? 'shown' : 'hidden', photoId}));
    },

    setHidden: setSuspended,
};
