import {
    addsToWeek,
    choice,
    CLOSED_FOR_NOW,
    dateOfDay,
    describeWeek,
    hoursOfWeek,
    isOneOff,
    isPause,
    isWeekly,
    MAX_HOURS_RULES,
    parse,
    periodsFrom,
    Refusal,
    seasonsFirst,
    WEEKDAY_NAMES,
    weeklyHours,
    weekOf,
    type HoursRule,
    type Span,
} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {DateTime} from 'luxon';
import {formatDate} from '../../platform/time/formatDate';
import {readDate} from '../parsers/dates';
import {readDayHours, readDaySpans} from '../parsers/times';
import {readAll, readField, textOf, unreadable, type Values} from '../parsers/values';
import type {PlaceForm} from '../placeForms/forms';
import {formatRuleDays, formatRuleHours, PUBLIC_HOLIDAYS} from './dayWording';
import {readRuleDays, type Whereabouts} from './typedDays';

export const TRADING_LABELS = {open: 'Open as usual', paused: 'Closed for now', closed: 'Closed for good'};
// One more for the line of public holidays, which is always there.
export const MAX_LINES = MAX_HOURS_RULES + 1;
const SPARE_LINES = 12;

const lastDayOf = ({dates}: HoursRule) => (dates && isOneOff(dates) ? periodsFrom(dates, 0)[0]![1] : undefined);

function fillWeek(rows: (Span & {weekday: number})[], prefix = ''): Values {
    return Object.fromEntries(describeWeek(rows).map(({name, spans}) => [prefix + name, spans.join(', ')]));
}

function fillLines(rules: HoursRule[]): Values {
    const lines = rules.map(rule => ({
        days: formatRuleDays(rule),
        hours: formatRuleHours(rule),
        yearly: lastDayOf(rule) === undefined ? 'on' : '',
    }));
    if (!lines.some(({days}) => days === PUBLIC_HOLIDAYS)) {
        lines.unshift({days: PUBLIC_HOLIDAYS, hours: '', yearly: 'on'});
    }
    const fields = lines.flatMap((line, index) =>
        Object.entries(line).map(([name, value]) => [name + index, value] as const),
    );
    return {...Object.fromEntries(fields), lines: String(lines.length + SPARE_LINES)};
}

function readWeek<S extends Span>(form: Values, readDay: (typed: string) => S[], prefix = ''): S[][] {
    return readAll(...WEEKDAY_NAMES.map(name => () => readField(form, prefix + name, readDay)));
}

function readRuleHours(typed: string): Pick<HoursRule, 'effect' | 'spans'> {
    if (!typed) {
        throw unreadable('Enter the hours of these days, or “closed”.');
    }
    if (/^(hours )?(varies|vary|may (vary|differ))$/i.test(typed)) {
        return {effect: 'vary', spans: []};
    }
    const [, also, closed, times = ''] = /^(?:(also)\s|(closed)\s(?!all day$))?(.*)$/is.exec(typed)!;
    return {effect: also ? 'add' : closed ? 'cut' : 'set', spans: readDaySpans(times.replace(/^closed all day$/i, ''))};
}

function readLine(form: Values, index: number, whereabouts: Whereabouts): HoursRule[] {
    const [daysField, hoursField] = [`days${index}`, `hours${index}`];
    const typedDays = textOf(form, daysField).trim();
    if (/^((as )?usual)?$/i.test(textOf(form, hoursField).trim()) && ['', PUBLIC_HOLIDAYS].includes(typedDays)) {
        return [];
    }
    const [days, hours] = readAll(
        () => readField(form, daysField, typed => readRuleDays(typed, Boolean(form[`yearly${index}`]), whereabouts)),
        () => readField(form, hoursField, readRuleHours),
    );
    if (days.some(isWeekly) && (!typedDays || hours.effect !== 'vary')) {
        throw Refusal.ofField(daysField, 'Enter the dates that these hours are for. The usual week goes above.');
    }
    return days.map(each => ({...each, ...hours}));
}

function readPause(typed: string, today: string): HoursRule {
    if (!typed) {
        return CLOSED_FOR_NOW;
    }
    const reopensOn = readDate(typed, today);
    if (reopensOn <= today) {
        throw unreadable('Choose a day after today, or “Open as usual”.');
    }
    const {year, month, day} = DateTime.fromISO(reopensOn).minus({days: 1});
    return {...CLOSED_FOR_NOW, dates: {to: {year, month, day}}};
}

/** All of a place's hours. Dates that have passed are left out, and so dropped by the next save. */
export function allHoursForm(whereabouts: Whereabouts): PlaceForm {
    const {today} = whereabouts;
    return {
        fill(place) {
            const rules = place.hoursRules.filter(rule => !lastDayOf(rule) || dateOfDay(lastDayOf(rule)!) >= today);
            const pause = rules.findLast(isPause);
            const lastDay = pause && lastDayOf(pause);
            return {
                ...fillWeek(weekOf(place)),
                ...fillLines(rules.filter(rule => !isPause(rule) && !addsToWeek(rule))),
                ...fillWeek(place.happyHours, 'happy'),
                trading: place.closedForGood ? 'closed' : pause ? 'paused' : 'open',
                reopensOn: lastDay ? formatDate(dateOfDay(lastDay + 1), 'MMM d, yyyy') : '',
            };
        },

        read(form) {
            const trading = parse(choice(Object.keys(TRADING_LABELS)).label('Open or closed').required(), form.trading);
            const [week, lines, happyWeek, pause] = readAll(
                () => hoursOfWeek(readWeek(form, readDaySpans)),
                () => readAll(...range(MAX_LINES).map(index => () => readLine(form, index, whereabouts))).flat(),
                () => hoursOfWeek(readWeek(form, readDayHours, 'happy')),
                () => (trading === 'paused' ? [readField(form, 'reopensOn', typed => readPause(typed, today))] : []),
            );
            if (lines.length > MAX_HOURS_RULES) {
                throw new Refusal('INVALID_INPUT', `A place can have at most ${MAX_HOURS_RULES} dates and seasons.`);
            }
            return {
                hours: parse(weeklyHours(), week.hours),
                hoursRules: [...week.hoursRules, ...seasonsFirst(lines), ...pause],
                happyHours: parse(weeklyHours(), happyWeek.hours),
                closedForGood: trading === 'closed',
            };
        },
    };
}
