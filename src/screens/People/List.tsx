import {PEOPLE_LINK} from '@sevenish/contract';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import EmptyState from '../../components/EmptyState';
import HowWasItCard from '../../components/memories/HowWasItCard';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import FindFriends from '../../components/people/FindFriends';
import PeopleListRow from '../../components/people/PeopleListRow';
import PlansSection from '../../components/plans/PlansSection';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import {toPeopleRows} from '../../factories/peopleRows';
import {asOnePage} from '../../hooks/api/usePagedQuery';
import {useWholeList} from '../../hooks/api/useWholeList';
import {useFriends} from '../../hooks/friends/useFriends';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';
import {useNotificationsButton} from '../../hooks/notifications/useNotificationsButton';
import {useComingPlans} from '../../hooks/plans/useComingPlans';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import {reloadPeople} from '../../services/cache/liveQueries';

export const options: ScreenOptions = {topBar: {title: 'People'}};

export default function List() {
    const {queries, chat} = useServices();
    const navigation = useNavigation();
    const requests = useWholeList('listFriendRequests');
    const conversations = useWholeList('listConversations');
    const friends = useFriends();
    const crews = useWholeList('listCrews');
    const plans = useComingPlans();
    const now = useMinute();
    const unsent = useStore(chat.outbox.store, state => state.items);
    const rows = useMemo(
        () =>
            requests.data &&
            conversations.data &&
            friends.data &&
            crews.data &&
            toPeopleRows(
                {
                    requests: requests.data,
                    conversations: conversations.data,
                    friends: friends.data,
                    crews: crews.data,
                    plans: plans.data ?? [],
                    unsent,
                },
                now,
            ),
        [requests.data, conversations.data, friends.data, crews.data, plans.data, unsent, now],
    );
    const isNewcomer = rows?.length === 0 && plans.data?.length === 0;

    useMuteBanners(PEOPLE_LINK);
    useTopBar({
        right: [
            {
                id: 'add',
                label: 'Add a friend',
                icon: 'account-plus-outline',
                onPress: () => navigation.openModal('People/AddFriend'),
            },
            useNotificationsButton(),
        ],
    });

    return (
        <>
            <OfflineBanner />
            <PagedList
                query={asOnePage({
                    data: rows,
                    error: requests.error ?? conversations.error ?? friends.error ?? crews.error,
                    refetch: () => reloadPeople(queries),
                })}
                ListHeaderComponent={
                    <>
                        <HowWasItCard />
                        {!isNewcomer && <PlansSection />}
                    </>
                }
                keyExtractor={({key}) => key}
                getItemType={({kind}) => kind}
                renderItem={({item}) => <PeopleListRow row={item} />}
                skeleton={<SkeletonRows leading="avatar" />}
                empty={
                    isNewcomer ? (
                        <EmptyState
                            icon="account-multiple-outline"
                            title="Dinner’s better with company"
                            message="Pick a few places and let your friends vote. They don’t need the app."
                            action={{title: 'Start a plan', onPress: () => navigation.openModal('Plans/New', {})}}
                        />
                    ) : (
                        <></>
                    )
                }
                footer={<FindFriends />}
            />
        </>
    );
}
