import type {Plan} from '@sevenish/contract';
import EmptyState from '../EmptyState';
import MapDataCredit from '../places/MapDataCredit';
import Cancellation from './Cancellation';
import PlanHeader from './PlanHeader';
import PlanStage from './PlanStage';

interface Props {
    plan: Plan;
    /** The deadline has passed since the plan was last loaded. */
    overdue: boolean;
    onRefresh(): void;
}

export default function PlanBody({plan, overdue, onRefresh}: Props) {
    if (plan.state === 'cancelled') {
        return <Cancellation plan={plan} />;
    }
    if (overdue) {
        return (
            <EmptyState
                icon="timer-sand-complete"
                title="Voting has closed"
                message="The result hasn’t reached this phone yet."
                action={{title: 'Get the result', onPress: onRefresh}}
            />
        );
    }
    return (
        <>
            <PlanHeader plan={plan} />
            <PlanStage plan={plan} />
            {plan.places.some(({fromOsm}) => fromOsm) && <MapDataCredit />}
        </>
    );
}
