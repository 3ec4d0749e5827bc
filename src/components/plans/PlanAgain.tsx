import type {Plan} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {usePlanAgain} from '../../hooks/plans/usePlanAgain';
import Button from '../Button';

interface Props {
    plan: Plan;
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
    button: {flexGrow: 1},
});

/** Under the result of a plan that is over. */
export default function PlanAgain({plan}: Props) {
    const {repeat, makeCrew} = usePlanAgain();
    return (
        <View style={styles.buttons}>
            <Button icon="repeat" title="Plan again" onPress={() => repeat(plan)} style={styles.button} />
            {!plan.crew && plan.members.length > 1 && (
                <Button
                    kind="tinted"
                    icon="account-group-outline"
                    title="Make a crew"
                    onPress={() => makeCrew(plan)}
                    style={styles.button}
                />
            )}
        </View>
    );
}
