import {MAX_SAVED_PLACES} from '@sevenish/contract';
import {apiQuery} from '../api/useApiQuery';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';

export const WHOLE_LIST = {limit: MAX_SAVED_PLACES};

export function keepShortlist({api, offlineCopies}: Core): SessionMember {
    return {
        start() {
            offlineCopies.keep(apiQuery(api, 'listSavedPlaces', WHOLE_LIST));
        },
    };
}
