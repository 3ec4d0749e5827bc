import {Fragment} from 'react';
import {View} from 'react-native';
import {linksIn} from '../../entities/messageLinks';
import {themedStyles} from '../../hooks/theme/themedStyles';
import Text from '../Text';

const INKS = {mine: 'onBrand', theirs: 'text', removed: 'muted'} as const;

interface Props {
    kind: keyof typeof INKS;
    text: string;
}

const useStyles = themedStyles(colors => ({
    bubble: {paddingHorizontal: 14, paddingVertical: 9, borderRadius: 20},
    mine: {backgroundColor: colors.brand},
    theirs: {backgroundColor: colors.raised},
    removed: {borderWidth: 1, borderColor: colors.line},
    link: {textDecorationLine: 'underline'},
}));

export default function Bubble({kind, text}: Props) {
    const styles = useStyles();
    const links = linksIn(text);
    return (
        <View style={[styles.bubble, styles[kind]]}>
            <Text color={INKS[kind]}>
                {links.map(({start, end}, at) => (
                    <Fragment key={start}>
                        {text.slice(links[at - 1]?.end, start)}
                        <Text color={INKS[kind]} style={styles.link}>
                            {text.slice(start, end)}
                        </Text>
                    </Fragment>
                ))}
                {text.slice(links.at(-1)?.end)}
            </Text>
        </View>
    );
}
