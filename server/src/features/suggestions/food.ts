import {CUISINE_VARIETIES, CUISINES, type Cuisine, type MealName, type PlaceKind} from '@sevenish/contract';
import {memoize} from 'es-toolkit';

interface Eatery {
    cuisines: Cuisine[];
    kind?: PlaceKind;
}

const TREATS: Cuisine[] = ['bubble_tea', 'dessert', 'donuts', 'ice_cream', 'juice'];
const DAYTIME: Cuisine[] = ['bagels', 'bakery', 'breakfast', 'coffee', 'deli'];

/** Where nobody gathers for that meal: by a place's main cuisine or, if it has none, by its kind. */
export const NO_MEAL: Record<MealName, {cuisines: Cuisine[]; kinds: PlaceKind[]}> = {
    breakfast: {cuisines: [...TREATS, 'bar', 'pub'], kinds: ['ice_cream', 'bar', 'pub', 'biergarten']},
    lunch: {cuisines: [...TREATS, 'bar', 'bakery', 'coffee'], kinds: ['ice_cream', 'bar']},
    dinner: {cuisines: [...TREATS, ...DAYTIME, 'bar'], kinds: ['ice_cream', 'cafe', 'bar']},
    'late dinner': {cuisines: [...TREATS, ...DAYTIME], kinds: ['ice_cream', 'cafe']},
};

export const BREAKFAST_CUISINES: Cuisine[] = [...DAYTIME, 'crepes', 'diner'];

export function servesMeal({cuisines: [main], kind}: Eatery, meal: MealName): boolean {
    return main ? !NO_MEAL[meal].cuisines.includes(main) : !kind || !NO_MEAL[meal].kinds.includes(kind);
}

/** A cuisine, and those that it is filed under: sushi is Japanese. */
const familiesOf = memoize((cuisine: Cuisine) =>
    CUISINES.filter(family => family === cuisine || CUISINE_VARIETIES[family]?.split(' ').includes(cuisine)),
);

export function cookAlike({cuisines: [one]}: Eatery, {cuisines: [other]}: Eatery): boolean {
    return one && other ? familiesOf(one).some(family => familiesOf(other).includes(family)) : false;
}
