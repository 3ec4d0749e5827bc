import type {FellowMember} from '@sevenish/contract';
import {skipToken} from '@tanstack/react-query';
import {compact} from 'es-toolkit';
import {fellowIn} from '../../entities/thread';
import {useApiQuery} from '../api/useApiQuery';
import {usePartyMenu} from '../friends/usePartyMenu';
import {useDialogs} from '../navigation/useDialogs';
import type {MenuAction} from '../navigation/useMenu';
import {useServices} from '../useServices';

const standingOf = ({role, blocked}: FellowMember) =>
    compact([role === 'guest' && 'Guest', blocked && 'Blocked']).join(' · ') || undefined;

/** What a screen's menu offers for a group's thread. */
export function useGroupMenu(id: string | undefined): MenuAction[] {
    const {api, chat, notices} = useServices();
    const {choose} = useDialogs();
    const showPartyMenu = usePartyMenu();
    const {data: muted} = useApiQuery('getConversation', id ? {id} : skipToken, {
        select: group => Boolean(group.muted),
    });
    if (!id) {
        return [];
    }

    const toggleMute = async () => {
        await api.call(muted ? 'unmuteConversation' : 'muteConversation', {id});
        chat.conversations.update(id, {muted: !muted});
        notices.toast(muted ? 'Chat unmuted.' : 'Chat muted. News of plans will still reach you.');
    };

    const chooseSomeone = async () => {
        const {members} = await api.call('getGroupMembers', {id});
        if (members.length === 0) {
            return notices.toast('Nobody else is in this chat.');
        }
        const options = members.map(each => ({title: each.displayName, subtitle: standingOf(each), value: each}));
        const member = await choose('Report or block', options);
        if (member) {
            showPartyMenu({...fellowIn(id, member), blocked: member.blocked});
        }
    };

    return [
        {
            title: muted ? 'Unmute chat' : 'Mute chat',
            icon: muted ? 'bell-outline' : 'bell-off-outline',
            value: () => toggleMute().catch(notices.toastError),
        },
        {
            title: 'Report or block someone',
            icon: 'account-alert-outline',
            value: () => chooseSomeone().catch(notices.toastError),
        },
    ];
}
