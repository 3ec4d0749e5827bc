import {StyleSheet, View} from 'react-native';
import {headline} from '../../entities/searchResults';
import type {Explore} from '../../hooks/explore/useExplore';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import OfflineBanner from '../OfflineBanner';
import Text from '../Text';

interface Props {
    explore: Pick<Explore, 'results' | 'showsLast' | 'scope' | 'error'>;
    onAddPlace(): void;
}

const styles = StyleSheet.create({
    header: {flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 2},
    title: {flex: 1},
});

function titleOf({results, showsLast, scope, error}: Props['explore']): string {
    if (results) {
        return showsLast ? 'Your last results' : headline(results, scope);
    }
    return error ? 'Places' : 'Looking for places…';
}

export default function ResultsHeader({explore, onAddPlace}: Props) {
    return (
        <>
            <View style={styles.header}>
                <Text role="heading" aria-live="polite" variant="rowTitle" numberOfLines={2} style={styles.title}>
                    {titleOf(explore)}
                </Text>
                <Button kind="plain" compact title="Add a place" onPress={onAddPlace} />
            </View>
            {explore.results && (
                <OfflineBanner
                    message={explore.showsLast ? 'Reconnect to search or filter.' : 'These may be out of date.'}
                />
            )}
        </>
    );
}
