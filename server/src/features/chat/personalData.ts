import {compact} from 'es-toolkit';
import type {PersonalData} from '../../platform/feature';
import {announceChange} from '../notifications';
import {exportMessages} from './exportQueries';
import {lockThreads} from './sending/sendingQueries';

export const chatData: PersonalData = {
    tables: ['conversations', 'messages'],

    export: exportMessages,

    async hide(_context, trx, userId) {
        const threads = await trx('conversationSides').where({userId}).select('id', 'otherId');
        const ids = threads.map(({id}) => id);
        await lockThreads(trx, ids);
        await trx('conversations').whereRaw('id = any(?)', [ids]).delete();
        // What is left is what they wrote for a place, in threads that belong to its guests.
        await trx('messages').where({senderId: userId}).update({body: '', removed: true});
        await announceChange(trx, compact(threads.map(({otherId}) => otherId)), 'conversations');
    },
};
