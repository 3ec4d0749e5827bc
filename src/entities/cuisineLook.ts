import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {Cuisine} from '@sevenish/contract';
import type {TileTint} from '../styles/placeColors';

type Look = [icon: MaterialDesignIconsIconName, tint: TileTint];

const ANY_FOOD: Look = ['silverware-fork-knife', 'violet'];

const LOOKS: Record<Cuisine, Look> = {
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
};

/** A place is drawn by its first cuisine. */
export function cuisineLook([cuisine]: readonly Cuisine[]) {
    // A newer server may know cuisines that this build does not.
    const [icon, tint] = (cuisine && LOOKS[cuisine]) ?? ANY_FOOD;
    return {icon, tint};
}
