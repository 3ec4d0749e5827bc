import {NOTICE_DAYS} from '@sevenish/contract';
import {useEffect} from 'react';
import EmptyState from '../../components/EmptyState';
import NoticeRow from '../../components/notifications/NoticeRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useScreenVisible} from '../../hooks/navigation/useScreenVisible';
import {useUnseenNotices} from '../../hooks/notifications/useUnseenNotices';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'Notifications'}};

export default function Notifications() {
    const {markSeen} = useServices().notifications.unseen;
    const notices = usePagedQuery('listNotices', {}, {staleTime: 0});
    const unseen = useUnseenNotices();
    const visible = useScreenVisible();
    // Wait until the newest is listed. The rows stay marked as new until the list reloads.
    const showsThem = visible && notices.data?.some(({id}) => id === unseen[0]?.id);
    useEffect(() => {
        if (showsThem) {
            markSeen(unseen);
        }
    }, [markSeen, showsThem, unseen]);

    return (
        <>
            <OfflineBanner />
            <PagedList
                query={notices}
                keyExtractor={({id}) => id}
                renderItem={({item}) => <NoticeRow notice={item} />}
                skeleton={<SkeletonRows leading="avatar" />}
                empty={
                    <EmptyState
                        icon="bell-outline"
                        title="No notifications"
                        message={`Start a plan or add a friend. Invitations, results and requests show here for ${NOTICE_DAYS} days.`}
                    />
                }
            />
        </>
    );
}
