import type {Message, Party} from '@sevenish/contract';
import {useMemo} from 'react';
import {dayAndTime, excerptOf} from '../../entities/chatWording';
import {reloadSubjects} from '../../services/cache/liveQueries';
import {useDialogs} from '../navigation/useDialogs';
import {useReport} from '../reports/useReport';
import {useServices} from '../useServices';

const CONSEQUENCES = {
    person:
        'Any friendship between you ends, and you leave their plans. ' +
        'You won’t get their messages or requests, or see their ratings and photos. They won’t be told.',
    venue: 'You won’t get messages from this place. It won’t be told.',
};

const AND_REPORT = {
    title: 'Block and report a message',
    subtitle: 'Moderators see the one that you choose, and no others.',
    icon: 'flag-outline',
    destructive: true,
    value: 'report',
} as const;

const ENDPOINTS = {
    block: {person: 'blockPerson', venue: 'blockVenue'},
    unblock: {person: 'unblockPerson', venue: 'unblockVenue'},
} as const;

/** Both give whether it was done, and show a failure themselves. `block` asks first. */
export function useBlocking(): Record<keyof typeof ENDPOINTS, (party: Party) => Promise<boolean>> {
    const {api, chat, queries, notices} = useServices();
    const report = useReport();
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

        async function confirmBlock(party: Party) {
            const confirmed = await dialogs.confirm({
                title: `Block ${party.name}?`,
                message: CONSEQUENCES[party.kind],
                confirmTitle: 'Block',
                destructive: true,
            });
            return confirmed && change('block', party);
        }

        async function reportOneOf(messages: Message[]) {
            const now = new Date();
            const chosenId = await dialogs.choose(
                'Report which message?',
                messages.map(({id, body, sentAt}) => ({
                    title: excerptOf(body),
                    subtitle: dayAndTime(sentAt, now),
                    value: id,
                })),
            );
            if (chosenId) {
                report('message', chosenId);
            }
        }

        /** A block takes the thread off the list, so this is the moment to report what is in it. */
        async function offerReport(party: Party, messages: Message[]) {
            const answer = await dialogs.choose(`Block ${party.name}?`, [
                {title: 'Block', subtitle: CONSEQUENCES[party.kind], icon: 'cancel', destructive: true, value: 'block'},
                AND_REPORT,
            ]);
            const blocked = answer !== undefined && (await change('block', party));
            if (blocked && answer === AND_REPORT.value) {
                await reportOneOf(messages);
            }
            return blocked;
        }

        return {
            unblock: party => change('unblock', party),
            async block(party) {
                const messages = await chat.receivedFrom(party.id);
                return messages.length > 0 ? offerReport(party, messages) : confirmBlock(party);
            },
        };
    }, [api, chat, queries, notices, dialogs, report]);
}
