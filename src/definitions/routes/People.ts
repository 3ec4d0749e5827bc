export interface PeopleRoutes {
    'People/List': undefined;
    'People/Notifications': undefined;
    'People/AddFriend': undefined;
    'People/Invite': {code: string};
    'People/Thread': {conversationId: string};
    'People/PickPlace': {conversationId: string};
    'People/SendPlace': {placeId: string};
}
