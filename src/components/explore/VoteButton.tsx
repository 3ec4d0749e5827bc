import {View, type LayoutChangeEvent} from 'react-native';
import type {Shortlist} from '../../hooks/explore/useShortlist';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER, SHADOW, TOUCH_TARGET} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    shortlist: Shortlist;
    /** The list needs this much room after its last row. */
    onLayout(event: LayoutChangeEvent): void;
}

const useStyles = themedStyles(colors => ({
    corner: {position: 'absolute', right: GUTTER, bottom: 0, paddingVertical: 10, pointerEvents: 'box-none'},
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        borderRadius: TOUCH_TARGET / 2,
        backgroundColor: colors.brand,
        boxShadow: SHADOW,
    },
}));

export default function VoteButton({shortlist: {ids, begin, startPlan}, onLayout}: Props) {
    const styles = useStyles();
    const title = ids?.length === 1 ? 'Plan this one' : `Vote on ${ids ? `these ${ids.length}` : 'some'}`;
    return ids?.length === 0 ? null : (
        <View style={styles.corner} onLayout={onLayout}>
            <Touchable aria-label={title} onPress={ids ? startPlan : begin} style={styles.button}>
                <Icon name="vote-outline" size={20} color="onBrand" />
                <Text variant="bodyBold" color="onBrand">
                    {title}
                </Text>
            </Touchable>
        </View>
    );
}
