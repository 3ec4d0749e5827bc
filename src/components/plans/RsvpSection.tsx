import type {Plan} from '@sevenish/contract';
import {StyleSheet, View} from 'react-native';
import {GUTTER} from '../../styles/tokens';
import SectionHeader from '../SectionHeader';
import RsvpControl from './RsvpControl';

interface Props {
    plan: Plan;
}

const styles = StyleSheet.create({
    answers: {paddingHorizontal: GUTTER, paddingVertical: 12},
});

/** For a plan that has no result yet. */
export default function RsvpSection({plan}: Props) {
    return (
        <>
            <SectionHeader title="Are you coming?" />
            <View style={styles.answers}>
                <RsvpControl plan={plan} />
            </View>
        </>
    );
}
