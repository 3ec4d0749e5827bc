import {ALL_OPEN_LABEL, leaderOf, VOTE_LABELS, VOTES, type Plan} from '@sevenish/contract';
import {useVote} from '../../hooks/plans/usePlan';
import SectionHeader from '../SectionHeader';
import SegmentedControl from '../SegmentedControl';
import BallotFooter from './BallotFooter';
import BallotRow from './BallotRow';

interface Props {
    plan: Plan;
}

const ANSWERS = VOTES.map(value => ({value, title: VOTE_LABELS[value]}));

/** The places keep their order, so that none moves under a thumb as the votes come in. */
export default function Ballot({plan}: Props) {
    const sendVote = useVote(plan.id);
    const allOpen = plan.places.every(({mealHours}) => mealHours === 'open');
    const leader = leaderOf(plan.places);
    return (
        <>
            <SectionHeader title={allOpen ? ALL_OPEN_LABEL : 'Places'} />
            {plan.places.map(place => (
                <BallotRow
                    key={place.id}
                    place={place}
                    voterCount={plan.voterCount}
                    standing={place === leader ? 'Leading' : undefined}
                    withoutHours={allOpen}>
                    <SegmentedControl
                        label={`Your vote for ${place.name}`}
                        options={ANSWERS}
                        value={place.myVote}
                        onChange={vote => sendVote({restaurantId: place.id, vote})}
                    />
                </BallotRow>
            ))}
            <BallotFooter plan={plan} />
        </>
    );
}
