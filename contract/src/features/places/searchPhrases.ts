import {AMENITIES, AMENITY_LABELS, type Amenity} from './amenities';
import type {PlaceSearch} from './endpoints';
import {SORT_LABELS} from './ranking';

export type TypedFilter = Pick<
    PlaceSearch,
    'amenities' | 'price' | 'minRating' | 'openNow' | 'openLate' | 'happyHour' | 'sort'
>;

/** A filter or an order, with the phrases that name it beside its label. */
export interface Meaning {
    label: string;
    filter: TypedFilter;
    phrases: string[];
}

const AMENITY_PHRASES: Partial<Record<Amenity, string>> = {
    vegetarian: 'vegetarian, vegetarian friendly, veggie',
    vegan: 'vegan, vegan friendly, plant based',
    gluten_free: 'gluten free, gf, no gluten, without gluten',
    step_free: 'step free, step free access, wheelchair, wheelchair access, wheelchair accessible, accessible',
    outdoor_seating:
        'outdoor, outdoors, outdoor seating, outdoor seats, outdoor dining, outside, outside seating, patio, terrace',
    good_for_groups: 'groups, big groups, large groups, big group, large group, for a group, group friendly',
    reservations: 'reservations, reservation, bookings, takes bookings',
    cards: 'cards, credit cards, takes credit cards, accepts cards',
    vegetarian_only: 'vegetarian only, only vegetarian, fully vegetarian',
    vegan_only: 'vegan only, only vegan, fully vegan',
    gluten_free_only: 'gluten free only, fully gluten free',
    halal_only: 'halal only',
    kosher_only: 'kosher only',
    takeaway: 'takeaway, carryout, to go',
    delivery: 'delivers',
    alcohol: 'alcohol',
    wifi: 'free wifi, internet',
    kid_friendly: 'kids, kid friendly, child friendly, family friendly',
    dog_friendly: 'dog friendly, pet friendly, dogs allowed',
};

const meaning = (label: string, filter: TypedFilter, phrases?: string): Meaning => ({
    label,
    filter,
    phrases: [label, ...(phrases?.split(', ') ?? [])],
});

export const MEANINGS: Meaning[] = [
    ...AMENITIES.map(amenity => meaning(AMENITY_LABELS[amenity], {amenities: [amenity]}, AMENITY_PHRASES[amenity])),
    ...[3, 4, 4.5].map(minRating =>
        meaning(`${minRating}+ stars`, {minRating}, `${minRating} star, ${minRating} stars and up`),
    ),
    meaning('Cheap', {price: [1]}, 'cheap eats, cheapest, inexpensive, budget'),
    meaning('Affordable', {price: [1, 2]}, 'not expensive, not too expensive'),
    meaning('Upscale', {price: [3, 4]}, 'expensive, fancy, high end'),
    meaning('Open now', {openNow: true}, 'open right now, now open, still open, currently open'),
    meaning(
        'Open late',
        {openLate: true},
        'open late tonight, late night, open after midnight, open past midnight, after midnight',
    ),
    meaning('Happy hour', {happyHour: true}, 'happy hour now'),
    meaning(SORT_LABELS.rating, {sort: 'rating'}, 'best, top rated, highest rated, highly rated'),
    meaning(SORT_LABELS.distance, {sort: 'distance'}, 'closest'),
];

/** Words that join others, and go with a chip when it is removed. */
export const LINKING_WORDS = new Set(
    'the a an and n or with that which is are has have for of in on at near around'.split(' '),
);

/** General words for any place to eat. A search for one of them alone lists every place. */
export const ANY_PLACE = [
    ...'restaurant restaurants food places somewhere nearby'.split(' '),
    ...['near me', 'near here', 'around me', 'around here', 'close to me', 'close by', 'to eat'],
];

/** Words that are ignored beside other words. On their own they may be a name, such as The Spot. */
export const FILLER_WORDS = new Set([
    ...LINKING_WORDS,
    ...'place spot spots shop shops joint cuisine open please lunch dinner today tonight'.split(' '),
]);
