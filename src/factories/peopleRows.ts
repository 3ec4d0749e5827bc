import type {Conversation, Crew, Friend, FriendRequest, Person} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import type {UnsentMessage} from '../entities/thread';

export type PeopleRow = {key: string} & (
    | {kind: 'header'}
    | {kind: 'unsent'; message: UnsentMessage; recipient: string | undefined}
    | {kind: 'incoming'; person: Person}
    | {kind: 'outgoing'; request: FriendRequest}
    | {kind: 'crewsHeader'; hasCrews: boolean}
    | {kind: 'crew'; crew: Crew; conversation: Conversation | undefined}
    | {kind: 'conversation'; conversation: Conversation}
    | {kind: 'friend'; friend: Person}
);

function section(title: string, rows: PeopleRow[]): PeopleRow[] {
    return rows.length > 0 ? [{kind: 'header', key: title}, ...rows] : [];
}

function crewSection(crews: Crew[], conversations: Conversation[]): PeopleRow[] {
    const rows = crews.map((crew): PeopleRow => {
        return {
            kind: 'crew',
            key: crew.id,
            crew,
            conversation: conversations.find(({id}) => id === crew.conversationId),
        };
    });
    return [{kind: 'crewsHeader', key: 'Crews', hasCrews: crews.length > 0}, ...rows];
}

/** The People tab as one list, with what waits for an answer first. */
export function toPeopleRows(
    requests: FriendRequest[],
    conversations: Conversation[],
    friends: Friend[],
    crews: Crew[],
    unsent: UnsentMessage[],
): PeopleRow[] {
    const [incoming, outgoing] = partition(requests, ({direction}) => direction === 'incoming');
    const [waiting, notSent] = partition(unsent, ({state}) => state === 'waiting');
    const threads = conversations.filter(({id}) => !crews.some(crew => crew.conversationId === id));
    const recipientOf = ({conversationId}: UnsentMessage) =>
        conversations.find(({id}) => id === conversationId)?.party.name ??
        crews.find(crew => crew.conversationId === conversationId)?.name ??
        friends.find(friend => friend.conversationId === conversationId)?.displayName;
    const toUnsentRow = (message: UnsentMessage): PeopleRow => ({
        kind: 'unsent',
        key: message.clientId,
        message,
        recipient: recipientOf(message),
    });
    return [
        // A message's thread may be gone or hidden, and then this is the only place that shows it.
        ...section('Not sent', notSent.map(toUnsentRow)),
        ...section('Waiting to send', waiting.map(toUnsentRow)),
        ...section(
            'Friend requests',
            incoming.flatMap(({id, person}) => (person ? {kind: 'incoming', key: id, person} : [])),
        ),
        ...(crews.length > 0 || friends.length > 0 ? crewSection(crews, conversations) : []),
        ...section(
            'Messages',
            threads.map(conversation => ({kind: 'conversation', key: conversation.id, conversation})),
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
