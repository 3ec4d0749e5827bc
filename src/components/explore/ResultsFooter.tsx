import {StyleSheet} from 'react-native';
import type {SearchResults} from '../../entities/searchResults';
import {GUTTER} from '../../styles/tokens';
import MapDataCredit from '../places/MapDataCredit';
import Text from '../Text';

interface Props {
    results: SearchResults;
}

const styles = StyleSheet.create({
    cut: {padding: GUTTER, textAlign: 'center'},
});

export default function ResultsFooter({results: {places, cut}}: Props) {
    return (
        <>
            {cut && (
                <Text variant="secondary" style={styles.cut}>
                    Only the closest places are listed. Move the map or narrow the search to see others.
                </Text>
            )}
            {places.some(({fromOsm}) => fromOsm) && <MapDataCredit />}
        </>
    );
}
