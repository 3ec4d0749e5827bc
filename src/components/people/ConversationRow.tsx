import type {Conversation} from '@sevenish/contract';
import {memo} from 'react';
import {isWithDeletedAccount} from '../../entities/thread';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';
import IconAvatar from './IconAvatar';
import PartyAvatar from './PartyAvatar';
import ThreadRow from './ThreadRow';

interface Props {
    conversation: Conversation;
}

function ConversationRow({conversation}: Props) {
    const {links} = useServices();
    const navigation = useNavigation();
    const {id, party, link} = conversation;
    return (
        <ThreadRow
            conversation={conversation}
            avatar={
                isWithDeletedAccount(conversation) ? (
                    <IconAvatar icon="account-off-outline" />
                ) : (
                    <PartyAvatar party={party} />
                )
            }
            onPress={() => (link ? links.follow(link) : navigation.push('People/Thread', {conversationId: id}))}
        />
    );
}

export default memo(ConversationRow);
