import EmptyState from '../../components/EmptyState';
import EditRow from '../../components/contribute/EditRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import type {ScreenOptions} from '../../definitions/Navigator';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';

export const options: ScreenOptions = {topBar: {title: 'Edits I suggested'}};

export default function Edits() {
    const query = usePagedQuery('listMyEdits', {});
    return (
        <>
            <OfflineBanner />
            <PagedList
                query={query}
                keyExtractor={edit => edit.id}
                renderItem={({item}) => <EditRow edit={item} />}
                empty={
                    <EmptyState
                        icon="pencil-outline"
                        title="Seen something wrong?"
                        message="Open a place and tap Suggest an edit. You can follow your edits here."
                    />
                }
            />
        </>
    );
}
