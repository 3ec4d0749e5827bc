import {
    CLOSED_FOR_NOW,
    closesDay,
    cutOut,
    EVERY_WEEKDAY,
    hasOpeningTimes,
    hoursOfWeek,
    isSeason,
    isWeekly,
    MINUTES_PER_DAY,
    opensPlace,
    seasonsFirst,
    toSitting,
    toSpan,
    type Hours,
    type HoursRule,
    type RuleDays,
    type Sitting,
    type Span,
} from '@sevenish/contract';
import {difference, intersection, isSubset} from 'es-toolkit';
import type {WrittenRule} from './hoursSyntax';

type Week = Sitting[][];
type Effect = HoursRule['effect'];

const emptyWeek = (): Week => EVERY_WEEKDAY.map(() => []);

/** Nobody writes a lunch only to cancel all of it with the next rule, as in "Mo-Fr 11:30-14:30; Mo-Su 17:00-22:00". */
function isLaterSitting(week: Week, before: RuleDays[], days: number[], sittings: Sitting[]): boolean {
    const daysBefore = before.filter(isWeekly).flatMap(({weekdays = EVERY_WEEKDAY}) => weekdays);
    const isOverFirst = ({end}: Sitting) => sittings.every(({start}) => end <= start);
    return daysBefore.length > 0 && isSubset(days, daysBefore) && days.every(day => week[day]!.every(isOverFirst));
}

function effectOf({separator, selectors, spans, state}: WrittenRule): Effect {
    if (state !== 'open') {
        return state === 'unknown' ? 'vary' : spans.length > 0 ? 'cut' : 'set';
    }
    return separator !== ';' || selectors.length === 0 ? 'add' : 'set';
}

function joinOverlaps(sittings: Sitting[]): Span[] {
    const joined: Sitting[] = [];
    for (const sitting of sittings.toSorted((a, b) => a.start - b.start)) {
        const last = joined.at(-1);
        const touches = last && sitting.start <= last.end && sitting.end - last.start <= MINUTES_PER_DAY;
        if (touches && !last.openEnded && !sitting.openEnded) {
            last.end = Math.max(last.end, sitting.end);
        } else {
            joined.push({...sitting});
        }
    }
    return joined.map(toSpan);
}

/** "Mo off" holds on the dates written before it too, and "Su 12:00-18:00" in the seasons. */
function yieldTo(rule: HoursRule, days: number[], isDayOff: boolean): HoursRule {
    const yields = isDayOff ? opensPlace(rule) : isSeason(rule);
    return yields ? {...rule, weekdays: difference(rule.weekdays ?? EVERY_WEEKDAY, days)} : rule;
}

/** What is added to the week is added to the seasons written before it too. */
function addTo(rule: HoursRule, days: number[], spans: Span[]): HoursRule[] {
    const weekdays = intersection(rule.weekdays ?? EVERY_WEEKDAY, days);
    return isSeason(rule) && rule.effect === 'set' ? [rule, {...rule, weekdays, effect: 'add', spans}] : [rule];
}

/** Nobody means "Dec 25 off; PH 12:00-22:00" to open at Christmas, so holiday hours go ahead of closed dates. */
function withRule(rules: HoursRule[], rule: HoursRule): HoursRule[] {
    const lastOfHolidays = rules.findLastIndex(({holidays}) => holidays);
    const closure = rules.findIndex((other, index) => index > lastOfHolidays && closesDay(other));
    return rule.holidays && !closesDay(rule) && closure >= 0 ? rules.toSpliced(closure, 0, rule) : [...rules, rule];
}

function tidy({weekdays, ...rule}: HoursRule): HoursRule[] {
    if (!weekdays || weekdays.length === EVERY_WEEKDAY.length) {
        return [rule];
    }
    return weekdays.length > 0 ? [{...rule, weekdays}] : [];
}

/** Folds the written rules into an ordinary week, and rules for the days that differ from it. */
export function meaningOf(written: WrittenRule[]): Hours | undefined {
    // What follows "||" is a week of its own, which adds to the one before.
    const weeks = [emptyWeek()];
    let rules: HoursRule[] = [];
    let before: RuleDays[] = [{}];
    for (const rule of written) {
        const {separator, spans, state} = rule;
        const namesDays = rule.selectors.length > 0;
        if (spans.length === 0 && (state === 'open' || !namesDays)) {
            // "PH open" means as usual, and a bare "closed" is about the rest of the time. "Mo open" doesn't say when.
            if (
                state === 'open' &&
                (!namesDays || rule.selectors.some(each => isWeekly(each) && each.weekdays?.length))
            ) {
                return undefined;
            }
            continue;
        }
        if (separator === '||') {
            weeks.push(emptyWeek());
        }
        const week = weeks.at(-1)!;
        const effect = effectOf(rule);
        const sittings = spans.map(toSitting);
        // Times with no days, as in "Th 11:30-14:30; 17:00-20:45", go on with the days before them.
        const selectors = namesDays ? rule.selectors : effect === 'add' && separator !== '||' ? before : [{}];
        for (const selector of selectors) {
            const days = selector.weekdays ?? EVERY_WEEKDAY;
            if (!isWeekly(selector) || effect === 'vary') {
                rules = withRule(rules, {...selector, effect, spans: effect === 'vary' ? [] : spans});
            } else if (effect === 'cut') {
                days.forEach(day => (week[day] = sittings.reduce(cutOut, week[day]!)));
            } else {
                const adds = effect === 'add' || (spans.length > 0 && isLaterSitting(week, before, days, sittings));
                days.forEach(day => (week[day] = adds ? [...week[day]!, ...sittings] : sittings));
                rules = rules.flatMap(earlier =>
                    adds ? addTo(earlier, days, spans) : yieldTo(earlier, days, spans.length === 0),
                );
            }
        }
        before = state === 'open' ? selectors : before;
    }

    const {hours, hoursRules: openEnds} = hoursOfWeek(
        EVERY_WEEKDAY.map(day => joinOverlaps(weeks.flatMap(week => week[day]!))),
    );
    const hoursRules = [...openEnds, ...seasonsFirst(rules.flatMap(tidy))];
    const last = written.at(-1);
    if (last?.state === 'closed' && last.separator === ';' && last.selectors.length + last.spans.length === 0) {
        hoursRules.push(CLOSED_FOR_NOW);
    }
    return {hours, hoursRules: hasOpeningTimes({hours, hoursRules}) ? hoursRules : hoursRules.filter(closesDay)};
}
