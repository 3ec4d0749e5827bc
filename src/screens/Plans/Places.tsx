import {formatMealDate} from '@sevenish/contract';
import OfflineBanner from '../../components/OfflineBanner';
import MapDataCredit from '../../components/places/MapDataCredit';
import Standings from '../../components/plans/Standings';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import ScrollPage from '../../components/ScrollPage';
import SectionHeader from '../../components/SectionHeader';
import SkeletonRows from '../../components/SkeletonRows';
import Text from '../../components/Text';
import type {ScreenOptions} from '../../definitions/Navigator';
import type {PlansRoutes} from '../../definitions/routes/Plans';
import {usePlan} from '../../hooks/plans/usePlan';

export const options: ScreenOptions = {topBar: {title: 'Places and votes'}, hidesTabs: true};

export default function Places({planId}: PlansRoutes['Plans/Places']) {
    const query = usePlan(planId);
    return (
        <>
            <OfflineBanner />
            <QueryState query={query} skeleton={<SkeletonRows leading="avatar" />}>
                {plan => (
                    <ScrollPage key={plan.winnerId} onRefresh={query.refetch}>
                        <Standings plan={plan} />
                        {plan.times.length > 1 && (
                            <>
                                <SectionHeader title="Times that were offered" />
                                {plan.times.map(time => (
                                    <Row
                                        key={time.startsAt}
                                        title={formatMealDate(time)}
                                        aside={<Text variant="secondary">{`${time.count} can`}</Text>}
                                    />
                                ))}
                            </>
                        )}
                        <MapDataCredit places={plan.places} />
                    </ScrollPage>
                )}
            </QueryState>
        </>
    );
}
