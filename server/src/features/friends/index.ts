import type {Feature} from '../../platform/feature';
import {leaveOutBlockers} from './blocks/blockQueries';
import {friendsData} from './personalData';
import {placeData} from './placeData';
import {handlers} from './routes';

export {blockExists, hasBlocked} from './blocks/blockQueries';
export {findHeir, heirAmong, type Heir} from './blocks/heirQueries';
export {toParty, type PartyRow} from './blocks/parties';
export {areFriends, friendsAmong, holdFriendships, holdOffBlocks} from './friendQueries';
export {requireFriends} from './invitees';
export {getInviter} from './inviteService';
export {limitChanges} from './limits';

export const friends: Feature = {
    handlers,
    personalData: friendsData,
    placeData,
    hooks: {beforeNotice: leaveOutBlockers},
};
