import {cuisineLook, type PlaceCard} from '@sevenish/contract';
import {View} from 'react-native';
import type {MapMarker} from '../../definitions/Views';
import {PIN, type PinName} from '../../factories/pinNames';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {FIXED_COLORS, SHADOW, TOUCH_TARGET} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../Text';

export type PinnedPlace = Pick<PlaceCard, 'id' | 'name' | 'lat' | 'lng'> &
    Partial<Pick<PlaceCard, 'cuisines' | 'featured'>>;

interface Props {
    /** The pin names the first place, and counts the others. */
    places: readonly PinnedPlace[];
    name: PinName;
    saved: boolean;
}

const EDGE = (TOUCH_TARGET - PIN.disc) / 2;

const useStyles = themedStyles(colors => ({
    target: {height: TOUCH_TARGET, alignItems: 'center', gap: PIN.gap, paddingHorizontal: EDGE},
    right: {flexDirection: 'row'},
    left: {flexDirection: 'row-reverse'},
    disc: {
        width: PIN.disc,
        height: PIN.disc,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: PIN.disc / 2,
        borderWidth: 2,
        borderColor: colors.background,
        backgroundColor: colors.brand,
        boxShadow: SHADOW,
    },
    saved: {backgroundColor: colors.saved},
    featured: {backgroundColor: FIXED_COLORS.amber},
    onFeatured: {color: FIXED_COLORS.ink},
    words: {flexDirection: 'row', gap: PIN.gap},
    wordsBeforeDisc: {justifyContent: 'flex-end'},
    shortened: {flexShrink: 1},
    name: {
        fontSize: PIN.fontSize,
        lineHeight: PIN.nameHeight,
        textShadowColor: colors.background,
        textShadowRadius: 3,
    },
}));

export function pinText({places}: Pick<Props, 'places'>): string {
    return places.length > 1 ? `${places[0]!.name} +${places.length - 1}` : places[0]!.name;
}

/** Puts the disc on the place, whichever side the name is on. */
export function pinAnchor({side, width: nameWidth}: PinName): MapMarker['anchor'] {
    const width = TOUCH_TARGET + PIN.gap + nameWidth;
    return {width, x: side === 'right' ? TOUCH_TARGET / 2 : width - TOUCH_TARGET / 2};
}

/** A top result: its cuisine on a disc, and its name beside that. */
export default function Pin({places, name: {side, width}, saved}: Props) {
    const styles = useStyles();
    const place = places[0]!;
    return (
        <View style={[styles.target, styles[side]]}>
            <View style={[styles.disc, saved && styles.saved, place.featured && styles.featured]}>
                <Icon
                    name={saved ? 'bookmark' : cuisineLook(place.cuisines ?? []).icon}
                    size={16}
                    color="onBrand"
                    style={place.featured && styles.onFeatured}
                />
            </View>
            <View style={[styles.words, side === 'left' && styles.wordsBeforeDisc, {width}]}>
                <Text
                    variant="secondaryBold"
                    numberOfLines={1}
                    allowFontScaling={false}
                    style={[styles.name, styles.shortened]}>
                    {place.name}
                </Text>
                {places.length > 1 && (
                    <Text variant="secondaryBold" color="brand" allowFontScaling={false} style={styles.name}>
                        +{places.length - 1}
                    </Text>
                )}
            </View>
        </View>
    );
}
