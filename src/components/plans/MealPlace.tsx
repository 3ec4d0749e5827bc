import {StyleSheet, View} from 'react-native';
import {spokenMealPlace, type PlaceAtMeal} from '../../entities/planWording';
import {useDistance} from '../../hooks/location/useDistance';
import PlaceFacts from '../places/PlaceFacts';
import PlaceThumbnail from '../places/PlaceThumbnail';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable, {type TouchableProps} from '../Touchable';
import WithAside from '../WithAside';
import MealLabels from './MealLabels';

interface Props extends TouchableProps {
    place: PlaceAtMeal;
    /** Such as "Leading". */
    standing?: string;
    withoutHours?: boolean;
}

const styles = StyleSheet.create({
    place: {flexDirection: 'row', alignItems: 'center', gap: 12},
    words: {flex: 1},
    heading: {alignItems: 'flex-start'},
});

/** What decides a dinner. Whether the place is open right now, or featured, is no part of that. */
export default function MealPlace({place, standing, withoutHours, style, ...touchable}: Props) {
    const distance = useDistance(place);
    return (
        <Touchable aria-label={spokenMealPlace(place, distance, standing)} style={[styles.place, style]} {...touchable}>
            <PlaceThumbnail place={place} size={56} />
            <View style={styles.words}>
                <WithAside
                    aside={standing ? <StatusLabel title={standing} tone="open" /> : null}
                    style={styles.heading}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {place.name}
                    </Text>
                </WithAside>
                <PlaceFacts complete place={{...place, cuisines: place.cuisines.slice(0, 1)}} note={distance} />
                <MealLabels place={place} withoutHours={withoutHours} />
            </View>
        </Touchable>
    );
}
