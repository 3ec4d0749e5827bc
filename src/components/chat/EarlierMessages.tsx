import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useColors} from '../../hooks/theme/useColors';
import Button from '../Button';

interface Props {
    hasMore: boolean;
    moreFailed: boolean;
    loadMore(): void;
}

const styles = StyleSheet.create({
    // The same height in every state, so that the messages below never jump.
    top: {minHeight: 52, alignItems: 'center', justifyContent: 'center'},
});

/** The top of a thread. */
export default function EarlierMessages({hasMore, moreFailed, loadMore}: Props) {
    const colors = useColors();
    return (
        <View style={styles.top}>
            {hasMore && moreFailed && (
                <Button compact kind="tinted" icon="refresh" title="Load earlier messages" onPress={loadMore} />
            )}
            {hasMore && !moreFailed && <ActivityIndicator aria-label="Loading earlier messages" color={colors.brand} />}
        </View>
    );
}
