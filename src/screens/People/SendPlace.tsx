import PlaceToSend from '../../components/chat/PlaceToSend';
import RecipientRow from '../../components/chat/RecipientRow';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import FindFriends from '../../components/people/FindFriends';
import QueryState from '../../components/QueryState';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PeopleRoutes} from '../../definitions/routes/People';
import {asOnePage} from '../../hooks/api/usePagedQuery';
import {useRecipients} from '../../hooks/chat/useRecipients';
import {usePlace} from '../../hooks/places/usePlace';

export const options: ScreenOptions = {topBar: {title: 'Send to friends'}};

export default function SendPlace({placeId}: PeopleRoutes['People/SendPlace']) {
    const {card, ...placeQuery} = usePlace(placeId);
    const {send, ...recipients} = useRecipients();
    const skeleton = <SkeletonRows leading="avatar" />;
    return (
        <>
            <OfflineBanner message="Messages send when you reconnect." />
            <QueryState query={{...placeQuery, data: card}} skeleton={skeleton}>
                {place => (
                    <>
                        <PlaceToSend place={place} />
                        <PagedList
                            query={asOnePage(recipients)}
                            keyExtractor={({id}) => id}
                            renderItem={({item}) => <RecipientRow recipient={item} onSend={() => send(place, item)} />}
                            skeleton={skeleton}
                            empty={
                                <EmptyState
                                    icon="account-multiple-outline"
                                    title="Nobody to send it to yet"
                                    message="Add a friend, and you can send them any place."
                                />
                            }
                            footer={<FindFriends />}
                        />
                    </>
                )}
            </QueryState>
        </>
    );
}
