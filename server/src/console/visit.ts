import type {Paging, Perk} from '@sevenish/contract';
import type {ReactElement} from 'react';
import type {Context} from '../context';
import type {Restaurant} from '../features/restaurants/restaurants';
import type {Exchange} from '../http/endpoints';
import type {Visitor} from './sessions';
import type {Values} from './typed/values';

/** A request that has passed its route's access check. */
export interface Visit {
    context: Context;
    exchange: Exchange;
    visitor: Visitor;
    /** The path's `:id`, or empty when it has none. */
    id: string;
    query: Values;
    paging: Paging;
    /** What was posted, and the path that it was posted to. */
    form: Values;
    postedTo?: string;
}

export interface OwnerVisit extends Visit {
    owner: {id: string};
    place: Restaurant;
}

/** Where to go next (by default the same page), and what to tell the visitor there. */
export interface Outcome {
    next?: string;
    news?: string;
}

/** A page, a JPEG, or a redirect. */
export type Reply = ReactElement | Buffer | Outcome;

type Show<V> = (visit: V) => Reply | Promise<Reply>;

export type Handling<V> =
    | {method: 'GET'; show: Show<V>}
    /** When `act` refuses, `show` draws the page again with the reason and with what was typed. */
    | {method: 'POST'; act: (visit: V) => Promise<Outcome>; show: Show<V>; upload?: string};

/** `signedIn` is any moderator or owner. `owner` is the owner of the path's `:placeId`, on a tier with `perk`. */
export type ConsoleRoute =
    | ({path: string; access: 'signedIn' | 'moderator'} & Handling<Visit>)
    | ({path: `/console/my/:placeId${string}`; access: 'owner'; perk?: Perk} & Handling<OwnerVisit>);
