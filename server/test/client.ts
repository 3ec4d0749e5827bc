import assert from 'node:assert/strict';
import {
    endpoints,
    requestFor,
    type Endpoint,
    type EndpointName,
    type ErrorBody,
    type OutputOf,
} from '@sevenish/contract';

function multipart(fields: Record<string, unknown>) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) {
        form.append(name, value instanceof Uint8Array ? new Blob([new Uint8Array(value)]) : String(value));
    }
    return form;
}

/** Calls the contract's endpoints over HTTP. A file to upload is a Buffer among the input's fields. */
export function createClient(serverUrl: string, accessToken?: () => string | Promise<string>) {
    async function send(name: EndpointName, input?: object) {
        const endpoint: Endpoint = endpoints[name];
        const {url, body} = requestFor(endpoint, input);
        return fetch(serverUrl + url, {
            method: endpoint.method,
            headers: {
                ...(accessToken && {authorization: `Bearer ${await accessToken()}`}),
                ...(body && !endpoint.upload && {'content-type': 'application/json'}),
            },
            body: body && (endpoint.upload ? multipart(body) : JSON.stringify(body)),
        });
    }

    return {
        send,

        /** Expects success, and a reply that fits the contract. */
        async call<N extends EndpointName>(name: N, input?: object): Promise<OutputOf<N>> {
            const response = await send(name, input);
            const text = await response.text();
            assert.ok(response.ok, `${name} answered ${response.status}: ${text}`);
            const {output}: Endpoint = endpoints[name];
            return output?.validateSync(JSON.parse(text), {strict: true});
        },

        /** Expects a refusal, and gives its status and body. */
        async refusal(name: EndpointName, input?: object) {
            const response = await send(name, input);
            assert.ok(!response.ok, `${name} was not refused`);
            return {status: response.status, ...((await response.json()) as ErrorBody)};
        },
    };
}

export type Client = ReturnType<typeof createClient>;
