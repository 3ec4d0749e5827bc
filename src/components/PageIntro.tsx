import {StyleSheet, View} from 'react-native';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';

interface Props {
    icon?: IconName;
    title: string;
    message: string;
}

const styles = StyleSheet.create({
    intro: {gap: 16},
    words: {gap: 6},
});

export default function PageIntro({icon, title, message}: Props) {
    return (
        <View style={styles.intro}>
            {icon && <IconBadge icon={icon} />}
            <View style={styles.words}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                <Text color="muted">{message}</Text>
            </View>
        </View>
    );
}
