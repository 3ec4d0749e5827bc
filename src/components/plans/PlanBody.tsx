import {formatMealDate, type Plan} from '@sevenish/contract';
import EmptyState from '../EmptyState';
import MapDataCredit from '../places/MapDataCredit';
import Cancellation from './Cancellation';
import PlanStage from './PlanStage';

interface Props {
    plan: Plan;
    /** The deadline has passed since the plan was last loaded. */
    overdue: boolean;
    onRefresh(): void;
}

/** The Plan segment, of a plan that isn't decided. */
export default function PlanBody({plan, overdue, onRefresh}: Props) {
    if (plan.state === 'cancelled') {
        return <Cancellation plan={plan} />;
    }
    if (overdue) {
        return (
            <EmptyState
                icon="timer-sand-complete"
                title="Voting has closed"
                message="The result hasn’t loaded yet."
                action={{title: 'Get the result', onPress: onRefresh}}
            />
        );
    }
    if (plan.over) {
        const message = `No place was picked for ${formatMealDate(plan)}.`;
        return <EmptyState icon="history" title="This plan is over" message={message} />;
    }
    return (
        <>
            <PlanStage plan={plan} />
            <MapDataCredit places={plan.places} />
        </>
    );
}
