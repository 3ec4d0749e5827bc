import {boxContains, snapBoxOutward, type Box, type Point} from '@sevenish/contract';
import type {Query, QueryClient} from '@tanstack/react-query';
import {isEqual, isPlainObject} from 'es-toolkit';
import type {Session} from '../session/createSession';

const isPoint = (data: unknown): data is Point => isPlainObject(data) && 'lat' in data && 'lng' in data;

/** Goes by what an answer holds and not by its endpoint, so that a new screen is covered unasked. */
function tellsOf({queryKey, state: {data}}: Query, name: string, box: Box): boolean {
    const stored = JSON.stringify([queryKey, data]);
    const isMentioned = [name, snapBoxOutward(box)].some(trace => stored.includes(JSON.stringify(trace)));
    return isMentioned || (isPoint(data) && boxContains(box, data));
}

/** When the home area goes or changes, here or on another phone, the stored answers that tell of it go too. */
export function forgetFormerHome(queries: QueryClient, {store}: Pick<Session, 'store'>): void {
    store.subscribe(({user}, {user: before}) => {
        const {homeAreaName: name, homeAreaBBox: box} = before ?? {};
        if (user && name && box && !isEqual([name, box], [user.homeAreaName, user.homeAreaBBox])) {
            void queries.resetQueries({predicate: query => query.meta?.persist !== false && tellsOf(query, name, box)});
        }
    });
}
