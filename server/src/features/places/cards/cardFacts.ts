import type {PlaceCard} from '@sevenish/contract';
import {OSM_SOURCE} from '../sources';
import type {PlaceRow} from '../tables';

/** The part of a card that comes from the place's own row. */
export function cardFacts(place: PlaceRow): Omit<PlaceCard, 'photos' | 'openState'> {
    const {id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured} = place;
    const fromOsm = place.source === OSM_SOURCE;
    return {id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured, fromOsm};
}
