import {StyleSheet, View} from 'react-native';
import Button from './Button';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';

interface Props {
    icon: IconName;
    title: string;
    /** What to do next. */
    message?: string;
    action?: {title: string; onPress(): void};
}

const styles = StyleSheet.create({
    state: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 32},
    words: {gap: 6, maxWidth: 320},
    centered: {textAlign: 'center'},
    action: {minWidth: 180, marginTop: 4},
});

export default function EmptyState({icon, title, message, action}: Props) {
    return (
        <View style={styles.state}>
            <IconBadge icon={icon} />
            <View style={styles.words}>
                <Text role="heading" variant="heading" style={styles.centered}>
                    {title}
                </Text>
                {message ? (
                    <Text color="muted" style={styles.centered}>
                        {message}
                    </Text>
                ) : null}
            </View>
            {action && <Button kind="tinted" {...action} style={styles.action} />}
        </View>
    );
}
