import {MEAL_HOURS_LABELS} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import type {PlaceAtMeal} from '../../entities/planWording';
import StatusLabel from '../StatusLabel';

interface Props {
    place: PlaceAtMeal;
    /** For when a heading has spoken for all the places. */
    withoutHours?: boolean;
}

const TONES = {open: 'open', closed: 'danger', unknown: 'neutral'} as const;

const styles = StyleSheet.create({
    labels: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 4, marginTop: 2},
});

/** What holds for a place at the time of the meal. */
export default function MealLabels({place: {mealHours, special}, withoutHours}: Props) {
    if (withoutHours && !special) {
        return null;
    }
    return (
        <View style={styles.labels}>
            {mealHours && !withoutHours && <StatusLabel title={MEAL_HOURS_LABELS[mealHours]} tone={TONES[mealHours]} />}
            {special ? <StatusLabel title={special} tone="notice" /> : null}
        </View>
    );
}
