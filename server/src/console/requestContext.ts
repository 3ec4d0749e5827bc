import type {Paging, Perk} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {ConsoleUser} from '../features/consoleAccess';
import type {Logged} from '../features/moderation';
import type {PlaceRow} from '../features/places';
import type {Context} from '../platform/context';
import type {Exchange} from '../platform/http/endpoints';
import type {Values} from './parsers/values';

/** A request that has passed its route's access check. */
export interface RequestContext {
    context: Context;
    exchange: Exchange;
    actor: ConsoleUser;
    /** The address of the page that was asked for, or that holds the posted form. */
    page: string;
    /** The path's `:id`, or empty when it has none. */
    id: string;
    query: Values;
    paging: Paging;
    /** What was posted, and the path that it was posted to. */
    form: Values;
    postedTo?: string;
}

export interface OwnerRequestContext extends RequestContext {
    owner: {id: string};
    place: PlaceRow;
}

/** Where to go next (by default the same page), and what to tell the person there. */
export interface Outcome {
    next?: string;
    confirmation?: string;
}

/** A page, a JPEG, or a redirect. */
export type Reply = ReactElement | Buffer | Outcome;

type Show<V> = (requestContext: V) => Reply | Promise<Reply>;

export type Handling<V> =
    | {method: 'GET'; show: Show<V>}
    /** When `act` refuses, `show` draws the page again with the reason and with what was typed. */
    | {method: 'POST'; act: (requestContext: V) => Promise<Outcome>; show: Show<V>; upload?: string};

/** `signedIn` is any moderator or owner. `owner` is the owner of the path's `:placeId`, on a tier with `perk`. */
export type ConsoleRoute =
    | ({path: string; access: 'signedIn' | 'moderator'} & Handling<RequestContext>)
    | ({path: `/console/my/:placeId${string}`; access: 'owner'; perk?: Perk} & Handling<OwnerRequestContext>);

/** Confirms a decision in the log's own words. */
export function asLogged({log}: Logged, next?: string): Outcome {
    return {next, confirmation: `${log.action}.`};
}
