import type {Feature} from '../../feature';
import {getConversation, listConversations, startConversation} from './conversations';
import {listMessages} from './messages';
import {chatData} from './personalData';
import {markConversationRead} from './readState';
import {messageTarget} from './reportTarget';
import {hub} from './socket/hub';
import {forgetSockets} from './socket/presence';
import {createSocketTicket} from './socket/tickets';
import {upgradeToSocket} from './socket/upgrade';
import {remindVenue} from './venueReminder';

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
    jobs: [forgetSockets, remindVenue],
    personalData: chatData,
    reportTargets: {message: messageTarget},
};
