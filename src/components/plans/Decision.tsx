import {closedForMealMessage, type BallotPlace, type Plan} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import Notice from '../Notice';
import MapDataCredit from '../places/MapDataCredit';
import LinkNotice from './LinkNotice';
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
    return (
        <>
            <LinkNotice plan={plan} />
            <View style={[styles.result, winner.fromOsm && styles.aboveCredit]}>
                <WinnerCard plan={plan} place={winner} />
                {!plan.over && winner.mealHours === 'closed' && (
                    <Notice rounded icon="clock-alert-outline" message={closedForMealMessage(winner)} />
                )}
                {!plan.over && <RsvpControl plan={plan} />}
            </View>
            <MapDataCredit places={[winner]} />
        </>
    );
}
