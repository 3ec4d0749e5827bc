import {CUISINE_LABELS} from './cuisines';
import {PLACE_KIND_LABELS} from './kinds';
import type {PlaceCard} from './place';

/** The main cuisine, or what kind of place it is where no cuisine is known. */
export function describeFood({cuisines: [cuisine], kind}: Pick<PlaceCard, 'cuisines' | 'kind'>): string | undefined {
    return cuisine ? CUISINE_LABELS[cuisine] : kind && PLACE_KIND_LABELS[kind];
}
