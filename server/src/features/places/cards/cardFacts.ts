import {factsOf, type PlaceCard} from '@sevenish/contract';
import {creditFlags} from '../sources';
import type {PlaceRow} from '../tables';

/** The price that diners see and search by. */
export function priceOf({priceLevel, dinersPrice}: Pick<PlaceRow, 'priceLevel' | 'dinersPrice'>): number | null {
    return priceLevel ?? dinersPrice;
}

/** The part of a card that comes from the place's own row. Every byte of it slows a search, so blanks are left out. */
export function cardFacts(place: PlaceRow): Omit<PlaceCard, 'photos' | 'openState'> {
    const {id, name, lat, lng, address, cuisines, ratingAvg, ratingCount, featured} = place;
    const priceLevel = priceOf(place);
    const facts = factsOf(place);
    return {
        ...{id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured},
        ...creditFlags(place),
        ...(cuisines.length === 0 && place.kind && {kind: place.kind}),
        ...(facts.length > 0 && {facts}),
    };
}
