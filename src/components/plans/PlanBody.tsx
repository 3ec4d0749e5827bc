import {formatMealTime, type Plan} from '@sevenish/contract';
import {usePlanActions} from '../../services/plans/usePlanActions';
import {useMinute} from '../../utils/useMinute';
import EmptyState from '../EmptyState';
import MapDataCredit from '../places/MapDataCredit';
import PlanHeader from './PlanHeader';
import PlanStage from './PlanStage';

interface Props {
    plan: Plan;
    /** The deadline has passed since the plan was last loaded. */
    overdue: boolean;
    onRefresh(): void;
}

export default function PlanBody({plan, overdue, onRefresh}: Props) {
    const {dismiss} = usePlanActions(plan.id);
    const when = formatMealTime(plan, useMinute());
    if (plan.state === 'cancelled') {
        return (
            <EmptyState
                icon="calendar-remove-outline"
                title="This plan was cancelled"
                message={`${plan.title} · ${when}`}
                action={{title: 'Remove from my plans', onPress: dismiss}}
            />
        );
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
