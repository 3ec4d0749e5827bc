import type {SignInProvider} from '@sevenish/contract';
import type {ImageRequireSource} from 'react-native';

/**
 * The stores require Apple's and Google's own logos on their sign-in buttons, and this repository doesn't hold them.
 * Save each as assets/signIn/NAME.png, and write `require('../../../assets/signIn/NAME.png')` here.
 */
export const PROVIDER_ARTWORK: Partial<Record<SignInProvider, ImageRequireSource | null>> = {
    // The white, left-aligned, medium logo from Apple Design Resources, uncropped.
    apple: null,
    // The coloured G alone, from Google's sign-in branding guidelines.
    google: null,
};
