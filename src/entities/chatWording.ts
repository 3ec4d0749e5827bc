import {
    clockFormat,
    DAY_LABELS,
    lineOf,
    senderLabel,
    type Conversation,
    type Party,
    type Person,
} from '@sevenish/contract';
import {DateTime} from 'luxon';

const PAUSE_MS = 60 * 60_000;
const WEEK_DAYS = 7;
const EXCERPT_LENGTH = 100;

export const REMOVED_MESSAGE = 'This message was removed';

export function partyOf({id, displayName, photoUrl}: Person): Party {
    return {kind: 'person', id, name: displayName, photoUrl};
}

function dayName(time: DateTime, now: Date): string {
    const today = DateTime.fromJSDate(now).startOf('day');
    const daysAgo = Math.round(today.diff(time.startOf('day'), 'days').days);
    if (daysAgo <= 1) {
        return daysAgo === 1 ? DAY_LABELS.yesterday : DAY_LABELS.today;
    }
    if (daysAgo < WEEK_DAYS) {
        return time.toFormat('cccc');
    }
    return time.toFormat(time.hasSame(today, 'year') ? 'MMM d' : 'MMM d, yyyy');
}

/** Such as "Today 6:31 PM". */
export function dayAndTime(instant: string, now: Date): string {
    const time = DateTime.fromISO(instant);
    return `${dayName(time, now)} ${time.toFormat(clockFormat())}`;
}

/** The time for today, and otherwise the day. */
export function dayOrTime(instant: string, now: Date): string {
    const time = DateTime.fromISO(instant);
    return time.hasSame(DateTime.fromJSDate(now), 'day') ? time.toFormat(clockFormat()) : dayName(time, now);
}

/** A message gets a separator when it is the first of its day, or follows a pause. */
export function needsSeparator(sentAt: string, previousSentAt: string | undefined): boolean {
    if (!previousSentAt) {
        return true;
    }
    // Plain dates, since this runs for every mounted row whenever a message comes.
    const [time, previous] = [new Date(sentAt), new Date(previousSentAt)];
    return time.getDate() !== previous.getDate() || time.getTime() - previous.getTime() >= PAUSE_MS;
}

type Words = NonNullable<Conversation['lastMessage']>;

/** A group's message, for use where the sender's name isn't shown above it. */
export function signedWords(message: Words): string {
    return lineOf(message) ?? `${senderLabel(message)}: ${message.body}`;
}

function lastWords({kind, lastMessage}: Conversation, userId: string | undefined): string {
    if (!lastMessage || lastMessage.removed) {
        return REMOVED_MESSAGE;
    }
    if (lastMessage.senderId === userId) {
        return `You: ${lastMessage.body}`;
    }
    return kind === 'group' ? signedWords(lastMessage) : lastMessage.body;
}

export function previewOf(conversation: Conversation, userId: string | undefined): string {
    const words = lastWords(conversation, userId).replace(/\s+/g, ' ');
    return conversation.state === 'closed' ? `Chat closed · ${words}` : words;
}

/** The start of a message, on one line. */
export function excerptOf(body: string): string {
    const characters = Array.from(body.replace(/\s+/g, ' '));
    return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}
