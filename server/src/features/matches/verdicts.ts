import type {PlaceMatch, SoughtPlace} from '@sevenish/contract';
import {maxBy, orderBy} from 'es-toolkit';
import {nameKey} from '../../platform/text/foldName';
import {comparePlaces, likenessOf} from '../places';
import type {Candidate} from './candidateQueries';

export interface Verdict {
    match: PlaceMatch['match'];
    places: Candidate[];
}

/** The place under whichever of its names fits best. */
function weigh(sought: SoughtPlace, place: Candidate) {
    const asNamed = [place.name, ...place.otherNames].map(name => ({...place, name}));
    const best = maxBy(
        asNamed.map(named => ({...named, likeness: likenessOf(sought, named)})),
        named => named.likeness,
    )!;
    return {...best, sameness: comparePlaces(sought, best)};
}

/** A bare name may be from any city, so it must be spelled alike: "Cafe Muse" there is not the "Muse" here. */
function isSureAsTheOnlyOne(sought: SoughtPlace, place: Candidate): boolean {
    const isRoundHere = sought.bbox !== undefined || nameKey(sought.name) === nameKey(place.name);
    return isRoundHere && comparePlaces({...sought, lat: place.lat, lng: place.lng}, place) === 'sure';
}

/**
 * A saved place comes with no position. It is sure when its address settles the matter, or when only one place could
 * be meant and the two would be the same if they stood together.
 */
export function judge(sought: SoughtPlace, candidates: Candidate[]): Verdict {
    const possible = candidates.map(place => weigh(sought, place)).filter(({sameness}) => sameness !== 'different');
    const sure = possible.filter(
        place => place.sameness === 'sure' || (possible.length === 1 && isSureAsTheOnlyOne(sought, place)),
    );
    return sure.length === 1
        ? {match: 'sure', places: sure}
        : {match: possible.length > 0 ? 'choose' : 'none', places: orderBy(possible, ['likeness'], ['desc'])};
}
