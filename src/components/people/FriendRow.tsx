import type {Person} from '@sevenish/contract';
import {memo} from 'react';
import {partyOf} from '../../entities/chatWording';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {useOpenThread} from '../../hooks/chat/useOpenThread';
import {usePartyMenu} from '../../hooks/friends/usePartyMenu';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import Avatar from '../Avatar';
import IconButton from '../IconButton';
import PersonRow from './PersonRow';

interface Props {
    friend: Person;
}

function FriendRow({friend}: Props) {
    const dialogs = useDialogs();
    const showMenu = usePartyMenu();
    const {openThread} = useOpenThread();
    const removal = useApiMutation('removeFriend', {invalidates: ['listFriends']});
    const party = partyOf(friend);

    async function remove() {
        const confirmed = await dialogs.confirm({
            title: `Remove ${party.name}?`,
            message: 'They can’t invite you to plans any more. A conversation that you already have stays open.',
            confirmTitle: 'Remove',
            destructive: true,
        });
        if (confirmed) {
            removal.mutate({userId: friend.id});
        }
    }

    return (
        <PersonRow
            avatar={<Avatar person={friend} />}
            title={party.name}
            label={`Message ${party.name}`}
            onPress={() => openThread(party)}>
            <IconButton
                icon="dots-horizontal"
                color="muted"
                label={`Options for ${party.name}`}
                onPress={() => showMenu(party, {title: 'Remove friend', icon: 'account-minus-outline', value: remove})}
            />
        </PersonRow>
    );
}

export default memo(FriendRow);
