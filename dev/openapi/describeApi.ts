import {endpoints, errorBodySchema, hasBody, pathFields, type Endpoint} from '@sevenish/contract';
import {groupBy, mapValues, omit, upperFirst} from 'es-toolkit';
import type {SchemaFieldDescription} from 'yup';
import {isRequired, jsonSchema, objectSchema} from './jsonSchema';
import {createNamedSchemas, type Refer} from './namedSchemas';

const SERVER = {
    url: '{publicUrl}',
    variables: {publicUrl: {default: 'http://localhost:3000', description: 'The server’s PUBLIC_URL'}},
};

function content(type: string, schema: object): object {
    return {content: {[type]: {schema}}};
}

function requestBody({upload}: Endpoint, fields: Record<string, SchemaFieldDescription>, refer: Refer): object {
    const schema = objectSchema(fields);
    if (upload) {
        schema.properties![upload] = {type: 'string', format: 'binary'};
        schema.required!.push(upload);
    }
    return {required: true, ...content(upload ? 'multipart/form-data' : 'application/json', refer(schema))};
}

function success({output, download, status}: Endpoint, refer: Refer): object {
    if (download) {
        return {200: {description: 'The file', ...content(download, {type: 'string', format: 'binary'})}};
    }
    return output
        ? {[status ?? 200]: {description: 'Done', ...content('application/json', refer(jsonSchema(output.describe())))}}
        : {204: {description: 'Done'}};
}

function operation(name: string, endpoint: Endpoint, refer: Refer): object {
    const referAs =
        (role: string): Refer =>
        schema =>
            refer(schema, upperFirst(name) + role);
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
        requestBody:
            Object.keys(inBody).length > 0 || endpoint.upload
                ? requestBody(endpoint, inBody, referAs('Input'))
                : undefined,
        responses: {...success(endpoint, referAs('Reply')), default: {$ref: '#/components/responses/Error'}},
    };
}

export const OPENAPI_FILE = new URL('../../doc/openapi.json', import.meta.url);

/** The contract's endpoint table as an OpenAPI 3.1 document. */
export function describeApi(): object {
    const byPath = groupBy(Object.entries<Endpoint>(endpoints), ([, {path}]) => path.replace(/:(\w+)/g, '{$1}'));
    const {schemas, refer} = createNamedSchemas();
    const refusal = content('application/json', refer(jsonSchema(errorBodySchema.describe())));
    return {
        openapi: '3.1.0',
        info: {title: 'Sevenish', version: '1'},
        servers: [SERVER],
        paths: mapValues(byPath, entries =>
            Object.fromEntries(
                entries.map(([name, endpoint]) => [endpoint.method.toLowerCase(), operation(name, endpoint, refer)]),
            ),
        ),
        components: {
            schemas,
            securitySchemes: {accessToken: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'}},
            responses: {Error: {description: 'A refusal, with a message fit to show', ...refusal}},
        },
    };
}
