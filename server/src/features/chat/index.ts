import type {Feature} from '../../platform/feature';
import {getConversation, listConversations, startConversation} from './threads/conversationService';
import {listMessages} from './threads/messageQueries';
import {chatData} from './personalData';
import {markConversationRead} from './threads/readStateService';
import {messageTarget} from './reportTarget';
import {hub} from '../../platform/realtime/socket/hub';
import {forgetSockets} from '../../platform/realtime/presence';
import {createSocketTicket} from '../../platform/realtime/socket/tickets';
import {upgradeToSocket} from '../../platform/realtime/socket/upgrade';
import {remindOwner} from './inbox/ownerReminder';

export const chat: Feature = {
    handlers: {
        listConversations,
        startConversation,
        getConversation,
        listMessages,
        markConversationRead,
        createSocketTicket,
    },
    start: hub,
    upgrade: upgradeToSocket,
    jobs: [forgetSockets, remindOwner],
    personalData: chatData,
    reportTargets: {message: messageTarget},
};
