import type {SignInProvider} from '@sevenish/contract';
import {ActivityIndicator, Image, StyleSheet} from 'react-native';
import {FIXED_COLORS, GUTTER, RADIUS} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import {PROVIDER_ARTWORK} from './providerArtwork';

const {amber, black, ink, white} = FIXED_COLORS;

const LOOKS = {
    apple: {title: 'Continue with Apple', icon: 'apple', color: white, backgroundColor: black},
    google: {title: 'Continue with Google', icon: 'google', color: ink, backgroundColor: white},
    email: {title: 'Continue with e-mail', icon: 'email-outline', color: ink, backgroundColor: amber},
} as const;

interface Props {
    provider: SignInProvider;
    busy: boolean;
    onPress(): void;
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        borderRadius: RADIUS,
    },
    title: {flexShrink: 1},
    logo: {width: 20, height: 20},
    // Apple's file includes its own margins, and must be as tall as the button.
    appleLogo: {width: 37, height: 52, marginVertical: -8, marginHorizontal: -8},
});

function Mark({provider}: Pick<Props, 'provider'>) {
    const {icon, color} = LOOKS[provider];
    const artwork = PROVIDER_ARTWORK[provider];
    return artwork ? (
        <Image
            aria-hidden
            source={artwork}
            resizeMode="contain"
            style={provider === 'apple' ? styles.appleLogo : styles.logo}
        />
    ) : (
        <Icon name={icon} style={{color}} />
    );
}

export default function ProviderButton({provider, busy, onPress}: Props) {
    const {title, color, backgroundColor} = LOOKS[provider];
    return (
        <Touchable aria-label={title} aria-busy={busy} onPress={onPress} style={[styles.button, {backgroundColor}]}>
            {busy ? <ActivityIndicator color={color} aria-hidden /> : <Mark provider={provider} />}
            <Text variant="rowTitle" style={[styles.title, {color}]}>
                {title}
            </Text>
        </Touchable>
    );
}
