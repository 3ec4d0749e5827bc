import type {PersonalData} from '../../platform/feature';
import {eraseNoticesFrom} from '../notifications';
import {noticesShownTo} from './noticeQueries';

export const personalData: PersonalData = {
    tables: ['notices'],
    async export({db}, userId) {
        const notices = noticesShownTo(db, userId).orderBy('createdAt');
        return {sections: {notifications: await notices.select('title', 'body', 'seen', 'createdAt')}};
    },
    purge: (_context, trx, userId) => eraseNoticesFrom(trx, [userId]),
};
