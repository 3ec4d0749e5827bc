import type {Rating} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatDayShared} from '../../entities/contributionWording';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import OwnersReply from './OwnersReply';
import Stars from './Stars';

interface Props {
    rating: Rating;
    heading: ReactNode;
}

const WITHHELD = {
    held: {title: 'Only you see this until it’s reviewed', tone: 'notice'},
    hidden: {title: 'Hidden by a moderator', tone: 'danger'},
} as const;

const styles = StyleSheet.create({
    verdict: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
});

export default function RatingWords({rating: {stars, text, state, reply, updatedAt}, heading}: Props) {
    return (
        <>
            <View>
                {heading}
                <View style={styles.verdict}>
                    <Stars stars={stars} />
                    <Text variant="secondary">{formatDayShared(updatedAt)}</Text>
                </View>
            </View>
            {text ? <Text>{text}</Text> : null}
            {state !== 'shown' && <StatusLabel {...WITHHELD[state]} />}
            {reply && <OwnersReply reply={reply} />}
        </>
    );
}
