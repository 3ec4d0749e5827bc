import {choice} from '../../fields';

export const CUISINE_LABELS = {
    african: 'African',
    american: 'American',
    asian: 'Asian',
    bagels: 'Bagels',
    bakery: 'Bakery',
    bar: 'Bar',
    barbecue: 'Barbecue',
    brazilian: 'Brazilian',
    breakfast: 'Breakfast & brunch',
    bubble_tea: 'Bubble tea',
    burger: 'Burgers',
    caribbean: 'Caribbean',
    chicken: 'Chicken',
    chinese: 'Chinese',
    coffee: 'Coffee & tea',
    crepes: 'Crêpes',
    deli: 'Deli',
    dessert: 'Desserts',
    dim_sum: 'Dim sum',
    diner: 'Diner',
    donuts: 'Donuts',
    eastern_european: 'Eastern European',
    ethiopian: 'Ethiopian',
    filipino: 'Filipino',
    fish_and_chips: 'Fish & chips',
    french: 'French',
    german: 'German',
    greek: 'Greek',
    hawaiian: 'Hawaiian & poke',
    hot_dogs: 'Hot dogs',
    ice_cream: 'Ice cream',
    indian: 'Indian',
    indonesian: 'Indonesian',
    italian: 'Italian',
    japanese: 'Japanese',
    juice: 'Juice & smoothies',
    kebab: 'Kebabs',
    korean: 'Korean',
    latin_american: 'Latin American',
    lebanese: 'Lebanese',
    mediterranean: 'Mediterranean',
    mexican: 'Mexican',
    middle_eastern: 'Middle Eastern',
    nepalese: 'Nepalese',
    noodles: 'Noodles',
    pakistani: 'Pakistani',
    persian: 'Persian',
    peruvian: 'Peruvian',
    pizza: 'Pizza',
    pub: 'Pub',
    ramen: 'Ramen',
    salad: 'Salads',
    sandwich: 'Sandwiches',
    seafood: 'Seafood',
    southern: 'Southern',
    spanish: 'Spanish & tapas',
    steak: 'Steakhouse',
    sushi: 'Sushi',
    tacos: 'Tacos',
    thai: 'Thai',
    turkish: 'Turkish',
    vegan: 'Vegan',
    vegetarian: 'Vegetarian',
    vietnamese: 'Vietnamese',
} as const;

export type Cuisine = keyof typeof CUISINE_LABELS;

/** In the order of their labels. */
export const CUISINES = Object.keys(CUISINE_LABELS) as Cuisine[];

const ALSO_CALLED: Partial<Record<Cuisine, string[]>> = {
    bakery: ['pastry', 'pastries', 'patisserie'],
    barbecue: ['bbq', 'barbeque'],
    bubble_tea: ['boba'],
    burger: ['hamburger'],
    coffee: ['cafe', 'café'],
    donuts: ['doughnut'],
    ice_cream: ['gelato'],
    latin_american: ['latin'],
    pizza: ['pizzeria'],
    spanish: ['tapas'],
    steak: ['steak house'],
};

export function namesOfCuisine(cuisine: Cuisine): string[] {
    const label = CUISINE_LABELS[cuisine];
    return [cuisine, label, ...label.split('&'), ...(ALSO_CALLED[cuisine] ?? [])];
}

const spelling = (name: string) =>
    name
        .toLowerCase()
        .replace(/[\s_-]/g, '')
        .replace(/s$/, '');

function cuisineCalled(name: unknown): unknown {
    if (typeof name !== 'string' || name in CUISINE_LABELS) {
        return name;
    }
    const wanted = spelling(name);
    return CUISINES.find(cuisine => namesOfCuisine(cuisine).some(known => spelling(known) === wanted)) ?? name;
}

/** A cuisine, given by its key, its label or another usual name: `middle_eastern`, "Middle Eastern", "BBQ". */
export const cuisineChoice = () => choice(CUISINES).transform(cuisineCalled).label('A cuisine').required();
