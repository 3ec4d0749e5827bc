import {StyleSheet, View} from 'react-native';
import type {PlaceChip} from '../../entities/placeChips';
import StatusLabel from '../StatusLabel';

interface Props {
    chips: PlaceChip[];
}

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4, marginTop: 2},
});

/** A place's key facts, as small labels. */
export default function FactChips({chips}: Props) {
    return (
        chips.length > 0 && (
            <View style={styles.chips}>
                {chips.map(({title, tone}) => (
                    <StatusLabel key={title} title={title} tone={tone} />
                ))}
            </View>
        )
    );
}
