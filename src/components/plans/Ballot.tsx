import {hasNeeds, leaderOf, takesSuggestions, VOTE_LABELS, VOTES, type Plan} from '@sevenish/contract';
import {useState} from 'react';
import {isWaiting} from '../../entities/planAnswers';
import {useMyNeeds} from '../../hooks/needs/useMyNeeds';
import {useUnsentAnswers} from '../../hooks/plans/usePlan';
import {useServices} from '../../hooks/useServices';
import PlanNeedsRow from '../needs/PlanNeedsRow';
import SectionHeader from '../SectionHeader';
import AnswerControl from './AnswerControl';
import BallotFooter from './BallotFooter';
import BallotRow from './BallotRow';
import ReasonChips from './ReasonChips';

interface Props {
    plan: Plan;
}

const ANSWERS = VOTES.map(value => ({value, title: VOTE_LABELS[value]}));

function isLastToVote({hasGuestLink, hasVoted, members}: Plan): boolean {
    return !hasGuestLink && !hasVoted && members.filter(({awaited}) => awaited).length === 1;
}

/** The places keep their order, so that none moves under a thumb as the votes come in. */
export default function Ballot({plan}: Props) {
    const {answers} = useServices();
    const unsent = useUnsentAnswers(plan.id);
    const asksWhere = takesSuggestions(plan);
    const leader = asksWhere && leaderOf(plan.places);
    const places = plan.places.filter(({id}) => asksWhere || id === plan.winnerId);
    // Needs that are yet to be applied come first, since the last vote may close the plan.
    const [needsFirst] = useState((hasNeeds(useMyNeeds()) || isLastToVote(plan)) && !plan.myNeeds);
    return (
        <>
            <SectionHeader title={asksWhere ? 'Where?' : 'Where'} />
            {needsFirst && <PlanNeedsRow plan={plan} />}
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
                    {asksWhere && place.myVote === 'no' && <ReasonChips plan={plan} place={place} />}
                </BallotRow>
            ))}
            <BallotFooter plan={plan} withNeeds={!needsFirst} />
        </>
    );
}
