import {hasBody, pathFields, type Endpoint} from '@sevenish/contract';
import {isPlainObject, omit} from 'es-toolkit';
import {Raw} from './values';

const entriesOf = (fields: object) => Object.entries(fields).filter(([, value]) => value !== undefined);

export function asJson(value): string {
    if (Array.isArray(value)) {
        return `[${value.map(asJson)}]`;
    }
    if (isPlainObject(value)) {
        return `{${entriesOf(value).map(([name, part]) => `${JSON.stringify(name)}:${asJson(part)}`)}}`;
    }
    return value instanceof Raw ? value.text : JSON.stringify(value ?? null);
}

function asText(value): string {
    if (Array.isArray(value)) {
        return value.map(asText).join();
    }
    return isPlainObject(value) ? asJson(value) : String(value);
}

export function asAddressPart(value): string {
    return value instanceof Raw ? value.text : encodeURIComponent(asText(value).toWellFormed());
}

/** A list repeats its name, which gives a field that expects text a list. */
export function asQuery(fields: object): string {
    return entriesOf(fields)
        .flatMap(([name, value]) =>
            (name === 'bbox' ? [value] : [value].flat()).map(part => `${name}=${asAddressPart(part)}`),
        )
        .join('&');
}

export function asMultipart(fields: object): FormData {
    const form = new FormData();
    for (const [name, value] of entriesOf(fields)) {
        form.append(name, Buffer.isBuffer(value) ? new Blob([value]) : asText(value));
    }
    return form;
}

/** Like the contract's `requestFor`, but for input that no client of ours could encode. */
export function oddRequestFor(endpoint: Endpoint, input: object) {
    const {method, upload} = endpoint;
    const path = endpoint.path.replace(/:(\w+)/g, (_, name) => asAddressPart(input[name]));
    const rest = omit(input, pathFields(endpoint));
    if (!hasBody(endpoint)) {
        return {method, path: `${path}?${asQuery(rest)}`};
    }
    return {method, path, body: upload ? asMultipart(rest) : asJson(rest)};
}
