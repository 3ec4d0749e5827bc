import {StyleSheet, View} from 'react-native';
import type {IconName} from '../Icon';
import IconBadge from '../IconBadge';
import Meter from '../Meter';
import Text from '../Text';

interface Props {
    icon: IconName;
    title: string;
    /** From 0 to 1. */
    share: number;
}

const styles = StyleSheet.create({
    page: {flex: 1, justifyContent: 'center', gap: 16, padding: 32},
    badge: {alignSelf: 'center'},
    centered: {textAlign: 'center'},
});

export default function ImportProgress({icon, title, share}: Props) {
    const percent = Math.round(share * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={title}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.page}>
            <View style={styles.badge}>
                <IconBadge icon={icon} />
            </View>
            <Text variant="heading" style={styles.centered}>
                {title}
            </Text>
            <Meter share={share} color="brand" />
            <Text variant="secondary" style={styles.centered}>
                {percent}% · Keep Sevenish open
            </Text>
        </View>
    );
}
