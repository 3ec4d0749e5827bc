import {CUISINE_LABELS, CUISINES, type Cuisine} from '@sevenish/contract';
import {nameKey} from './foldName';

const MIN_PREFIX_LENGTH = 4;
const FILLER_AT_THE_END = /( (food|cuisine|restaurants?|places?|shops?|near me))+$/i;

const ALSO_CALLED: Partial<Record<Cuisine, string[]>> = {
    barbecue: ['bbq', 'barbeque'],
    bubble_tea: ['boba'],
    burger: ['hamburger'],
    coffee: ['cafe'],
    donuts: ['doughnut'],
};

const CUISINE_NAMES = CUISINES.map(cuisine => {
    const label = CUISINE_LABELS[cuisine];
    return {cuisine, names: [cuisine, label, ...label.split('&'), ...(ALSO_CALLED[cuisine] ?? [])].map(nameKey)};
});

/** The cuisines that a search such as "leban", "pizzas" or "Thai food" asks for. */
export function cuisinesNamed(text: string): Cuisine[] {
    const key = nameKey(text.replace(FILLER_AT_THE_END, ''));
    const isMeant = (name: string) =>
        key.length < MIN_PREFIX_LENGTH ? name === key : name.startsWith(key) || key === `${name}s`;
    return CUISINE_NAMES.filter(({names}) => names.some(isMeant)).map(({cuisine}) => cuisine);
}
