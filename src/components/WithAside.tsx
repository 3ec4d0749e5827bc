import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle} from 'react-native';

interface Props {
    aside: ReactNode;
    /** The least width that the children need at the usual text size. Defaults to one long word's. */
    room?: number;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

const styles = StyleSheet.create({
    line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8, rowGap: 2},
    main: {flexGrow: 1, flexShrink: 1},
});

/** Puts the aside after its children, or under them when large text would leave them no room. */
export default function WithAside({aside, room = 100, style, children}: Props) {
    const {fontScale} = useWindowDimensions();
    return (
        <View style={[styles.line, style]}>
            <View style={[styles.main, {flexBasis: room * fontScale}]}>{children}</View>
            {aside}
        </View>
    );
}
