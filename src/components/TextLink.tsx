import {StyleSheet, type StyleProp, type TextStyle} from 'react-native';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    title: string;
    onPress(): void;
    style?: StyleProp<TextStyle>;
}

const styles = StyleSheet.create({
    target: {justifyContent: 'center', alignItems: 'center'},
    title: {textDecorationLine: 'underline'},
});

export default function TextLink({title, onPress, style}: Props) {
    return (
        <Touchable role="link" onPress={() => onPress()} style={styles.target}>
            <Text variant="secondary" color="brand" style={[styles.title, style]}>
                {title}
            </Text>
        </Touchable>
    );
}
