import {ListItem} from '@rneui/themed';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../hooks/theme/themedStyles';
import {GUTTER} from '../styles/tokens';
import Icon, {type IconName} from './Icon';
import Text from './Text';
import WithAside from './WithAside';

export interface RowProps {
    title: string;
    subtitle?: string;
    icon?: IconName;
    /** An avatar or a thumbnail, in place of the icon. */
    leading?: ReactNode;
    /** A label or a button, which moves under the words when large text needs the room. */
    aside?: ReactNode;
    /** The least width that the words need beside `aside`, at the usual text size. */
    room?: number;
    trailing?: ReactNode;
    destructive?: boolean;
}

const useStyles = themedStyles(colors => ({
    row: {
        minHeight: 48,
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 0,
        borderBottomWidth: 1,
        borderColor: colors.line,
        backgroundColor: 'transparent',
    },
    leading: {paddingVertical: 10},
    words: {flex: 1, paddingVertical: 12},
}));

/** A divided row. It isn't pressable, so `aside` or `trailing` may hold a control. */
export default function Row({title, subtitle, icon, leading, aside, room, trailing, destructive}: RowProps) {
    const styles = useStyles();
    return (
        <ListItem pad={0} containerStyle={styles.row}>
            <>
                {icon && <Icon name={icon} color={destructive ? 'danger' : 'brand'} />}
                {leading && <View style={styles.leading}>{leading}</View>}
                <WithAside aside={aside} room={room} style={styles.words}>
                    <Text color={destructive ? 'danger' : 'text'}>{title}</Text>
                    {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
                </WithAside>
                {trailing}
            </>
        </ListItem>
    );
}
