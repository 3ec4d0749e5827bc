import {DateTime} from 'luxon';
import type {ComingDay} from './hoursAhead';
import {formatSpanBriefly} from './hoursWording';
import {CLOSURE_LABELS, DOUBT_LABELS} from './openStatus';
import {daysFromYesterday, type PlaceHours} from './placeWeek';

const MOST_WARNINGS = 3;

/** Days in a row with the same kind of exception, by their distance from today. */
interface Run {
    kind: string;
    first: number;
    last: number;
}

type Day = Partial<ComingDay>;

const kindOf = ({exception, spans}: Day) => (exception === 'different' && spans?.length === 0 ? 'closed' : exception);

function runsIn(days: Day[]): Run[] {
    const runs: Run[] = [];
    days.forEach((day, index) => {
        const [kind, run] = [kindOf(day), runs[runs.length - 1]];
        // A usual day off doesn't break a run.
        if (run && run.kind === kind && days.slice(run.last + 1, index).every(({spans}) => spans?.length === 0)) {
            run.last = index;
        } else if (kind) {
            runs.push({kind, first: index, last: index});
        }
    });
    return runs;
}

function whatHappens({kind, first, last}: Run, days: Day[]): string {
    if (kind === 'holiday' || kind === 'varies') {
        return DOUBT_LABELS[kind];
    }
    const [times, other] = new Set(
        days.slice(first, last + 1).map(({spans = []}) => spans.map(formatSpanBriefly).join(', ')),
    );
    return other === undefined ? (times ? `Open ${times.replace(/^Open /, '')}` : 'Closed') : 'Different hours';
}

function when({kind, first, last}: Run, days: Day[]): string {
    const format = (index: number, form: string) =>
        DateTime.fromISO(days[index]!.date!, {locale: 'en-US'}).toFormat(form);
    const inFull = (index: number) => format(index, 'cccc, MMMM d');
    if (first === last) {
        return first === 0 ? 'today' : `on ${inFull(first)}`;
    }
    const goesOn = days.slice(last + 1).every(({spans}) => kind === 'closed' && spans?.length === 0);
    if (first === 0) {
        return goesOn ? 'for the next two weeks at least' : `through ${inFull(last)}`;
    }
    return goesOn ? `from ${inFull(first)}` : `from ${format(first, 'MMMM d')} to ${format(last, 'MMMM d')}`;
}

/** How the next two weeks differ from the usual, soonest first: "Closed on Monday, January 18". */
export function hoursWarnings(place: PlaceHours, now: Date): string[] {
    const days = daysFromYesterday(place, now).slice(1);
    // Other regions' holidays must not crowd out a closure.
    const doubtOf = ({kind}: Run) => Number(kind in DOUBT_LABELS);
    const warnings = runsIn(days)
        .sort((one, other) => doubtOf(one) - doubtOf(other) || one.first - other.first)
        .slice(0, MOST_WARNINGS)
        .sort((one, other) => one.first - other.first)
        .map(run => `${whatHappens(run, days)} ${when(run, days)}`);
    return warnings.length === 0 && place.closure ? [CLOSURE_LABELS[place.closure]] : warnings;
}
