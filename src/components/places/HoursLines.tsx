import type {HoursLine} from '@sevenish/contract';
import {upperFirst} from 'es-toolkit';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';

interface Props {
    label: string;
    lines: HoursLine[];
    highlightsFirst?: boolean;
}

const HIGHLIGHTED = {variant: 'bodyBold', color: 'brand'} as const;

const useStyles = themedStyles(colors => ({
    list: {paddingBottom: 4},
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: GUTTER,
        paddingHorizontal: GUTTER,
        paddingVertical: 7,
    },
    highlighted: {paddingVertical: 8, marginBottom: 2, backgroundColor: colors.tint},
    days: {flexShrink: 1},
    spans: {flexShrink: 1, textAlign: 'right'},
}));

export default function HoursLines({label, lines, highlightsFirst}: Props) {
    const styles = useStyles();
    return (
        <View role="list" aria-label={label} style={styles.list}>
            {lines.map(({name, spans}, index) => {
                const highlighted = highlightsFirst && index === 0;
                const times = spans.length > 0 ? spans.map(upperFirst) : ['Closed'];
                return (
                    <View
                        key={name}
                        accessible
                        role="listitem"
                        aria-label={[name, ...times].join(', ')}
                        style={[styles.line, highlighted && styles.highlighted]}>
                        <Text {...(highlighted && HIGHLIGHTED)} style={styles.days}>
                            {name}
                        </Text>
                        <Text
                            color={spans.length > 0 ? 'text' : 'muted'}
                            {...(highlighted && HIGHLIGHTED)}
                            style={styles.spans}>
                            {times.join('\n')}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}
