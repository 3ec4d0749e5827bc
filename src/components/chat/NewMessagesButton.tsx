import {countOf} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useElapsed} from '../../hooks/time/useElapsed';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';

interface Props {
    count: number;
    onPress(): void;
}

// Longer than the list takes to scroll to a new message by itself.
const SHOW_AFTER_MS = 700;

const styles = StyleSheet.create({
    overList: {
        position: 'absolute',
        bottom: 8,
        left: GUTTER,
        right: GUTTER,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
});

export default function NewMessagesButton({count, onPress}: Props) {
    const shown = useElapsed(SHOW_AFTER_MS);
    return (
        <View aria-live="polite" style={styles.overList}>
            {shown && <Button compact icon="arrow-down" title={countOf(count, 'new message')} onPress={onPress} />}
        </View>
    );
}
