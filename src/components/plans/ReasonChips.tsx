import {REASON_LABELS, REASON_QUESTION, VOTE_REASONS, type BallotPlace, type Plan} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {GUTTER} from '../../styles/tokens';
import ChipGroup from '../ChipGroup';
import Text from '../Text';

interface Props {
    plan: Plan;
    place: BallotPlace;
    /** Set when the chips are outside the place's row, and so must name the place. */
    alone?: boolean;
}

const REASONS = VOTE_REASONS.map(value => ({value, title: REASON_LABELS[value]}));

const styles = StyleSheet.create({
    inRow: {marginTop: 4},
    alone: {paddingHorizontal: GUTTER, paddingTop: 8},
});

/** Optional reasons, offered after a No vote. */
export default function ReasonChips({plan, place: {id, name, myReason}, alone}: Props) {
    const {answers} = useServices();
    const question = `Why not ${name}?`;
    const no = {kind: 'vote', restaurantId: id, vote: 'no'} as const;
    return (
        <View style={alone ? styles.alone : styles.inRow}>
            {alone && <Text variant="bodyBold">{question}</Text>}
            <Text variant="caption" color="muted">
                {REASON_QUESTION}
            </Text>
            <ChipGroup
                label={question}
                role="checkbox"
                options={REASONS}
                selected={myReason ? [myReason] : []}
                onPress={reason => answers.give(plan, reason === myReason ? no : {...no, reason})}
            />
        </View>
    );
}
