import {MAX_NAMED_CANDIDATES, type MealTime, type PlaceCard} from '@sevenish/contract';
import {useQueries} from '@tanstack/react-query';
import {chunk} from 'es-toolkit';
import {candidatesQuery} from '../../hooks/plans/useCandidates';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import TickRow from '../explore/TickRow';
import MealPlace from './MealPlace';

interface Props {
    place: PlaceCard;
    /** The whole list. Rows share its requests, since asking only about those in view would give the position away. */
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
    const {api} = useServices();
    const batches = useQueries({
        queries: chunk(ids, MAX_NAMED_CANDIDATES).map(restaurantIds => candidatesQuery(api, times, {restaurantIds})),
    });
    const hours = batches.flatMap(({data}) => data ?? []).find(({id}) => id === place.id)?.hours;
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
