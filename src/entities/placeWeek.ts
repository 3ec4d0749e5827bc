import {
    DAY_LABELS,
    describeOpenState,
    foldDays,
    formatSpanBriefly,
    MINUTES_PER_DAY,
    toSitting,
    WEEKDAY_NAMES,
    type ComingDay,
    type HoursLine,
    type Place,
} from '@sevenish/contract';
import {range, sortBy} from 'es-toolkit';

export type PlaceHours = Pick<Place, 'hours' | 'today' | 'comingDays' | 'openState' | 'closure'>;

type Day = Partial<ComingDay> & {name: string};

const MINUTE_MS = 60_000;
// The phone has no time zones, so its reading of the place's clock is this far out on the night when the clocks change.
const CLOCK_CHANGE_MINUTES = 60;

/** Since the start of the day on which the place was loaded, which may be days ago. */
function minutesPassed({today}: PlaceHours, now: Date): number {
    return Math.max(0, MINUTES_PER_DAY + (now.getTime() - Date.parse(today.endsAt)) / MINUTE_MS);
}

/** Yesterday, today and the days that follow, as far as they are known. */
export function daysFromYesterday(place: PlaceHours, now: Date): Day[] {
    const daysPassed = Math.floor(minutesPassed(place, now) / MINUTES_PER_DAY);
    const weekdayAt = (index: number) => (place.today.weekday + daysPassed + index + 6) % 7;
    const usualOn = (weekday: number) =>
        sortBy(
            place.hours.filter(row => row.weekday === weekday),
            ['opens'],
        );
    const days = place.comingDays?.slice(daysPassed) ?? range(8).map(index => ({spans: usualOn(weekdayAt(index))}));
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
