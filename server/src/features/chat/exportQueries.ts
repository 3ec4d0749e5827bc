import type {PersonalData} from '../../platform/feature';
import {messagesBySide} from './threads/messageQueries';

export const exportMessages: PersonalData['export'] = async ({db}, userId) => {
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
};
