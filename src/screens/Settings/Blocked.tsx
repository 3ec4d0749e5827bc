import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import BlockedRow from '../../components/settings/BlockedRow';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';

export const options: ScreenOptions = {topBar: {title: 'Blocked'}};

export default function Blocked() {
    return (
        <>
            <OfflineBanner />
            <PagedList
                query={usePagedQuery('listBlocks', {}, {staleTime: 0})}
                keyExtractor={party => party.id}
                renderItem={({item}) => <BlockedRow party={item} />}
                skeleton={<SkeletonRows leading="avatar" count={3} />}
                empty={
                    <EmptyState
                        icon="cancel"
                        title="You haven’t blocked anyone"
                        message="You can block a person or a venue from the menu of your conversation. They aren’t told."
                    />
                }
            />
        </>
    );
}
