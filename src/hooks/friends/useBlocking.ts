import type {Party} from '@sevenish/contract';
import {useMemo} from 'react';
import {reloadSubjects} from '../../services/cache/liveQueries';
import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';

const CONSEQUENCES = {
    person: 'You won’t get their messages or requests, or see their ratings and photos. They won’t be told.',
    venue: 'You won’t get messages from this place. It won’t be told.',
};

const ENDPOINTS = {
    block: {person: 'blockPerson', venue: 'blockVenue'},
    unblock: {person: 'unblockPerson', venue: 'unblockVenue'},
} as const;

/** Both give whether it was done, and show a failure themselves. `block` asks first. */
export function useBlocking(): Record<keyof typeof ENDPOINTS, (party: Party) => Promise<boolean>> {
    const {api, queries, notices} = useServices();
    const dialogs = useDialogs();
    return useMemo(() => {
        async function change(action: keyof typeof ENDPOINTS, {kind, id, name}: Party) {
            try {
                const {person, venue} = ENDPOINTS[action];
                await (kind === 'venue' ? api.call(venue, {restaurantId: id}) : api.call(person, {userId: id}));
            } catch (error) {
                notices.toastError(error);
                return false;
            }
            void reloadSubjects(queries, 'blocks');
            notices.toast(`${name} is ${action}ed.`);
            return true;
        }

        return {
            unblock: party => change('unblock', party),
            async block(party) {
                const confirmed = await dialogs.confirm({
                    title: `Block ${party.name}?`,
                    message: CONSEQUENCES[party.kind],
                    confirmTitle: 'Block',
                    destructive: true,
                });
                return confirmed && change('block', party);
            },
        };
    }, [api, queries, notices, dialogs]);
}
