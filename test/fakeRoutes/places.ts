import {randomUUID} from 'node:crypto';
import {placeCardSchema, Refusal, placeToday, type Place, type PlaceCard} from '@sevenish/contract';
import {POSITION} from '../app/platform';
import type {FakeRoutes} from './fakeServer';
import {searchAmong} from './search';

/** A bare, unclaimed place at the test phone's position. */
export function aPlace(changes: Partial<Place> = {}): Place {
    return {
        id: randomUUID(),
        name: 'Night Owl Noodles',
        ...POSITION,
        address: null,
        priceLevel: null,
        cuisines: [],
        ratingAvg: 0,
        ratingCount: 0,
        featured: false,
        fromOsm: false,
        photos: [],
        openState: null,
        status: 'live',
        areaName: 'Brooklyn',
        neighbourhood: null,
        otherNames: [],
        amenities: [],
        lacks: [],
        checkedOn: null,
        timeZone: 'America/New_York',
        hours: [],
        today: placeToday('America/New_York', new Date()),
        headerPhotos: [],
        starCounts: [0, 0, 0, 0, 0],
        claimed: false,
        tier: 'none',
        takesMessages: false,
        ...changes,
    };
}

export function aCard(changes: Partial<Place> = {}): PlaceCard {
    return placeCardSchema.cast(aPlace(changes), {stripUnknown: true});
}

export function placeRoutes(places: Place[]): FakeRoutes {
    return {
        searchRestaurants(input) {
            const {items, ...reply} = searchAmong(places, input);
            return {items: items.map(aCard), ...reply};
        },
        getFriendStars: () => ({places: []}),
        getPlaceMemories: () => ({ratings: [], meals: []}),
        getRestaurant({id}) {
            const place = places.find(each => each.id === id);
            if (!place) {
                throw new Refusal('NOT_FOUND', 'This place is no longer listed.');
            }
            return place;
        },
    };
}
