import {readOutgoingMessage} from '@sevenish/contract';
import type {Feature} from '../../platform/feature';
import {liftCarriedBlock} from './groups/guestQueries';
import {remindOwner} from './inbox/ownerReminder';
import {chatData} from './personalData';
import {placeData} from './placeData';
import {messageTarget} from './reportTarget';
import {handlers} from './routes';
import {pushWhatWasMissed} from './sending/messagePushes';
import {messageQueue} from './sending/messageQueue';
import {leaveAsOwner} from './threads/leavingQueries';
import {lockThreadsWith, releaseThread, reserveThread} from './threads/threadQueries';

export {
    addToGroup,
    changeGroup,
    createGroup,
    deleteGroups,
    removeFromGroup,
    type GroupMember,
} from './groups/groupQueries';
export {blockSenderAsGuest, readOthersAsGuest, type OthersMessage} from './groups/guestBlockService';
export {passGuestToMember} from './groups/guestQueries';
export {readGroupAsGuest, sendAsGuest, type GuestViewMessage} from './groups/guestService';
export {writeLine} from './groups/lineService';
export {
    countUnreadGuestThreads,
    listGuestThreads,
    readGuestThread,
    replyAsPlace,
    setGuestBlocked,
} from './inbox/inboxService';
export {eraseMembers as eraseGuests} from './threads/leavingQueries';
export {selectUnreadThreads, type UnreadThread} from './threads/unreadQueries';

export const chat: Feature = {
    handlers,
    frames: {
        message: (context, connection, frame) => messageQueue(context).add(connection, readOutgoingMessage(frame)),
    },
    hooks: {
        friendshipBegan: reserveThread,
        friendshipEnded: (_context, trx, oneId, otherId) => releaseThread(trx, oneId, otherId),
        beforeBlock: lockThreadsWith,
        personUnblocked: liftCarriedBlock,
        ownerRemoved: (_context, trx, placeId) => leaveAsOwner(trx, placeId),
        socketsLost: pushWhatWasMissed,
        beforeSocketsClose: context => messageQueue(context).finish(),
    },
    jobs: [remindOwner],
    personalData: chatData,
    placeData,
    reportTargets: {message: messageTarget},
};
