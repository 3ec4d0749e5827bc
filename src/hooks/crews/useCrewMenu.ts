import type {Crew} from '@sevenish/contract';
import {leavingWarning} from '../../entities/crews';
import {doneIfGone, useApiMutation} from '../api/useApiMutation';
import {useGroupMenu} from '../chat/useGroupMenu';
import {useDialogs} from '../navigation/useDialogs';
import {useMenu} from '../navigation/useMenu';
import {useNavigation} from '../navigation/useNavigation';
import {useReport} from '../reports/useReport';

export function useCrewMenu(conversationId: string | undefined): (crew: Crew) => void {
    const showMenu = useMenu();
    const {confirm} = useDialogs();
    const navigation = useNavigation();
    const report = useReport();
    const chatActions = useGroupMenu(conversationId);
    const leaving = useApiMutation('leaveCrew', {
        invalidates: ['listCrews', 'listConversations'],
        whenResendRefused: doneIfGone,
        onSuccess: () => navigation.close(),
    });

    async function leave(crew: Crew) {
        const question = {title: `Leave ${crew.name}?`, message: leavingWarning(crew)};
        if (await confirm({...question, confirmTitle: 'Leave', destructive: true})) {
            leaving.mutate({id: crew.id});
        }
    }

    return crew => {
        const {id: crewId, name, isLeader} = crew;
        showMenu(name, [
            isLeader && {
                title: 'Rename',
                icon: 'pencil-outline',
                value: () => navigation.openModal('Crews/Rename', {crewId}),
            },
            {
                title: isLeader ? 'Add or remove people' : 'People in this crew',
                icon: 'account-multiple-outline',
                value: () => navigation.push('Crews/Members', {crewId}),
            },
            ...chatActions,
            !isLeader && {title: 'Report its name', icon: 'flag-outline', value: () => report('crew', crewId)},
            {title: 'Leave this crew', icon: 'exit-to-app', destructive: true, value: () => leave(crew)},
        ]);
    };
}
