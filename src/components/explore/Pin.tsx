import type {PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import {cuisineLook} from '../../entities/cuisineLook';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {FIXED_COLORS, SHADOW, TOUCH_TARGET} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../Text';

interface Props {
    places: readonly PlaceCard[];
}

const useStyles = themedStyles(colors => ({
    target: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
    disc: {
        minWidth: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 4,
        borderRadius: 16,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.brand,
        boxShadow: SHADOW,
    },
    featured: {backgroundColor: FIXED_COLORS.amber},
    onFeatured: {color: FIXED_COLORS.ink},
}));

/** One place's cuisine, or how many places are here. */
export default function Pin({places}: Props) {
    const styles = useStyles();
    const place = places.length === 1 ? places[0] : undefined;
    return (
        <View style={styles.target}>
            <View style={[styles.disc, place?.featured && styles.featured]}>
                {place ? (
                    <Icon
                        name={cuisineLook(place.cuisines).icon}
                        size={17}
                        color="onBrand"
                        style={place.featured && styles.onFeatured}
                    />
                ) : (
                    <Text variant="secondaryBold" color="onBrand" allowFontScaling={false}>
                        {places.length}
                    </Text>
                )}
            </View>
        </View>
    );
}
