import type {Rating} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import Avatar from '../Avatar';
import ContributionRow from '../contribute/ContributionRow';
import IconButton from '../IconButton';
import Text from '../Text';
import RatingWords from './RatingWords';

interface Props {
    rating: Rating;
    isMine: boolean;
    onMenu(rating: Rating): void;
}

const styles = StyleSheet.create({
    words: {flex: 1, gap: 4, marginLeft: 12},
});

export default function RatingRow({rating, isMine, onMenu}: Props) {
    const {author} = rating;
    return (
        <ContributionRow>
            <Avatar person={author} size={40} />
            <View accessible style={styles.words}>
                <RatingWords
                    rating={rating}
                    heading={<Text variant="bodyBold">{isMine ? 'Your rating' : author.displayName}</Text>}
                />
            </View>
            <IconButton
                icon="dots-horizontal"
                label={isMine ? 'Options for your rating' : `Options for the rating by ${author.displayName}`}
                color="muted"
                size={22}
                onPress={() => onMenu(rating)}
            />
        </ContributionRow>
    );
}
