import ListMembers from '../../components/lists/ListMembers';
import ShareWithFriends from '../../components/lists/ShareWithFriends';
import Notice from '../../components/Notice';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {ListsRoutes} from '../../definitions/routes/Lists';
import {isOwnNamed} from '../../entities/listWording';
import {useApiQuery} from '../../hooks/api/useApiQuery';

export const options: ScreenOptions = {topBar: {title: 'Sharing'}};

export default function Members({listId}: ListsRoutes['Lists/Members']) {
    const details = useApiQuery('getList', {id: listId});
    return (
        <>
            <OfflineBanner />
            <QueryState query={details} skeleton={<SkeletonRows leading="avatar" />}>
                {list => (
                    <ScrollPage onRefresh={details.refetch}>
                        <Notice
                            tone="brand"
                            icon="lock-outline"
                            message={`Only the people in ${list.name} see its places and notes. They can all add places.`}
                        />
                        <ListMembers list={list} />
                        {isOwnNamed(list) && !list.hidden && <ShareWithFriends list={list} />}
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
