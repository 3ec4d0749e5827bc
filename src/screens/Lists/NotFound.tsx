import EmptyState from '../../components/EmptyState';
import ListedNameRow from '../../components/lists/ListedNameRow';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import SectionHeader from '../../components/SectionHeader';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';
import {useList} from '../../hooks/lists/useLists';
import {useNavigation} from '../../hooks/navigation/useNavigation';

export const options: ScreenOptions = {topBar: {title: 'Not found'}};

export default function NotFound({listId}: ListsRoutes['Lists/NotFound']) {
    const navigation = useNavigation();
    const list = useList(listId);
    const names = usePagedQuery('listListNames', {id: listId});
    return (
        <>
            <OfflineBanner />
            <PagedList
                query={names}
                keyExtractor={({entryId}) => entryId}
                renderItem={({item}) => <ListedNameRow listId={listId} list={list} entry={item} />}
                ListHeaderComponent={
                    names.data?.length ? (
                        <>
                            <MenuRow
                                icon="map-search-outline"
                                title="Look for these in another area"
                                onPress={() => navigation.openModal('Takeout/Retry', {listId})}
                            />
                            <SectionHeader title="Kept as names" />
                        </>
                    ) : null
                }
                empty={
                    <EmptyState
                        icon="map-marker-check-outline"
                        title="No names are left to find"
                        action={{title: 'Back to the list', onPress: navigation.close}}
                    />
                }
            />
        </>
    );
}
