import {
    closedForMealMessage,
    explainResult,
    fitOf,
    hasNeeds,
    unsuitedMessage,
    type BallotPlace,
    type Plan,
} from '@sevenish/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useMyNeeds} from '../../hooks/needs/useMyNeeds';
import {GUTTER} from '../../styles/tokens';
import PlanNeedsRow from '../needs/PlanNeedsRow';
import Notice from '../Notice';
import MapDataCredit from '../places/MapDataCredit';
import LinkNotice from './LinkNotice';
import PlanAgain from './PlanAgain';
import RsvpControl from './RsvpControl';
import WinnerCard from './WinnerCard';

interface Props {
    plan: Plan;
    winner: BallotPlace;
}

const styles = StyleSheet.create({
    result: {gap: 10, paddingHorizontal: GUTTER, paddingVertical: 10},
    aboveCredit: {paddingBottom: 0},
});

export default function Decision({plan, winner}: Props) {
    const fitNews = unsuitedMessage(winner) ?? explainResult(plan);
    const onPhone = useMyNeeds();
    // Computed once, so that the row stays to show that the needs were applied.
    const [failsUnapplied] = useState(!plan.myNeeds && fitOf(winner, onPhone) === 'no');
    const hadNoBallot = plan.votedCount === 0 && (hasNeeds(onPhone) || hasNeeds(plan.myNeeds));
    const offersNeeds = (failsUnapplied || hadNoBallot) && !plan.over;
    return (
        <>
            <LinkNotice plan={plan} />
            <View style={[styles.result, winner.fromOsm && styles.aboveCredit]}>
                <WinnerCard plan={plan} place={winner} />
                {!plan.over && winner.mealHours === 'closed' && (
                    <Notice rounded icon="clock-alert-outline" message={closedForMealMessage(winner)} />
                )}
                {fitNews && <Notice rounded icon="account-heart-outline" message={fitNews} />}
                {plan.over ? <PlanAgain plan={plan} /> : <RsvpControl plan={plan} />}
            </View>
            {offersNeeds && <PlanNeedsRow plan={plan} />}
            <MapDataCredit places={[winner]} />
        </>
    );
}
