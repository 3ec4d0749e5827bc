import {listLink} from '@sevenish/contract';
import {View} from 'react-native';
import {isShared} from '../../entities/listWording';
import {useCrewOfList} from '../../hooks/crews/useCrew';
import {useShortlist} from '../../hooks/explore/useShortlist';
import {useMeasuredHeight} from '../../hooks/layout/useMeasuredHeight';
import {useListPlaces} from '../../hooks/lists/useListPlaces';
import {useList} from '../../hooks/lists/useLists';
import {useListTopBar} from '../../hooks/lists/useListTopBar';
import {useListView} from '../../hooks/lists/useListView';
import {useBackButton} from '../../hooks/navigation/useBackButton';
import {useMuteBanners} from '../../hooks/notifications/useMuteBanners';
import {useServices} from '../../hooks/useServices';
import {reloadSubjects} from '../../services/cache/liveQueries';
import VoteButton from '../explore/VoteButton';
import OfflineBanner from '../OfflineBanner';
import PagedList from '../PagedList';
import MapDataCredit from '../places/MapDataCredit';
import {placeRowType} from '../places/PlaceRow';
import SkeletonRows from '../SkeletonRows';
import EmptyList from './EmptyList';
import ListControls from './ListControls';
import ListedPlaceRow from './ListedPlaceRow';
import ListHeader from './ListHeader';
import ListNotices from './ListNotices';
import ListOnMap from './ListOnMap';
import MatchingNames from './MatchingNames';
import RefusedChange from './RefusedChange';

interface Props {
    listId: string;
}

/** Any list, as rows or on the map. It fills a screen. */
export default function ListPage({listId}: Props) {
    const {platform, queries} = useServices();
    const {Map} = platform.views;
    const list = useList(listId);
    const view = useListView();
    const {filters, near, onMap} = view;
    const rows = useListPlaces(listId, filters, near);
    const shortlist = useShortlist(undefined, useCrewOfList(listId));
    const [voteButtonHeight, measureVoteButton] = useMeasuredHeight(64);
    const isFiltered = Boolean(filters.q ?? filters.openNow);
    const isEmpty = !isFiltered && !view.words && rows.data?.length === 0 && !list?.placeCount;
    const hasHeader = list && !isFiltered && (!isEmpty || list.nameCount > 0 || isShared(list));

    useMuteBanners(listLink(listId));
    useBackButton(shortlist.ids && shortlist.cancel);
    useListTopBar(list, shortlist);

    const matchingNames = filters.q && list?.nameCount ? <MatchingNames listId={listId} q={filters.q} /> : null;
    const empty = <EmptyList listId={listId} view={view} />;
    return (
        <>
            <OfflineBanner message="Your changes are sent when you reconnect." />
            <RefusedChange listId={listId} />
            {!isEmpty && (list ?? !rows.error) && <ListControls view={view} hasMap={Boolean(Map) && !shortlist.ids} />}
            <ListNotices rows={rows} view={view} />
            {Map && onMap && !isEmpty ? (
                <ListOnMap {...{Map, listId, filters, rows, empty}} />
            ) : (
                <>
                    <PagedList
                        // Another search or order starts at the top.
                        key={JSON.stringify([filters, Boolean(near)])}
                        query={{...rows, refetch: () => reloadSubjects(queries, 'lists')}}
                        keyExtractor={place => place.id}
                        getItemType={placeRowType}
                        renderItem={({item}) => <ListedPlaceRow place={item} {...{listId, list, shortlist}} />}
                        keyboardDismissMode="on-drag"
                        ListHeaderComponent={hasHeader ? <ListHeader list={list} /> : matchingNames}
                        skeleton={<SkeletonRows leading="thumbnail" />}
                        empty={empty}
                        footer={
                            <View style={{paddingBottom: voteButtonHeight}}>
                                <MapDataCredit places={rows.data} />
                            </View>
                        }
                    />
                    {(shortlist.ids ?? (list && (rows.data?.length ?? 0) > 1)) && (
                        <VoteButton shortlist={shortlist} onLayout={measureVoteButton} />
                    )}
                </>
            )}
        </>
    );
}
