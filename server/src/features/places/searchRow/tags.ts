import type {Amenity, Cuisine} from '@sevenish/contract';
import {range, uniq} from 'es-toolkit';
import {foldName} from '../../../platform/text/foldName';
import type {PlaceRow} from '../tables';

// Tags let one index answer every filter. They are short because each row holds a dozen.
export const cuisineTag = (cuisine: Cuisine) => `c${cuisine}`;
export const amenityTag = (amenity: Amenity) => `a${amenity}`;
export const priceTag = (level: number) => `p${level}`;

const halfStars = (stars: number) => Math.floor(stars * 2);
const ratingTag = (halves: number) => `r${halves}`;

export const ratingTagsFrom = (stars: number) => range(halfStars(stars), halfStars(5) + 1).map(ratingTag);

/** One for each character that trigrams can't be relied on to index: symbols, and scripts other than Latin. */
export function characterTags(text: string): string[] {
    return uniq(text.match(/[^\p{Script=Latin}\d\s]/gu) ?? []).map(character => `n${character}`);
}

export function tagsOf({name, cuisines, amenities, priceLevel, ratingAvg}: PlaceRow): string[] {
    return [
        ...cuisines.map(cuisineTag),
        ...amenities.map(amenityTag),
        ...(priceLevel ? [priceTag(priceLevel)] : []),
        ...(ratingAvg ? [ratingTag(halfStars(ratingAvg))] : []),
        ...characterTags(name + foldName(name)),
    ];
}
