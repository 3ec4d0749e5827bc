import {CUISINE_VARIETIES, CUISINES, mealAtHour, type Cuisine, type MealName, type PlaceKind} from '@sevenish/contract';
import {memoize} from 'es-toolkit';

interface Eatery {
    cuisines: Cuisine[];
    kind?: PlaceKind;
}

export interface Sorts {
    cuisines: Cuisine[];
    kinds: PlaceKind[];
}

const LATE_HOUR = 22;

/** Most kitchens shut before a meal that starts at ten is over. */
export const mealServedAt = (hour: number): MealName => (hour >= LATE_HOUR ? 'late dinner' : mealAtHour(hour));

const TREATS: Cuisine[] = ['bubble_tea', 'dessert', 'donuts', 'ice_cream', 'juice'];
const DAYTIME: Cuisine[] = ['bagels', 'bakery', 'breakfast', 'coffee', 'deli'];

/** Where nobody gathers for that meal: by a place's main cuisine or, if it has none, by its kind. */
export const NO_MEAL: Record<MealName, Sorts> = {
    breakfast: {cuisines: [...TREATS, 'bar', 'pub'], kinds: ['ice_cream', 'bar', 'pub', 'biergarten']},
    lunch: {cuisines: [...TREATS, 'bar', 'bakery', 'coffee'], kinds: ['ice_cream', 'bar']},
    dinner: {cuisines: [...TREATS, ...DAYTIME, 'bar'], kinds: ['ice_cream', 'cafe', 'bar']},
    'late dinner': {cuisines: [...TREATS, ...DAYTIME], kinds: ['ice_cream', 'cafe']},
};

/** The meals for which most places are shut, with the sorts that usually aren't. */
export const USUALLY_OPEN: Partial<Record<MealName, Sorts>> = {
    breakfast: {cuisines: [...DAYTIME, 'crepes', 'diner'], kinds: ['cafe']},
    'late dinner': {cuisines: [], kinds: []},
};

export function isUsuallyOpen({cuisines, kind}: Eatery, meal: MealName): boolean {
    const usual = USUALLY_OPEN[meal];
    return !usual || usual.kinds.some(each => each === kind) || cuisines.some(each => usual.cuisines.includes(each));
}

export function servesMeal({cuisines: [main], kind}: Eatery, meal: MealName): boolean {
    return main ? !NO_MEAL[meal].cuisines.includes(main) : !kind || !NO_MEAL[meal].kinds.includes(kind);
}

/** A cuisine, and those that it is filed under: sushi is Japanese. */
const familiesOf = memoize((cuisine: Cuisine) =>
    CUISINES.filter(family => family === cuisine || CUISINE_VARIETIES[family]?.split(' ').includes(cuisine)),
);

const CUISINE_WORD = new RegExp(`\\b(${CUISINES.join('|')})s?\\b`);

/** The main one first. Many restaurants are mapped with none, but "Tad's Steaks" is no change from a steakhouse. */
export function cookingOf({cuisines, kind, name}: Eatery & {name: string}): Cuisine[] {
    const named = cuisines.length === 0 && kind !== 'cafe' && CUISINE_WORD.exec(name.toLowerCase());
    return named ? [named[1] as Cuisine] : cuisines;
}

function coversMainOf(cooking: Cuisine[], [main]: Cuisine[]): boolean {
    const families = main ? familiesOf(main) : [];
    return cooking.some(cuisine => familiesOf(cuisine).some(family => families.includes(family)));
}

/** Each cooks what the other mainly does. */
export const cookAlike = (one: Cuisine[], other: Cuisine[]): boolean =>
    coversMainOf(one, other) && coversMainOf(other, one);
