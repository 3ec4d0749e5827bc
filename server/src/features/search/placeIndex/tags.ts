import {MAX_STARS, ratingScore, type Amenity, type Cuisine, type PlaceKind} from '@sevenish/contract';
import {range} from 'es-toolkit';
import {priceOf} from '../../places';
import type {PlaceSource} from './indexQueries';

// Each detail that a search can ask for is a tag, so one part of the index answers them all.
export const cuisineTag = (cuisine: Cuisine) => `c${cuisine}`;
export const kindTag = (kind: PlaceKind) => `k${kind}`;
export const amenityTag = (amenity: Amenity) => `a${amenity}`;
export const lackTag = (amenity: Amenity) => `l${amenity}`;
export const priceTag = (level: number) => `p${level}`;

const halfStars = (stars: number) => Math.floor(stars * 2);
const ratingTag = (halves: number) => `r${halves}`;

export const ratingTagsFrom = (stars: number) => range(halfStars(stars), halfStars(MAX_STARS) + 1).map(ratingTag);

export const NO_PRICE_TAG = priceTag(0);
export const NO_RATING_TAG = ratingTag(0);

const GRADES_PER_STAR = 20;
const gradeOf = (score: number) => Math.floor(score * GRADES_PER_STAR);
const gradeTag = (grade: number) => `g${grade}`;

/** Narrow bands of `ratingScore`, from this score downward. An unrated place is in none. */
export const gradeTagsFrom = (score = MAX_STARS) => range(gradeOf(score), gradeOf(1) - 1, -1).map(gradeTag);

/** The first is the place's main cuisine or, if it has none, its kind. */
export function tagsOf(place: PlaceSource): string[] {
    const {kind, cuisines, amenities, lacks, ratingAvg} = place;
    const score = ratingScore(place);
    return [
        ...cuisines.map(cuisineTag),
        ...(kind ? [kindTag(kind)] : []),
        ...amenities.map(amenityTag),
        ...lacks.map(lackTag),
        priceTag(priceOf(place) ?? 0),
        ratingTag(halfStars(ratingAvg)),
        ...(score ? [gradeTag(gradeOf(score))] : []),
    ];
}
