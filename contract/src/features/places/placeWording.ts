import {DateTime} from 'luxon';
import {CUISINE_LABELS} from './cuisines';
import {formatPriceLevel} from './details';
import {factsOf, MARKED_FACT_LABELS, verdictOf, withoutImplied} from './facts';
import {PLACE_KIND_LABELS} from './kinds';
import type {Place, PlaceCard} from './place';

/** The main cuisine, or what kind of place it is where no cuisine is known. */
export function describeFood({cuisines: [cuisine], kind}: Pick<PlaceCard, 'cuisines' | 'kind'>): string | undefined {
    return cuisine ? CUISINE_LABELS[cuisine] : kind && PLACE_KIND_LABELS[kind];
}

/** The price and the first cuisines, as far as they are known. */
export function priceAndCuisines(
    place: Pick<PlaceCard, 'priceLevel' | 'cuisines' | 'kind'>,
    mostCuisines = 1,
): string[] {
    const further = place.cuisines.slice(1, mostCuisines).map(cuisine => CUISINE_LABELS[cuisine]);
    const price = place.priceLevel && formatPriceLevel(place.priceLevel);
    return [price, describeFood(place), ...further].flatMap(part => part || []);
}

/** The neighbourhood and the area, where the address doesn't name them. */
export function whereaboutsOf({address, neighbourhood, areaName}: Place): string {
    return [...new Set([neighbourhood, areaName])].filter(name => name && !address?.includes(`, ${name}`)).join(', ');
}

/** What the place is known to have, and then to lack. */
export function goodToKnow(place: Pick<Place, 'amenities' | 'lacks'>) {
    const facts = withoutImplied(factsOf(place)).map(fact => ({
        fact,
        label: MARKED_FACT_LABELS[fact],
        verdict: verdictOf(fact),
    }));
    return [...facts.filter(({verdict}) => verdict !== 'no'), ...facts.filter(({verdict}) => verdict === 'no')];
}

export function formatCheckedOn(date: string): string {
    return `Checked in ${DateTime.fromISO(date, {locale: 'en-US'}).toFormat('MMMM yyyy')}`;
}
