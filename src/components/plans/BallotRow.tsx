import type {BallotPlace} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useOpenPlace} from '../../hooks/places/usePlace';
import {themedStyles} from '../../hooks/theme/themedStyles';
import {GUTTER} from '../../styles/tokens';
import MealPlace from './MealPlace';
import TallyBar from './TallyBar';

interface Props {
    place: BallotPlace;
    voterCount: number;
    standing?: string;
    withoutHours?: boolean;
    /** What the viewer can do about it. */
    children?: ReactNode;
}

const useStyles = themedStyles(colors => ({
    row: {gap: 6, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.line},
}));

export default function BallotRow({place, voterCount, children, ...labels}: Props) {
    const styles = useStyles();
    const openPlace = useOpenPlace();
    return (
        <View style={styles.row}>
            <MealPlace place={place} {...labels} onPress={() => openPlace(place)} />
            <TallyBar tally={place.tally} voterCount={voterCount} />
            {children}
        </View>
    );
}
