import {REASON_LABELS, REASON_QUESTION, VOTE_REASONS, type BallotPlace, type VoteReason} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import ChipGroup from '../ChipGroup';
import Text from '../Text';

interface Props {
    place: BallotPlace;
    onChange(reason: VoteReason | undefined): void;
}

const REASONS = VOTE_REASONS.map(value => ({value, title: REASON_LABELS[value]}));

const styles = StyleSheet.create({
    reasons: {marginTop: 4},
});

/** Follows a No, which already counts without a reason. */
export default function ReasonChips({place: {name, myReason}, onChange}: Props) {
    return (
        <View style={styles.reasons}>
            <Text variant="caption" color="muted">
                {REASON_QUESTION}
            </Text>
            <ChipGroup
                label={`Why not ${name}?`}
                role="checkbox"
                options={REASONS}
                selected={myReason ? [myReason] : []}
                onPress={reason => onChange(reason === myReason ? undefined : reason)}
            />
        </View>
    );
}
