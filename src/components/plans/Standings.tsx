import {rankByVotes, type Plan} from '@sevenish/contract';
import {sortBy, sum} from 'es-toolkit';
import {Fragment} from 'react';
import {mayChange} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import MenuRow from '../MenuRow';
import PlanNeedsRow from '../needs/PlanNeedsRow';
import SectionHeader from '../SectionHeader';
import BallotRow from './BallotRow';
import ProposeButton from './ProposeButton';

interface Props {
    plan: Plan;
}

/** The places as the vote left them, the winner first. The organiser can make any of them the winner. */
export default function Standings({plan}: Props) {
    const navigation = useNavigation();
    const places = sortBy(rankByVotes(plan.places), [({id}) => id !== plan.winnerId]);
    const hasVotes = places.some(({tally}) => sum(Object.values(tally)) > 0);
    const headers = places[0]?.id === plan.winnerId ? ['Chosen', 'Other places'] : ['Where'];
    return (
        <>
            {places.map((place, index) => (
                <Fragment key={place.id}>
                    {headers[index] && <SectionHeader title={headers[index]} />}
                    <BallotRow
                        plan={plan}
                        place={place}
                        passedOver={place.id === plan.passedOverId}
                        withTally={hasVotes}>
                        {place.id !== plan.winnerId && mayChange(plan) && (
                            <ProposeButton
                                plan={plan}
                                place={place}
                                title={plan.winnerId ? 'Switch to this place' : 'Pick this place'}
                            />
                        )}
                    </BallotRow>
                </Fragment>
            ))}
            {mayChange(plan) && (
                <MenuRow
                    icon="magnify"
                    title="Go somewhere else"
                    onPress={() => navigation.openModal('Plans/Suggest', {planId: plan.id})}
                />
            )}
            {!plan.over && plan.state !== 'cancelled' && <PlanNeedsRow plan={plan} />}
        </>
    );
}
