import type {TonightSpecial} from '@sevenish/contract';
import {noop} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {useOpenPlace} from '../../hooks/places/usePlace';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    specials: TonightSpecial[];
    /** A visual copy, which screen readers and keyboards skip. */
    repeated?: boolean;
    onHold?(held: boolean): void;
}

const styles = StyleSheet.create({
    specials: {flexDirection: 'row'},
    special: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingRight: 10},
});

export default function TickerSpecials({specials, repeated, onHold}: Props) {
    const openPlace = useOpenPlace();
    return (
        <View aria-hidden={repeated} style={styles.specials}>
            {specials.map(({id, title, place}) => (
                <Touchable
                    key={id}
                    aria-label={`${title} at ${place.name}`}
                    tabIndex={repeated ? -1 : 0}
                    onPress={() => openPlace(place)}
                    onPressIn={() => onHold?.(true)}
                    onPressOut={() => onHold?.(false)}
                    // Letting go after holding the ticker to read it opens nothing.
                    onLongPress={onHold && noop}
                    style={styles.special}>
                    <Text variant="secondary" color="text" numberOfLines={1}>
                        <Text variant="secondaryBold">{title}</Text> at {place.name}
                    </Text>
                    <Text color="notice">·</Text>
                </Touchable>
            ))}
        </View>
    );
}
