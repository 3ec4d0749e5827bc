import type {PersonalData} from '../../platform/feature';
import {exportMessages} from './exportQueries';
import {leaveAsPerson} from './threads/leavingQueries';

export const chatData: PersonalData = {
    tables: ['conversations', 'messages'],

    export: exportMessages,

    hide: (_context, trx, userId) => leaveAsPerson(trx, userId),
};
