import {CUISINES, namesOfCuisine, type Cuisine} from '@sevenish/contract';
import {nameKey} from '../../../platform/text/foldName';

const MIN_PREFIX_LENGTH = 4;
const FILLER_AT_THE_END = /( (food|cuisine|restaurants?|places?|shops?|near me))+$/i;

const CUISINE_NAMES = CUISINES.map(cuisine => ({cuisine, names: namesOfCuisine(cuisine).map(nameKey)}));

/** The cuisines that a search such as "leban", "pizzas" or "Thai food" asks for. */
export function cuisinesNamed(text: string): Cuisine[] {
    const key = nameKey(text.replace(FILLER_AT_THE_END, ''));
    const isMeant = (name: string) =>
        key.length < MIN_PREFIX_LENGTH ? name === key : name.startsWith(key) || key === `${name}s`;
    return CUISINE_NAMES.filter(({names}) => names.some(isMeant)).map(({cuisine}) => cuisine);
}
