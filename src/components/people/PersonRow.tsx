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
    /** Makes the subtitle stand out, as for something unread. */
    emphasized?: boolean;
    label?: string;
    onPress(): void;
    /** Shown at the end of the part that is pressed. */
    aside?: ReactNode;
    /** Controls of their own, beside that part. */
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
    controls: {flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginVertical: 4},
}));

export default function PersonRow({avatar, title, subtitle, emphasized, label, onPress, aside, children}: Props) {
    const styles = useStyles();
    return (
        <WithAside aside={<View style={styles.controls}>{children}</View>} room={130} style={styles.row}>
            <Touchable
                aria-label={label ?? (subtitle ? `${title}, ${subtitle}` : title)}
                onPress={() => onPress()}
                style={styles.main}>
                {avatar}
                <WithAside aside={aside} room={88} style={styles.words}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant={emphasized ? 'secondaryBold' : 'secondary'} numberOfLines={1}>
                            {subtitle}
                        </Text>
                    ) : null}
                </WithAside>
            </Touchable>
        </WithAside>
    );
}
