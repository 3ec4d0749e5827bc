import type {PlaceCard} from '@sevenish/contract';
import {OSM_SOURCE, type Restaurant} from './restaurants';

/** The part of a card that comes from the restaurant's own row. */
export function cardFacts(restaurant: Restaurant): Omit<PlaceCard, 'photos' | 'openState'> {
    const {id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured} = restaurant;
    const fromOsm = restaurant.source === OSM_SOURCE;
    return {id, name, lat, lng, address, priceLevel, cuisines, ratingAvg, ratingCount, featured, fromOsm};
}
