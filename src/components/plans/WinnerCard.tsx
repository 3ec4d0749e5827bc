import {formatMealTime, planLink, type BallotPlace, type Plan} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {firstAddressLine} from '../../entities/placeWording';
import {mayChange} from '../../entities/planWording';
import {toPlanEntry} from '../../factories/calendarEntry';
import {useCalendarButton} from '../../hooks/calendar/useCalendar';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useDirections} from '../../hooks/places/useDirections';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {useMinute} from '../../hooks/time/useMinute';
import {FIXED_COLORS, GUTTER} from '../../styles/tokens';
import Gradient from '../Gradient';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import CardButton from './CardButton';
import Headcount from './Headcount';

interface Props {
    plan: Plan;
    place: BallotPlace;
}

const STOPS = FIXED_COLORS.dusk.map((color, offset) => ({color, offset}));

const styles = StyleSheet.create({
    card: {gap: 6, padding: GUTTER, borderRadius: 18, overflow: 'hidden', backgroundColor: FIXED_COLORS.dusk[0]},
    kicker: {color: FIXED_COLORS.haze, textTransform: 'uppercase', paddingRight: 28},
    words: {color: FIXED_COLORS.white},
    name: {color: FIXED_COLORS.white, paddingRight: 20},
    whenAndWhere: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
    note: {color: FIXED_COLORS.haze, marginTop: 2},
    edit: {position: 'absolute', top: 2, right: 2, alignItems: 'center', justifyContent: 'center'},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

function kickerOf({over, winnerPicked}: Plan): string {
    if (over) {
        return 'This plan is over';
    }
    return winnerPicked ? 'The organiser’s pick' : 'It’s decided';
}

export default function WinnerCard({plan, place}: Props) {
    const navigation = useNavigation();
    const openPlace = useOpenPlace();
    const openDirections = useDirections();
    const entry = toPlanEntry(plan, place);
    const calendarButton = useCalendarButton({kind: 'plan', id: plan.id, link: planLink(plan.id), entry});
    const [kicker, when, street] = [kickerOf(plan), formatMealTime(plan, useMinute()), firstAddressLine(place)];
    const fit = place.fit !== 'no' && place.fitNotes.map(({label}) => label).join(' · ');
    const notes = compact([fit, plan.note, !plan.over && place.special]);
    return (
        <View style={styles.card}>
            <Gradient stops={STOPS} slanted />
            <Touchable
                aria-label={`${kicker}: ${compact([place.name, when, street, ...notes]).join(', ')}`}
                onPress={() => openPlace(place)}>
                <Text variant="captionBold" style={styles.kicker}>
                    {kicker}
                </Text>
                <Text variant="title" numberOfLines={3} style={styles.name}>
                    {place.name}
                </Text>
                <View style={styles.whenAndWhere}>
                    <Text variant="bodyBold" style={styles.words}>
                        {when}
                    </Text>
                    {street ? <Text style={styles.words}>{street}</Text> : null}
                </View>
                {notes.map(note => (
                    <Text key={note} variant="secondary" style={styles.note}>
                        {note}
                    </Text>
                ))}
            </Touchable>
            {mayChange(plan) && (
                <Touchable
                    aria-label="Edit the plan"
                    onPress={() => navigation.openModal('Plans/Edit', {planId: plan.id})}
                    style={styles.edit}>
                    <Icon name="pencil-outline" size={20} style={styles.words} />
                </Touchable>
            )}
            <Headcount plan={plan} />
            {!plan.over && (
                <View style={styles.actions}>
                    <CardButton main icon="directions" title="Directions" onPress={() => openDirections(place)} />
                    <CardButton {...calendarButton} />
                </View>
            )}
        </View>
    );
}
