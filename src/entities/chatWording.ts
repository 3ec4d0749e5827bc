import {DAY_LABELS, type Conversation, type Party, type Person} from '@sevenish/contract';
import {DateTime} from 'luxon';

const PAUSE_MINUTES = 60;
const WEEK_DAYS = 7;
const EXCERPT_LENGTH = 100;
const TIME = 'h:mm a';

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
    return `${dayName(time, now)} ${time.toFormat(TIME)}`;
}

/** The time for today, and otherwise the day. */
export function dayOrTime(instant: string, now: Date): string {
    const time = DateTime.fromISO(instant);
    return time.hasSame(DateTime.fromJSDate(now), 'day') ? time.toFormat(TIME) : dayName(time, now);
}

/** A message gets a separator when it is the first of its day, or follows a pause. */
export function needsSeparator(sentAt: string, previousSentAt: string | undefined): boolean {
    if (!previousSentAt) {
        return true;
    }
    const [time, previous] = [DateTime.fromISO(sentAt), DateTime.fromISO(previousSentAt)];
    return !time.hasSame(previous, 'day') || time.diff(previous).as('minutes') >= PAUSE_MINUTES;
}

function lastWords({lastMessage, party}: Conversation): string {
    if (!lastMessage || lastMessage.removed) {
        return REMOVED_MESSAGE;
    }
    const words = lastMessage.body.replace(/\s+/g, ' ');
    return lastMessage.senderId === party.id ? words : `You: ${words}`;
}

export function previewOf(conversation: Conversation): string {
    return `${conversation.state === 'closed' ? 'Chat closed · ' : ''}${lastWords(conversation)}`;
}

/** The start of a message, on one line. */
export function excerptOf(body: string): string {
    const characters = Array.from(body.replace(/\s+/g, ' '));
    return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}
