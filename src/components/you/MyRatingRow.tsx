import type {MyRating} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useRatingMenu} from '../../hooks/ratings/useRatings';
import ContributionRow from '../contribute/ContributionRow';
import IconButton from '../IconButton';
import RatingWords from '../ratings/RatingWords';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    rating: MyRating;
}

const styles = StyleSheet.create({
    words: {flex: 1, gap: 4},
});

export default function MyRatingRow({rating}: Props) {
    const {place} = rating;
    const navigation = useNavigation();
    const showMenu = useRatingMenu(place.id, place);
    return (
        <ContributionRow>
            <Touchable
                onPress={() => (place.listed ? navigation.push('Places/Show', {placeId: place.id}) : showMenu(rating))}
                style={styles.words}>
                <RatingWords rating={rating} heading={<Text variant="rowTitle">{place.name}</Text>} />
                {!place.listed && <StatusLabel title="No longer listed" tone="notice" />}
            </Touchable>
            <IconButton
                icon="dots-horizontal"
                label={`Options for your rating of ${place.name}`}
                color="muted"
                size={22}
                onPress={() => showMenu(rating)}
            />
        </ContributionRow>
    );
}
