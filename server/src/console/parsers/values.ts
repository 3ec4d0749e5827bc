import {createHash} from 'node:crypto';
import {Refusal, type FieldErrors} from '@sevenish/contract';
import {compact, mapValues} from 'es-toolkit';
import type {Precondition} from '../../platform/database/types';

/** A form's fields, as text. */
export type Values = Record<string, string | string[] | null | undefined>;

/** Browsers send a line break as two characters, which would count double against a limit. */
export function valuesOf(sent: object = {}): Values {
    const tidy = (value: unknown) => String(value).replaceAll('\r\n', '\n');
    return mapValues({...sent} as Record<string, unknown>, value =>
        Array.isArray(value) ? value.map(tidy) : tidy(value),
    );
}

export function listOf(values: Values, name: string): string[] {
    return compact([values[name]].flat());
}

export function textOf(values: Values, name: string): string {
    return listOf(values, name)[0] ?? '';
}

/** What a reader of typed text throws. `readField` adds the field's name. */
export function unreadable(message: string): Refusal {
    return new Refusal('INVALID_INPUT', message);
}

export function readField<T>(values: Values, name: string, read: (typed: string) => T): T {
    try {
        return read(textOf(values, name).trim());
    } catch (error) {
        throw error instanceof Refusal ? Refusal.ofField(name, error.message) : error;
    }
}

/** Runs every reader, so that one refusal names all the bad fields. */
export function readAll<T extends unknown[]>(...readers: {[K in keyof T]: () => T[K]}): T {
    const fields: FieldErrors = {};
    const results = readers.map(read => {
        try {
            return read();
        } catch (error) {
            if (!(error instanceof Refusal && error.fields)) {
                throw error;
            }
            return Object.assign(fields, error.fields);
        }
    });
    const [message] = Object.values(fields);
    if (message) {
        throw new Refusal('INVALID_INPUT', message, fields);
    }
    return results as T;
}

export function versionOf(stored: Values): string {
    return createHash('sha256').update(JSON.stringify(stored)).digest('base64url');
}

/** Refuses a form if the stored values have changed since it was rendered. */
export function sameVersion<Row>(form: Values, fill: (stored: Row) => Values): Precondition<Row> {
    return stored => {
        if (textOf(form, 'version') !== versionOf(fill(stored))) {
            const message = 'Someone else changed this, or you did in another tab, so nothing was saved.';
            throw new Refusal('CONFLICT', message, {version: message});
        }
    };
}
