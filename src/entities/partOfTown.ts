import {boxCenter, nearbySearchBox, snapBoxOutward, type Box, type PlaceCard} from '@sevenish/contract';
import type {SearchScope} from './searchScope';

/** Where to look for suggestions. Its box is on the grid, and so safe to send. */
export interface PartOfTown {
    title: string;
    box: Box;
}

export type Landmark = Pick<PlaceCard, 'name' | 'lat' | 'lng'>;

export const partRound = (place: Landmark): PartOfTown => ({title: `Near ${place.name}`, box: nearbySearchBox(place)});

export function partOfScope(scope: SearchScope): PartOfTown {
    if (scope.kind === 'street') {
        return partRound({name: scope.name, ...boxCenter(scope.box)});
    }
    return {title: scope.kind === 'area' ? `In ${scope.name}` : 'Near you', box: snapBoxOutward(scope.box)};
}
