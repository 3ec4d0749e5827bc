import {formatRating, priceAndCuisines, type OpenStatus, type PlaceCard} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';

export type DescribedPlace = Pick<PlaceCard, 'ratingAvg' | 'ratingCount' | 'priceLevel' | 'cuisines' | 'kind'>;

export function firstAddressLine({address}: Pick<PlaceCard, 'address'>): string | undefined {
    return address?.split(',')[0];
}

const SHORT_STREETS: Record<string, string> = {Street: 'St', Avenue: 'Ave', Boulevard: 'Blvd', Road: 'Rd'};
const LETTER_WIDTH = 6.1;

/** What follows the open state in a dense row. The street is left out where it would start another line. */
export function afterOpenStatus(
    place: DescribedPlace,
    {label, detail}: OpenStatus,
    street: string | undefined,
    width: number,
): string {
    const known = priceAndCuisines(place);
    const all = compact([...known, street?.replace(/\b[A-Z][a-z]+$/, word => SHORT_STREETS[word] ?? word)]);
    const linesFor = (parts: string[]) =>
        Math.ceil((compact([label, detail, ...parts]).join(' · ').length * LETTER_WIDTH) / width);
    return (linesFor(all) === linesFor(known) ? all : known).join(' · ');
}

/** All that a row shows, for a screen reader. */
export function spokenPlace(
    place: PlaceCard,
    {label, detail}: OpenStatus,
    distance: string | undefined,
    chips: {title: string}[] = [],
): string {
    return uniq(
        compact([
            place.name,
            distance,
            place.featured && 'Featured',
            place.ratingCount > 0 && `rated ${formatRating(place.ratingAvg)} by ${place.ratingCount}`,
            ...priceAndCuisines(place),
            label,
            detail,
            ...chips.map(chip => chip.title),
        ]),
    ).join(', ');
}
