import type {Party} from '@sevenish/contract';
import {reloadSubjects} from '../../services/cache/liveQueries';
import {useDialogs} from '../navigation/useDialogs';
import {useReportMessage} from '../reports/useReportMessage';
import {useServices} from '../useServices';

const CONSEQUENCES = {
    person:
        'Any friendship between you ends, and you leave their plans. ' +
        'You won’t get their messages or requests, or see their ratings and photos. They won’t be told.',
    venue: 'You won’t get messages from this place. It won’t be told.',
};

const BLOCK = {title: 'Block', icon: 'cancel', destructive: true, value: 'block'} as const;
const AND_REPORT = {...BLOCK, title: 'Block and report a message', icon: 'flag-outline', value: 'report'} as const;
// Last, where a late second tap on the menu's Block would fall.
const CANCEL = {title: 'Cancel', icon: 'close', value: undefined} as const;

const ENDPOINTS = {
    block: {person: 'blockPerson', venue: 'blockVenue'},
    unblock: {person: 'unblockPerson', venue: 'unblockVenue'},
} as const;

/** Both give whether it was done, and show a failure themselves. `block` asks first. */
export function useBlocking(): Record<keyof typeof ENDPOINTS, (party: Party) => Promise<boolean>> {
    const {api, chat, queries, notices} = useServices();
    const {choose} = useDialogs();
    const reportMessage = useReportMessage();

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
            const thread = chat.conversations.find(each => each.party.id === party.id);
            const options = thread ? [BLOCK, AND_REPORT, CANCEL] : [BLOCK, CANCEL];
            const answer = await choose(`Block ${party.name}?`, options, CONSEQUENCES[party.kind]);
            const blocked = answer !== undefined && (await change('block', party));
            if (blocked && answer === 'report') {
                await reportMessage(party, thread?.id);
            }
            return blocked;
        },
    };
}
