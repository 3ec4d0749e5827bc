import {mealEndsAt, PICKED_LABEL, planLink, type BallotPlace, type Plan} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {toCalendarEntry} from '../../factories/calendarEntry';
import {useDirections} from '../../hooks/places/useDirections';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import AddToCalendar from '../happening/AddToCalendar';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import Alternatives from './Alternatives';
import TallyBar from './TallyBar';
import WinnerCard from './WinnerCard';

interface Props {
    plan: Plan;
    winner: BallotPlace;
}

const styles = StyleSheet.create({
    winner: {gap: 10, padding: GUTTER},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    action: {flexGrow: 1},
});

export default function Decision({plan, winner}: Props) {
    const openDirections = useDirections();
    const entry = toCalendarEntry({...plan, endsAt: mealEndsAt(plan).toISOString()}, winner);
    const runnerUp = plan.places.find(({id}) => id === plan.runnerUpId);
    return (
        <>
            <Notice
                tone="open"
                icon="check-circle"
                title="It’s decided"
                message={plan.winnerPicked ? PICKED_LABEL : 'See you there.'}
            />
            <View style={styles.winner}>
                <WinnerCard place={winner} />
                <TallyBar tally={winner.tally} voterCount={plan.voterCount} />
                <View style={styles.actions}>
                    <Button
                        icon="directions"
                        title="Directions"
                        onPress={() => openDirections(winner)}
                        style={styles.action}
                    />
                    <AddToCalendar kind="plan" id={plan.id} link={planLink(plan.id)} entry={entry} />
                </View>
            </View>
            {runnerUp && (
                <>
                    <SectionHeader title="Runner-up" />
                    <Alternatives plan={plan} places={[runnerUp]} verb="Switch to" />
                </>
            )}
        </>
    );
}
