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
import {omitBy} from 'es-toolkit';
import {Router, type Request, type Response} from 'express';
import {perServer, type Actor, type Context} from '../context';
import {readJsonBody, readUpload} from './bodies';
import {withinCapacity} from './capacity';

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

async function readInput(context: Context, endpoint: Endpoint, exchange: Exchange): Promise<unknown> {
    const {request} = exchange;
    if (hasBody(endpoint)) {
        await (endpoint.upload ? readUpload(context, endpoint.upload, exchange) : readJsonBody(exchange));
    }
    const fields: object | undefined = hasBody(endpoint) ? request.body : omitBy(request.query, value => value === '');
    return endpoint.input && parse(endpoint.input, {...fields, ...request.params});
}

async function answer(context: Context, endpoint: Endpoint, handler: AnyHandler, exchange: Exchange): Promise<void> {
    const {request, response} = exchange;
    const identify = () => authenticator(context)(context, request.headers.authorization);
    const actor = endpoint.access === 'signedIn' ? [await withinCapacity(context, identify)] : [];
    // Not counted while the body comes in, so that slow connections can't use up the capacity.
    const input = await readInput(context, endpoint, exchange);
    const resource = endpoint.download ? 'downloads' : 'calls';
    const reply = await withinCapacity(context, () => handler(context, ...actor, input, exchange), resource);
    if (endpoint.output) {
        response.status(endpoint.status ?? 200).setHeader('Content-Type', 'application/json; charset=utf-8');
        response.end(reply instanceof JsonText ? reply.text : JSON.stringify(reply));
    } else if (!endpoint.download) {
        response.status(204).end();
    }
}

/** Binds each endpoint of the contract to the handler of the same name. */
export function endpointRouter(context: Context): Router {
    const handlers: Record<string, AnyHandler> = Object.assign(
        {},
        ...context.features.map(feature => feature.handlers),
    );
    const router = Router();
    for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
        const handler = handlers[name];
        if (handler) {
            const method = endpoint.method.toLowerCase() as Lowercase<Endpoint['method']>;
            router[method](endpoint.path, (request, response) =>
                answer(context, endpoint, handler, {request, response}),
            );
        }
    }
    return router;
}
