import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {useAimedPress} from '../hooks/gestures/useAimedPress';
import {TOUCH_TARGET} from '../styles/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
    /** Set for a control whose label changes when pressed, so that a quick second tap still counts. */
    toggles?: boolean;
}

const styles = StyleSheet.create({
    target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
    pressed: {opacity: 0.6},
    disabled: {opacity: 0.45},
});

export function touchStyle({style, disabled}: TouchableProps): PressableProps['style'] {
    return ({pressed}) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled];
}

/** The base of every control: a button's role, a thumb's size and a pressed state. */
export default function Touchable({toggles, ...props}: TouchableProps) {
    const press = useAimedPress(props, toggles ? undefined : props['aria-label']);
    return <Pressable role="button" {...props} {...press} style={touchStyle(props)} />;
}
