import {MAX_SAVED_PLACES} from '@sevenish/contract';
import {QueryObserver} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {apiQuery} from '../api/useApiQuery';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';

export const WHOLE_LIST = {limit: MAX_SAVED_PLACES};

/** Loads the saved places at sign-in and keeps other answers from crowding them out, so they are there offline. */
export function keepShortlist({api, queries}: Core): SessionMember {
    let release = noop;
    return {
        start() {
            release = new QueryObserver(queries, apiQuery(api, 'listSavedPlaces', WHOLE_LIST)).subscribe(noop);
        },
        wipe: () => release(),
    };
}
