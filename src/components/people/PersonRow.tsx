import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';

interface Props {
    avatar: ReactNode;
    title: string;
    subtitle?: string;
    subtitleLines?: number;
    /** Makes the subtitle stand out, as for something unread. */
    emphasized?: boolean;
    label?: string;
    onPress(): void;
    /** Shown after the title. */
    aside?: ReactNode;
    /** Shown after the subtitle. */
    marks?: ReactNode;
    /** Separate controls, at the end of the row. */
    children?: ReactNode;
}

const useStyles = themedStyles(colors => ({
    row: {columnGap: 0, paddingRight: 6, borderBottomWidth: 1, borderColor: colors.line},
    main: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: GUTTER,
        paddingRight: 10,
        paddingVertical: 10,
    },
    words: {flex: 1},
    secondLine: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 6},
    controls: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginVertical: 4},
}));

export default function PersonRow({
    avatar,
    title,
    subtitle,
    subtitleLines = 1,
    emphasized,
    label,
    onPress,
    aside,
    marks,
    children,
}: Props) {
    const styles = useStyles();
    return (
        <WithAside aside={<View style={styles.controls}>{children}</View>} room={130} style={styles.row}>
            <Touchable
                aria-label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
                onPress={() => onPress()}
                style={styles.main}>
                {avatar}
                <View style={styles.words}>
                    <WithAside aside={aside} room={88}>
                        <Text variant="rowTitle" numberOfLines={2}>
                            {title}
                        </Text>
                    </WithAside>
                    <View style={styles.secondLine}>
                        {subtitle ? (
                            <Text
                                variant={emphasized ? 'secondaryBold' : 'secondary'}
                                numberOfLines={subtitleLines}
                                style={styles.words}>
                                {subtitle}
                            </Text>
                        ) : null}
                        {marks}
                    </View>
                </View>
            </Touchable>
        </WithAside>
    );
}
