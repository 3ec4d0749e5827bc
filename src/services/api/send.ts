import {
    endpoints,
    Refusal,
    requestFor,
    type Endpoint,
    type EndpointName,
    type ErrorBody,
    type InputOf,
    type OutputOf,
} from '@sevenish/contract';
import {attempt} from 'es-toolkit';
import type {Platform} from '../../definitions/Platform';
import type {HttpReply, HttpRequest} from '../../definitions/Transport';
import {UNEXPECTED_FAILURE, Unreachable} from './errors';
import {heedRetryAfter} from './heedRetryAfter';

export interface CallOptions extends Pick<HttpRequest, 'signal' | 'onProgress'> {
    /** For an upload: adds the file to the form, under the name that the endpoint declares. */
    attach?(form: FormData, field: string): void | Promise<void>;
}

export type Send = <N extends EndpointName>(
    name: N,
    input: InputOf<N>,
    options?: CallOptions & {accessToken?: string},
) => Promise<OutputOf<N>>;

export function bearer(accessToken: string): Record<string, string> {
    return {Authorization: `Bearer ${accessToken}`};
}

async function multipart(fields: Record<string, unknown>, fileField: string, attach: CallOptions['attach']) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
        form.append(name, String(value));
    }
    await attach?.(form, fileField);
    return form;
}

/** A proxy in front of the server answers with pages of its own, so a reply need not be JSON. */
function readReply(endpoint: Endpoint, {status, text}: HttpReply): unknown {
    const [, body] = attempt<Partial<ErrorBody>, Error>(() => JSON.parse(text));
    if (status < 400 && (body || !endpoint.output)) {
        return body ?? undefined;
    }
    if (body?.code && body.message) {
        throw new Refusal(body.code, body.message, body.fields);
    }
    throw status >= 400 && status <= 500 ? new Refusal('INTERNAL', UNEXPECTED_FAILURE) : new Unreachable();
}

/** One request and its reply, with no notion of a session. */
export function createSend({transport, settings}: Pick<Platform, 'transport' | 'settings'>): Send {
    const request = heedRetryAfter(transport);
    return async (name, input, {accessToken, attach, ...options} = {}) => {
        const endpoint: Endpoint = endpoints[name];
        const {url, body} = requestFor(endpoint, input);
        const reply = await request(name, {
            ...options,
            method: endpoint.method,
            url: settings.serverUrl + url,
            headers: {
                ...(accessToken && bearer(accessToken)),
                ...(body && !endpoint.upload && {'Content-Type': 'application/json'}),
            },
            body: body && (endpoint.upload ? await multipart(body, endpoint.upload, attach) : JSON.stringify(body)),
        }).catch(error => {
            throw options.signal?.aborted ? error : new Unreachable();
        });
        return readReply(endpoint, reply) as OutputOf<typeof name>;
    };
}
