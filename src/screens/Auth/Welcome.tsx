import {ACCOUNT_PAGES} from '@sevenish/contract';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import EveningSky from '../../components/auth/EveningSky';
import Logo from '../../components/auth/Logo';
import ProviderButton from '../../components/auth/ProviderButton';
import WaitingLink from '../../components/auth/WaitingLink';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import TextLink from '../../components/TextLink';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useOpenAddress} from '../../hooks/links/useOpenAddress';
import {useSignIn} from '../../hooks/session/useSignIn';
import {FIXED_COLORS} from '../../styles/tokens';

export const options: ScreenOptions = {topBar: {hidden: true}, lightStatusBar: true};

const styles = StyleSheet.create({
    fill: {flex: 1},
    page: {flexGrow: 1, paddingHorizontal: 24, paddingBottom: 12},
    brand: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 32},
    name: {marginTop: 16, fontSize: 42, lineHeight: 52, color: FIXED_COLORS.white},
    line: {marginTop: 4, fontSize: 18, lineHeight: 24, textAlign: 'center', color: FIXED_COLORS.haze},
    // As tall as three buttons, so the name keeps its place while they load.
    actions: {minHeight: 180, justifyContent: 'flex-end', gap: 12},
    footer: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        marginTop: 6,
    },
    small: {paddingHorizontal: 3, color: FIXED_COLORS.white},
});

export default function Welcome() {
    const openAddress = useOpenAddress();
    const {providers, loading, pending, trouble, signIn} = useSignIn();
    return (
        <EveningSky>
            <SafeAreaView style={styles.fill}>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
                    <View style={styles.brand}>
                        <Logo size={96} />
                        <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.name}>
                            Sevenish
                        </Text>
                        <Text style={styles.line}>Find a place. Agree on it. Go.</Text>
                        <WaitingLink />
                    </View>
                    <View style={styles.actions}>
                        {trouble && <Notice rounded {...trouble} />}
                        {loading && (
                            <ActivityIndicator aria-label="Loading" color={FIXED_COLORS.white} style={styles.fill} />
                        )}
                        {providers.map(provider => (
                            <ProviderButton
                                key={provider}
                                provider={provider}
                                busy={pending === provider}
                                onPress={() => signIn(provider)}
                            />
                        ))}
                    </View>
                    <View style={styles.footer}>
                        <Text variant="secondary" style={styles.small}>
                            Free. No trackers.
                        </Text>
                        <TextLink title="Terms" style={styles.small} onPress={() => openAddress(ACCOUNT_PAGES.terms)} />
                        <Text aria-hidden variant="secondary" style={styles.small}>
                            ·
                        </Text>
                        <TextLink
                            title="Privacy"
                            style={styles.small}
                            onPress={() => openAddress(ACCOUNT_PAGES.privacy)}
                        />
                    </View>
                </ScrollView>
            </SafeAreaView>
        </EveningSky>
    );
}
