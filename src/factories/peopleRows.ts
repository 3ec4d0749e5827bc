import type {Conversation, FriendRequest, Person} from '@sevenish/contract';
import {partition} from 'es-toolkit';

export type PeopleRow = {key: string} & (
    | {kind: 'header'}
    | {kind: 'incoming'; person: Person}
    | {kind: 'outgoing'; request: FriendRequest}
    | {kind: 'conversation'; conversation: Conversation}
    | {kind: 'friend'; friend: Person}
);

function section(title: string, rows: PeopleRow[]): PeopleRow[] {
    return rows.length > 0 ? [{kind: 'header', key: title}, ...rows] : [];
}

/** The People tab as one list, with what waits for an answer first. */
export function toPeopleRows(requests: FriendRequest[], conversations: Conversation[], friends: Person[]): PeopleRow[] {
    const [incoming, outgoing] = partition(requests, ({direction}) => direction === 'incoming');
    return [
        ...section(
            'Friend requests',
            incoming.flatMap(({id, person}) => (person ? {kind: 'incoming', key: id, person} : [])),
        ),
        ...section(
            'Messages',
            conversations.map(conversation => ({kind: 'conversation', key: conversation.id, conversation})),
        ),
        ...section(
            'Friends',
            friends.map(friend => ({kind: 'friend', key: friend.id, friend})),
        ),
        ...section(
            'Requests you sent',
            outgoing.map(request => ({kind: 'outgoing', key: request.id, request})),
        ),
    ];
}
