import type {PersonalData} from '../../platform/feature';
import {exportMessages} from './exportQueries';
import {eraseMembers} from './threads/leavingQueries';

const erase: PersonalData['hide'] = (_context, trx, userId) => eraseMembers(trx, [userId]);

export const chatData: PersonalData = {
    tables: ['conversations', 'conversation_members', 'messages'],

    export: exportMessages,

    hide: erase,
    // Again, for a thread that they were being added to as the account was deleted.
    purge: erase,
};
