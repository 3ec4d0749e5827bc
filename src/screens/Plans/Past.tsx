import EmptyState from '../../components/EmptyState';
import PastPlanRow from '../../components/memories/PastPlanRow';
import OfflineBanner from '../../components/OfflineBanner';
import PagedList from '../../components/PagedList';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {usePagedQuery} from '../../hooks/api/usePagedQuery';

export const options: ScreenOptions = {topBar: {title: 'Past plans'}};

export default function Past({crewId}: PlansRoutes['Plans/Past']) {
    return (
        <>
            <OfflineBanner />
            <PagedList
                query={usePagedQuery('listPlans', {past: true, crewId})}
                keyExtractor={({id}) => id}
                renderItem={({item}) => <PastPlanRow plan={item} withCrew={!crewId} />}
                skeleton={<SkeletonRows leading="avatar" />}
                empty={
                    <EmptyState
                        icon="history"
                        title="No past plans yet"
                        message="Start one from People. After the meal it stays here, with its chat."
                    />
                }
            />
        </>
    );
}
