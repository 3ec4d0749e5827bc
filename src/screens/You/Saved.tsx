import {noop} from 'es-toolkit';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import MapDataCredit from '../../components/places/MapDataCredit';
import {placeRowType} from '../../components/places/PlaceRow';
import StartPlanRow from '../../components/plans/StartPlanRow';
import SkeletonRows from '../../components/SkeletonRows';
import SavedRow from '../../components/you/SavedRow';
import type {ScreenOptions} from '../../definitions/Navigator';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useSavedPlaces} from '../../hooks/saves/useSaved';

export const options: ScreenOptions = {topBar: {title: 'Saved places'}};

export default function Saved() {
    const navigation = useNavigation();
    const {data, error, refetch} = useSavedPlaces();

    return (
        <>
            <OfflineBanner />
            <PagedList
                query={{data, error, refetch, hasMore: false, moreFailed: false, loadMore: noop}}
                keyExtractor={place => place.id}
                getItemType={placeRowType}
                renderItem={({item}) => <SavedRow place={item} />}
                ListHeaderComponent={
                    data?.length ? <StartPlanRow subtitle="Let friends vote on some of these" /> : null
                }
                skeleton={<SkeletonRows leading="thumbnail" />}
                footer={<MapDataCredit places={data} />}
                empty={
                    <EmptyState
                        icon="bookmark-outline"
                        title="Nothing saved yet"
                        message="Tap Save on a place to keep it here, even offline."
                        action={{title: 'Explore places', onPress: () => navigation.showInTab('Explore')}}
                    />
                }
            />
        </>
    );
}
