import {describeFood, type Suggestion} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {inOneLine, suggestionLine, withoutPlainOpen} from '../../entities/suggestionWording';
import {useDistance} from '../../hooks/location/useDistance';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import FactChips from '../places/FactChips';
import PlaceFacts from '../places/PlaceFacts';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';

interface Props {
    place: Suggestion;
    /** A control of its own, beside the part that opens the place. */
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    row: {paddingHorizontal: GUTTER, paddingVertical: 10, borderBottomWidth: 1, borderColor: colors.line},
    place: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    words: {flex: 1, gap: 1},
    control: {marginLeft: 'auto'},
}));

export default function SuggestionRow({place, children}: Props) {
    const styles = useStyles();
    const openPlace = useOpenPlace();
    const distance = useDistance(place);
    const reasons = inOneLine(withoutPlainOpen(place.reasons));
    return (
        <WithAside aside={<View style={styles.control}>{children}</View>} room={170} style={styles.row}>
            <Touchable
                aria-label={compact([place.name, describeFood(place), distance, suggestionLine(place)]).join(', ')}
                onPress={() => openPlace(place)}
                style={styles.place}>
                <PlaceThumbnail place={place} size={44} />
                <View style={styles.words}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {place.name}
                    </Text>
                    <PlaceFacts complete place={{...place, cuisines: place.cuisines.slice(0, 1)}} note={distance} />
                    {reasons ? (
                        <Text variant="secondary" color="open">
                            {reasons}
                        </Text>
                    ) : null}
                    <FactChips chips={place.unknowns.map(title => ({title, tone: 'notice', needed: true}))} />
                </View>
            </Touchable>
        </WithAside>
    );
}
