import type {Cuisine} from './cuisines';

/** Tile colours for places with no photo. They only make neighbouring rows easier to distinguish. */
export const TILE_TINTS = {
    violet: {light: {ink: '#5B45C2', ground: '#ECE8FB'}, dark: {ink: '#B9ABFF', ground: '#2B2450'}},
    peach: {light: {ink: '#B4501A', ground: '#FFEADB'}, dark: {ink: '#FFB68A', ground: '#40261A'}},
    teal: {light: {ink: '#147A73', ground: '#DDF3F0'}, dark: {ink: '#7FD8CE', ground: '#143534'}},
    rose: {light: {ink: '#A8366F', ground: '#FBE6F0'}, dark: {ink: '#F7A8CF', ground: '#3F1D31'}},
    sky: {light: {ink: '#2F5DB3', ground: '#E2ECFC'}, dark: {ink: '#A3C3FA', ground: '#1B2B4B'}},
    sand: {light: {ink: '#8A5A1E', ground: '#F6EDDC'}, dark: {ink: '#E6C48C', ground: '#362B1A'}},
} as const;

/** The icon is one of Material Design Icons, by name. */
type Look = readonly [icon: string, tint: keyof typeof TILE_TINTS];

const ANY_FOOD = ['silverware-fork-knife', 'violet'] as const satisfies Look;

const LOOKS = {
    african: ['pot-steam', 'peach'],
    american: ['hamburger', 'sky'],
    asian: ['rice', 'teal'],
    bagels: ['bread-slice', 'sand'],
    bakery: ['food-croissant', 'sand'],
    bar: ['glass-cocktail', 'rose'],
    barbecue: ['grill', 'peach'],
    brazilian: ['food-steak', 'teal'],
    breakfast: ['egg-fried', 'sand'],
    bubble_tea: ['cup', 'rose'],
    burger: ['hamburger', 'peach'],
    caribbean: ['palm-tree', 'teal'],
    chicken: ['food-drumstick', 'peach'],
    chinese: ['food-takeout-box', 'rose'],
    coffee: ['coffee', 'sand'],
    crepes: ['chef-hat', 'sand'],
    deli: ['baguette', 'teal'],
    dessert: ['cupcake', 'rose'],
    dim_sum: ['pot-steam', 'rose'],
    diner: ['food', 'sky'],
    donuts: ['cookie', 'rose'],
    eastern_european: ['pot-steam', 'sky'],
    ethiopian: ['pot-mix', 'sand'],
    filipino: ['rice', 'sky'],
    fish_and_chips: ['fish', 'sand'],
    french: ['chef-hat', 'sky'],
    german: ['sausage', 'sand'],
    greek: ['bowl-mix', 'sky'],
    hawaiian: ['fruit-pineapple', 'teal'],
    hot_dogs: ['food-hot-dog', 'peach'],
    ice_cream: ['ice-cream', 'rose'],
    indian: ['pot-mix', 'peach'],
    indonesian: ['rice', 'peach'],
    italian: ['pasta', 'teal'],
    japanese: ['rice', 'rose'],
    juice: ['fruit-citrus', 'peach'],
    kebab: ['grill', 'sand'],
    korean: ['grill', 'rose'],
    latin_american: ['corn', 'peach'],
    lebanese: ['bowl-mix', 'teal'],
    mediterranean: ['bowl-mix', 'sky'],
    mexican: ['taco', 'teal'],
    middle_eastern: ['bowl-mix', 'sand'],
    nepalese: ['pot-steam', 'teal'],
    noodles: ['noodles', 'sand'],
    pakistani: ['pot-mix', 'teal'],
    persian: ['pot-mix', 'rose'],
    peruvian: ['corn', 'rose'],
    pizza: ['pizza', 'peach'],
    pub: ['glass-mug-variant', 'sand'],
    ramen: ['noodles', 'peach'],
    salad: ['leaf', 'teal'],
    sandwich: ['baguette', 'sand'],
    seafood: ['fish', 'sky'],
    southern: ['food-drumstick', 'sand'],
    spanish: ['glass-wine', 'peach'],
    steak: ['food-steak', 'rose'],
    sushi: ['fish', 'rose'],
    tacos: ['taco', 'peach'],
    thai: ['noodles', 'rose'],
    turkish: ['grill', 'teal'],
    vegan: ['sprout', 'teal'],
    vegetarian: ['carrot', 'teal'],
    vietnamese: ['noodles', 'teal'],
} as const satisfies Record<Cuisine, Look>;

/** A place is drawn by its first cuisine. */
export function cuisineLook([cuisine]: readonly Cuisine[]) {
    // A newer server may know cuisines that this build does not.
    const [icon, tint] = (cuisine && LOOKS[cuisine]) ?? ANY_FOOD;
    return {icon, tint};
}
