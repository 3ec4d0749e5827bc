import {boolean, object, string, type InferType} from 'yup';
import {calendarDate, choice, clockTime, id, instant, line, text} from '../../fields';
import {formatClockTime} from '../places';

export const POST_KINDS = ['special', 'event', 'news'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export const POST_KIND_LABELS: Record<PostKind, string> = {special: 'Special', event: 'Event', news: 'News'};

export const POST_LIMITS = {title: 80, body: 500, daysAhead: 366, currentPerPlace: 50} as const;

const blankAsNull = (value: unknown) => (value === '' ? null : value);

/** What an owner fills in. Dates and times are on the place's clock, and an end before the start is after midnight. */
export const postFormSchema = object({
    kind: choice(POST_KINDS).label('The kind').required('Choose special, event or news.'),
    title: line('The title', POST_LIMITS.title).required('Enter a title.'),
    body: text('The description', POST_LIMITS.body),
    date: calendarDate().label('The date').required('Choose a date.'),
    startTime: clockTime()
        .transform(blankAsNull)
        .nullable()
        .test('event', 'Enter when the event starts.', (time, {parent}) => parent.kind !== 'event' || Boolean(time)),
    endTime: clockTime()
        .transform(blankAsNull)
        .nullable()
        .test('length', 'The end must differ from the start.', (time, {parent}) => !time || time !== parent.startTime),
    /** Makes it weekly, on the weekday of `date`. */
    repeatsUntil: calendarDate()
        .label('The last date')
        .transform(blankAsNull)
        .nullable()
        .test('order', 'The last date can’t be before the first.', (last, {parent}) => !(last && last < parent.date)),
});
export type PostForm = InferType<typeof postFormSchema>;

/** A post on one of its dates. A weekly post has the same id on each. */
export const postSchema = object({
    id: id().required(),
    restaurantId: id().required(),
    kind: choice(POST_KINDS).required(),
    title: string().required(),
    body: string().defined(),
    date: calendarDate().required(),
    startsAt: instant().nullable().defined(),
    endsAt: instant().nullable().defined(),
    /** The same two moments on the place's clock. */
    startTime: clockTime().nullable().defined(),
    endTime: clockTime().nullable().defined(),
    weekly: boolean().required(),
});
export type Post = InferType<typeof postSchema>;

/** "7:30 – 10 PM", "11 AM – 2 PM", "7 PM" or "Until 9 PM". Empty for a post with no times. */
export function formatPostTimes({startTime, endTime}: Pick<Post, 'startTime' | 'endTime'>): string {
    if (!startTime) {
        return endTime ? `Until ${formatClockTime(endTime)}` : '';
    }
    const start = formatClockTime(startTime).replace(/^[a-z]/, initial => initial.toUpperCase());
    if (!endTime) {
        return start;
    }
    const end = formatClockTime(endTime);
    const [hour, half] = start.split(' ');
    return `${half && startTime < endTime && end.endsWith(half) ? hour : start} – ${end}`;
}
