import {DateTime} from 'luxon';

interface LocalDay {
    date: string;
    startsAt: Date;
    endsAt: Date;
}

// Cached, because time zone arithmetic through Intl is slow and nearly every caller asks about today.
const latestByZone = new Map<string, LocalDay>();

/** The day on that zone's calendar at that moment. */
export function localDay(timeZone: string, at: Date): LocalDay {
    const latest = latestByZone.get(timeZone);
    if (latest && latest.startsAt <= at && at < latest.endsAt) {
        return latest;
    }
    const local = DateTime.fromJSDate(at, {zone: timeZone});
    const day = {
        date: local.toISODate()!,
        startsAt: local.startOf('day').toJSDate(),
        endsAt: local.plus({days: 1}).startOf('day').toJSDate(),
    };
    latestByZone.set(timeZone, day);
    return day;
}
