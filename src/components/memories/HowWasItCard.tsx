import type {RatingPrompt} from '@sevenish/contract';
import {View} from 'react-native';
import {useRatingPrompt} from '../../hooks/memories/useRatingPrompt';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, RADIUS} from '../../styles/tokens';
import IconButton from '../IconButton';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Stars from '../ratings/Stars';
import Text from '../Text';
import Touchable from '../Touchable';

const useStyles = themedStyles(colors => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: GUTTER,
        marginVertical: 12,
        borderRadius: RADIUS,
        backgroundColor: colors.tint,
    },
    question: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12, paddingRight: 0},
    words: {flex: 1, gap: 2},
    invitation: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8},
}));

/** Asks once, the day after a meal. Rating and dismissing both count as the answer. */
export default function HowWasItCard() {
    const styles = useStyles();
    const navigation = useNavigation();
    const {prompt, dismiss} = useRatingPrompt();

    function rate({planId, place}: RatingPrompt) {
        dismiss(planId);
        void navigation.openModal('Contribute/Rate', {placeId: place.id});
    }

    if (!prompt) {
        return null;
    }
    const question = `How was ${prompt.place.name}?`;
    return (
        <View style={styles.card}>
            <Touchable aria-label={`${question} Rate it`} onPress={() => rate(prompt)} style={styles.question}>
                <PlaceThumbnail place={prompt.place} size={44} />
                <View style={styles.words}>
                    <Text variant="rowTitle">{question}</Text>
                    <View style={styles.invitation}>
                        <Stars stars={0} />
                        <Text variant="secondaryBold" color="brand">
                            Rate it
                        </Text>
                    </View>
                </View>
            </Touchable>
            <IconButton
                icon="close"
                label={`Don’t rate ${prompt.place.name}`}
                color="muted"
                size={20}
                onPress={() => dismiss(prompt.planId)}
            />
        </View>
    );
}
