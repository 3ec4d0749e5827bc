import {MAX_NAMED_CANDIDATES, type MealTime, type PlaceCard} from '@sevenish/contract';
import {chunk} from 'es-toolkit';
import {useCandidates} from '../../hooks/plans/useCandidates';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import TickRow from '../explore/TickRow';
import MealPlace from './MealPlace';

interface Props {
    place: PlaceCard;
    /** The whole list. Neighbours ask about the same batch, so they share one request. */
    among: readonly PlaceCard[];
    times: MealTime[];
    /** Undefined for a row with no checkbox. */
    ticked?: boolean;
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

export default function FoundPlaceRow({place, among, times, ticked, onPress}: Props) {
    const styles = useStyles();
    const ids = among.map(({id}) => id);
    const restaurantIds = chunk(ids, MAX_NAMED_CANDIDATES).find(batch => batch.includes(place.id));
    const hours = useCandidates(times, {restaurantIds}).data?.find(({id}) => id === place.id)?.hours;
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
