import type {Handlers} from '../../platform/http/endpoints';
import {getConversation, listConversations, listMessages, startConversation} from './threads/conversationService';
import {markConversationRead} from './threads/readStateService';

export const handlers: Partial<Handlers> = {
    listConversations,
    startConversation,
    getConversation,
    listMessages,
    markConversationRead,
};
