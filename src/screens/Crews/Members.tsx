import CrewMembers from '../../components/crews/CrewMembers';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import ScrollPage from '../../components/ScrollPage';
import SkeletonRows from '../../components/SkeletonRows';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {CrewsRoutes} from '../../definitions/routes/Crews';
import {useCrew} from '../../hooks/crews/useCrew';

export const options: ScreenOptions = {topBar: {title: 'In this crew'}, hidesTabs: true};

export default function Members({crewId}: CrewsRoutes['Crews/Members']) {
    const query = useCrew(crewId);
    return (
        <>
            <OfflineBanner />
            <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />}>
                {crew => (
                    <ScrollPage onRefresh={query.refetch}>
                        <CrewMembers crew={crew} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
