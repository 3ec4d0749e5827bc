import {StyleSheet} from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    line: string;
    /** Set when a person sent the line, so that it can be reported. */
    onPress?(): void;
}

const styles = StyleSheet.create({
    target: {justifyContent: 'center'},
    line: {textAlign: 'center', paddingVertical: 7, paddingHorizontal: 16},
});

/** A centred line in a group's thread, saying what changed or where someone is. */
export default function MessageLine({line, onPress}: Props) {
    const words = (
        <Text variant="secondary" style={styles.line}>
            {line}
        </Text>
    );
    return onPress ? (
        <Touchable aria-label={line} onPress={onPress} style={styles.target}>
            {words}
        </Touchable>
    ) : (
        words
    );
}
