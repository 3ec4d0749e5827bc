import {formatTurnout, type Plan} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {toBeNudged, waitingLine} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import {useAccount} from '../../hooks/session/useAccount';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';
import Touchable from '../Touchable';
import WithAside from '../WithAside';
import HeaderAction from './HeaderAction';

interface Props {
    plan: Plan;
}

const styles = StyleSheet.create({
    line: {paddingHorizontal: GUTTER, paddingVertical: 4},
    words: {justifyContent: 'center'},
});

/** It keeps its height as votes come in, so the ballot doesn't move under a thumb. */
export default function Turnout({plan}: Props) {
    const navigation = useNavigation();
    const {nudge} = usePlanActions(plan.id);
    const turnout = formatTurnout(plan, useMinute());
    const waiting = waitingLine(plan, useAccount().id);
    return (
        <WithAside
            room={160}
            aside={plan.canNudge && <HeaderAction title={`Nudge ${toBeNudged(plan)}`} onPress={() => nudge(plan)} />}
            style={styles.line}>
            <Touchable
                aria-label={`${turnout}. ${waiting}. Show people`}
                onPress={() => navigation.push('Plans/Voters', {planId: plan.id})}
                style={styles.words}>
                <Text variant="secondary">{turnout}</Text>
                <Text variant="caption" numberOfLines={1}>
                    {waiting}
                </Text>
            </Touchable>
        </WithAside>
    );
}
