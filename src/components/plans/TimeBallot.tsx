import {formatMealTime, formatTimeChoice, type Plan} from '@sevenish/contract';
import {compact, xor} from 'es-toolkit';
import {View} from 'react-native';
import {isWaiting, WAITING_LABEL} from '../../entities/planAnswers';
import {useUnsentAnswers} from '../../hooks/plans/usePlan';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {useServices} from '../../hooks/useServices';
import {GUTTER, RADIUS} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import ActionHeader from './ActionHeader';
import HeaderAction from './HeaderAction';

interface Props {
    plan: Plan;
}

const QUESTION = 'When can you make it?';

const useStyles = themedStyles(colors => ({
    times: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 10},
    time: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: '28%',
        alignItems: 'center',
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: RADIUS,
        borderWidth: 1,
        borderColor: colors.line,
    },
    ticked: {borderColor: colors.brand, backgroundColor: colors.tint},
    // The tick is on the shorter line, so that ticking moves nothing.
    count: {flexDirection: 'row', alignItems: 'center', gap: 3},
}));

export default function TimeBallot({plan}: Props) {
    const styles = useStyles();
    const {answers} = useServices();
    const now = useMinute();
    const waiting = isWaiting(useUnsentAnswers(plan.id), 'times');
    const ticked = plan.times.filter(({suitsMe}) => suitsMe).map(({startsAt}) => startsAt);
    const answer = (times: string[]) => answers.give(plan, {kind: 'times', times});
    return (
        <>
            <ActionHeader title={QUESTION}>
                <HeaderAction
                    title="None of these"
                    role="checkbox"
                    aria-checked={plan.hasAnsweredTimes && ticked.length === 0}
                    onPress={() => answer([])}
                />
            </ActionHeader>
            <View role="group" aria-label={QUESTION} style={styles.times}>
                {plan.times.map(time => {
                    const {startsAt, suitsMe} = time;
                    const count = `${time.count} can`;
                    const spoken = compact([formatMealTime(time, now), count, suitsMe && waiting && WAITING_LABEL]);
                    return (
                        <Touchable
                            key={startsAt}
                            toggles
                            role="checkbox"
                            aria-label={spoken.join(', ')}
                            aria-checked={suitsMe}
                            onPress={() => answer(xor(ticked, [startsAt]))}
                            style={[styles.time, suitsMe && styles.ticked]}>
                            <Text variant="secondaryBold" color={suitsMe ? 'brand' : 'text'}>
                                {formatTimeChoice(time, now)}
                            </Text>
                            <View style={styles.count}>
                                {suitsMe && <Icon name={waiting ? 'clock-outline' : 'check'} size={16} />}
                                <Text variant="secondary">{count}</Text>
                            </View>
                        </Touchable>
                    );
                })}
            </View>
        </>
    );
}
