import {View, type LayoutChangeEvent} from 'react-native';
import type {Shortlist} from '../../hooks/explore/useShortlist';
import {useCramped} from '../../hooks/layout/useCramped';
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
    round: {minHeight: 56, borderRadius: 28},
}));

const titleFor = (count: number) => (count === 1 ? 'Plan this one' : `Vote on these ${count}`);

export default function VoteButton({shortlist: {ids, begin, startPlan}, onLayout}: Props) {
    const styles = useStyles();
    // With large text the words would cover most of a row.
    const iconOnly = useCramped() && !ids;
    const title = ids ? titleFor(ids.length) : 'Start a vote';
    return ids?.length === 0 ? null : (
        <View style={styles.corner} onLayout={onLayout}>
            <Touchable
                aria-label={title}
                onPress={ids ? startPlan : begin}
                style={[styles.button, iconOnly && styles.round]}>
                <Icon name="vote-outline" size={iconOnly ? 24 : 20} color="onBrand" />
                {!iconOnly && (
                    <Text variant="bodyBold" color="onBrand">
                        {title}
                    </Text>
                )}
            </Touchable>
        </View>
    );
}
