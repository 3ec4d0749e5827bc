import {formatMealTime, formatTurnout, type Plan} from '@sevenish/contract';
import {compact, sortBy} from 'es-toolkit';
import {View} from 'react-native';
import {waitingLine} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useAccount} from '../../hooks/session/useAccount';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER} from '../../styles/tokens';
import Avatar from '../Avatar';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    plan: Plan;
}

const MOST_FACES = 3;

const keepTimeWhole = (when: string) => when.replace(/ (?=[AP]M$)/, '\u00a0');

const useStyles = themedStyles(colors => ({
    header: {paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12},
    top: {flexDirection: 'row', alignItems: 'center', gap: 12},
    when: {flex: 1},
    faces: {flexDirection: 'row', alignItems: 'center'},
    face: {marginLeft: -4, borderRadius: 17, borderWidth: 2, borderColor: colors.background},
    more: {marginLeft: 2},
}));

/** The time and the turnout. It keeps its height as votes come in, so the ballot doesn't move under a thumb. */
export default function PlanHeader({plan}: Props) {
    const styles = useStyles();
    const navigation = useNavigation();
    const now = useMinute();
    const me = useAccount();
    const [when, turnout] = [formatMealTime(plan, now), formatTurnout(plan, now)];
    const waiting = plan.state === 'open' ? waitingLine(plan, me.id) : undefined;
    const faces = sortBy([...plan.members, ...plan.guests], [({hasVoted}) => !hasVoted]).slice(0, MOST_FACES);
    return (
        <Touchable
            aria-label={compact([when, turnout, waiting, 'Show people']).join('. ')}
            onPress={() => navigation.push('Plans/Voters', {planId: plan.id})}
            style={styles.header}>
            <View style={styles.top}>
                <Text variant="heading" style={styles.when}>
                    {keepTimeWhole(when)}
                </Text>
                <View style={styles.faces}>
                    {faces.map(person => (
                        <View key={person.id} style={styles.face}>
                            <Avatar person={person} size={30} />
                        </View>
                    ))}
                    {plan.voterCount > faces.length && (
                        <Text variant="captionBold" color="muted" style={styles.more}>
                            {`+${plan.voterCount - faces.length}`}
                        </Text>
                    )}
                </View>
            </View>
            <Text variant="secondary">{turnout}</Text>
            {waiting ? (
                <Text variant="secondary" numberOfLines={1}>
                    {waiting}
                </Text>
            ) : null}
        </Touchable>
    );
}
