import type {Rating} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {formatDayShared} from '../../entities/contributionWording';
import Avatar from '../Avatar';
import ContributionRow from '../contribute/ContributionRow';
import IconButton from '../IconButton';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import OwnersReply from './OwnersReply';
import Stars from './Stars';

interface Props {
    rating: Rating;
    isMine: boolean;
    onMenu(rating: Rating): void;
}

const WITHHELD = {
    held: {title: 'Only you see this until it’s reviewed', tone: 'notice'},
    hidden: {title: 'Hidden by a moderator', tone: 'danger'},
} as const;

const styles = StyleSheet.create({
    words: {flex: 1, gap: 4, marginLeft: 12},
    verdict: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
});

export default function RatingRow({rating, isMine, onMenu}: Props) {
    const {author, stars, text, state, reply, updatedAt} = rating;
    return (
        <ContributionRow>
            <Avatar person={author} size={40} />
            <View accessible style={styles.words}>
                <View>
                    <Text variant="bodyBold">{isMine ? 'Your rating' : author.displayName}</Text>
                    <View style={styles.verdict}>
                        <Stars stars={stars} />
                        <Text variant="secondary">{formatDayShared(updatedAt)}</Text>
                    </View>
                </View>
                {text ? <Text>{text}</Text> : null}
                {state !== 'shown' && <StatusLabel {...WITHHELD[state]} />}
                {reply && <OwnersReply reply={reply} />}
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
