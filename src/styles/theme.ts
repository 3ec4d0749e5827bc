import {createTheme} from '@rneui/themed';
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
