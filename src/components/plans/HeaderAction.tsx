import {StyleSheet} from 'react-native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable, {type TouchableProps} from '../Touchable';

interface Props extends TouchableProps {
    title: string;
}

const styles = StyleSheet.create({
    action: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
    title: {flexShrink: 1},
});

/** A word to tap at the end of a heading. */
export default function HeaderAction({title, ...touchable}: Props) {
    return (
        <Touchable aria-label={title} style={styles.action} {...touchable}>
            {touchable['aria-checked'] && <Icon name="check" size={16} />}
            <Text variant="secondaryBold" color="brand" style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
}
