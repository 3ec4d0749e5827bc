import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {StyleProp, TextStyle} from 'react-native';
import {useColors} from '../hooks/theme/useColors';
import type {Palette} from '../styles/tokens';

export type IconName = MaterialDesignIconsIconName;

interface Props {
    name: IconName;
    size?: number;
    color?: keyof Palette;
    style?: StyleProp<TextStyle>;
}

/** Screen readers skip it: the control or the text beside it carries the meaning. */
export default function Icon({name, size = 22, color = 'brand', style}: Props) {
    const colors = useColors();
    return <MaterialDesignIcons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
