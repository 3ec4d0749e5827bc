import type {Addition} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import ReviewedRow from '../../components/contribute/ReviewedRow';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import type {ScreenOptions} from '../../definitions/Navigator';
import {ADDITION_MARKS, REVIEW_MARKS} from '../../entities/contributionWording';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useTopBar} from '../../hooks/navigation/useTopBar';

export const options: ScreenOptions = {topBar: {title: 'Places I added'}};

export default function AddedPlaces() {
    const navigation = useNavigation();
    const query = usePagedQuery('listMyAdditions', {});
    const add = () => navigation.openModal('Contribute/AddPlace');
    useTopBar({right: [{id: 'add', label: 'Add', onPress: add}]});

    function rowOf({id, name, address, status, rejectionReason}: Addition) {
        return (
            <ReviewedRow
                placeName={name}
                mark={rejectionReason ? REVIEW_MARKS.rejected : ADDITION_MARKS[status]}
                lines={compact([address, rejectionReason])}
                onPress={status === 'live' ? () => navigation.push('Places/Show', {placeId: id}) : undefined}
            />
        );
    }

    return (
        <>
            <OfflineBanner />
            <PagedList
                query={query}
                keyExtractor={place => place.id}
                renderItem={({item}) => rowOf(item)}
                empty={
                    <EmptyState
                        icon="map-marker-plus-outline"
                        title="Know a place we’re missing?"
                        message="Add it, and it goes on the map once a moderator has checked it."
                        action={{title: 'Add a place', onPress: add}}
                    />
                }
            />
        </>
    );
}
