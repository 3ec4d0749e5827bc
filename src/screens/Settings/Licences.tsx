import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import licences from '../../../assets/licences.json';
import MenuRow from '../../components/MenuRow';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {GUTTER} from '../../styles/tokens';

export const options: ScreenOptions = {topBar: {title: 'Open-source licences'}};

const styles = StyleSheet.create({
    intro: {padding: GUTTER, paddingBottom: 8},
});

export default function Licences() {
    const navigation = useNavigation();
    const {bottom} = useSafeAreaInsets();
    return (
        <FlashList
            data={licences.works}
            contentContainerStyle={{paddingBottom: bottom}}
            ListHeaderComponent={
                <Text color="muted" style={styles.intro}>
                    Sevenish is built with these fonts, icons and libraries. Our thanks to their authors.
                </Text>
            }
            renderItem={({item: {name, licence}}) => (
                <MenuRow title={name} subtitle={licence} onPress={() => navigation.push('Settings/Licence', {name})} />
            )}
        />
    );
}
