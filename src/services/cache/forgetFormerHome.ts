import {boxContains, snapBoxOutward, type Box, type Point} from '@sevenish/contract';
import type {Query, QueryClient} from '@tanstack/react-query';
import {isEqual, isPlainObject} from 'es-toolkit';
import type {Session} from '../session/createSession';

const isPoint = (data: unknown): data is Point => isPlainObject(data) && 'lat' in data && 'lng' in data;

/** Checks an answer's content instead of its endpoint, so new screens are covered automatically. */
function tellsOf({queryKey, state: {data}}: Query, name: string, box: Box): boolean {
    const stored = JSON.stringify([queryKey, data]);
    const isMentioned = [name, snapBoxOutward(box)].some(trace => stored.includes(JSON.stringify(trace)));
    return isMentioned || (isPoint(data) && boxContains(box, data));
}

/** When the home area is removed or changed, on any phone, drops the stored answers that mention it. */
export function forgetFormerHome(queries: QueryClient, {store}: Pick<Session, 'store'>): void {
    store.subscribe(({user}, {user: before}) => {
        const {homeAreaName: name, homeAreaBBox: box} = before ?? {};
        if (user && name && box && !isEqual([name, box], [user.homeAreaName, user.homeAreaBBox])) {
            void queries.resetQueries({predicate: query => query.meta?.persist !== false && tellsOf(query, name, box)});
        }
    });
}
