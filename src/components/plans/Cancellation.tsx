import {formatMealTime, type Plan} from '@sevenish/contract';
import {useRemoveFromCalendar} from '../../hooks/calendar/useCalendar';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import {useMinute} from '../../hooks/time/useMinute';
import EmptyState from '../EmptyState';
import Notice from '../Notice';

interface Props {
    plan: Plan;
}

export default function Cancellation({plan}: Props) {
    const {dismiss} = usePlanActions(plan.id);
    const removeEntry = useRemoveFromCalendar(plan.id);
    const when = formatMealTime(plan, useMinute());
    return (
        <>
            {removeEntry && (
                <Notice
                    icon="calendar-alert"
                    message="It’s still in your calendar."
                    action={{title: 'Remove it', onPress: removeEntry}}
                />
            )}
            <EmptyState
                icon="calendar-remove-outline"
                title="This plan was cancelled"
                message={`${plan.title} · ${when}`}
                action={{title: 'Remove from my plans', onPress: dismiss}}
            />
        </>
    );
}
