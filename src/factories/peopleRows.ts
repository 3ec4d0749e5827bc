import {
    MS_PER_DAY,
    type Conversation,
    type Crew,
    type Friend,
    type FriendRequest,
    type Person,
    type PlanSummary,
} from '@sevenish/contract';
import {partition} from 'es-toolkit';
import type {UnsentMessage} from '../entities/thread';

export type PeopleRow = {key: string} & (
    | {kind: 'header'}
    | {kind: 'unsent'; message: UnsentMessage; recipient: string | undefined}
    | {kind: 'incoming'; person: Person}
    | {kind: 'outgoing'; request: FriendRequest}
    | {kind: 'crewsHeader'; isEmpty: boolean}
    | {kind: 'crew'; crew: Crew; conversation: Conversation | undefined}
    | {kind: 'conversation'; conversation: Conversation}
    | {kind: 'friend'; friend: Person}
);

interface Sources {
    requests: FriendRequest[];
    conversations: Conversation[];
    friends: Friend[];
    crews: Crew[];
    /** The plans that are listed above these rows. */
    plans: PlanSummary[];
    unsent: UnsentMessage[];
}

const WEEK_MS = 7 * MS_PER_DAY;

/** A past plan's thread leaves the tab after a quiet week. It stays in Past plans. */
function hasDiedDown({kind, unreadCount, muted, lastMessageAt}: Conversation, now: Date): boolean {
    const isQuiet = !lastMessageAt || now.getTime() - Date.parse(lastMessageAt) > WEEK_MS;
    return kind === 'group' && isQuiet && (unreadCount === 0 || Boolean(muted));
}

function section(title: string, rows: PeopleRow[]): PeopleRow[] {
    return rows.length > 0 ? [{kind: 'header', key: title}, ...rows] : [];
}

/** The People tab as one list, with what waits for an answer first. */
export function toPeopleRows(
    {requests, conversations, friends, crews, plans, unsent}: Sources,
    now: Date,
): PeopleRow[] {
    const [incoming, outgoing] = partition(requests, ({direction}) => direction === 'incoming');
    const [waiting, notSent] = partition(unsent, ({state}) => state === 'waiting');
    const withOwnRow = new Set([...crews, ...plans].map(({conversationId}) => conversationId));
    const threads = conversations.filter(thread => !withOwnRow.has(thread.id) && !hasDiedDown(thread, now));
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
    const threadOf = ({conversationId}: Crew) => conversations.find(({id}) => id === conversationId);
    const chats = [
        ...crews.map((crew): PeopleRow => ({kind: 'crew', key: crew.id, crew, conversation: threadOf(crew)})),
        ...threads.map((conversation): PeopleRow => ({kind: 'conversation', key: conversation.id, conversation})),
    ];
    // Someone with one friend has no use for a crew.
    const offersCrew = crews.length > 0 || friends.length > 1;
    const crewsHeader: PeopleRow = {kind: 'crewsHeader', key: 'Crews and chats', isEmpty: chats.length === 0};
    return [
        // A message's thread may be gone or hidden, and then this is the only place that shows it.
        ...section('Not sent', notSent.map(toUnsentRow)),
        ...section('Waiting to send', waiting.map(toUnsentRow)),
        ...section(
            'Friend requests',
            incoming.flatMap(({id, person}) => (person ? {kind: 'incoming', key: id, person} : [])),
        ),
        ...(offersCrew ? [crewsHeader, ...chats] : section('Chats', chats)),
        ...section('Friends', [
            ...friends.map((friend): PeopleRow => ({kind: 'friend', key: friend.id, friend})),
            ...outgoing.map((request): PeopleRow => ({kind: 'outgoing', key: request.id, request})),
        ]),
    ];
}
