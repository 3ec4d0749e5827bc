export interface PeopleRoutes {
    'People/List': undefined;
    'People/Thread': {conversationId: string};
    'People/Invite': {code: string};
}
