import type {Cuisine, Fact, HoursRow, PlaceKind} from '@sevenish/contract';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const NOT_MONDAY = [0, 2, 3, 4, 5, 6];
const open = (opens: string, closes: string, weekdays = EVERY_DAY) =>
    weekdays.map(weekday => ({weekday, opens, closes}));

export const HOURS = {
    morning: open('06:30', '15:00'),
    daytime: open('07:00', '19:00'),
    allDay: [...open('10:30', '22:00', [0, 1, 2, 3, 4]), ...open('10:30', '23:00', [5, 6])],
    twoSittings: [...open('11:30', '14:30', NOT_MONDAY), ...open('17:30', '22:00', NOT_MONDAY)],
    dinner: open('17:00', '22:30', NOT_MONDAY),
    late: [...open('10:00', '00:00', [0, 1, 2, 3]), ...open('10:00', '02:00', [4, 5, 6])],
    night: open('18:00', '04:00'),
    always: open('00:00', '00:00'),
} satisfies Record<string, HoursRow[]>;

export interface Kitchen {
    cuisines: Cuisine[];
    /** A name is one of these, with one of the words in place of the star. */
    signs: string[];
    words: string[];
    dishes: string[];
    drink: string;
    hours: (keyof typeof HOURS)[];
    prices: number[];
    facts: Fact[];
    /** A restaurant, unless told. */
    kind?: PlaceKind;
}

const LOCAL = ['Juniper', 'Copper', 'Heron', 'Millrace', 'Lantern', 'Old Ferry', 'Foxglove', 'Northside', 'Kingfisher'];
const FOLK = ['Marlowe', 'Dottie', 'Otis', 'Hazel', 'Franklin', 'Birdie', 'Gus', 'Loretta'];

export const KITCHENS = {
    ramen: {
        cuisines: ['ramen', 'japanese'],
        signs: ['* Ramen', '* Noodle Bar', 'Menya *'],
        words: ['Kumo', 'Tanuki', 'Hoshi', 'Yuzu', 'Kitsune', 'Akari'],
        dishes: ['steaming-bowl', 'dumpling', 'fried-shrimp'],
        drink: 'teacup-without-handle',
        hours: ['late', 'night', 'allDay'],
        prices: [1, 2],
        facts: ['takeaway'],
    },
    mexican: {
        cuisines: ['mexican', 'tacos'],
        signs: ['Taquería *', 'Cantina *', 'Cocina *'],
        words: ['El Farol', 'La Milpa', 'Jacaranda', 'Dos Ríos', 'Nopal', 'Lucía', 'El Comal'],
        dishes: ['taco', 'burrito', 'tamale'],
        drink: 'tropical-drink',
        hours: ['late', 'always', 'allDay'],
        prices: [1, 1, 2],
        facts: ['takeaway', 'gluten_free'],
    },
    pizza: {
        cuisines: ['pizza', 'italian'],
        signs: ['Pizzeria *', 'Forno *', '* Slice Shop'],
        words: ['Brace', 'Vesuvio', 'Lupo', 'Stella', 'Rocco', 'Basilico', 'Tondo'],
        dishes: ['pizza', 'spaghetti', 'green-salad'],
        drink: 'wine-glass',
        hours: ['allDay', 'late', 'night'],
        prices: [1, 2],
        facts: ['delivery', 'vegetarian'],
    },
    italian: {
        cuisines: ['italian'],
        signs: ['Trattoria *', 'Osteria *', 'Enoteca *'],
        words: ['Fiume', 'Nonna Pia', 'Salvia', 'del Ponte', 'Aurelia', 'Ombra'],
        dishes: ['spaghetti', 'cheese-wedge', 'shortcake'],
        drink: 'wine-glass',
        hours: ['dinner', 'twoSittings'],
        prices: [2, 3, 4],
        facts: ['reservations', 'alcohol'],
    },
    vegan: {
        cuisines: ['vegan', 'salad'],
        signs: ['* Kitchen', '* & Grain', 'Little *'],
        words: ['Sorrel', 'Radish', 'Clover', 'Fennel', 'Sprout', 'Nettle'],
        dishes: ['green-salad', 'avocado', 'falafel'],
        drink: 'cup-with-straw',
        hours: ['daytime', 'allDay'],
        prices: [1, 2],
        facts: ['vegan_only', 'vegetarian_only', 'gluten_free'],
    },
    sushi: {
        cuisines: ['sushi', 'japanese'],
        signs: ['Sushi *', 'Izakaya *', '* Hand Rolls'],
        words: ['Nami', 'Tsuki', 'Hinoki', 'Umi', 'Sora', 'Botan'],
        dishes: ['sushi', 'bento-box', 'fried-shrimp'],
        drink: 'sake',
        hours: ['twoSittings', 'dinner'],
        prices: [2, 3, 4],
        facts: ['reservations', 'alcohol'],
    },
    lebanese: {
        cuisines: ['lebanese', 'middle_eastern'],
        signs: ['* Grill', '* Mezze', 'Beit *'],
        words: ['Sumac', 'Zeitoun', 'Layla', 'Byblos', 'Karam', 'Yasmin'],
        dishes: ['falafel', 'stuffed-flatbread', 'green-salad'],
        drink: 'teacup-without-handle',
        hours: ['allDay', 'late', 'night'],
        prices: [1, 2],
        facts: ['halal_only', 'vegetarian', 'vegan'],
    },
    diner: {
        cuisines: ['diner', 'breakfast'],
        signs: ['*’s Diner', '*’s Griddle', '*’s All Day'],
        words: FOLK,
        dishes: ['pancakes', 'waffle', 'sandwich'],
        drink: 'hot-beverage',
        hours: ['always', 'always', 'morning'],
        prices: [1, 2],
        facts: ['kid_friendly'],
    },
    burger: {
        kind: 'fast_food',
        cuisines: ['burger', 'american'],
        signs: ['* Burger Co.', '* Drive-In'],
        words: LOCAL,
        dishes: ['hamburger', 'french-fries', 'poultry-leg'],
        drink: 'cup-with-straw',
        hours: ['late', 'always', 'allDay'],
        prices: [1, 2],
        facts: ['takeaway', 'kid_friendly'],
    },
    cafe: {
        kind: 'cafe',
        cuisines: ['coffee', 'bakery'],
        signs: ['Café *', '* Bakehouse', '* Roasters'],
        words: LOCAL,
        dishes: ['croissant', 'bagel', 'shortcake'],
        drink: 'hot-beverage',
        hours: ['morning', 'daytime'],
        prices: [1],
        facts: ['wifi', 'takeaway'],
    },
    chinese: {
        cuisines: ['chinese', 'dim_sum'],
        signs: ['* Dumpling House', '* Garden', '* Wok'],
        words: ['Jade', 'Lucky Carp', 'Peony', 'Red Crane', 'Auntie Mei', 'Bamboo'],
        dishes: ['dumpling', 'takeout-box', 'steaming-bowl'],
        drink: 'teacup-without-handle',
        hours: ['allDay', 'late', 'always'],
        prices: [1, 2, 3],
        facts: ['good_for_groups', 'delivery'],
    },
    indian: {
        cuisines: ['indian'],
        signs: ['* Tandoor', '* Curry House', '* Canteen'],
        words: ['Monsoon', 'Tamarind', 'Marigold', 'Deccan', 'Cardamom', 'Konkan'],
        dishes: ['curry-rice', 'flatbread', 'pot-of-food'],
        drink: 'teacup-without-handle',
        hours: ['twoSittings', 'allDay'],
        prices: [2, 3],
        facts: ['vegetarian', 'good_for_groups'],
    },
    thai: {
        cuisines: ['thai'],
        signs: ['* Thai', 'Baan *', '* Street Kitchen'],
        words: ['Mali', 'Sabai', 'Lamai', 'Nam Prik', 'Chaba', 'Isan'],
        dishes: ['pot-of-food', 'curry-rice', 'fried-shrimp'],
        drink: 'bubble-tea',
        hours: ['allDay', 'twoSittings'],
        prices: [1, 2],
        facts: ['delivery', 'vegan', 'vegetarian'],
    },
    seafood: {
        cuisines: ['seafood'],
        signs: ['* Oyster Bar', '* Fish House'],
        words: LOCAL,
        dishes: ['lobster', 'oyster', 'shallow-pan-of-food'],
        drink: 'wine-glass',
        hours: ['dinner', 'twoSittings'],
        prices: [3, 4],
        facts: ['reservations', 'alcohol'],
    },
    steak: {
        cuisines: ['steak', 'barbecue'],
        signs: ['*’s Chophouse', '*’s Smokehouse'],
        words: FOLK,
        dishes: ['cut-of-meat', 'meat-on-bone', 'french-fries'],
        drink: 'wine-glass',
        hours: ['dinner', 'allDay'],
        prices: [3, 4],
        facts: ['reservations', 'good_for_groups'],
    },
    pub: {
        kind: 'pub',
        cuisines: ['pub', 'bar'],
        signs: ['The * Tap', '* Public House'],
        words: LOCAL,
        dishes: ['pretzel', 'hamburger', 'poultry-leg'],
        drink: 'beer-mug',
        hours: ['late', 'night'],
        prices: [1, 2],
        facts: ['alcohol', 'live_music'],
    },
} satisfies Record<string, Kitchen>;
