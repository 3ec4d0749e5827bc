import {StyleSheet, useWindowDimensions} from 'react-native';
import {FIXED_COLORS, PALETTES, RADIUS} from '../../styles/tokens';
import Icon, {type IconName} from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    icon: IconName;
    title: string;
    label?: string;
    main?: boolean;
    onPress(): void;
}

// Two fit side by side on a phone that is 360 wide.
const LEAST_WIDTH = 144;

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 6,
        borderRadius: RADIUS,
        backgroundColor: 'rgba(255, 255, 255, 0.16)',
    },
    main: {backgroundColor: FIXED_COLORS.white},
    title: {flexShrink: 1},
});

/** For the result's card, which is the same in both themes. */
export default function CardButton({icon, title, label, main, onPress}: Props) {
    const flexBasis = LEAST_WIDTH * useWindowDimensions().fontScale;
    const ink = {color: main ? PALETTES.light.brand : FIXED_COLORS.white};
    return (
        <Touchable
            aria-label={label ?? title}
            onPress={() => onPress()}
            style={[styles.button, main && styles.main, {flexBasis}]}>
            <Icon name={icon} size={20} style={ink} />
            <Text variant="secondaryBold" style={[styles.title, ink]}>
                {title}
            </Text>
        </Touchable>
    );
}
