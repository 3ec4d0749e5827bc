import {
    endpoints,
    hasBody,
    parse,
    type Endpoint,
    type EndpointName,
    type Endpoints,
    type InputOf,
    type OutputOf,
} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {Router, type Request, type RequestHandler, type Response} from 'express';
import {ArraySchema, isSchema, MixedSchema} from 'yup';
import {perServer, type Actor, type Context} from '../context';
import {withCurrentIds} from '../movedIds';
import {RateLimited} from '../rateLimit';
import {readJsonBody, readUpload} from './bodies';
import {withinCapacity} from './capacity';
import {compress, sendWhole} from './compress';
import {networkOf} from './network';
import {shares, type SHARES} from './shares';

/** A reply that is JSON already, for routes whose rows hold it ready-made. */
export class JsonText {
    readonly text: string | Buffer;

    constructor(text: string | Buffer) {
        this.text = text;
    }
}

/** For the few handlers that need the caller's address, an uploaded file, or to stream a download. */
export interface Exchange {
    request: Request;
    response: Response;
}

type Reply<N extends EndpointName> = Promise<OutputOf<N> | JsonText>;

export type Handlers = {
    [N in EndpointName]: Endpoints[N]['access'] extends 'signedIn'
        ? (context: Context, actor: Actor, input: InputOf<N>, exchange: Exchange) => Reply<N>
        : (context: Context, input: InputOf<N>, exchange: Exchange) => Reply<N>;
};

type AnyHandler = (context: Context, ...rest: unknown[]) => Promise<unknown>;

const authenticator = perServer(({features}) => features.find(feature => feature.authenticate)!.authenticate!);

const takesSeveral = (field: unknown) => field instanceof ArraySchema || field instanceof MixedSchema;

/** An empty value counts as not given. A list or a box may repeat its name in place of commas. */
function queryFields({input}: Endpoint, {query}: Request): object {
    const fields: Record<string, unknown> = {};
    for (const [name, given] of Object.entries(query)) {
        const field = input!.fields[name];
        const value = Array.isArray(given) && takesSeveral(field) ? given.join() : given;
        if (isSchema(field) && value !== '') {
            fields[name] = value;
        }
    }
    return fields;
}

function inputOf(context: Context, endpoint: Endpoint, request: Request): unknown {
    const fields: object | undefined = hasBody(endpoint) ? request.body : queryFields(endpoint, request);
    return endpoint.input && withCurrentIds(context, parse(endpoint.input, {...fields, ...request.params}));
}

/** The token's owner is unknown until it is checked, so the checks queue by the token itself. */
function identify(context: Context, {headers: {authorization}}: Request): Promise<Actor> {
    const authenticate = authenticator(context);
    if (!authorization) {
        return authenticate(context);
    }
    return shares(context).tokenChecks(authorization, () =>
        withinCapacity(context, () => authenticate(context, authorization)),
    );
}

interface Arrival {
    actor?: Actor;
    fault?: unknown;
}

/** The work before a request queues. The JSON body is read here, so a slow connection blocks no other request. */
async function receive(context: Context, endpoint: Endpoint, exchange: Exchange): Promise<Arrival> {
    const arrival: Arrival = {};
    try {
        if (endpoint.access === 'signedIn') {
            arrival.actor = await identify(context, exchange.request);
        }
        if (hasBody(endpoint) && !endpoint.upload) {
            await readJsonBody(exchange);
        }
    } catch (error) {
        arrival.fault = error;
    }
    return arrival;
}

function shareFor(endpoint: Endpoint, actor: Actor | undefined): keyof typeof SHARES {
    if (!actor) {
        return endpoint === endpoints.checkHealth ? 'health' : 'signedOut';
    }
    if (endpoint.upload) {
        return 'uploads';
    }
    return endpoint.download ? 'downloads' : 'calls';
}

function sendReply({output, status, download}: Endpoint, response: Response, reply: unknown): void {
    if (output) {
        const json = reply instanceof JsonText ? reply.text : JSON.stringify(reply);
        sendWhole(response.status(status ?? 200), 'application/json', json);
    } else if (!download) {
        response.status(204).end();
    }
}

async function answer(context: Context, endpoint: Endpoint, handler: AnyHandler, exchange: Exchange): Promise<void> {
    const {request, response} = exchange;
    const {actor, fault} = await receive(context, endpoint, exchange);
    if (fault instanceof RateLimited) {
        throw fault;
    }
    await shares(context)[shareFor(endpoint, actor)](actor?.id ?? networkOf(request), async () => {
        // Bad requests queue like any other, so that they are limited too.
        if (fault) {
            throw fault;
        }
        if (response.closed) {
            return;
        }
        if (endpoint.upload) {
            await readUpload(context, endpoint.upload, exchange);
        }
        if (endpoint.download) {
            compress(request, response, noop);
        }
        const given = [...(actor ? [actor] : []), inputOf(context, endpoint, request), exchange];
        const reply = await (endpoint === endpoints.checkHealth
            ? handler(context, ...given)
            : withinCapacity(context, () => handler(context, ...given), endpoint.download ? 'downloads' : 'calls'));
        sendReply(endpoint, response, reply);
    });
}

const firstSegmentOf = (path: string) => path.split('/', 2)[1]?.toLowerCase();

/**
 * Binds each endpoint of the contract to the handler of the same name. Express tries routes one by one, so each
 * first path segment gets its own router.
 */
export function endpointRouter(context: Context): RequestHandler {
    const handlers: Record<string, AnyHandler> = Object.assign(
        {},
        ...context.features.map(feature => feature.handlers),
    );
    const routers = new Map<string | undefined, Router>();
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
        const handler = handlers[name];
        if (handler) {
            const segment = firstSegmentOf(endpoint.path);
            const router = routers.get(segment) ?? Router();
            const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
            router[method](endpoint.path, (request, response) =>
                answer(context, endpoint, handler, {request, response}),
            );
            routers.set(segment, router);
        }
    }
    return (request, response, next) => {
        const router = routers.get(firstSegmentOf(request.path));
        return router ? router(request, response, next) : next();
    };
}
