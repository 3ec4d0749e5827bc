import {range} from 'es-toolkit';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {TOUCH_TARGET} from '../../styles/tokens';
import IconButton from '../IconButton';

interface Props {
    step: number;
    steps: number;
    onCancel?(): void;
}

const useStyles = themedStyles(colors => ({
    bar: {minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
    cancel: {position: 'absolute', left: 2},
    track: {flexDirection: 'row', gap: 6},
    step: {width: 36, height: 4, borderRadius: 2, backgroundColor: colors.line},
    reached: {backgroundColor: colors.brand},
}));

export default function StepBar({step, steps, onCancel}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.bar}>
            {onCancel && <IconButton icon="close" label="Cancel" onPress={() => onCancel()} style={styles.cancel} />}
            <View accessible role="img" aria-label={`Step ${step} of ${steps}`} style={styles.track}>
                {range(steps).map(index => (
                    <View key={index} style={[styles.step, index < step && styles.reached]} />
                ))}
            </View>
        </View>
    );
}
