import {crewLink} from '@sevenish/contract';
import {useState} from 'react';
import ChatSegments from '../../components/chat/ChatSegments';
import GroupThread from '../../components/chat/GroupThread';
import CrewOverview from '../../components/crews/CrewOverview';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {CrewsRoutes} from '../../definitions/routes/Crews';
import {useCrew} from '../../hooks/crews/useCrew';
import {useCrewMenu} from '../../hooks/crews/useCrewMenu';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';

export const options: ScreenOptions = {topBar: {title: 'Crew'}, hidesTabs: true};

export default function Show({crewId, chat = false}: CrewsRoutes['Crews/Show']) {
    const [onChat, setOnChat] = useState(chat);
    const query = useCrew(crewId);
    const loaded = query.data;
    const showMenu = useCrewMenu(loaded?.conversationId);
    useTopBar({
        title: loaded?.name,
        right: loaded ? [{id: 'more', label: 'More', icon: 'dots-horizontal', onPress: () => showMenu(loaded)}] : [],
    });
    useMuteBanners(crewLink(crewId));
    return (
        <>
            <OfflineBanner />
            <QueryState query={query} skeleton={<SkeletonRows count={4} leading="avatar" />}>
                {crew => (
                    <>
                        <ChatSegments
                            title="Crew"
                            conversationId={crew.conversationId}
                            onChat={onChat}
                            onChange={setOnChat}
                        />
                        {onChat ? <GroupThread conversationId={crew.conversationId} /> : <CrewOverview crew={crew} />}
                    </>
                )}
            </QueryState>
        </>
    );
}
