import {StyleSheet, View} from 'react-native';
import Icon, {type IconName} from './Icon';
import Text from './Text';

export interface Fact {
    icon: IconName;
    title: string;
    detail: string;
}

interface Props {
    facts: readonly Fact[];
}

const styles = StyleSheet.create({
    list: {flexGrow: 1, gap: 20, paddingVertical: 8},
    fact: {flexDirection: 'row', gap: 14},
    words: {flex: 1},
});

/** Points to read before deciding. The list fills the spare height, which keeps the page's button at the bottom. */
export default function FactList({facts}: Props) {
    return (
        <View style={styles.list}>
            {facts.map(({icon, title, detail}) => (
                <View key={title} accessible style={styles.fact}>
                    <Icon name={icon} size={24} />
                    <View style={styles.words}>
                        <Text variant="bodyBold">{title}</Text>
                        <Text variant="secondary">{detail}</Text>
                    </View>
                </View>
            ))}
        </View>
    );
}
