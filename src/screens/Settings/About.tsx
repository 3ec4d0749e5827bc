import {ACCOUNT_PAGES, DATA_CREDITS} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import Logo from '../../components/auth/Logo';
import LinkRow from '../../components/LinkRow';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import ScrollPage from '../../components/ScrollPage';
import SectionHeader from '../../components/SectionHeader';
import ContactRow from '../../components/settings/ContactRow';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useServices} from '../../hooks/useServices';

export const options: ScreenOptions = {topBar: {title: 'About'}};

const styles = StyleSheet.create({
    brand: {alignItems: 'center', gap: 2, padding: 24},
    name: {marginTop: 10},
    line: {textAlign: 'center'},
});

export default function About() {
    const {version, build} = useServices().platform.settings;
    const navigation = useNavigation();
    return (
        <>
            <OfflineBanner />
            <ScrollPage>
                <View style={styles.brand}>
                    <Logo size={76} tiled />
                    <Text role="heading" variant="title" style={styles.name}>
                        Sevenish
                    </Text>
                    <Text style={styles.line}>Find a place. Agree on it. Go.</Text>
                    <Text variant="secondary" selectable>{`Version ${version} (${build})`}</Text>
                </View>
                <SectionHeader title="Help and legal" />
                <ContactRow />
                <LinkRow icon="file-document-outline" title="Terms of use" address={ACCOUNT_PAGES.terms} />
                <LinkRow icon="shield-lock-outline" title="Privacy policy" address={ACCOUNT_PAGES.privacy} />
                <SectionHeader title="Credits" />
                {DATA_CREDITS.map(({name, authors, licence, address}) => (
                    <LinkRow
                        key={name}
                        icon="map-outline"
                        title={`Places from ${name}`}
                        subtitle={`© ${authors}, ${licence}`}
                        address={address}
                    />
                ))}
                <MenuRow
                    icon="code-braces"
                    title="Open-source licences"
                    subtitle="Fonts, icons and libraries"
                    onPress={() => navigation.push('Settings/Licences')}
                />
            </ScrollPage>
        </>
    );
}
