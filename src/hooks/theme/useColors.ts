import {useTheme} from '@rneui/themed';
import {PALETTES, type Palette} from '../../styles/tokens';

export function useColors(): Palette {
    return PALETTES[useTheme().theme.mode];
}
