import {factsOf, type PlaceCard} from '@sevenish/contract';
import {OSM_SOURCE} from '../sources';
import type {PlaceRow} from '../tables';

/** The part of a card that comes from the place's own row. Every byte of it slows a search, so blanks are left out. */
export function cardFacts(place: PlaceRow): Omit<PlaceCard, 'photos' | 'openState'> {
    const {id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured} = place;
    const fromOsm = place.source === OSM_SOURCE;
    const facts = factsOf(place);
    return {
        ...{id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured, fromOsm},
        ...(cuisines.length === 0 && place.kind && {kind: place.kind}),
        ...(facts.length > 0 && {facts}),
    };
}
