import {array, object, type InferType} from 'yup';
import {choice} from '../../fields';
import {formatPriceLevel, PRICE_LEVELS, priceLevel, type Topic} from '../places';

export const NEED_LABELS = {
    vegetarian: 'Vegetarian',
    vegan: 'Vegan',
    gluten_free: 'Gluten-free',
    halal: 'Halal',
    kosher: 'Kosher',
    step_free: 'Step-free',
} as const satisfies Partial<Record<Topic, string>>;

export type NeedTopic = keyof typeof NEED_LABELS;

export const NEED_TOPICS = Object.keys(NEED_LABELS) as NeedTopic[];

/** The highest price level is left out, because it would exclude nothing. */
export const PRICE_CEILINGS: number[] = PRICE_LEVELS.slice(0, -1);

/** How long a crew keeps the needs of someone whom its leader removed. */
export const NEEDS_OUTLAST_REMOVAL_DAYS = 14;

export const ALLERGY_WARNING = 'Details can be wrong or out of date. For allergies, always ask the restaurant.';

export const GUESSING_WARNING =
    'Others see what a place has or lacks, but not who asked. In a small group they may guess.';

const neededTopics = array(choice(NEED_TOPICS).required()).max(NEED_TOPICS.length, 'Give each need only once.');

export const needsSchema = object({amenities: neededTopics.required(), maxPrice: priceLevel().nullable().defined()});
export type Needs = InferType<typeof needsSchema>;

export const needsFormSchema = object({amenities: neededTopics, maxPrice: priceLevel().nullable()});
export type NeedsForm = InferType<typeof needsFormSchema>;

export const NO_NEEDS: Needs = {amenities: [], maxPrice: null};

export function hasNeeds(needs: Needs | null | undefined): boolean {
    return Boolean(needs?.amenities.length || needs?.maxPrice);
}

/** Combines everyone's needs. The result doesn't reveal who gave which, in what order, or how many people did. */
export function poolNeeds(all: readonly (NeedsForm | null | undefined)[]): Needs {
    return {
        amenities: NEED_TOPICS.filter(topic => all.some(needs => needs?.amenities?.includes(topic))),
        maxPrice: PRICE_CEILINGS.find(ceiling => all.some(needs => needs?.maxPrice === ceiling)) ?? null,
    };
}

export function formatCeiling(maxPrice: number | null): string {
    return maxPrice ? `Up to ${formatPriceLevel(maxPrice)}` : 'Any price';
}

/** "Vegan · Step-free · Up to $$". Show it only to the person whose needs these are. */
export function formatNeeds({amenities, maxPrice}: Needs): string {
    return [...amenities.map(topic => NEED_LABELS[topic]), ...(maxPrice ? [formatCeiling(maxPrice)] : [])].join(' · ');
}
