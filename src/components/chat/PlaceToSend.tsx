import type {PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import PlaceFacts from '../places/PlaceFacts';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Text from '../Text';

interface Props {
    place: PlaceCard;
}

const useStyles = themedStyles(colors => ({
    place: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        backgroundColor: colors.raised,
    },
    words: {flex: 1, gap: 2},
}));

export default function PlaceToSend({place}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.place}>
            <PlaceThumbnail place={place} size={56} />
            <View style={styles.words}>
                <Text variant="rowTitle" numberOfLines={2}>
                    {place.name}
                </Text>
                <PlaceFacts place={place} />
            </View>
        </View>
    );
}
