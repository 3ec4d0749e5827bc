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
export default function ThreadFooter({conversation}: Props) {
    const {kind, state, party, partyLeft} = conversation;
    const navigation = useNavigation();
    const {unblock} = useBlocking();
    if (state === 'open' || party.kind === 'group') {
        return <Composer conversation={conversation} />;
    }
    if (state === 'blocked') {
        const blocked = {...party, kind: party.kind};
        const action = {title: 'Unblock', onPress: () => unblock(blocked)};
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
