import {apiQuery, ALL_SAVED_PLACES} from '../api/queries';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';

export function keepSavedPlaces({api, offlineCopies}: Core): SessionMember {
    return {
        start() {
            offlineCopies.keep(apiQuery(api, 'listSavedPlaces', ALL_SAVED_PLACES));
        },
    };
}
