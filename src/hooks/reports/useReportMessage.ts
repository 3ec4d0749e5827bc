import {dayAndTime, excerptOf} from '../../entities/chatWording';
import type {Sender} from '../../entities/thread';
import {useDialogs} from '../navigation/useDialogs';
import {useServices} from '../useServices';
import {useReport} from './useReport';

/** Asks which of someone's latest messages to report, for when a block has taken their thread off the list. */
export function useReportMessage(): (party: Sender, conversationId?: string) => Promise<void> {
    const {chat, notices} = useServices();
    const {choose} = useDialogs();
    const report = useReport();
    return async (party, conversationId) => {
        const messages = await chat.receivedFrom(party, conversationId).catch(notices.toastError);
        if (messages?.length === 0) {
            notices.toast(`You have no recent messages from ${party.name}.`);
        } else if (messages) {
            const chosenId = await choose(
                'Report which message?',
                messages.map(({id, body, sentAt}) => ({
                    title: excerptOf(body),
                    subtitle: dayAndTime(sentAt, new Date()),
                    value: id,
                })),
                'Moderators see the one that you choose, and no others.',
            );
            if (chosenId) {
                report('message', chosenId);
            }
        }
    };
}
