import type {BallotPlace, Plan} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import Button from '../Button';
import BallotRow from './BallotRow';

interface Props {
    plan: Plan;
    places: BallotPlace[];
    verb: 'Pick' | 'Switch to';
}

const styles = StyleSheet.create({
    button: {alignSelf: 'flex-start'},
});

/** Places that the organiser can make the winner. */
export default function Alternatives({plan, places, verb}: Props) {
    const {pickWinner} = usePlanActions(plan.id);
    return places.map(place => (
        <BallotRow key={place.id} place={place} voterCount={plan.voterCount} withoutHours={place.mealHours === 'open'}>
            {plan.isOrganiser && (
                <Button
                    compact
                    kind="tinted"
                    title={`${verb} this place`}
                    label={`${verb} this place: ${place.name}`}
                    onPress={() => pickWinner(place)}
                    style={styles.button}
                />
            )}
        </BallotRow>
    ));
}
