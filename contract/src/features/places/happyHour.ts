import {object, string, type InferType} from 'yup';
import {formatMinuteOfDay, timeOnReadersClock} from '../../clockWording';
import {instant} from '../../fields';
import {MINUTES_PER_DAY} from './hours';
import {areHoursUnknown} from './openState';
import {isoText, localMinuteAt, minuteOf, minuteOfWeek, MS_PER_MINUTE} from './placeClock';
import {isOpenIn, nextChange, type Schedule} from './schedule';

export const happyHourSchema = object({
    /** Left out once it has begun. */
    startsAt: instant(),
    endsAt: instant().required(),
    /** On the place's clock: "7 PM". */
    until: string().required(),
});
type HappyHour = InferType<typeof happyHourSchema>;

function stretchFrom(schedule: Schedule, minute: number): [start: number, end: number] {
    const start = isOpenIn(schedule, minute) ? minute : nextChange(schedule, minute);
    return [start, start < Infinity ? nextChange(schedule, start) : Infinity];
}

/** The current or next happy hour, cut to the time when the place is open. */
export function happyHourAt(schedule: Schedule, at: Date): HappyHour | undefined {
    const {timeZone, happySpans} = schedule;
    if (!happySpans?.length) {
        return undefined;
    }
    const [from, to] = stretchFrom({timeZone, spans: happySpans}, minuteOf(at));
    const [opens, closes] = areHoursUnknown(schedule, new Date(from * MS_PER_MINUTE))
        ? [from, to]
        : stretchFrom(schedule, from);
    const end = Math.min(to, closes);
    if (opens >= end || end === Infinity) {
        return undefined;
    }
    const until = formatMinuteOfDay(minuteOfWeek(localMinuteAt(timeZone, end)) % MINUTES_PER_DAY);
    return {...(opens > minuteOf(at) && {startsAt: isoText(opens)}), endsAt: isoText(end), until};
}

export function isHappyHour(schedule: Schedule, at: Date): boolean {
    const happyHour = happyHourAt(schedule, at);
    return happyHour !== undefined && !happyHour.startsAt;
}

/** "Happy hour until 7", while it runs. */
export function describeHappyHour({happyHour}: {happyHour?: HappyHour}, now: Date): string | undefined {
    const hasPassed = (moment?: string) => !moment || Date.parse(moment) <= now.getTime();
    return happyHour && hasPassed(happyHour.startsAt) && !hasPassed(happyHour.endsAt)
        ? `Happy hour until ${timeOnReadersClock(happyHour.until).replace(' PM', '')}`
        : undefined;
}
