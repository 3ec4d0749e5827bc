import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';

interface Props {
    children: ReactNode;
}

const useStyles = themedStyles(colors => ({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        paddingLeft: GUTTER,
        paddingRight: 4,
        paddingVertical: 12,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
}));

/** A divided row of any height. Its picture and trailing button stay at the top. */
export default function ContributionRow({children}: Props) {
    return <View style={useStyles().row}>{children}</View>;
}
