import type {PersonalData} from '../../platform/feature';
import {exportMessages} from './exportQueries';
import {eraseMembers} from './threads/leavingQueries';

const erase: PersonalData['hide'] = (_context, trx, userId) => eraseMembers(trx, [userId]);

export const chatData: PersonalData = {
    tables: ['conversations', 'conversation_members', 'messages'],

    export: exportMessages,

    hide: erase,
    // Runs again at the purge, in case the person was being added to a thread as the account was deleted.
    purge: erase,
};
