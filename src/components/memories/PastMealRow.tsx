import type {PastMeal} from '@sevenish/contract';
import {formatMealDay, wentWith} from '../../entities/memoryWording';
import {useNavigation} from '../../hooks/navigation/useNavigation';
import {useMinute} from '../../hooks/time/useMinute';
import Row from '../Row';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props {
    meal: PastMeal;
}

export default function PastMealRow({meal}: Props) {
    const navigation = useNavigation();
    const [title, day] = [wentWith(meal), formatMealDay(meal, useMinute())];
    return (
        <Touchable aria-label={`${title}, ${day}`} onPress={() => navigation.push('Plans/Show', {planId: meal.planId})}>
            <Row icon="history" title={title} aside={<Text variant="secondary">{day}</Text>} />
        </Touchable>
    );
}
