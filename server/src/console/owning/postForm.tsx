import {
    addDays,
    formatClockTime,
    parse,
    POST_KIND_LABELS,
    POST_LIMITS,
    postFormSchema,
    type PostForm,
} from '@sevenish/contract';
import type {ReactElement} from 'react';
import {formatDate} from '../../platform/time/formatDate';
import {readDate} from '../parsers/dates';
import {readTime, settleTime} from '../parsers/times';
import {readAll, readField, textOf, type Values} from '../parsers/values';
import {Checkbox, Chips, DateField, TextArea, TextField} from '../parts/fields';

const WEEKLY_DAY = /^(?:every|each) +((?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)$|^([mtwfs][a-z]+(?<!week)day)s$/i;

export function fillPost({kind, title, body, date, startTime, endTime, repeatsUntil}: PostForm): Values {
    return {
        kind,
        title,
        body,
        date: formatDate(date),
        startTime: startTime && formatClockTime(startTime),
        endTime: endTime && formatClockTime(endTime),
        weekly: repeatsUntil && 'on',
        repeatsUntil: repeatsUntil && formatDate(repeatsUntil),
    };
}

function readTimes(form: Values): Pick<PostForm, 'startTime' | 'endTime'> {
    const optionalTime = (typed: string) => (typed ? readTime(typed) : undefined);
    const [start, end] = readAll(
        () => readField(form, 'startTime', optionalTime),
        () => readField(form, 'endTime', optionalTime),
    );
    const [startTime, endTime] = readAll(
        () => start && readField(form, 'startTime', () => settleTime(start, 'start', end)),
        () => end && readField(form, 'endTime', () => settleTime(end, 'end', start)),
    );
    return {startTime, endTime};
}

export function readPost(form: Values, today: string): PostForm {
    const readLastDay = (typed: string) => (typed ? readDate(typed, today) : addDays(today, POST_LIMITS.daysAhead));
    const [, every, plural] = WEEKLY_DAY.exec(textOf(form, 'date').trim()) ?? [];
    const weekday = every ?? plural;
    const [words, date, times, repeatsUntil] = readAll(
        () => parse(postFormSchema.pick(['kind', 'title', 'body']), form),
        () => readField(form, 'date', typed => readDate(weekday ?? typed, today)),
        () => readTimes(form),
        () => (form.weekly || weekday ? readField(form, 'repeatsUntil', readLastDay) : null),
    );
    return {...words, date, ...times, repeatsUntil};
}

export function PostFields(): ReactElement {
    return (
        <>
            <Chips name="kind" label="Kind" type="radio" options={POST_KIND_LABELS} />
            <TextField name="title" label="Title" hint={`Up to ${POST_LIMITS.title} characters, such as “$2 tacos”.`} />
            <TextArea name="body" label="Description (optional)" hint={`Up to ${POST_LIMITS.body} characters.`} />
            <DateField name="date" label="Day" hint="Such as today, Friday or Jan 15." />
            <div className="pair tight">
                <TextField name="startTime" label="Starts" hint="Such as 5 PM. Required for events." />
                <TextField name="endTime" label="Ends" hint="Optional." />
            </div>
            <div className="reveals">
                <Checkbox name="weekly" label="Repeat every week" />
                <DateField name="repeatsUntil" label="Until" hint="Leave it empty to repeat for a year." />
            </div>
        </>
    );
}
