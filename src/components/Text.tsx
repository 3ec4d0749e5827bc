import {Text as NativeText, type TextProps} from 'react-native';
import {useColors} from '../hooks/theme/useColors';
import type {Palette} from '../styles/tokens';
import {LARGEST_FONT_SCALE, TYPOGRAPHY, type TextVariant} from '../styles/typography';

interface Props extends TextProps {
    variant?: TextVariant;
    /** Secondary text and captions are muted by default. */
    color?: keyof Palette;
}

export default function Text({variant = 'body', color, style, ...rest}: Props) {
    const colors = useColors();
    const ink = color ?? (variant === 'secondary' || variant === 'caption' ? 'muted' : 'text');
    return (
        <NativeText
            maxFontSizeMultiplier={LARGEST_FONT_SCALE}
            style={[TYPOGRAPHY[variant], {color: colors[ink]}, style]}
            {...rest}
        />
    );
}
