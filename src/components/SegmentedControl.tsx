import type {ReactNode} from 'react';
import {useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';
import {themedStyles} from '../hooks/theme/themedStyles';
import {RADIUS, SHADOW} from '../styles/tokens';
import {TYPOGRAPHY} from '../styles/typography';
import Text from './Text';
import Touchable from './Touchable';

interface Props<T> {
    label: string;
    /** A `mark` is drawn after the title. `label` is what a screen reader says for both. */
    options: readonly {value: T; title: string; mark?: ReactNode; label?: string}[];
    value: T | null | undefined;
    onChange(value: T): void;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

const WIDTH_FOR_BODY_TEXT = 320;

const useStyles = themedStyles(colors => ({
    track: {flexDirection: 'row', borderRadius: RADIUS, backgroundColor: colors.raised},
    segment: {flex: 1, padding: 3},
    face: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        paddingVertical: 4,
        borderRadius: RADIUS - 3,
    },
    chosen: {backgroundColor: colors.thumb, boxShadow: SHADOW},
    title: {flexShrink: 1, textAlign: 'center'},
}));

export default function SegmentedControl<T>({label, options, value, onChange, disabled, style}: Props<T>) {
    const styles = useStyles();
    const {width, fontScale} = useWindowDimensions();
    // The options share one row, so their text grows only as far as the screen's width allows.
    const scale = Math.min(fontScale, width / WIDTH_FOR_BODY_TEXT);
    const size = {fontSize: TYPOGRAPHY.body.fontSize * scale, lineHeight: TYPOGRAPHY.body.lineHeight * scale};
    return (
        <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
            {options.map(option => {
                const chosen = option.value === value;
                return (
                    <Touchable
                        key={String(option.value)}
                        role="radio"
                        aria-label={option.label}
                        aria-checked={chosen}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        style={styles.segment}>
                        <View style={[styles.face, chosen && styles.chosen]}>
                            <Text
                                variant={chosen ? 'bodyBold' : 'body'}
                                allowFontScaling={false}
                                color={chosen ? 'brand' : 'muted'}
                                style={[styles.title, size]}>
                                {option.title}
                            </Text>
                            {option.mark}
                        </View>
                    </Touchable>
                );
            })}
        </View>
    );
}
