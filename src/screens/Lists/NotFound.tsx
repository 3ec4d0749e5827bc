import {useState} from 'react';
import EmptyState from '../../components/EmptyState';
import ListedNameRow from '../../components/lists/ListedNameRow';
import ListSearchField from '../../components/lists/ListSearchField';
import MenuRow from '../../components/MenuRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import SectionHeader from '../../components/SectionHeader';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {useListNames} from '../../hooks/lists/useListNames';
import {useList} from '../../hooks/lists/useLists';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useDebounced} from '../../hooks/time/useDebounced';

export const options: ScreenOptions = {topBar: {title: 'Not found'}};

export default function NotFound({listId, q: firstWords = ''}: ListsRoutes['Lists/NotFound']) {
    const navigation = useNavigation();
    const list = useList(listId);
    const [words, setWords] = useState(firstWords);
    const q = useDebounced(words.trim()) || undefined;
    const names = useListNames(listId, q);
    return (
        <>
            <OfflineBanner />
            {list?.nameCount !== 0 && <ListSearchField label="Search these names" words={words} onChange={setWords} />}
            <PagedList
                key={q}
                keyboardDismissMode="on-drag"
                query={names}
                keyExtractor={({entryId}) => entryId}
                renderItem={({item}) => <ListedNameRow listId={listId} list={list} entry={item} q={q} />}
                ListHeaderComponent={
                    !q && names.data?.length ? (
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
                        title={q ? 'No name matches' : 'No names are left to find'}
                        action={{title: 'Back to the list', onPress: navigation.close}}
                    />
                }
            />
        </>
    );
}
