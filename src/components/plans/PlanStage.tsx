import {rankByVotes, type Plan} from '@sevenish/contract';
import {useGuests} from '../../hooks/plans/useGuests';
import Notice from '../Notice';
import Alternatives from './Alternatives';
import Ballot from './Ballot';
import Decision from './Decision';

interface Props {
    plan: Plan;
}

/** The ballot, the result, or the organiser's pick in between. */
export default function PlanStage({plan}: Props) {
    const {shareLink} = useGuests(plan.id);
    const winner = plan.places.find(({id}) => id === plan.winnerId);
    if (winner) {
        return <Decision plan={plan} winner={winner} />;
    }
    if (plan.state === 'open') {
        return (
            <>
                {plan.isOrganiser && plan.hasGuestLink && (
                    <Notice
                        tone="brand"
                        icon="link-variant"
                        message="Guests can vote with the link."
                        action={{title: 'Share', onPress: () => shareLink(plan)}}
                    />
                )}
                <Ballot plan={plan} />
            </>
        );
    }
    return (
        <>
            <Notice
                icon="scale-balance"
                title="No place won"
                message={plan.isOrganiser ? 'Pick where to go.' : 'The organiser will pick.'}
            />
            <Alternatives plan={plan} places={rankByVotes(plan.places)} verb="Pick" />
        </>
    );
}
