import {leaderOf, takesSuggestions, VOTE_LABELS, VOTES, type Plan} from '@sevenish/contract';
import {isWaiting} from '../../entities/planAnswers';
import {useUnsentAnswers} from '../../hooks/plans/usePlan';
import {useServices} from '../../hooks/useServices';
import SectionHeader from '../SectionHeader';
import AnswerControl from './AnswerControl';
import BallotFooter from './BallotFooter';
import BallotRow from './BallotRow';

interface Props {
    plan: Plan;
}

const ANSWERS = VOTES.map(value => ({value, title: VOTE_LABELS[value]}));

/** The places keep their order, so that none moves under a thumb as the votes come in. */
export default function Ballot({plan}: Props) {
    const {answers} = useServices();
    const unsent = useUnsentAnswers(plan.id);
    const asksWhere = takesSuggestions(plan);
    const leader = asksWhere && leaderOf(plan.places);
    const places = plan.places.filter(({id}) => asksWhere || id === plan.winnerId);
    return (
        <>
            <SectionHeader title={asksWhere ? 'Where?' : 'Where'} />
            {places.map(place => (
                <BallotRow key={place.id} plan={plan} place={place} leads={place === leader} withTally={asksWhere}>
                    {asksWhere && (
                        <AnswerControl
                            label={`Your vote for ${place.name}`}
                            options={ANSWERS}
                            value={place.myVote}
                            waiting={isWaiting(unsent, place.id)}
                            onChange={vote => answers.give(plan, {kind: 'vote', restaurantId: place.id, vote})}
                        />
                    )}
                </BallotRow>
            ))}
            <BallotFooter plan={plan} />
        </>
    );
}
