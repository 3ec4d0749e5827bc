import type {Plan} from '@sevenish/contract';
import {mayChange, nameFew} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useGuests} from '../../hooks/plans/useGuests';
import ActionHeader from './ActionHeader';
import HeaderAction from './HeaderAction';

interface Props {
    plan: Plan;
    /** Shows the header even when no guest is waiting to be let in. */
    always: boolean;
}

/** Tells the organiser of guests who can't read the chat. */
export default function ChatHeader({plan, always}: Props) {
    const navigation = useNavigation();
    const {admitGuest} = useGuests(plan.id);
    const outside = plan.guests.filter(({inThread}) => !inThread && mayChange(plan));
    const [first, second] = outside;
    return first || always ? (
        <ActionHeader title="Chat">
            {first && (
                <HeaderAction
                    title={`Let ${nameFew(outside, 'guests')} in`}
                    onPress={() => (second ? navigation.push('Plans/Voters', {planId: plan.id}) : admitGuest(first))}
                />
            )}
        </ActionHeader>
    ) : null;
}
