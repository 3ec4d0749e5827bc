import {FONTS, RADIUS} from '../../styles/tokens';
import {themedStyles} from '../theme/themedStyles';

/** The box that typed and picked values share. */
export const useInputStyles = themedStyles(colors => ({
    box: {
        minHeight: 50,
        paddingHorizontal: 14,
        paddingVertical: 12,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    text: {fontFamily: FONTS.regular, fontSize: 16, color: colors.text},
    multiline: {minHeight: 96, verticalAlign: 'top'},
    focused: {borderColor: colors.brand, outlineColor: colors.brand, outlineWidth: 1, outlineStyle: 'solid'},
    invalid: {borderColor: colors.danger, outlineColor: colors.danger},
}));
