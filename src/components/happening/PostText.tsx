import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    text: string;
    /** A long text starts as its first lines, and opens on a tap. */
    folded?: boolean;
}

const SHORT = {lines: 3, characters: 170};

const styles = StyleSheet.create({
    text: {flexGrow: 1, flexShrink: 1, paddingVertical: 2},
});

export default function PostText({text, folded}: Props) {
    const [isOpen, setOpen] = useState(false);
    if (!folded || (text.length <= SHORT.characters && text.split('\n').length <= SHORT.lines)) {
        return (
            <Text variant="secondary" style={styles.text}>
                {text}
            </Text>
        );
    }
    return (
        <Touchable toggles aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.text}>
            <Text variant="secondary" numberOfLines={isOpen ? undefined : SHORT.lines - 1}>
                {text}
            </Text>
            <Text variant="secondaryBold" color="brand">
                {isOpen ? 'Show less' : 'Read more'}
            </Text>
        </Touchable>
    );
}
