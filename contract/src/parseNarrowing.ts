import {ObjectSchema, type AnyObjectSchema, type Schema} from 'yup';

// Bounds the cache, because callers choose which fields they send.
const MAX_VARIANTS = 200;

interface Variants {
    skippable: string[];
    /** Keyed by the names of the missing fields. */
    schemas: Map<string, Schema>;
}

const variantsBySchema = new WeakMap<Schema, Variants>();

/** False if the field is required, has a default or depends on others. A test that reads `parent` throws here. */
function isSkippable(field: Schema): boolean {
    try {
        return field.deps.length === 0 && field.validateSync(undefined, {disableStackTrace: true}) === undefined;
    } catch {
        return false;
    }
}

function variantsOf(schema: AnyObjectSchema): Variants {
    let variants = variantsBySchema.get(schema);
    if (!variants || variants.schemas.size > MAX_VARIANTS) {
        const skippable = Object.keys(schema.fields).filter(name => isSkippable(schema.fields[name] as Schema));
        variants = {skippable, schemas: new Map()};
        variantsBySchema.set(schema, variants);
    }
    return variants;
}

/** The schema without the optional fields that `value` lacks. Yup spends as long on absent fields as on others. */
export function narrowedFor(schema: Schema, value: unknown): Schema {
    // A transform of the whole object may fill in any field.
    if (!(schema instanceof ObjectSchema) || schema.transforms.length > 0 || typeof value !== 'object' || !value) {
        return schema;
    }
    const lacking = Object.keys(schema.fields).filter(name => !(name in value));
    if (lacking.length === 0) {
        return schema;
    }
    const {skippable, schemas} = variantsOf(schema);
    const key = lacking.join();
    if (!schemas.has(key)) {
        schemas.set(key, schema.omit(lacking.filter(name => skippable.includes(name))));
    }
    return schemas.get(key)!;
}
