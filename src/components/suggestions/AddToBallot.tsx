import type {PlaceCard, Plan} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {hasRoomOnBallot} from '../../entities/ballotRoom';
import {useApiMutation} from '../../hooks/api/useApiMutation';
import {RELOADS_PLANS} from '../../hooks/plans/usePlan';
import {TOUCH_TARGET} from '../../styles/tokens';
import Button from '../Button';
import StatusLabel from '../StatusLabel';

interface Props {
    plan: Plan;
    place: PlaceCard;
}

const styles = StyleSheet.create({
    // The button and the label share a size, so the text beside them doesn't reflow.
    slot: {minWidth: 64, minHeight: TOUCH_TARGET, alignItems: 'flex-end', justifyContent: 'center'},
});

export default function AddToBallot({plan, place}: Props) {
    const {mutate, isPending, isSuccess} = useApiMutation('suggestPlanPlace', RELOADS_PLANS);
    return (
        <View aria-live="polite" style={styles.slot}>
            {isSuccess || plan.places.some(({id}) => id === place.id) ? (
                <StatusLabel title="Added" tone="open" />
            ) : (
                <Button
                    compact
                    kind="tinted"
                    title="Add"
                    label={`Add ${place.name}`}
                    busy={isPending}
                    disabled={!hasRoomOnBallot(plan)}
                    onPress={() => mutate({id: plan.id, restaurantId: place.id})}
                />
            )}
        </View>
    );
}
