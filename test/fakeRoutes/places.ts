import {randomUUID} from 'node:crypto';
import {
    boxCenter,
    boxContains,
    describeOpenState,
    placeCardSchema,
    rankPlaces,
    Refusal,
    placeToday,
    type Place,
    type PlaceCard,
} from '@sevenish/contract';
import {POSITION} from '../app/platform';
import type {FakeRoutes} from './fakeServer';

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

/** Of the filters it knows only the box, the name and open now. */
export function placeRoutes(places: Place[]): FakeRoutes {
    return {
        searchRestaurants({bbox, q = '', openNow, cursor = '0', limit = 30}) {
            const matching = places.filter(
                place =>
                    boxContains(bbox, place) &&
                    place.name.toLowerCase().includes(q.toLowerCase()) &&
                    (!openNow || describeOpenState(place.openState, new Date()).kind === 'open'),
            );
            const end = Number(cursor) + limit;
            return {
                items: rankPlaces(matching, boxCenter(bbox)).slice(Number(cursor), end).map(aCard),
                nextCursor: end < matching.length ? String(end) : null,
                approximate: false,
                cut: false,
            };
        },
        getRestaurant({id}) {
            const place = places.find(each => each.id === id);
            if (!place) {
                throw new Refusal('NOT_FOUND', 'This place is no longer listed.');
            }
            return place;
        },
    };
}
