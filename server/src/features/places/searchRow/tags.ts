import {ratingScore, type Amenity, type Cuisine, type PlaceKind} from '@sevenish/contract';
import {range, uniq} from 'es-toolkit';
import {priceOf} from '../cards/cardFacts';
import type {PlaceRow} from '../tables';

// Tags let one index answer every filter. They are short because each row holds a dozen, and they share the index with
// the keys of words, which start with other letters.
export const cuisineTag = (cuisine: Cuisine) => `c${cuisine}`;
export const kindTag = (kind: PlaceKind) => `k${kind}`;
export const amenityTag = (amenity: Amenity) => `a${amenity}`;
export const lackTag = (amenity: Amenity) => `l${amenity}`;
export const priceTag = (level: number) => `p${level}`;

const halfStars = (stars: number) => Math.floor(stars * 2);
const ratingTag = (halves: number) => `r${halves}`;

export const ratingTagsFrom = (stars: number) => range(halfStars(stars), halfStars(5) + 1).map(ratingTag);

export const NO_PRICE_TAG = priceTag(0);
export const NO_RATING_TAG = ratingTag(0);

const GRADE_FLOORS = [4.6, 4.4, 4.2, 4, 3.7, 3.4, 0];

/** Bands of `ratingScore`, the best first. An unrated place is in none. */
export const GRADE_TAGS = GRADE_FLOORS.map((_, grade) => `g${grade}`);

/** One for each character that trigrams can't be relied on to index: symbols, and scripts other than Latin. */
export function characterTags(text: string): string[] {
    return uniq(text.match(/[^\p{Script=Latin}\d\s]/gu) ?? []).map(character => `n${character}`);
}

export function tagsOf(place: PlaceRow, foldedName: string): string[] {
    const {name, kind, cuisines, amenities, lacks, ratingAvg} = place;
    const score = ratingScore(place);
    return [
        ...cuisines.map(cuisineTag),
        ...(kind ? [kindTag(kind)] : []),
        ...amenities.map(amenityTag),
        ...lacks.map(lackTag),
        priceTag(priceOf(place) ?? 0),
        ratingTag(halfStars(ratingAvg)),
        ...(score ? [GRADE_TAGS[GRADE_FLOORS.findIndex(floor => score > floor)]!] : []),
        ...characterTags(name + foldedName),
    ];
}
