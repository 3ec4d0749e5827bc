import type {Conversation} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {dayOrTime, previewOf} from '../../entities/chatWording';
import {isWithDeletedAccount} from '../../entities/thread';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import UnreadCount from '../chat/UnreadCount';
import Icon from '../Icon';
import Text from '../Text';
import IconAvatar from './IconAvatar';
import PartyAvatar from './PartyAvatar';
import PersonRow from './PersonRow';

interface Props {
    conversation: Conversation;
}

const styles = StyleSheet.create({
    aside: {alignSelf: 'stretch', alignItems: 'flex-end', gap: 4, paddingTop: 3},
    marks: {flexDirection: 'row', alignItems: 'center', gap: 4},
});

function ConversationRow({conversation}: Props) {
    const {links, session} = useServices();
    const navigation = useNavigation();
    const now = useMinute();
    const {id, party, link, muted, unreadCount, lastMessageAt} = conversation;
    const preview = previewOf(conversation, session.store.getState().user?.id);
    const when = lastMessageAt && dayOrTime(lastMessageAt, now);
    return (
        <PersonRow
            avatar={
                isWithDeletedAccount(conversation) ? (
                    <IconAvatar icon="account-off-outline" />
                ) : (
                    <PartyAvatar party={party} />
                )
            }
            title={party.name}
            subtitle={preview}
            emphasized={unreadCount > 0 && !muted}
            label={compact([party.name, muted && 'muted', unreadCount && `${unreadCount} unread`, preview, when]).join(
                ', ',
            )}
            onPress={() => (link ? links.follow(link) : navigation.push('People/Thread', {conversationId: id}))}
            aside={
                <View style={styles.aside}>
                    <Text variant="caption">{when}</Text>
                    <View style={styles.marks}>
                        {muted && <Icon name="bell-off-outline" size={16} color="muted" />}
                        <UnreadCount count={unreadCount} muted={muted} />
                    </View>
                </View>
            }
        />
    );
}

export default memo(ConversationRow);
