import {StyleSheet} from 'react-native';
import {FONTS} from './tokens';

/** Android's largest setting, and what WCAG asks for. iOS goes on to 3.6, where a row has no room for one word. */
export const LARGEST_FONT_SCALE = 2;

export const TYPOGRAPHY = StyleSheet.create({
    title: {fontFamily: FONTS.heavy, fontSize: 26, lineHeight: 32},
    heading: {fontFamily: FONTS.heavy, fontSize: 20, lineHeight: 26},
    rowTitle: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22},
    body: {fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22},
    bodyBold: {fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22},
    secondary: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20},
    secondaryBold: {fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20},
    caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16},
    captionBold: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
});

export type TextVariant = keyof typeof TYPOGRAPHY;
