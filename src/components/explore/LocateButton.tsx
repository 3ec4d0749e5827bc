import {themedStyles} from '../../hooks/theme/themedStyles';
import {SHADOW, TOUCH_TARGET} from '../../styles/tokens';
import IconButton from '../IconButton';

interface Props {
    located: boolean;
    onPress(): void;
}

const useStyles = themedStyles(colors => ({
    button: {borderRadius: TOUCH_TARGET / 2, backgroundColor: colors.floating, boxShadow: SHADOW},
}));

export default function LocateButton({located, onPress}: Props) {
    const styles = useStyles();
    const icon = located ? 'crosshairs-gps' : 'crosshairs-question';
    return <IconButton icon={icon} label="Search near me" onPress={() => onPress()} style={styles.button} />;
}
