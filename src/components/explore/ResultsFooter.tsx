import {StyleSheet} from 'react-native';
import type {Findings} from '../../entities/findings';
import {GUTTER} from '../../styles/tokens';
import MapDataCredit from '../places/MapDataCredit';
import Text from '../Text';

interface Props {
    findings: Findings;
}

const styles = StyleSheet.create({
    cut: {padding: GUTTER, textAlign: 'center'},
});

export default function ResultsFooter({findings: {places, cut}}: Props) {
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
