import type {ListView} from '../../hooks/lists/useListView';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccount} from '../../hooks/session/useAccount';
import EmptyState from '../EmptyState';

interface Props {
    listId: string;
    view: ListView;
}

export default function EmptyList({listId, view: {filters, clearFilters}}: Props) {
    const navigation = useNavigation();
    const me = useAccount();
    if (filters.q || filters.openNow) {
        return (
            <EmptyState
                icon="magnify"
                title={filters.q ? 'No place in this list matches' : 'No place here is known to be open'}
                action={{title: 'Show the whole list', onPress: clearFilters}}
            />
        );
    }
    return listId === me.id ? (
        <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Tap Save on any place. Your saved places also work offline."
            action={{title: 'Explore places', onPress: () => navigation.showInTab('Explore')}}
        />
    ) : (
        <EmptyState
            icon="playlist-plus"
            title="No places yet"
            message="Search for places, or pick from your saved ones."
            action={{title: 'Find places', onPress: () => navigation.push('Lists/AddPlaces', {listId})}}
        />
    );
}
