import type {Plan, PlanSummary} from '@sevenish/contract';
import {isEqual, omit} from 'es-toolkit';
import {apiQuery, COMING_PLANS} from '../api/queries';
import type {Core} from '../createCore';
import type {SessionMember} from '../session/members';

const PLANS_LOADED_AHEAD = 10;

/** A plan that was only seen in the list can be opened offline too, to answer it or to find the way there. */
export function keepComingPlans({api, queries, offlineCopies}: Core): SessionMember {
    function loadAhead(listed: PlanSummary) {
        const query = apiQuery(api, 'getPlan', {id: listed.id});
        const stored = queries.getQueryData<Plan>(query.queryKey);
        const isBehind = !isEqual(stored, {...stored, ...omit(listed, ['unreadCount'])});
        const loadsItself = queries.getQueryCache().find(query)?.isActive();
        if (isBehind && !loadsItself) {
            void queries.prefetchQuery({...query, staleTime: 0});
        }
    }

    return {
        start() {
            offlineCopies.keep(apiQuery(api, 'listPlans', COMING_PLANS), ({data, isSuccess, isFetching, isEnabled}) => {
                if (isEnabled && isSuccess && !isFetching) {
                    data.items.slice(0, PLANS_LOADED_AHEAD).forEach(loadAhead);
                }
            });
        },
    };
}
