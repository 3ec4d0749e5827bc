import {StyleSheet} from 'react-native';
import type {Palette} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Touchable, {type TouchableProps} from './Touchable';

interface Props extends TouchableProps {
    icon: IconName;
    label: string;
    color?: keyof Palette;
    size?: number;
}

const styles = StyleSheet.create({
    button: {alignItems: 'center', justifyContent: 'center'},
});

export default function IconButton({icon, label, color, size = 24, style, ...rest}: Props) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...rest}>
            <Icon name={icon} size={size} color={color} />
        </Touchable>
    );
}
