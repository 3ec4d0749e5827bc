import {MATCH_LIMITS, type PlaceMatch} from '@sevenish/contract';
import {maxBy, orderBy} from 'es-toolkit';
import {comparePlaces, likenessOf, type Listing} from '../places';
import type {Candidate} from './candidateQueries';

export interface Verdict {
    match: PlaceMatch['match'];
    places: Candidate[];
}

function weigh({name, address}: Listing, place: Candidate) {
    const saved = {name, address};
    const asNamed = [place.name, ...place.otherNames].map(itsName => ({...place, name: itsName}));
    const {listing, likeness} = maxBy(
        asNamed.map(named => ({listing: named, likeness: likenessOf(saved, named)})),
        weighed => weighed.likeness,
    )!;
    return {place, listing, likeness, sameness: comparePlaces(saved, listing)};
}

/**
 * A saved place comes with no position. It is sure when its address settles the matter, or when only one place could
 * be meant and the two would be the same if they stood together.
 */
export function judge(saved: Listing, candidates: Candidate[]): Verdict {
    const possible = candidates.map(place => weigh(saved, place)).filter(({sameness}) => sameness !== 'different');
    const sure = possible.filter(
        ({sameness, listing}) =>
            sameness === 'sure' ||
            (possible.length === 1 &&
                comparePlaces({...saved, lat: listing.lat, lng: listing.lng}, listing) === 'sure'),
    );
    if (sure.length === 1) {
        return {match: 'sure', places: [sure[0]!.place]};
    }
    const likeliest = orderBy(possible, ['likeness'], ['desc']).slice(0, MATCH_LIMITS.places);
    return {match: possible.length > 0 ? 'choose' : 'none', places: likeliest.map(({place}) => place)};
}
