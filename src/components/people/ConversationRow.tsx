import type {Conversation} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {memo} from 'react';
import {View} from 'react-native';
import {dayOrTime, previewOf} from '../../entities/chatWording';
import {isWithDeletedAccount} from '../../entities/thread';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import Text from '../Text';
import IconAvatar from './IconAvatar';
import PartyAvatar from './PartyAvatar';
import PersonRow from './PersonRow';

interface Props {
    conversation: Conversation;
}

const MOST_COUNTED = 99;

const useStyles = themedStyles(colors => ({
    aside: {alignSelf: 'stretch', alignItems: 'flex-end', gap: 4, paddingTop: 3},
    count: {
        minWidth: 20,
        alignItems: 'center',
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: 20,
        backgroundColor: colors.brand,
    },
}));

function ConversationRow({conversation}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const now = useMinute();
    const {id, party, unreadCount, lastMessageAt} = conversation;
    const preview = previewOf(conversation);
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
            emphasized={unreadCount > 0}
            label={compact([party.name, unreadCount && `${unreadCount} unread`, preview, when]).join(', ')}
            onPress={() => navigation.push('People/Thread', {conversationId: id})}
            aside={
                <View style={styles.aside}>
                    <Text variant="caption">{when}</Text>
                    {unreadCount > 0 && (
                        <View style={styles.count}>
                            <Text variant="captionBold" color="onBrand">
                                {unreadCount > MOST_COUNTED ? `${MOST_COUNTED}+` : unreadCount}
                            </Text>
                        </View>
                    )}
                </View>
            }
        />
    );
}

export default memo(ConversationRow);
