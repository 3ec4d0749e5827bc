import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import RatingBars from '../../components/ratings/RatingBars';
import RatingRow from '../../components/ratings/RatingRow';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useRatingMenu, useRatings} from '../../hooks/ratings/useRatings';

interface Props {
    placeId: string;
}

export const options: ScreenOptions = {topBar: {title: 'Ratings'}};

export default function Ratings({placeId}: Props) {
    const navigation = useNavigation();
    const query = useRatings(placeId);
    const showMenu = useRatingMenu(placeId);
    const rate = () => navigation.openModal('Contribute/Rate', {placeId});
    useTopBar({right: [{id: 'rate', label: 'Rate', onPress: rate}]});

    return (
        <>
            <OfflineBanner />
            <PagedList
                query={query}
                keyExtractor={rating => rating.id}
                renderItem={({item}) => (
                    <RatingRow rating={item} isMine={item === query.summary?.mine} onMenu={showMenu} />
                )}
                ListHeaderComponent={<RatingBars summary={query.summary} />}
                skeleton={<SkeletonRows leading="avatar" />}
                empty={
                    <EmptyState
                        icon="star-outline"
                        title="No ratings yet"
                        action={{title: 'Rate this place', onPress: rate}}
                    />
                }
            />
        </>
    );
}
