import {sortBy} from 'es-toolkit';
import ListingRow from '../../components/lists/ListingRow';
import RefusedChange from '../../components/lists/RefusedChange';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import IconAvatar from '../../components/people/IconAvatar';
import QueryState from '../../components/QueryState';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {asOnePage} from '../../hooks/api/usePagedQuery';
import {usePlaceLists} from '../../hooks/lists/usePlaceLists';
import {useTopBar} from '../../hooks/navigation/useTopBar';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {usePlace} from '../../hooks/places/usePlace';

export const options: ScreenOptions = {topBar: {title: 'Add to a list'}};

/** Each tick is saved at once, so there is nothing to confirm. */
export default function Save({placeId}: ListsRoutes['Lists/Save']) {
    const navigation = useNavigation();
    const {card, error, refetch} = usePlace(placeId);
    const listings = usePlaceLists(placeId);
    // In the server's order, a list would move up under the finger that ticked it.
    const byName =
        listings.data &&
        sortBy(listings.data, [({list}) => list.kind !== 'saved', ({list}) => list.name.toLowerCase() + list.id]);
    const skeleton = <SkeletonRows leading="avatar" />;
    useTopBar({title: card?.name});

    return (
        <>
            <OfflineBanner message="Your changes are sent when you reconnect." />
            <RefusedChange />
            <QueryState query={{data: card, error, refetch}} skeleton={skeleton}>
                {place => (
                    <PagedList
                        query={asOnePage({...listings, data: byName})}
                        keyExtractor={({list}) => list.id}
                        renderItem={({item}) => <ListingRow place={place} listing={item} />}
                        ListHeaderComponent={
                            <MenuRow
                                leading={<IconAvatar icon="plus" />}
                                title="New list"
                                onPress={() => navigation.openModal('Lists/New', {placeId})}
                            />
                        }
                        skeleton={skeleton}
                        empty={<></>}
                    />
                )}
            </QueryState>
        </>
    );
}
