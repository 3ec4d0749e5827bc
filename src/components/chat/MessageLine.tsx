import {StyleSheet} from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    line: string;
    /** Given when a person sent it, so that it can be reported. */
    onPress?(): void;
}

const styles = StyleSheet.create({
    target: {justifyContent: 'center'},
    line: {textAlign: 'center', paddingVertical: 7, paddingHorizontal: 16},
});

/** What changed, or where someone is, across the middle of a group's thread. */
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
