import {CUISINE_LABELS, CUISINE_VARIETIES, type Cuisine} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import type {Tags} from '../sourceRecord';
import {listReader} from './vocabulary';

const readList = listReader(CUISINE_LABELS, CUISINE_VARIETIES);

export function readCuisines(tags: Tags): Cuisine[] {
    const diets = (['vegan', 'vegetarian'] as const).filter(diet => tags[`diet:${diet}`] === 'only');
    // A cafe, bar or pub is listed as one too, after what it serves.
    return uniq([...readList(tags.cuisine), ...diets, ...readList(tags.amenity ?? tags.kind)]);
}
