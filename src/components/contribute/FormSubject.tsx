import {View} from 'react-native';
import {usePlace} from '../../hooks/places/usePlace';
import {themedStyles} from '../../hooks/theme/themedStyles';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Text from '../Text';

interface Props {
    placeId: string;
}

const useStyles = themedStyles(colors => ({
    subject: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingBottom: 20,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
    words: {flex: 1, gap: 2},
}));

/** Heads a form with the place that it is about. */
export default function FormSubject({placeId}: Props) {
    const styles = useStyles();
    const {card} = usePlace(placeId);
    return (
        card && (
            <View accessible style={styles.subject}>
                <PlaceThumbnail place={card} size={56} />
                <View style={styles.words}>
                    <Text variant="rowTitle">{card.name}</Text>
                    {card.address ? <Text variant="secondary">{card.address}</Text> : null}
                </View>
            </View>
        )
    );
}
