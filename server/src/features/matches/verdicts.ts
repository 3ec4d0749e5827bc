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

/** With no address to go by, the name must settle it: "Cafe Muse" may not be "Muse", nor one "Mura" the other. */
function isSureByName(sought: SoughtPlace, place: Candidate): boolean {
    const mayStandElsewhere = place.hasNamesake || Boolean(sought.address && !sought.bbox);
    return (
        !mayStandElsewhere &&
        nameKey(sought.name) === nameKey(place.name) &&
        comparePlaces({...sought, lat: place.lat, lng: place.lng}, place) === 'sure'
    );
}

/** A saved place has no position, so it is sure by its address, or by a name that can mean no other place. */
export function judge(sought: SoughtPlace, candidates: Candidate[]): Verdict {
    const possible = candidates.map(place => weigh(sought, place)).filter(({sameness}) => sameness !== 'different');
    const sure = possible.filter(
        place => place.sameness === 'sure' || (possible.length === 1 && isSureByName(sought, place)),
    );
    return sure.length === 1
        ? {match: 'sure', places: sure}
        : {match: possible.length > 0 ? 'choose' : 'none', places: orderBy(possible, ['likeness'], ['desc'])};
}
