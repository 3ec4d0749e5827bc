import type {Conversation} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {dayOrTime, previewOf} from '../../entities/chatWording';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import UnreadCount from '../chat/UnreadCount';
import Icon from '../Icon';
import Text from '../Text';
import PersonRow from './PersonRow';

interface Props {
    conversation: Conversation;
    avatar: ReactNode;
    onPress(): void;
}

/** A thread's name and last message, with when it came and how many are unread. */
export default function ThreadRow({conversation, avatar, onPress}: Props) {
    const {session} = useServices();
    const now = useMinute();
    const {party, muted, unreadCount, lastMessageAt} = conversation;
    const preview = previewOf(conversation, session.store.getState().user?.id);
    const when = lastMessageAt && dayOrTime(lastMessageAt, now);
    const spoken = compact([party.name, muted && 'muted', unreadCount && `${unreadCount} unread`, preview, when]);
    return (
        <PersonRow
            avatar={avatar}
            title={party.name}
            subtitle={preview}
            emphasized={unreadCount > 0 && !muted}
            label={spoken.join(', ')}
            onPress={onPress}
            aside={<Text variant="caption">{when}</Text>}
            marks={
                <>
                    {muted && <Icon name="bell-off-outline" size={16} color="muted" />}
                    <UnreadCount count={unreadCount} muted={muted} />
                </>
            }
        />
    );
}
