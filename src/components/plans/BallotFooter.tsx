import type {Plan} from '@sevenish/contract';
import {View} from 'react-native';
import {closingRule, peopleOf} from '../../entities/planWording';
import {usePlanActions} from '../../hooks/plans/usePlanActions';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import Button from '../Button';
import PlanNeedsRow from '../needs/PlanNeedsRow';
import SuggestRow from '../suggestions/SuggestRow';
import Text from '../Text';
import RsvpSection from './RsvpSection';

interface Props {
    plan: Plan;
    withNeeds: boolean;
}

const useStyles = themedStyles(colors => ({
    ending: {gap: 12, paddingHorizontal: GUTTER, paddingTop: GUTTER, borderTopWidth: 1, borderColor: colors.line},
}));

export default function BallotFooter({plan, withNeeds}: Props) {
    const styles = useStyles();
    const {closeVoting, closing} = usePlanActions(plan.id);
    return (
        <>
            <SuggestRow plan={plan} />
            {withNeeds && <PlanNeedsRow plan={plan} />}
            <RsvpSection plan={plan} />
            <View style={styles.ending}>
                {plan.isOrganiser && (
                    <Button
                        kind={peopleOf(plan).some(({awaited}) => awaited) ? 'tinted' : 'primary'}
                        title="Close voting now"
                        busy={closing}
                        onPress={() => closeVoting(plan)}
                    />
                )}
                <Text variant="secondary">{closingRule(plan)}</Text>
            </View>
        </>
    );
}
