import {AMENITIES, AMENITY_LABELS, type Amenity} from '@sevenish/contract';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import Icon, {type IconName} from '../Icon';
import SectionHeader from '../SectionHeader';
import Text from '../Text';

interface Props {
    amenities: readonly Amenity[];
}

const ICONS: Record<Amenity, IconName> = {
    vegetarian: 'carrot',
    vegan: 'sprout-outline',
    gluten_free: 'barley-off',
    halal: 'food-halal',
    kosher: 'food-kosher',
    step_free: 'wheelchair-accessibility',
    outdoor_seating: 'table-picnic',
    good_for_groups: 'account-group-outline',
    reservations: 'calendar-check-outline',
    takeaway: 'food-takeout-box-outline',
    delivery: 'moped-outline',
    alcohol: 'glass-wine',
    wifi: 'wifi',
    kid_friendly: 'human-male-child',
    dog_friendly: 'dog-side',
    live_music: 'music',
};

const LONGEST_AMENITY_WIDTH = 135;

const styles = StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: GUTTER, paddingVertical: 8},
    amenity: {width: '50%', flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6, paddingRight: 6},
    label: {flex: 1},
});

export default function AmenitiesSection({amenities}: Props) {
    const minWidth = LONGEST_AMENITY_WIDTH * useWindowDimensions().fontScale;
    const offered = AMENITIES.filter(amenity => amenities.includes(amenity));
    return (
        offered.length > 0 && (
            <>
                <SectionHeader title="Amenities" />
                <View style={styles.grid}>
                    {offered.map(amenity => (
                        <View key={amenity} style={[styles.amenity, {minWidth}]}>
                            <Icon name={ICONS[amenity]} />
                            <Text variant="secondary" color="text" style={styles.label}>
                                {AMENITY_LABELS[amenity]}
                            </Text>
                        </View>
                    ))}
                </View>
            </>
        )
    );
}
