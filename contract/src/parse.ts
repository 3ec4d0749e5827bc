import {ArraySchema, ObjectSchema, ValidationError, type InferType, type Schema} from 'yup';
import {Refusal, type FieldErrors} from './errors';
import {narrowedFor} from './parseNarrowing';

const MAX_LIST_LENGTH = 500;
// NUL and half of a surrogate pair, neither of which PostgreSQL can store.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const TYPE_NAMES: Record<string, string> = {
    string: 'text',
    number: 'a number',
    boolean: 'true or false',
    array: 'a list',
    object: 'a set of fields',
};

function wrongType(path: string | undefined, type: unknown): string {
    return `${path || 'The request'} must be ${TYPE_NAMES[String(type)] ?? 'of another type'}.`;
}

/** Keeps only what the schema declares: yup passes unknown keys through, and throws on one named `constructor`. */
function declaredPart(schema: Schema, value: unknown, path: string): unknown {
    if (typeof value === 'string' && UNSTORABLE.test(value)) {
        throw Refusal.ofField(path, 'This text has a character that can’t be saved.');
    }
    if (schema instanceof ArraySchema && (typeof value === 'string' || Array.isArray(value))) {
        const items: unknown[] = typeof value === 'string' ? value.split(',').filter(item => item.trim()) : value;
        if (items.length > MAX_LIST_LENGTH) {
            throw Refusal.ofField(path, `${path} can have at most ${MAX_LIST_LENGTH} values.`);
        }
        return items.map((item, index) => declaredPart(schema.innerType as Schema, item, `${path}[${index}]`));
    }
    if (typeof value !== 'object' || value === null || schema.type === 'mixed') {
        return value;
    }
    if (!(schema instanceof ObjectSchema) || Array.isArray(value)) {
        throw Refusal.ofField(path, wrongType(path, schema.type));
    }
    const declared: Record<string, unknown> = {};
    for (const [name, field] of Object.entries(schema.fields)) {
        const given = (value as Record<string, unknown>)[name];
        if (given !== undefined) {
            declared[name] = declaredPart(field as Schema, given, path ? `${path}.${name}` : name);
        }
    }
    return declared;
}

function refusalOf(error: ValidationError): Refusal {
    const fields: FieldErrors = {};
    for (const {path = '', type, params, message} of error.inner.length > 0 ? error.inner : [error]) {
        fields[path] ??= type === 'typeError' && message.includes('`') ? wrongType(path, params?.type) : message;
    }
    return new Refusal('INVALID_INPUT', Object.values(fields)[0] ?? error.message, fields);
}

/** Reads untrusted input, or throws a Refusal that names each bad field. A list may come as comma-separated text. */
export function parse<S extends Schema>(schema: S, value: unknown): InferType<S> {
    try {
        const declared = declaredPart(schema, value, '');
        return narrowedFor(schema, declared).validateSync(declared, {abortEarly: false, disableStackTrace: true});
    } catch (error) {
        throw ValidationError.isError(error) ? refusalOf(error) : error;
    }
}
