import type {Handlers} from '../../platform/http/endpoints';
import {blockPerson, blockPlace, listBlocks, unblockPerson, unblockPlace} from './blocks/blockService';
import {listFriends, removeFriend} from './friendService';
import {answerInvitation, getInvitation, getInviter, getMyInvite} from './inviteService';
import {
    acceptFriendRequest,
    cancelFriendRequest,
    declineFriendRequest,
    listFriendRequests,
    sendFriendRequest,
} from './requestService';

export const handlers: Partial<Handlers> = {
    listFriends,
    removeFriend,
    listFriendRequests,
    sendFriendRequest,
    acceptFriendRequest,
    declineFriendRequest,
    cancelFriendRequest,
    listBlocks,
    blockPerson,
    unblockPerson,
    blockVenue: blockPlace,
    unblockVenue: unblockPlace,
    getMyInvite,
    getInvitation,
    getInviter,
    answerInvitation,
};
