import type {MealTime, PlaceCard} from '@sevenish/contract';
import {useMealHours} from '../../hooks/plans/useMealHours';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import MealPlace from './MealPlace';

interface Props {
    place: PlaceCard;
    /** The whole list. */
    among: readonly PlaceCard[];
    when: MealTime;
    onPress(): void;
}

const useStyles = themedStyles(colors => ({
    // As tall as it will be once its hours have loaded.
    row: {
        minHeight: 86,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
}));

export default function FoundPlaceRow({place, among, when, onPress}: Props) {
    const styles = useStyles();
    const mealHours = useMealHours(place, among, when);
    return (
        <MealPlace
            place={{...place, mealHours}}
            disabled={mealHours === 'closed'}
            onPress={onPress}
            style={styles.row}
        />
    );
}
