import type {Sender} from '../../entities/thread';
import {useMenu, type MenuAction} from '../navigation/useMenu';
import {useReport} from '../reports/useReport';
import {useReportMessage} from '../reports/useReportMessage';
import {useBlocking} from './useBlocking';

const REPORT_TARGETS = {person: 'user', venue: 'place'} as const;

/** The action sheet for a person, a guest or a place: the given actions, then Report and Block. */
export function usePartyMenu(): (party: Sender & {blocked?: boolean}, ...actions: (MenuAction | false)[]) => void {
    const showMenu = useMenu();
    const report = useReport();
    const reportMessage = useReportMessage();
    const {block, unblock} = useBlocking();
    return (party, ...actions) => {
        const {kind, id} = party;
        showMenu(party.name, [
            ...actions,
            kind !== 'guest' && {title: 'Report', icon: 'flag-outline', value: () => report(REPORT_TARGETS[kind], id)},
            Boolean(party.blocked || party.groupId) && {
                title: 'Report a message',
                icon: 'message-alert-outline',
                value: () => reportMessage(party),
            },
            party.blocked
                ? {title: 'Unblock', icon: 'account-check-outline', value: () => unblock(party)}
                : {title: 'Block', icon: 'cancel', destructive: true, value: () => block(party)},
        ]);
    };
}
