import type {Conversation} from '@sevenish/contract';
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
import {useGroupMenu} from '../../hooks/chat/useGroupMenu';
import {usePartyMenu} from '../../hooks/friends/usePartyMenu';
import {useMenu} from '../../hooks/navigation/useMenu';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';

export const options: ScreenOptions = {topBar: {}, hidesTabs: true};

export default function Thread({conversationId}: PeopleRoutes['People/Thread']) {
    const navigation = useNavigation();
    const query = useConversation(conversationId);
    const showMenu = useMenu();
    const showPartyMenu = usePartyMenu();
    const groupActions = useGroupMenu(query.data?.kind === 'group' ? conversationId : undefined);

    function showOptions({party: {kind, id, name}, state}: Conversation) {
        if (kind === 'group') {
            return showMenu(name, groupActions);
        }
        showPartyMenu(
            {kind, id, name, blocked: state === 'blocked'},
            kind === 'venue' && {
                title: 'View place',
                icon: 'storefront-outline',
                value: () => navigation.push('Places/Show', {placeId: id}),
            },
        );
    }
    const menuButton = (conversation: Conversation) =>
        ({id: 'options', label: 'Options', icon: 'dots-horizontal', onPress: () => showOptions(conversation)}) as const;
    useTopBar({
        title: query.data?.party.name,
        right: query.data && !isWithDeletedAccount(query.data) ? [menuButton(query.data)] : [],
    });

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
