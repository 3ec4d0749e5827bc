import type {Feature} from '../../platform/feature';
import {blockPerson, blockVenue, listBlocks, unblockPerson, unblockVenue} from './blocks/blockService';
import {listFriends, removeFriend} from './friendService';
import {inviteRoutes} from '../../web/inviteRoutes';
import {answerInvitation, getInvitation, getMyInvite} from './inviteService';
import {friendsData} from './personalData';
import {
    acceptFriendRequest,
    cancelFriendRequest,
    declineFriendRequest,
    listFriendRequests,
    sendFriendRequest,
} from './requestService';

export const friends: Feature = {
    handlers: {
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
        blockVenue,
        unblockVenue,
        getMyInvite,
        getInvitation,
        answerInvitation,
    },
    pages: inviteRoutes,
    personalData: friendsData,
};
