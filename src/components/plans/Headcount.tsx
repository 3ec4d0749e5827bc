import {formatHeadcount, type Plan} from '@sevenish/contract';
import {StyleSheet} from 'react-native';
import {peopleOf} from '../../entities/planWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {FIXED_COLORS} from '../../styles/tokens';
import Faces from '../Faces';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    plan: Plan;
}

const MOST_FACES = 4;

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: 16,
        rowGap: 4,
    },
    count: {flexShrink: 1, color: FIXED_COLORS.white},
});

/** On the result's card: the faces of those who are going, and how many to book for. */
export default function Headcount({plan}: Props) {
    const navigation = useNavigation();
    const going = peopleOf(plan).filter(({rsvp}) => rsvp?.answer === 'going');
    const count = formatHeadcount(plan);
    return (
        <Touchable
            aria-label={`${count}. Show people`}
            onPress={() => navigation.push('Plans/Voters', {planId: plan.id})}
            style={styles.line}>
            {going.length > 0 && <Faces people={going.slice(0, MOST_FACES)} size={30} ring={FIXED_COLORS.white} />}
            <Text variant="secondary" style={styles.count}>
                {count}
            </Text>
        </Touchable>
    );
}
