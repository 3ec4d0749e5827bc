import * as contract from '@sevenish/contract';
import {mapValues, upperFirst} from 'es-toolkit';
import {ObjectSchema} from 'yup';
import {jsonSchema, type JsonSchema} from './jsonSchema';

const shapeOf = (schema: JsonSchema) => JSON.stringify([schema.properties, schema.required]);

/** What the contract exports as `placeCardSchema` is called PlaceCard, wherever an object has its fields. */
const NAMES = new Map(
    Object.entries(contract).flatMap(([name, schema]) =>
        schema instanceof ObjectSchema
            ? [[shapeOf(jsonSchema(schema.describe())), upperFirst(name.replace(/Schema$/, ''))]]
            : [],
    ),
);

function pageName({properties = {}}: JsonSchema): string | undefined {
    const item = Object.keys(properties).join() === 'items,nextCursor' && NAMES.get(shapeOf(properties.items!.items!));
    return item ? `${item}Page` : undefined;
}

/** Gathers the schemas that a document refers to, so that a generated client has one type for each. */
export function createNamedSchemas() {
    const schemas: Record<string, JsonSchema> = {};

    /** An object that the contract doesn't name takes `otherwise`, or without it stays where it is. */
    function refer(schema: JsonSchema, otherwise?: string): JsonSchema {
        const {type, properties, items} = schema;
        if (!properties) {
            return {...schema, items: items && refer(items)};
        }
        const linked = {...schema, properties: mapValues(properties, field => refer(field))};
        const name = NAMES.get(shapeOf(schema)) ?? pageName(schema) ?? otherwise;
        if (!name) {
            return linked;
        }
        schemas[name] = {...linked, type: 'object'};
        const reference = {$ref: `#/components/schemas/${name}`};
        return type === 'object' ? reference : {anyOf: [reference, {type: 'null'}]};
    }

    return {schemas, refer};
}

export type Refer = ReturnType<typeof createNamedSchemas>['refer'];
