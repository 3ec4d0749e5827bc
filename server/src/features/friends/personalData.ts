import type {PersonalData} from '../../platform/feature';
import {announceChange} from '../notifications';
import {blocksOf} from './blocks/blockQueries';
import {friendsOf} from './friendQueries';
import {withdrawRequestNotices} from './notices';
import {pendingRequestsOf, toFriendRequest} from './requestService';

export const friendsData: PersonalData = {
    tables: ['friendships', 'blocks', 'venue_blocks', 'invites'],

    // Only what the person's own lists show: a declined or missing row would hint at who blocked them.
    async export(context, userId) {
        const {db} = context;
        const friends = await friendsOf(db, userId);
        const requests = (await pendingRequestsOf(db, userId)).map(toFriendRequest);
        const blocks = await blocksOf(db, userId);
        return {
            sections: {
                friends: friends.map(({displayName, createdAt}) => ({name: displayName, createdAt})),
                friendRequests: requests.map(({direction, person, email, createdAt}) => ({
                    direction,
                    name: person?.displayName ?? email,
                    createdAt,
                })),
                blocked: blocks.map(({partyKind, partyName, createdAt}) => ({
                    kind: partyKind,
                    name: partyName,
                    createdAt,
                })),
                invite: (await db('invites').where({inviterId: userId}).first('code', 'uses')) ?? null,
            },
        };
    },

    async hide(context, trx, userId) {
        await trx('invites').where({inviterId: userId}).delete();
        const ended = await trx('friendships').where({requesterId: userId}).orWhere({addresseeId: userId}).delete('*');
        const others = ended
            .filter(({state}) => state !== 'declined')
            .map(({requesterId, addresseeId}) => (requesterId === userId ? addresseeId : requesterId));
        await announceChange(trx, others, 'friends');
        await withdrawRequestNotices(context, trx, userId, ...others);
    },
};
