import {blockEndpoints} from './blocks';
import {friendshipEndpoints} from './friendships';
import {inviteEndpoints} from './invites';

export * from './blocks';
export * from './friendships';
export * from './invites';

export const friendsEndpoints = {...friendshipEndpoints, ...blockEndpoints, ...inviteEndpoints};
