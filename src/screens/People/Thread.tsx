import {threadLink, type Conversation} from '@sevenish/contract';
import AboveKeyboard from '../../components/chat/AboveKeyboard';
import Composer from '../../components/chat/Composer';
import ThreadMessages from '../../components/chat/ThreadMessages';
import ThreadSkeleton from '../../components/chat/ThreadSkeleton';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PeopleRoutes} from '../../definitions/routes/People';
import {useConversation} from '../../hooks/chat/useConversation';
import {useBlocking} from '../../hooks/friends/useBlocking';
import {usePartyMenu} from '../../hooks/friends/usePartyMenu';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';

export const options: ScreenOptions = {topBar: {}, hidesTabs: true};

export default function Thread({conversationId}: PeopleRoutes['People/Thread']) {
    const navigation = useNavigation();
    const query = useConversation(conversationId);
    const showMenu = usePartyMenu();
    const {unblock} = useBlocking();

    const menuButton = ({party, state}: Conversation) =>
        ({
            id: 'options',
            label: 'Options',
            icon: 'dots-horizontal',
            onPress: () =>
                showMenu(
                    {...party, blocked: state === 'blocked'},
                    party.kind === 'venue' && {
                        title: 'View place',
                        icon: 'storefront-outline',
                        value: () => navigation.push('Places/Show', {placeId: party.id}),
                    },
                ),
        }) as const;
    useTopBar({title: query.data?.party.name, right: query.data && [menuButton(query.data)]});
    useMuteBanners(threadLink(conversationId));

    return (
        <AboveKeyboard>
            <OfflineBanner message="Messages send when you reconnect." />
            <QueryState query={query} skeleton={<ThreadSkeleton />}>
                {conversation => (
                    <>
                        <ThreadMessages conversation={conversation} />
                        {conversation.state === 'open' && <Composer conversationId={conversationId} />}
                        {conversation.state === 'closed' && (
                            <Notice
                                tone="neutral"
                                icon="message-off-outline"
                                message="This place no longer takes messages."
                            />
                        )}
                        {conversation.state === 'blocked' && (
                            <Notice
                                tone="neutral"
                                icon="cancel"
                                message={`You blocked ${conversation.party.name}`}
                                action={{title: 'Unblock', onPress: () => unblock(conversation.party)}}
                            />
                        )}
                    </>
                )}
            </QueryState>
        </AboveKeyboard>
    );
}
