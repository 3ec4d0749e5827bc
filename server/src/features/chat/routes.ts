import type {Handlers} from '../../platform/http/endpoints';
import {blockGroupGuest, getGroupMembers, unblockGroupGuest} from './groups/memberService';
import {getConversation, listConversations, listMessages, startConversation} from './threads/conversationService';
import {muteConversation, unmuteConversation} from './threads/muteService';
import {markConversationRead} from './threads/readStateService';

export const handlers: Partial<Handlers> = {
    listConversations,
    startConversation,
    getConversation,
    listMessages,
    markConversationRead,
    muteConversation,
    unmuteConversation,
    getGroupMembers,
    blockGroupGuest,
    unblockGroupGuest,
};
