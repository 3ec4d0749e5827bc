import type {BallotPlace} from '@sevenish/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {spokenBallotPlace} from '../../entities/planWording';
import {useDistance} from '../../services/location/useDistance';
import {useOpenPlace} from '../../services/places/usePlace';
import {themedStyles} from '../../styles/theme';
import {GUTTER} from '../../styles/tokens';
import PlaceFacts from '../places/PlaceFacts';
import PlaceThumbnail from '../places/PlaceThumbnail';
import StatusLabel from '../StatusLabel';
import Text from '../Text';
import Touchable from '../Touchable';
import MealLabels from './MealLabels';
import TallyBar from './TallyBar';

interface Props {
    place: BallotPlace;
    voterCount: number;
    /** Such as "Leading". */
    standing?: string;
    withoutHours?: boolean;
    /** What the viewer can do about it. */
    children?: ReactNode;
}

const useStyles = themedStyles(colors => ({
    row: {gap: 6, paddingHorizontal: GUTTER, paddingVertical: 12, borderBottomWidth: 1, borderColor: colors.line},
    place: {flexDirection: 'row', alignItems: 'center', gap: 12},
    words: {flex: 1},
    heading: {flexDirection: 'row', alignItems: 'flex-start', gap: 8},
    name: {flex: 1},
}));

export default function BallotRow({place, voterCount, standing, withoutHours, children}: Props) {
    const styles = useStyles();
    const distance = useDistance(place);
    const openPlace = useOpenPlace();
    return (
        <View style={styles.row}>
            <Touchable
                aria-label={spokenBallotPlace(place, distance, standing)}
                onPress={() => openPlace(place)}
                style={styles.place}>
                <PlaceThumbnail place={place} size={56} />
                <View style={styles.words}>
                    <View style={styles.heading}>
                        <Text variant="rowTitle" numberOfLines={2} style={styles.name}>
                            {place.name}
                        </Text>
                        {standing ? <StatusLabel title={standing} tone="open" /> : null}
                    </View>
                    <PlaceFacts complete place={{...place, cuisines: place.cuisines.slice(0, 1)}} note={distance} />
                    <MealLabels place={place} withoutHours={withoutHours} />
                </View>
            </Touchable>
            <TallyBar tally={place.tally} voterCount={voterCount} />
            {children}
        </View>
    );
}
