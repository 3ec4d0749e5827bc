import {useListNames} from '../../hooks/lists/useListNames';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';

interface Props {
    listId: string;
    q: string;
}

const MOST_NAMED = 3;

/** The name-only entries, left by an import, that match a list's search. */
export default function MatchingNames({listId, q}: Props) {
    const {push} = useNavigation();
    const names = useListNames(listId, q).data?.map(({name}) => name);
    return names?.length ? (
        <MenuRow
            icon="map-marker-question-outline"
            title={names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ' and more' : '')}
            subtitle="Among the names not found"
            onPress={() => push('Lists/NotFound', {listId, q})}
        />
    ) : null;
}
