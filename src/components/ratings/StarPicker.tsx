import {countOf} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    stars: number | undefined;
    onChange(stars: number): void;
    error?: string;
}

const VERDICTS = ['Poor', 'Not great', 'Fine', 'Good', 'Excellent'];

const styles = StyleSheet.create({
    picker: {alignItems: 'center', gap: 4},
    stars: {flexDirection: 'row'},
    star: {padding: 4},
});

export default function StarPicker({stars = 0, onChange, error}: Props) {
    const ink = stars ? 'text' : 'muted';
    return (
        <View style={styles.picker}>
            <View role="radiogroup" aria-label="Stars" style={styles.stars}>
                {VERDICTS.map((verdict, before) => (
                    <Touchable
                        key={verdict}
                        role="radio"
                        aria-label={countOf(before + 1, 'star')}
                        aria-checked={stars === before + 1}
                        onPress={() => onChange(before + 1)}
                        style={styles.star}>
                        <Icon
                            name={before < stars ? 'star' : 'star-outline'}
                            size={46}
                            color={before < stars ? 'stars' : 'outline'}
                        />
                    </Touchable>
                ))}
            </View>
            <Text
                role={error ? 'alert' : undefined}
                aria-live="polite"
                variant="bodyBold"
                color={error ? 'danger' : ink}>
                {error ?? VERDICTS[stars - 1] ?? 'Tap a star'}
            </Text>
        </View>
    );
}
