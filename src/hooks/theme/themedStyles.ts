import {useTheme, type ThemeMode} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import {PALETTES, type Palette} from '../../styles/tokens';

/** Gives a hook. Each theme's sheet is built once and shared, however many rows of a list use it. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
    const sheets: Partial<Record<ThemeMode, T>> = {};
    return function useStyles() {
        const {mode} = useTheme().theme;
        return (sheets[mode] ??= StyleSheet.create(build(PALETTES[mode])));
    };
}
