import type {Feature} from '../../feature';
import {blockPerson, blockVenue, listBlocks, unblockPerson, unblockVenue} from './blocks';
import {listFriends, removeFriend} from './friendships';
import {invitePages} from './invitePage';
import {answerInvitation, getInvitation, getMyInvite} from './invites';
import {friendsData} from './personalData';
import {
    acceptFriendRequest,
    cancelFriendRequest,
    declineFriendRequest,
    listFriendRequests,
    sendFriendRequest,
} from './requests';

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
    pages: invitePages,
    personalData: friendsData,
};
