import {describeMealHours, formatReasons, PASSED_OVER_LABEL, type BallotPlace, type Plan} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {useMinute} from '../../hooks/time/useMinute';
import {GUTTER} from '../../styles/tokens';
import Text from '../Text';
import MealPlace from './MealPlace';
import TallyBar from './TallyBar';

interface Props {
    plan: Plan;
    place: BallotPlace;
    leads?: boolean;
    /** The place would win if it met everyone's needs. */
    passedOver?: boolean;
    withTally: boolean;
    /** The viewer's controls for this place. */
    children?: ReactNode;
}

const useStyles = themedStyles(colors => ({
    row: {gap: 4, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.line},
}));

export default function BallotRow({plan, place, leads, passedOver, withTally, children}: Props) {
    const styles = useStyles();
    const openPlace = useOpenPlace();
    const hours = describeMealHours(place, plan, useMinute());
    const reasons = formatReasons(place.reasonCounts);
    return (
        <View style={styles.row}>
            <MealPlace
                place={{...place, hours}}
                standing={leads ? 'Leading' : undefined}
                onPress={() => openPlace(place)}
            />
            {withTally && <TallyBar tally={place.tally} voterCount={plan.voterCount} leads={leads} />}
            {children}
            {reasons ? <Text variant="secondary">{reasons}</Text> : null}
            {passedOver && <Text variant="secondary">{PASSED_OVER_LABEL}</Text>}
        </View>
    );
}
