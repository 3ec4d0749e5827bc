import type {PlaceCard} from '@sevenish/contract';
import {useMealHours} from '../../hooks/plans/useMealHours';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import TickRow from '../explore/TickRow';
import MealPlace from './MealPlace';

interface Props {
    place: PlaceCard;
    /** Undefined for a row with no checkbox. */
    ticked?: boolean;
    onPress(): void;
}

const useStyles = themedStyles(colors => ({
    // Reserves the height that the row will have once its hours load.
    row: {
        minHeight: 86,
        paddingHorizontal: GUTTER,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderColor: colors.line,
    },
}));

export default function FoundPlaceRow({place, ticked, onPress}: Props) {
    const styles = useStyles();
    const hours = useMealHours(place.id);
    const disabled = !ticked && hours?.hours === 'closed';
    const row = <MealPlace place={{...place, hours}} disabled={disabled} onPress={onPress} style={styles.row} />;
    return ticked === undefined ? (
        row
    ) : (
        <TickRow label={place.name} ticked={ticked} disabled={disabled} onPress={onPress}>
            {row}
        </TickRow>
    );
}
