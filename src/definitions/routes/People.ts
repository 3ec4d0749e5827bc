export interface PeopleRoutes {
    'People/List': undefined;
    'People/Thread': {conversationId: string};
}
