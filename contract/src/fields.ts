import {DateTime} from 'luxon';
import {array, number, object, string, type Schema} from 'yup';
import {plainText} from './plainText';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE = /^(19|2\d)\d\d-\d\d-\d\d$/;
const INSTANT = /^(19|2\d)\d\d-\d\d-\d\dT([01]\d|2[0-3]):\d\d(:\d\d(\.\d{1,6})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;
const SECURE_ADDRESS =
    /^(https:\/\/[^\s/\\?#@:]+|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\]))(:\d{1,5})?([/?#]\S*)?$/i;
const DOTTED_DOMAIN = /\.[a-z][a-z\d-]+$/;
const MAX_ADDRESS_LENGTH = 500;
const MAX_EMAIL_LENGTH = 254;
const MAX_CURSOR_LENGTH = 400;

export const PAGE_SIZE = {usual: 30, most: 200} as const;

/** Counts code points, as PostgreSQL's char_length does, so a limit means the same on every side. */
export function textLength(value: string): number {
    return Array.from(value).length;
}

/** Trimmed, plain text that may span lines. */
export function text(label: string, maxLength: number) {
    return string()
        .transform(value => (typeof value === 'string' ? plainText(value) : value))
        .trim()
        .label(label)
        .meta({maxLength})
        .test(
            'maxLength',
            `${label} can be at most ${maxLength} characters.`,
            value => !value || textLength(value) <= maxLength,
        );
}

/** Trimmed text on one line: pasted line breaks and runs of spaces become one space. */
export function line(label: string, maxLength: number) {
    return text(label, maxLength).transform(value => (typeof value === 'string' ? value.replace(/\s+/g, ' ') : value));
}

export function id() {
    return string().lowercase().matches(UUID, '${path} is not a valid id.').meta({format: 'uuid'});
}

export function emailAddress() {
    const message = 'Enter an e-mail address such as name@example.com.';
    return string()
        .trim()
        .lowercase()
        .max(MAX_EMAIL_LENGTH, message)
        .email(message)
        .matches(DOTTED_DOMAIN, {message, name: 'domain', excludeEmptyString: true})
        .meta({format: 'email'});
}

/** A web address that is https, or http on loopback. */
export function secureAddress() {
    return string()
        .trim()
        .max(MAX_ADDRESS_LENGTH, '${path} can be at most ${max} characters.')
        .matches(SECURE_ADDRESS, {
            message: '${path} must be an address that starts with https://.',
            excludeEmptyString: true,
        })
        .meta({format: 'uri'});
}

export function choice<const T extends string>(values: readonly T[]) {
    return string().oneOf(values, '${path} must be one of: ${values}.');
}

export function wholeNumber(label: string, min: number, max: number) {
    const message = `${label} must be a whole number from ${min} to ${max}.`;
    return number().typeError(message).integer(message).min(min, message).max(max, message);
}

function isoText(shape: RegExp, format: string, message: string) {
    return string()
        .meta({format})
        .test(format, message, value => value == null || (shape.test(value) && DateTime.fromISO(value).isValid));
}

/** A day on the calendar, as YYYY-MM-DD. It stays text, because a Date shifts it across time zones. */
export function calendarDate() {
    return isoText(DATE, 'date', '${path} must be a date such as 2027-01-15.');
}

/** A moment, as ISO 8601 text with its offset. */
export function instant() {
    return isoText(INSTANT, 'date-time', '${path} must be a time with its zone, such as 2027-01-15T19:00:00Z.');
}

/** A wall-clock time, as HH:mm. */
export function clockTime() {
    return string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 18:30.');
}

/** The input fields of every list. */
export const paging = {
    cursor: string().max(MAX_CURSOR_LENGTH, 'This page link is not valid.'),
    limit: wholeNumber('limit', 1, PAGE_SIZE.most),
};

export function pageOf<T>(item: Schema<T>) {
    return object({items: array(item).required(), nextCursor: string().nullable().defined()});
}

export interface Paging {
    cursor?: string;
    limit?: number;
}

export interface Page<T> {
    items: T[];
    nextCursor: string | null;
}
