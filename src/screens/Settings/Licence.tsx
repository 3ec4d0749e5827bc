import {View} from 'react-native';
import licences from '../../../assets/licences.json';
import ScrollPage from '../../components/ScrollPage';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {SettingsRoutes} from '../../definitions/routes/Settings';

export const options: ScreenOptions = {topBar: {title: 'Licence'}};

export default function Licence({name}: SettingsRoutes['Settings/Licence']) {
    const work = licences.works.find(each => each.name === name);
    return (
        <ScrollPage padded>
            <View>
                <Text role="heading" variant="heading">
                    {name}
                </Text>
                <Text color="muted">{work?.licence}</Text>
            </View>
            {work?.text.map((paragraph, index) => (
                <Text key={index} variant="secondary" color="text" selectable>
                    {licences.paragraphs[paragraph]}
                </Text>
            ))}
        </ScrollPage>
    );
}
