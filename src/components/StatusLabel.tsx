import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/theme/useColors';
import {TONES, type Tone} from '../styles/tones';
import Text from './Text';

interface Props {
    title: string;
    tone?: Tone;
}

const styles = StyleSheet.create({
    // The outer row stops the label from stretching when its parent is a column.
    frame: {flexDirection: 'row', maxWidth: '100%'},
    label: {flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6},
});

/** A word on a tinted background, such as Open or Featured. */
export default function StatusLabel({title, tone = 'neutral'}: Props) {
    const colors = useColors();
    const {ink, ground} = TONES[tone];
    return (
        <View style={styles.frame}>
            <View style={[styles.label, {backgroundColor: colors[ground]}]}>
                <Text variant="captionBold" color={ink}>
                    {title}
                </Text>
            </View>
        </View>
    );
}
