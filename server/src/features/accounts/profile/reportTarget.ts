import type {ReportTarget} from '../../../platform/reportTarget';
import {setSuspended} from './suspensionService';

export const reportedUser: ReportTarget = {
    async copy({db}, _reporter, id) {
        const user = await db('users').where({id}).whereNot({status: 'deleted'}).first();
        return user && {text: user.displayName, authorId: id, restaurantId: null, photoId: user.photoId ?? undefined};
    },
    setHidden: setSuspended,
};
