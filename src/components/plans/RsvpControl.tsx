import {formatRsvp, PLAN_LIMITS, RSVP_ANSWERS, type Plan, type RsvpAnswer} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {View} from 'react-native';
import {isWaiting} from '../../entities/planAnswers';
import {useDialogs} from '../../hooks/navigation/useDialogs';
import {useUnsentAnswers} from '../../hooks/plans/usePlan';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useServices} from '../../hooks/useServices';
import {RADIUS} from '../../styles/tokens';
import IconButton from '../IconButton';
import AnswerControl from './AnswerControl';

interface Props {
    plan: Plan;
}

const PARTIES = range(PLAN_LIMITS.extra + 1).map(value => ({value, title: value ? `Me and ${value} more` : 'Just me'}));

const useStyles = themedStyles(colors => ({
    line: {flexDirection: 'row', gap: 6},
    answers: {flex: 1},
    extra: {borderRadius: RADIUS, backgroundColor: colors.raised},
}));

export default function RsvpControl({plan}: Props) {
    const styles = useStyles();
    const {answers} = useServices();
    const {choose} = useDialogs();
    const {answer: mine, extra = 0} = plan.myRsvp ?? {};
    const give = (answer: RsvpAnswer, more: number) => answers.give(plan, {kind: 'rsvp', answer, extra: more});
    const options = RSVP_ANSWERS.map(answer => ({
        value: answer,
        title: formatRsvp({answer, extra: answer === mine ? extra : 0}),
    }));

    async function askForExtra() {
        const more = await choose('Who’s coming with you?', PARTIES);
        if (more !== undefined) {
            give(mine === 'maybe' ? 'maybe' : 'going', more);
        }
    }

    return (
        <View style={styles.line}>
            <AnswerControl
                label="Are you coming?"
                options={options}
                value={mine}
                waiting={isWaiting(useUnsentAnswers(plan.id), 'rsvp')}
                onChange={answer => give(answer, answer === 'no' ? 0 : extra)}
                style={styles.answers}
            />
            <IconButton
                icon="account-plus-outline"
                label="Bring more people"
                onPress={askForExtra}
                style={styles.extra}
            />
        </View>
    );
}
