import {compact} from 'es-toolkit';
import type {PersonalData} from '../../platform/feature';
import {announceChange} from '../notifications';
import {lockThreads} from './sending/sendingQueries';
import {messagesBySide} from './threads/messageQueries';

export const chatData: PersonalData = {
    tables: ['conversations', 'messages'],

    async export({db}, userId) {
        const messages = await messagesBySide(db)
            .leftJoin('users', 'users.id', 'own.otherId')
            .where('own.userId', userId)
            .whereRaw('(messages.side = own.side or not removed)')
            .orderBy(['conversationId', 'seq'])
            .select(db.raw('coalesce(users.display_name, place.name) as conversation_with'))
            .select(db.raw(`case messages.side when own.side then 'sent' else 'received' end as direction`))
            .select('body', 'sentAt');
        const guestThreads = () =>
            db('conversations')
                .join('restaurants as place', 'place.id', 'restaurantId')
                .join('users as guest', 'guest.id', 'memberA')
                .select('place.name as place', 'guest.displayName as guest');
        const venueReplies = await guestThreads()
            .join('messages', 'conversationId', 'conversations.id')
            .where({senderId: userId, side: 'b'})
            .orderBy(['conversationId', 'seq'])
            .select('body', 'sentAt');
        const blockedGuests = await guestThreads()
            .where('place.ownerUserId', userId)
            .whereNotNull('guestBlockedAt')
            .orderBy('guestBlockedAt')
            .select('guestBlockedAt as createdAt');
        return {sections: {messages, venueReplies, blockedGuests}};
    },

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
