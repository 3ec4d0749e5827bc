import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {chipsThatFit, type PlaceChip} from '../../entities/placeChips';
import StatusLabel from '../StatusLabel';

interface Props {
    chips: PlaceChip[];
    /** How much of the screen's width is taken by what stands beside them. */
    inset: number;
}

const styles = StyleSheet.create({
    chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4, marginTop: 2},
});

/** One line of what may decide for or against a place. */
export default function FactChips({chips, inset}: Props) {
    const {width, fontScale} = useWindowDimensions();
    return (
        chips.length > 0 && (
            <View style={styles.chips}>
                {chipsThatFit(chips, (width - inset) / fontScale).map(({title, tone}) => (
                    <StatusLabel key={title} title={title} tone={tone} />
                ))}
            </View>
        )
    );
}
