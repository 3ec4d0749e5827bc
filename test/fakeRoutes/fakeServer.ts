import {
    endpoints,
    parse,
    Refusal,
    type Endpoint,
    type EndpointName,
    type InputOf,
    type OutputOf,
} from '@sevenish/contract';
import type {HttpReply, HttpRequest, Transport} from '../../src/definitions/Transport';

export const SERVER_URL = 'https://sevenish.test';

/** What a route throws to give a reply that the contract doesn't describe: a proxy's page, or one with a header. */
export class RawReply extends Error {
    readonly reply: HttpReply;

    constructor(reply: HttpReply) {
        super();
        this.reply = reply;
    }
}

/** A route answers, or throws a Refusal. */
export type FakeRoutes = {
    [N in EndpointName]?: (input: InputOf<N>, request: HttpRequest) => OutputOf<N> | Promise<OutputOf<N>>;
};

export const onePage = <T>(items: T[]) => ({items, nextCursor: null});

function bodyFields(body: HttpRequest['body']) {
    return typeof body === 'string' ? JSON.parse(body) : Object.fromEntries(body ?? []);
}

function readRequest({method, url, body}: HttpRequest) {
    const {pathname, searchParams} = new URL(url);
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
        const match = pathname.match(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
        if (match && endpoint.method === method) {
            const inPath = Object.entries(match.groups ?? {}).map(([key, text]) => [key, decodeURIComponent(text)]);
            const fields = {...bodyFields(body), ...Object.fromEntries([...searchParams, ...inPath])};
            return {name: name as EndpointName, endpoint, fields};
        }
    }
    throw new Error(`The contract has no ${method} ${pathname}.`);
}

/** The contract's routes in memory. Requests are parsed and replies checked by the schemas that the real server uses. */
export function createFakeServer(routes: FakeRoutes, authenticate: (request: HttpRequest) => void) {
    async function answer(request: HttpRequest) {
        const {name, endpoint, fields} = readRequest(request);
        const input = endpoint.input && parse(endpoint.input, fields);
        server.calls.push({name, input});
        if (endpoint.access === 'signedIn') {
            authenticate(request);
        }
        const route = server.routes[name];
        if (!route) {
            throw new Refusal('NOT_FOUND', `This test has no fake route for ${name}.`);
        }
        const output = await route(input, request);
        endpoint.output?.validateSync(output, {strict: true});
        return endpoint.output
            ? {status: endpoint.status ?? 200, text: JSON.stringify(output)}
            : {status: 204, text: ''};
    }

    const transport: Transport = async request => {
        if (!server.reachable) {
            throw new Error('The network failed.');
        }
        try {
            return await answer(request);
        } catch (error) {
            if (error instanceof RawReply) {
                return error.reply;
            }
            if (!(error instanceof Refusal)) {
                server.faults.push(error);
                throw error;
            }
            const {status, code, message, fields} = error;
            return {status, text: JSON.stringify({code, message, fields, requestId: 'fake'})};
        }
    };

    const server = {
        transport,
        /** A test may replace a route at any time. */
        routes: {checkHealth: () => ({status: 'ok'}), ...routes} as FakeRoutes,
        reachable: true,
        calls: [] as {name: EndpointName; input: unknown}[],
        /** Mistakes in the fake routes themselves, which fail the test. */
        faults: [] as unknown[],
        inputsOf: (name: EndpointName) => server.calls.filter(call => call.name === name).map(call => call.input),
    };
    return server;
}
