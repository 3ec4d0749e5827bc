import type {ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {RADIUS} from '../../styles/tokens';

interface Props {
    /** Defaults to its parent's width. */
    side?: number;
    children?: ReactNode;
}

const useStyles = themedStyles(colors => ({
    frame: {
        aspectRatio: 1,
        justifyContent: 'flex-end',
        overflow: 'hidden',
        borderRadius: RADIUS,
        backgroundColor: colors.raised,
    },
}));

export default function PhotoFrame({side, children}: Props) {
    return <View style={[useStyles().frame, {width: side, height: side}]}>{children}</View>;
}
