import {endpoints, errorBodySchema, hasBody, pathFields, type Endpoint} from '@sevenish/contract';
import {groupBy, mapValues, omit} from 'es-toolkit';
import type {SchemaDescription, SchemaFieldDescription} from 'yup';

type Description = SchemaDescription & {
    fields?: Record<string, SchemaFieldDescription>;
    innerType?: SchemaFieldDescription | SchemaFieldDescription[];
};

const BOUND_KEYWORDS: Record<string, [string, string]> = {
    number: ['minimum', 'maximum'],
    string: ['minLength', 'maxLength'],
    array: ['minItems', 'maxItems'],
};

function isRequired(field: SchemaFieldDescription): boolean {
    return !(field as Description).optional;
}

function objectSchema(fields: Record<string, SchemaFieldDescription>): object {
    const required = Object.entries(fields).flatMap(([name, field]) => (isRequired(field) ? name : []));
    return {type: 'object', properties: mapValues(fields, jsonSchema), required};
}

function jsonSchema(field: SchemaFieldDescription): object {
    const {type, nullable, oneOf = [], tests = [], meta, fields, innerType} = field as Description;
    const parameter = (name: string) => tests.find(test => test.name === name)?.params?.[name];
    const [min, max] = BOUND_KEYWORDS[type] ?? [];
    const jsonType = tests.some(test => test.name === 'integer') ? 'integer' : type.replace('tuple', 'array');
    const schema: {type?: string} = {
        ...(type !== 'mixed' && type !== 'lazy' && {type: jsonType}),
        ...(fields && objectSchema(fields)),
        ...(Array.isArray(innerType)
            ? {prefixItems: innerType.map(jsonSchema)}
            : {items: innerType && jsonSchema(innerType)}),
        ...(oneOf.length > 0 && {enum: nullable ? [...oneOf, null] : oneOf}),
        ...(min && max && {[min]: parameter('min'), [max]: parameter('max')}),
        ...meta,
    };
    return nullable && schema.type ? {...schema, type: [schema.type, 'null']} : schema;
}

function content(type: string, schema: object): object {
    return {content: {[type]: {schema}}};
}

function requestBody({upload}: Endpoint, fields: Record<string, SchemaFieldDescription>): object {
    if (!upload) {
        return content('application/json', objectSchema(fields));
    }
    const file = {properties: {[upload]: {type: 'string', format: 'binary'}}, required: [upload]};
    return content('multipart/form-data', {allOf: [objectSchema(fields), file]});
}

function success({output, download, status}: Endpoint): object {
    if (download) {
        return {200: {description: 'The file', ...content(download, {})}};
    }
    return output
        ? {[status ?? 200]: {description: 'Done', ...content('application/json', jsonSchema(output.describe()))}}
        : {204: {description: 'Done'}};
}

function operation(name: string, endpoint: Endpoint): object {
    const fields: Record<string, SchemaFieldDescription> = endpoint.input?.describe().fields ?? {};
    const inPath = pathFields(endpoint);
    const inBody = hasBody(endpoint) ? omit(fields, inPath) : {};
    const inAddress = Object.entries(fields).filter(([field]) => !(field in inBody));
    const parameters = inAddress.map(([field, description]) => ({
        name: field,
        in: inPath.includes(field) ? 'path' : 'query',
        required: isRequired(description),
        explode: false,
        schema: jsonSchema(description),
    }));
    return {
        operationId: name,
        summary: endpoint.summary,
        security: endpoint.access === 'signedIn' ? [{accessToken: []}] : [],
        parameters,
        requestBody: Object.keys(inBody).length > 0 || endpoint.upload ? requestBody(endpoint, inBody) : undefined,
        responses: {...success(endpoint), default: {$ref: '#/components/responses/Error'}},
    };
}

export const OPENAPI_FILE = new URL('../../doc/openapi.json', import.meta.url);

/** The contract's endpoint table as an OpenAPI 3.1 document. */
export function describeApi(): object {
    const byPath = groupBy(Object.entries<Endpoint>(endpoints), ([, {path}]) => path.replace(/:(\w+)/g, '{$1}'));
    const refusal = content('application/json', jsonSchema(errorBodySchema.describe()));
    return {
        openapi: '3.1.0',
        info: {title: 'Sevenish', version: '1'},
        paths: mapValues(byPath, entries =>
            Object.fromEntries(
                entries.map(([name, endpoint]) => [endpoint.method.toLowerCase(), operation(name, endpoint)]),
            ),
        ),
        components: {
            securitySchemes: {accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}},
            responses: {Error: {description: 'A refusal, with a message fit to show', ...refusal}},
        },
    };
}
