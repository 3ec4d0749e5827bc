import {createTheme, useTheme, type ThemeMode} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {PALETTES, type Palette} from './tokens';

/** Our tokens under the names that React Native Elements reads. */
function elementColors(palette: Palette) {
    return {
        primary: palette.brand,
        background: palette.background,
        white: palette.floating,
        black: palette.text,
        divider: palette.line,
        disabled: palette.line,
        error: palette.danger,
    };
}

const colors = {lightColors: elementColors(PALETTES.light), darkColors: elementColors(PALETTES.dark)};

export const THEMES = {light: createTheme({...colors, mode: 'light'}), dark: createTheme({...colors, mode: 'dark'})};

export function useColors(): Palette {
    return PALETTES[useTheme().theme.mode];
}

/** Gives a hook. Each theme's sheet is built once and shared, however many rows of a list use it. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
    const sheets: Partial<Record<ThemeMode, T>> = {};
    return function useStyles() {
        const {mode} = useTheme().theme;
        return (sheets[mode] ??= StyleSheet.create(build(PALETTES[mode])));
    };
}
