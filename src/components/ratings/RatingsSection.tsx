import type {PlaceCard} from '@sevenish/contract';
import {differenceBy} from 'es-toolkit';
import {usePlaceMemories} from '../../hooks/memories/usePlaceMemories';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useRatingMenu, useRatings} from '../../hooks/ratings/useRatings';
import MenuRow from '../MenuRow';
import SectionHeader from '../SectionHeader';
import SectionState from '../SectionState';
import SkeletonRows from '../SkeletonRows';
import RatingBars from './RatingBars';
import RatingRow from './RatingRow';

interface Props {
    place: PlaceCard;
}

const SHOWN = 3;

export default function RatingsSection({place: {id: placeId, ratingCount}}: Props) {
    const navigation = useNavigation();
    const query = useRatings(placeId);
    const showMenu = useRatingMenu(placeId);
    // Friends' ratings are already shown further up the screen.
    const friendsRatings = usePlaceMemories(placeId).ratings;
    if ((query.data?.length ?? 0) === 0 && ratingCount === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader title="Ratings" />
            <SectionState query={query} skeleton={<SkeletonRows count={2} leading="avatar" />}>
                {ratings => (
                    <>
                        <RatingBars summary={query.summary} />
                        {differenceBy(ratings, friendsRatings, ({id}) => id)
                            .slice(0, SHOWN)
                            .map(rating => (
                                <RatingRow
                                    key={rating.id}
                                    rating={rating}
                                    isMine={rating === query.summary?.mine}
                                    onMenu={showMenu}
                                />
                            ))}
                        {ratings.length > SHOWN && (
                            <MenuRow
                                icon="star-outline"
                                title="See all ratings"
                                onPress={() => navigation.push('Contribute/Ratings', {placeId})}
                            />
                        )}
                    </>
                )}
            </SectionState>
        </>
    );
}
