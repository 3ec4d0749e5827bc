import type {PlaceKind} from '@sevenish/contract';

/** Overture's categories, old and new, that are somewhere to eat or drink. The first that fits gives the kind. */
const KINDS: [PlaceKind, RegExp][] = [
    ['food_court', /^food_court$/],
    ['biergarten', /^beer_garden$/],
    ['pub', /(^|_|gastro)pub$|^brewery$/],
    ['ice_cream', /^(ice_cream(_and_frozen_yogh?urt)?|gelato|frozen_yogh?urt|shaved_(ice|snow))(_shop)?$/],
    [
        'fast_food',
        /^(fast_food(_restaurant)?|food_(truck|stand|truck_stand)|delicatessen|friterie|(sandwich|bagel|donut|pretzel)s?(_shop)?)$/,
    ],
    [
        'cafe',
        /^(cafe|coffee_(shop|roastery)|tea_room|bubble_tea(_shop)?|non_alcoholic_beverage_venue|(smoothie_juice|milk|milkshake)_bar)$/,
    ],
    ['cafe', /^(bakery|patisserie_cake_shop|desserts|(dessert|cupcake|pie)_shop|hong_kong_style_cafe)$/],
    [
        'restaurant',
        /(^|_)restaurant$|^(steakhouse|diner|bistro|brasserie|cafeteria|pancake_house|poke|(salad|tapas|oyster)_bar)$/,
    ],
    ['restaurant', /^(casual_eatery|(eat|food)_and_drink)$/],
    ['bar', /^(?!oxygen|blow)(\w+_)?bar$|^(lounge|speakeasy|alcoholic_beverage_venue)$/],
];

const DIETS = /^(vegan|vegetarian|halal|kosher|gluten_free)_restaurant$/;

// Where a category's first words are not a cuisine's name.
const CUISINE_NAMES: Partial<Record<string, string>> = {
    breakfast_and_brunch: 'breakfast',
    chicken_wings: 'chicken',
    cheesesteak: 'sandwich',
    southern_american: 'southern',
    bar_and_grill: 'american;bar',
    smoothie_juice_bar: 'juice',
    frozen_yoghurt: 'ice_cream',
    cupcake: 'cake',
    tea_room: 'tea',
};

export function kindOfCategory(category: string): PlaceKind | undefined {
    return KINDS.find(([, pattern]) => pattern.test(category))?.[0];
}

/** In the words of OpenStreetMap's `cuisine`. Those that name no cuisine are dropped later, like any other. */
export function cuisineOfCategory(category: string): string {
    const name = category.replace(/_(restaurant|shop)$/, '');
    return Object.hasOwn(CUISINE_NAMES, name) ? CUISINE_NAMES[name]! : name.replaceAll('_', ' ');
}

export function dietOfCategory(category: string): string | undefined {
    return DIETS.exec(category)?.[1];
}
