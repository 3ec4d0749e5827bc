import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import SectionHeader from '../SectionHeader';

interface Props {
    title: string;
    /** A HeaderAction, or nothing. */
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        backgroundColor: colors.raised,
        zIndex: 1,
    },
    title: {flexShrink: 1},
    // The action stays 44 points tall without making the header taller.
    action: {flexShrink: 1, marginVertical: -7, paddingHorizontal: GUTTER},
}));

export default function ActionHeader({title, children}: Props) {
    const styles = useStyles();
    return (
        <View style={styles.header}>
            <View style={styles.title}>
                <SectionHeader title={title} />
            </View>
            <View style={styles.action}>{children}</View>
        </View>
    );
}
