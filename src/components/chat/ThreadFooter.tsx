import {PLACE_TAKES_NO_MESSAGES, type Conversation} from '@sevenish/contract';
import {useBlocking} from '../../hooks/friends/useBlocking';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import Notice from '../Notice';
import Composer from './Composer';

interface Props {
    conversation: Conversation;
}

const CLOSED = {tone: 'neutral', icon: 'message-off-outline'} as const;

/** The composer, or the reason why there is none. */
export default function ThreadFooter({conversation: {id, kind, state, party, partyLeft}}: Props) {
    const navigation = useNavigation();
    const {unblock} = useBlocking();
    if (state === 'open') {
        return <Composer conversationId={id} />;
    }
    if (state === 'blocked') {
        const action = {title: 'Unblock', onPress: () => unblock(party)};
        return <Notice tone="neutral" icon="cancel" message={`You blocked ${party.name}`} action={action} />;
    }
    if (kind === 'friend') {
        return <Notice {...CLOSED} message="This account was deleted. Your own messages stay." />;
    }
    if (partyLeft) {
        const action = {title: 'View place', onPress: () => navigation.push('Places/Show', {placeId: party.id})};
        return (
            <Notice
                {...CLOSED}
                message="The owner that you wrote to has left. Only you can read this."
                action={action}
            />
        );
    }
    return <Notice {...CLOSED} message={PLACE_TAKES_NO_MESSAGES} />;
}
