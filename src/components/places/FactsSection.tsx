import {goodToKnow, type Place} from '@sevenish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import Icon from '../Icon';
import SectionHeader from '../SectionHeader';
import Text from '../Text';

interface Props {
    place: Pick<Place, 'amenities' | 'lacks'>;
}

const MARKS = {
    yes: {name: 'check', color: 'open'},
    partly: {name: 'circle-half-full', color: 'notice'},
    no: {name: 'close', color: 'danger'},
} as const;

const LONGEST_FACT_WIDTH = 135;

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingVertical: 8},
    fact: {
        width: '50%',
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingVertical: 4,
        paddingRight: 4,
    },
    label: {flex: 1},
});

/** Lists only the facts that are known. */
export default function FactsSection({place}: Props) {
    const minWidth = LONGEST_FACT_WIDTH * useWindowDimensions().fontScale;
    const facts = goodToKnow(place);
    return (
        facts.length > 0 && (
            <>
                <SectionHeader title="Good to know" />
                <View style={styles.grid}>
                    {facts.map(({fact, label, verdict}) => (
                        <View key={fact} style={[styles.fact, {minWidth}]}>
                            <Icon {...MARKS[verdict]} size={18} />
                            <Text style={styles.label}>{label}</Text>
                        </View>
                    ))}
                </View>
            </>
        )
    );
}
