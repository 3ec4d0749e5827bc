import {decidingFacts, FACT_LABELS, NEED_LABELS, topicOf} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {fitChips} from '../../entities/needsWording';
import type {PlaceChip} from '../../entities/placeChips';
import {spokenMealPlace, type PlaceAtMeal} from '../../entities/planWording';
import {useDistance} from '../../hooks/location/useDistance';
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
const TONES = {open: 'open', closed: 'danger', unknown: 'notice'} as const;
const TONES_BESIDE_FIT = {...TONES, open: 'neutral'} as const;

const styles = StyleSheet.create({
    place: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    words: {flex: 1},
    heading: {alignItems: 'flex-start'},
});

/** What decides a dinner. Whether the place is open right now, or featured, is no part of that. */
export default function MealPlace({place, standing, style, ...touchable}: Props) {
    const distance = useDistance(place);
    const {hours, special} = place;
    const fit = fitChips(place.fitNotes);
    const fitLabels = fit.map(({title}) => title);
    // Where there are needs, their labels speak for diet and access, and have the green to themselves.
    const hasFit = fit.length > 0;
    const tones = hasFit ? TONES_BESIDE_FIT : TONES;
    const facts = decidingFacts(place.facts)
        .filter(fact => !(hasFit && topicOf(fact) in NEED_LABELS))
        .slice(0, hasFit ? 1 : MOST_FACTS)
        .map(fact => FACT_LABELS[fact]);
    const chips = compact<PlaceChip | undefined>([
        ...fit,
        hours && {title: hours.label, tone: tones[hours.hours], needed: true},
        special ? {title: special, tone: 'notice', needed: true} : undefined,
        ...facts.map((title): PlaceChip => ({title, tone: 'neutral', needed: true})),
    ]);
    return (
        <Touchable
            aria-label={spokenMealPlace(place, distance, ...compact([...fitLabels, special, ...facts, standing]))}
            style={[styles.place, style]}
            {...touchable}>
            <PlaceThumbnail place={place} size={44} />
            <View style={styles.words}>
                <WithAside aside={distance && <Text variant="secondary">{distance}</Text>} style={styles.heading}>
                    <Text variant="rowTitle" numberOfLines={2}>
                        {place.name}
                    </Text>
                </WithAside>
                <PlaceFacts complete place={{...place, cuisines: place.cuisines.slice(0, 1)}} />
                <FactChips chips={chips} />
            </View>
        </Touchable>
    );
}
