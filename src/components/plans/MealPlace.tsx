import {decidingFacts, FACT_LABELS, NEED_LABELS, topicOf, type Fact} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {fitChips} from '../../entities/needsWording';
import {chipsThatFit, type PlaceChip} from '../../entities/placeChips';
import {spokenMealPlace, type PlaceAtMeal} from '../../entities/planWording';
import {useDistance} from '../../hooks/location/useDistance';
import {GUTTER} from '../../styles/tokens';
import FactChips from '../places/FactChips';
import PlaceFacts from '../places/PlaceFacts';
import PlaceThumbnail from '../places/PlaceThumbnail';
import Text from '../Text';
import Touchable, {type TouchableProps} from '../Touchable';
import WithAside from '../WithAside';

interface Props extends TouchableProps {
    place: PlaceAtMeal;
    /** Such as "Leading", for a screen reader. */
    standing?: string;
}

const MOST_FACTS = 2;
// These facts could rule a place out, so they show even when the line is full.
const WARNINGS: Fact[] = ['reservations_required', 'no_cards', 'no_step_free'];
const THUMBNAIL = 44;
const GAP = 12;
const TONES = {open: 'open', closed: 'danger', unknown: 'notice'} as const;
const TONES_BESIDE_FIT = {...TONES, open: 'neutral'} as const;

const styles = StyleSheet.create({
    place: {flexDirection: 'row', alignItems: 'flex-start', gap: GAP},
    words: {flex: 1},
    heading: {alignItems: 'flex-start'},
});

/** A place as a plan shows it: with its hours for the meal, and without Open now or Featured. */
export default function MealPlace({place, standing, style, ...touchable}: Props) {
    const distance = useDistance(place);
    const {width, fontScale} = useWindowDimensions();
    const {hours, special} = place;
    const fit = fitChips(place.fitNotes);
    const fitLabels = fit.map(({title}) => title);
    // Labels about needs replace the diet and access facts, and are then the only green ones.
    const hasFit = fit.length > 0;
    const tones = hasFit ? TONES_BESIDE_FIT : TONES;
    const facts = decidingFacts(place.facts)
        .filter(fact => !(hasFit && topicOf(fact) in NEED_LABELS))
        .slice(0, hasFit ? 1 : MOST_FACTS)
        .map((fact): PlaceChip => ({title: FACT_LABELS[fact], tone: 'neutral', needed: WARNINGS.includes(fact)}));
    const factLabels = facts.map(({title}) => title);
    const chips = compact<PlaceChip | undefined>([
        ...fit,
        hours && {title: hours.label, tone: tones[hours.hours], needed: true},
        special ? {title: special, tone: 'notice', needed: true} : undefined,
        ...facts,
    ]);
    return (
        <Touchable
            aria-label={spokenMealPlace(place, distance, ...compact([...fitLabels, special, ...factLabels, standing]))}
            style={[styles.place, style]}
            {...touchable}>
            <PlaceThumbnail place={place} size={THUMBNAIL} />
            <View style={styles.words}>
                <WithAside aside={distance && <Text variant="secondary">{distance}</Text>} style={styles.heading}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {place.name}
                    </Text>
                </WithAside>
                <PlaceFacts complete place={{...place, cuisines: place.cuisines.slice(0, 1)}} />
                <FactChips chips={chipsThatFit(chips, (width - 2 * GUTTER - THUMBNAIL - GAP) / fontScale)} />
            </View>
        </Touchable>
    );
}
