import {DAY_LABELS} from '../../wording';
import {MINUTES_PER_DAY} from './hours';
import type {ComingDay} from './hoursAhead';
import {toSitting} from './hoursRules';
import {foldDays, foldWeek, formatSpanBriefly, WEEKDAY_NAMES, type HoursLine} from './hoursWording';
import {describeOpenState} from './openStatus';
import type {Place} from './place';
import {MS_PER_MINUTE} from './placeClock';

export type PlaceHours = Pick<Place, 'hours' | 'today' | 'comingDays' | 'openState' | 'closure'>;

type Day = Partial<ComingDay> & {name: string};

/** What to show instead of the weekly hours, for each reason that there are none. */
export const WITHOUT_HOURS = {
    unknown: {title: 'No hours listed', subtitle: 'Check with the restaurant before you go.'},
    temporary: {title: 'No reopening time listed', subtitle: 'Check with the restaurant before you go.'},
    permanent: {title: 'This place no longer opens', subtitle: undefined},
};

// The phone has no time zone data, so its idea of the place's time can be off by this much when clocks change.
const CLOCK_CHANGE_MINUTES = 60;

/** Since the start of the day on which the place was loaded, which may be days ago. */
function minutesPassed({today}: PlaceHours, now: Date): number {
    return Math.max(0, MINUTES_PER_DAY + (now.getTime() - Date.parse(today.endsAt)) / MS_PER_MINUTE);
}

/** Yesterday, today and the days that follow, as far as they are known. */
export function daysFromYesterday(place: PlaceHours, now: Date): Day[] {
    const daysPassed = Math.floor(minutesPassed(place, now) / MINUTES_PER_DAY);
    const weekdayAt = (index: number) => (place.today.weekday + daysPassed + index + 6) % 7;
    const usualOn = (weekday: number) =>
        place.hours
            .filter(row => row.weekday === weekday)
            .sort((one, other) => toSitting(one).start - toSitting(other).start);
    const days =
        place.comingDays?.slice(daysPassed) ??
        Array.from({length: 8}, (_, index) => ({spans: usualOn(weekdayAt(index))}));
    return days.map((day, index) => ({...day, name: WEEKDAY_NAMES[weekdayAt(index)]!}));
}

function isStillLastNight(place: PlaceHours, now: Date, {spans = []}: Day): boolean {
    const isOpen = describeOpenState(place.openState, now).kind === 'open';
    const sinceYesterday = MINUTES_PER_DAY + (minutesPassed(place, now) % MINUTES_PER_DAY);
    return (
        isOpen &&
        spans.map(toSitting).some(({end}) => end > MINUTES_PER_DAY && sinceYesterday < end + CLOCK_CHANGE_MINUTES)
    );
}

function toLine({name, spans, exception}: Day): HoursLine {
    const times = spans?.map(formatSpanBriefly) ?? ['Unknown'];
    const isInDoubt = exception === 'holiday' || exception === 'varies';
    return {name, spans: isInDoubt ? [...times, times.length > 0 ? 'May differ' : 'May be open'] : times};
}

/** The coming week, today first. The first line is the one in force: last night's, while that is still running. */
export function weekFromToday(place: PlaceHours, now: Date): HoursLine[] {
    const [yesterday, today, ...later] = daysFromYesterday(place, now).slice(0, 8);
    if (!yesterday || !today) {
        return [];
    }
    const lastNight = isStillLastNight(place, now, yesterday)
        ? [{...toLine(yesterday), name: `${yesterday.name} night`}]
        : [];
    return [
        ...lastNight,
        {...toLine(today), name: `${DAY_LABELS.today}, ${today.name}`},
        ...foldDays(later.map(toLine)),
    ];
}

export function happyHourLines({closure, happyHours = []}: Pick<Place, 'closure' | 'happyHours'>): HoursLine[] {
    return closure ? [] : foldWeek(happyHours).filter(({spans}) => spans.length > 0);
}
