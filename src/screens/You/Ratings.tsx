import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import MyRatingRow from '../../components/you/MyRatingRow';
import type {ScreenOptions} from '../../definitions/Navigator';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';

export const options: ScreenOptions = {topBar: {title: 'My ratings'}};

export default function Ratings() {
    const navigation = useNavigation();
    return (
        <>
            <OfflineBanner />
            <PagedList
                query={usePagedQuery('listMyRatings', {})}
                keyExtractor={rating => rating.id}
                renderItem={({item}) => <MyRatingRow rating={item} />}
                empty={
                    <EmptyState
                        icon="star-outline"
                        title="No ratings yet"
                        message="Open a place where you’ve eaten and tap Rate. Your ratings are kept here."
                        action={{title: 'Explore places', onPress: () => navigation.showInTab('Explore')}}
                    />
                }
            />
        </>
    );
}
