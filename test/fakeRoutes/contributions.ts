import {randomUUID} from 'node:crypto';
import {photoPath, type Photo, type PlaceCard, type Rating} from '@sevenish/contract';
import {meanBy, pick} from 'es-toolkit';
import {checkReplacement} from '../../server/src/platform/replacing';
import {ME} from './accounts';
import {onePage, type FakeRoutes} from './fakeServer';

export const SAM = {id: randomUUID(), displayName: 'Sam Ortiz', photoUrl: null};
export const MYSELF = {id: ME.id, displayName: ME.displayName, photoUrl: null};

export function aRating(changes: Partial<Rating> = {}): Rating {
    const now = new Date().toISOString();
    return {
        id: randomUUID(),
        author: SAM,
        stars: 5,
        text: '',
        state: 'shown',
        createdAt: now,
        updatedAt: now,
        ...changes,
    };
}

export function aPhoto(changes: Partial<Photo> = {}): Photo {
    const id = randomUUID();
    return {
        id,
        place: null,
        uploader: SAM,
        source: 'community',
        state: 'approved',
        rejectionReason: null,
        url: photoPath(id, 'full'),
        mediumUrl: photoPath(id, 'medium'),
        thumbnailUrl: photoPath(id, 'thumbnail'),
        placeholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
        width: 640,
        height: 480,
        createdAt: new Date().toISOString(),
        ...changes,
    };
}

interface Held {
    place?: PlaceCard;
    ratings?: Rating[];
    photos?: Photo[];
}

/** What diners have contributed to one place, which `held` lets a test inspect. */
export function fakeContributions({place, ratings = [], photos = []}: Held = {}) {
    const held = {ratings, photos};
    const isMine = person => person?.id === ME.id;
    const myPhotos = () => held.photos.filter(photo => photo.place && isMine(photo.uploader));

    function summary() {
        const shown = held.ratings.filter(rating => rating.state === 'shown');
        return {
            ratingAvg: meanBy(shown, rating => rating.stars) || 0,
            ratingCount: shown.length,
            starCounts: [1, 2, 3, 4, 5].map(stars => shown.filter(rating => rating.stars === stars).length),
            mine: held.ratings.find(rating => isMine(rating.author)) ?? null,
        };
    }

    function removeRating() {
        held.ratings = held.ratings.filter(rating => !isMine(rating.author));
    }

    function upload({clientId, restaurantId}) {
        const shows = restaurantId ? {id: restaurantId, name: place.name} : null;
        const photo = aPhoto({id: clientId, place: shows, uploader: MYSELF, state: 'pending'});
        held.photos = [photo, ...held.photos.filter(({id}) => id !== clientId)];
        return photo;
    }

    const routes: FakeRoutes = {
        getRatingSummary: summary,
        listRatings: () => onePage(held.ratings.filter(rating => rating.state === 'shown')),
        listMyRatings() {
            const {mine} = summary();
            return onePage(mine ? [{...mine, place: {id: place.id, name: place.name, listed: true}}] : []);
        },
        removeRating,
        rateRestaurant({stars, text, priceLevel, replaces}) {
            const {mine} = summary();
            checkReplacement({stored: mine && pick(mine, ['stars', 'text']), replaces, sent: {stars, text}});
            removeRating();
            held.ratings.unshift(aRating({author: MYSELF, stars, text, priceLevel: priceLevel ?? undefined}));
            return summary();
        },
        uploadPhoto: upload,
        uploadProfilePhoto: upload,
        listPlacePhotos: () => onePage(held.photos.filter(photo => photo.place && photo.state !== 'rejected')),
        listMyPhotos: () => onePage(myPhotos()),
        getProfilePhoto: () => ({photo: held.photos.find(photo => !photo.place) ?? null}),
        removePhoto({id}) {
            held.photos = held.photos.filter(photo => photo.id !== id);
        },
        getMyStats: () => ({
            placesRated: summary().mine ? 1 : 0,
            photosShared: myPhotos().length,
            placesSaved: 0,
            placesAdded: 0,
        }),
        getClaimStanding: () => ({standing: 'unclaimed'}),
        getSurvey: () => ({survey: null}),
        sendReport: () => ({id: randomUUID()}),
    };
    return {routes, held};
}
