import type {AnyObjectSchema, Schema} from 'yup';

/** One HTTP route, as the app's client, the server, the fake routes and doc/openapi.json all read it. */
export interface Endpoint {
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
    /** Each `:name` is a field of `input`. */
    path: `/${string}`;
    summary: string;
    access: 'anyone' | 'signedIn';
    /** Fields that are not in the path travel in the query of a GET or DELETE, and otherwise in the body. */
    input?: AnyObjectSchema;
    /** The name of the file's part, which makes the request multipart. */
    upload?: string;
    /** With neither this nor `download`, the reply is 204. */
    output?: Schema;
    /** The media type of a reply that is a file. */
    download?: string;
    status?: 201;
}

export function hasBody({method}: Endpoint): boolean {
    return method !== 'GET' && method !== 'DELETE';
}

export function pathFields({path}: Endpoint): string[] {
    return path
        .split('/')
        .filter(segment => segment.startsWith(':'))
        .map(segment => segment.slice(1));
}

/** Splits an endpoint's input into the address to call and the body to send. */
export function requestFor(endpoint: Endpoint, input: object = {}): {url: string; body?: Record<string, unknown>} {
    const fields: Record<string, unknown> = {...input};
    const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(fields[name])));
    const inPath = pathFields(endpoint);
    const rest = Object.entries(fields).filter(([name, value]) => value !== undefined && !inPath.includes(name));
    if (hasBody(endpoint)) {
        return {url: path, body: Object.fromEntries(rest)};
    }
    const query = rest
        .filter(([, value]) => value !== null && String(value) !== '')
        .map(([name, value]) => `${name}=${encodeURIComponent(String(value)).replace(/%2C/g, ',')}`)
        .join('&');
    return {url: query ? `${path}?${query}` : path};
}
