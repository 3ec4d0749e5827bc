import {
    CUISINE_LABELS,
    describeOpenState,
    formatPriceLevel,
    formatRating,
    type OpenStatus,
    type PlaceCard,
} from '@sevenish/contract';
import {compact} from 'es-toolkit';

export type DescribedPlace = Pick<PlaceCard, 'ratingAvg' | 'ratingCount' | 'priceLevel' | 'cuisines'>;

/** The price and the first cuisines, as far as they are known. */
export function priceAndCuisines({priceLevel, cuisines}: DescribedPlace, mostCuisines = 1): string[] {
    const labels = cuisines.slice(0, mostCuisines).map(cuisine => CUISINE_LABELS[cuisine]);
    return compact([priceLevel && formatPriceLevel(priceLevel), ...labels]);
}

export function streetOf({address}: Pick<PlaceCard, 'address'>): string | undefined {
    return address?.split(',')[0];
}

/** With `then`, it speaks of the time that a search asked about, where the card has an answer for one. */
export function openStatusOf(
    place: Pick<PlaceCard, 'openState' | 'openStateThen'>,
    now: Date,
    then = false,
): OpenStatus {
    const later = then && place.openStateThen && describeOpenState(place.openStateThen, now);
    return later && later.kind === 'open' ? {...later, label: 'Open then'} : describeOpenState(place.openState, now);
}

/** All that a row shows, for a screen reader. */
export function spokenPlace(place: PlaceCard, {label, detail}: OpenStatus, distance: string | undefined): string {
    return compact([
        place.name,
        distance,
        place.featured && 'Featured',
        place.ratingCount > 0 && `rated ${formatRating(place.ratingAvg)} by ${place.ratingCount}`,
        ...priceAndCuisines(place),
        label,
        detail,
    ]).join(', ');
}
