import {endpoints, type Endpoint, type EndpointName, type InputOf, type OutputOf} from '@sevenish/contract';
import type {Session} from '../session/createSession';
import {bearer, type CallOptions, type Send} from './send';

/** An endpoint's input, then options. The input may be left out where the endpoint takes none. */
export type InputThen<Input, Options> = undefined extends Input
    ? [input?: Input, options?: Options]
    : [input: Input, options?: Options];

export function createApi(serverUrl: string, send: Send, {authorized}: Pick<Session, 'authorized'>) {
    return {
        /** Rejects with the server's `Refusal`, or with `Unreachable`. */
        call<N extends EndpointName>(name: N, ...rest: InputThen<InputOf<N>, CallOptions>): Promise<OutputOf<N>> {
            const [input, options] = rest as [InputOf<N>, CallOptions?];
            const {access}: Endpoint = endpoints[name];
            return access === 'anyone'
                ? send(name, input, options)
                : authorized(accessToken => send(name, input, {...options, accessToken}));
        },

        /** For the requests that the platform makes by itself: downloads and private images. */
        headers: () => authorized(async accessToken => bearer(accessToken)),

        /** Turns a path on the server into a full URL. Other URLs are unchanged. */
        resolve: (address: string) => (address.startsWith('/') ? serverUrl + address : address),
    };
}

export type Api = ReturnType<typeof createApi>;
