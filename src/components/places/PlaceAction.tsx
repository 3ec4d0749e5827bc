import {useWindowDimensions} from 'react-native';
import {useCramped} from '../../hooks/layout/useCramped';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {RADIUS, TOUCH_TARGET} from '../../styles/tokens';
import Icon, {type IconName} from '../Icon';
import Text from '../Text';
import Touchable, {type TouchableProps} from '../Touchable';

interface Props extends Omit<TouchableProps, 'style' | 'onPress'> {
    icon: IconName;
    label: string;
    onPress(): void;
    primary?: boolean;
    /** Outlines the tile. The label should say so too, as "Saved" does. */
    selected?: boolean;
}

const WIDTH_FOR_ONE_ROW = 370;

const useStyles = themedStyles(colors => ({
    tile: {
        flexGrow: 1,
        flexBasis: 56,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        paddingVertical: 8,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: colors.tint,
    },
    primary: {flexBasis: 74, backgroundColor: colors.brand},
    wholeRow: {flexBasis: '100%', flexDirection: 'row', gap: 8, minHeight: 48},
    selected: {borderColor: colors.brand},
    label: {textAlign: 'center'},
}));

/** One of the tiles under a place's name. Where five don't fit side by side, the main one takes a row of its own. */
export default function PlaceAction({icon, label, onPress, primary, selected, ...touchable}: Props) {
    const styles = useStyles();
    const {fontScale} = useWindowDimensions();
    const alone = useCramped(WIDTH_FOR_ONE_ROW) && primary;
    const ink = primary ? 'onBrand' : 'brand';
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress()}
            style={[
                styles.tile,
                {minWidth: TOUCH_TARGET * Math.max(fontScale, 1)},
                primary && styles.primary,
                alone && styles.wholeRow,
                selected && styles.selected,
            ]}
            {...touchable}>
            <Icon name={icon} color={ink} />
            <Text variant={alone ? 'bodyBold' : 'captionBold'} color={ink} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}
