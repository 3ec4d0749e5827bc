import {StyleSheet} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import Text from '../Text';
import WithAside from '../WithAside';

interface Props {
    text: string;
    action?: {title: string; onPress(): void};
}

const styles = StyleSheet.create({
    words: {paddingHorizontal: GUTTER, paddingVertical: 12},
});

/** A line of secondary text between rows. */
export default function Explanation({text, action}: Props) {
    return (
        <WithAside aside={action && <Button compact kind="tinted" {...action} />} style={styles.words}>
            <Text variant="secondary">{text}</Text>
        </WithAside>
    );
}
