import {threadLink, type Conversation} from '@sevenish/contract';
import AboveKeyboard from '../../components/chat/AboveKeyboard';
import ThreadFooter from '../../components/chat/ThreadFooter';
import ThreadMessages from '../../components/chat/ThreadMessages';
import ThreadSkeleton from '../../components/chat/ThreadSkeleton';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PeopleRoutes} from '../../definitions/routes/People';
import {isWithDeletedAccount} from '../../entities/thread';
import {useConversation} from '../../hooks/chat/useConversation';
import {usePartyMenu} from '../../hooks/friends/usePartyMenu';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';

export const options: ScreenOptions = {topBar: {}, hidesTabs: true};

export default function Thread({conversationId}: PeopleRoutes['People/Thread']) {
    const navigation = useNavigation();
    const query = useConversation(conversationId);
    const showMenu = usePartyMenu();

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
    useTopBar({
        title: query.data?.party.name,
        right: query.data && !isWithDeletedAccount(query.data) ? [menuButton(query.data)] : [],
    });
    useMuteBanners(threadLink(conversationId));

    return (
        <AboveKeyboard>
            <OfflineBanner message="Messages send when you reconnect." />
            <QueryState query={query} skeleton={<ThreadSkeleton />}>
                {conversation => (
                    <>
                        <ThreadMessages conversation={conversation} />
                        <ThreadFooter conversation={conversation} />
                    </>
                )}
            </QueryState>
        </AboveKeyboard>
    );
}
