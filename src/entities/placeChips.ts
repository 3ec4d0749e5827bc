import {decidingFacts, describeHappyHour, FACT_LABELS, topicOf, type Amenity, type PlaceCard} from '@sevenish/contract';
import {compact, partition} from 'es-toolkit';
import type {Tone} from '../styles/tones';

export interface PlaceChip {
    title: string;
    tone: Tone;
    /** The chip shows even if it needs another line. */
    needed: boolean;
}

const MOST_CHIPS = 3;
// Estimated, since measuring would lay each row out twice.
const LETTER_WIDTH = 6.2;
const CHIP_MARGINS = 22;

const notice = (title: string): PlaceChip => ({title, tone: 'notice', needed: true});

export const SAVED_CHIP: PlaceChip = {title: 'Saved', tone: 'brand', needed: true};

/** Featured, then the facts that were searched for, a running happy hour, and the other deciding facts. */
export function chipsOf(place: PlaceCard, now: Date, wanted: readonly Amenity[] = []): PlaceChip[] {
    const facts = decidingFacts(place.facts, wanted).map((fact): PlaceChip => ({
        title: FACT_LABELS[fact],
        tone: 'neutral',
        needed: wanted.some(amenity => topicOf(amenity) === topicOf(fact)),
    }));
    const [asked, others] = partition(facts, chip => chip.needed);
    const happyHour = describeHappyHour(place, now);
    return compact([place.featured && notice('Featured'), ...asked, happyHour && notice(happyHour), ...others]);
}

/** The needed chips, and after them as many as keep to one line of that width. */
export function chipsThatFit(chips: PlaceChip[], width: number): PlaceChip[] {
    let used = 0;
    return chips.filter(({title, needed}, index) => {
        used += title.length * LETTER_WIDTH + CHIP_MARGINS;
        return needed || index === 0 || (index < MOST_CHIPS && used <= width);
    });
}
