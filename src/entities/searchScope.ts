import {boxCenter, boxWidth, nearbySearchBox, type Box, type Locality} from '@sevenish/contract';

/** Where a search looks: around the person, in a named area, by a street, or in what the map shows. */
export type SearchScope = {kind: 'nearby' | 'view'; box: Box} | {kind: 'area' | 'street'; box: Box; name: string};

export function scopeOf({kind, name, bbox}: {kind?: Locality['kind']; name: string; bbox: Box}): SearchScope {
    return {kind: kind === 'street' ? kind : 'area', name, box: bbox};
}

/** About 55 km each way. */
const WIDER_DEGREES = 1;

/** Undefined if the box is already as wide as allowed. */
export function widerBox(box: Box): Box | undefined {
    const wider = nearbySearchBox(boxCenter(box), WIDER_DEGREES);
    return boxWidth(wider) > boxWidth(box) ? wider : undefined;
}
