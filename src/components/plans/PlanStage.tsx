import {formatMealTime, offersTimes, type Plan} from '@sevenish/contract';
import {mayChange} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMinute} from '../../hooks/time/useMinute';
import Notice from '../Notice';
import Row from '../Row';
import ActionHeader from './ActionHeader';
import Ballot from './Ballot';
import HeaderAction from './HeaderAction';
import LinkNotice from './LinkNotice';
import RsvpSection from './RsvpSection';
import Standings from './Standings';
import TimeBallot from './TimeBallot';
import Turnout from './Turnout';

interface Props {
    plan: Plan;
}

/** The ballot, or the organiser's pick when it gave no winner. */
export default function PlanStage({plan}: Props) {
    const navigation = useNavigation();
    const now = useMinute();
    const edit = () => navigation.openModal('Plans/Edit', {planId: plan.id});
    return (
        <>
            {plan.state === 'open' ? (
                <Turnout plan={plan} />
            ) : (
                <Notice
                    icon="scale-balance"
                    title="No place yet"
                    message={plan.isOrganiser ? 'Pick where to go.' : 'The organiser will pick.'}
                />
            )}
            <LinkNotice plan={plan} />
            {offersTimes(plan) ? (
                <TimeBallot plan={plan} />
            ) : (
                <>
                    <ActionHeader title="When">
                        {mayChange(plan) && <HeaderAction title="Change" aria-label="Change the time" onPress={edit} />}
                    </ActionHeader>
                    <Row icon="clock-outline" title={formatMealTime(plan, now)} />
                </>
            )}
            {plan.note ? <Row icon="note-text-outline" title={plan.note} /> : null}
            {plan.state !== 'open' && <RsvpSection plan={plan} />}
            {plan.state === 'open' ? <Ballot plan={plan} /> : <Standings plan={plan} />}
        </>
    );
}
