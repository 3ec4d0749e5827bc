import type {Sender} from '../../entities/thread';
import {reloadSubjects} from '../../services/cache/liveQueries';
import {useDialogs} from '../navigation/useDialogs';
import {useReportMessage} from '../reports/useReportMessage';
import {useServices} from '../useServices';

const CONSEQUENCES = {
    person:
        'Any friendship between you ends, and you leave their plans and crews. ' +
        'You won’t get their messages or requests, or see their ratings and photos. They won’t be told.',
    venue: 'You won’t get messages from this place. It won’t be told.',
    guest: 'You won’t get each other’s messages in this chat. They won’t be told.',
};

const BLOCK = {title: 'Block', icon: 'cancel', destructive: true, value: 'block'} as const;
const AND_REPORT = {...BLOCK, title: 'Block and report a message', icon: 'flag-outline', value: 'report'} as const;
// Cancel comes last, where a late second tap on the menu's Block would land.
const CANCEL = {title: 'Cancel', icon: 'close', value: undefined} as const;

const ENDPOINTS = {
    block: {person: 'blockPerson', venue: 'blockVenue', guest: 'blockGroupGuest'},
    unblock: {person: 'unblockPerson', venue: 'unblockVenue', guest: 'unblockGroupGuest'},
} as const;

/** Both actions return whether they worked, and show their own errors. `block` asks for confirmation. */
export function useBlocking(): Record<keyof typeof ENDPOINTS, (party: Sender) => Promise<boolean>> {
    const {api, chat, queries, notices} = useServices();
    const {choose} = useDialogs();
    const reportMessage = useReportMessage();

    function request(action: keyof typeof ENDPOINTS, party: Sender) {
        const {person, venue, guest} = ENDPOINTS[action];
        if (party.kind === 'guest') {
            return api.call(guest, {id: party.groupId, guestId: party.id});
        }
        return party.kind === 'venue'
            ? api.call(venue, {restaurantId: party.id})
            : api.call(person, {userId: party.id});
    }

    async function change(action: keyof typeof ENDPOINTS, party: Sender) {
        try {
            await request(action, party);
        } catch (error) {
            notices.toastError(error);
            return false;
        }
        void reloadSubjects(queries, 'blocks');
        notices.toast(`${party.name} is ${action}ed.`);
        return true;
    }

    return {
        unblock: party => change('unblock', party),
        async block(party) {
            const threadId = party.groupId ?? chat.conversations.find(each => each.party.id === party.id)?.id;
            const options = threadId ? [BLOCK, AND_REPORT, CANCEL] : [BLOCK, CANCEL];
            const answer = await choose(`Block ${party.name}?`, options, CONSEQUENCES[party.kind]);
            const blocked = answer !== undefined && (await change('block', party));
            if (blocked && answer === 'report') {
                await reportMessage(party, threadId);
            }
            return blocked;
        },
    };
}
