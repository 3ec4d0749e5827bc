import {mapValues} from 'es-toolkit';
import type {SchemaDescription, SchemaFieldDescription} from 'yup';

export interface JsonSchema {
    type?: string | string[];
    properties?: Record<string, JsonSchema>;
    required?: string[];
    items?: JsonSchema;
    [keyword: string]: unknown;
}

type Description = SchemaDescription & {
    fields?: Record<string, SchemaFieldDescription>;
    innerType?: SchemaFieldDescription | SchemaFieldDescription[];
};

const BOUND_KEYWORDS: Record<string, [string, string]> = {
    number: ['minimum', 'maximum'],
    string: ['minLength', 'maxLength'],
    array: ['minItems', 'maxItems'],
};

export function isRequired(field: SchemaFieldDescription): boolean {
    return !(field as Description).optional;
}

export function objectSchema(fields: Record<string, SchemaFieldDescription>): JsonSchema {
    const required = Object.entries(fields).flatMap(([name, field]) => (isRequired(field) ? name : []));
    return {type: 'object', properties: mapValues(fields, jsonSchema), required};
}

export function jsonSchema(field: SchemaFieldDescription): JsonSchema {
    const {type, nullable, oneOf = [], tests = [], meta, fields, innerType} = field as Description;
    const parameter = (name: string) => tests.find(test => test.name === name)?.params?.[name];
    const [min, max] = BOUND_KEYWORDS[type] ?? [];
    const jsonType = tests.some(test => test.name === 'integer') ? 'integer' : type.replace('tuple', 'array');
    const schema: JsonSchema = {
        ...(type !== 'mixed' && type !== 'lazy' && {type: jsonType}),
        ...(fields && objectSchema(fields)),
        ...(Array.isArray(innerType)
            ? {prefixItems: innerType.map(jsonSchema)}
            : {items: innerType && jsonSchema(innerType)}),
        ...(oneOf.length > 0 && {enum: nullable ? [...oneOf, null] : oneOf}),
        ...(min && max && {[min]: parameter('min'), [max]: parameter('max')}),
        ...meta,
    };
    return nullable && schema.type ? {...schema, type: [schema.type, 'null'].flat()} : schema;
}
