import {CUISINE_LABELS, type Cuisine} from '@sevenish/contract';
import {uniq} from 'es-toolkit';
import type {Tags} from '../sourceRecord';
import {listReader} from './vocabulary';

const readList = listReader(CUISINE_LABELS, {
    african: 'ethiopian eritrean senegalese nigerian ghanaian somali west_african moroccan tunisian algerian',
    american: 'new_american california californian comfort_food diner',
    asian: 'asian_fusion pan_asian malaysian singaporean burmese lao cambodian mongolian southeast_asian',
    bakery: 'pastry pastries bread cake pie pretzel patisserie bakery_products',
    bar: 'cocktails cocktail_bar wine_bar tiki_bar lounge',
    barbecue: 'bbq barbeque',
    breakfast: 'brunch pancake waffle',
    bubble_tea: 'boba',
    burger: 'hamburger',
    caribbean: 'jamaican cuban dominican puerto_rican haitian trinidadian',
    chicken: 'wings fried_chicken',
    chinese: 'cantonese sichuan szechuan shanghainese hunan hotpot dim_sum',
    coffee: 'coffee_shop cafe tea teahouse espresso',
    deli: 'delicatessen charcuterie',
    dessert: 'cake cookie chocolate taiyaki',
    donuts: 'doughnut',
    eastern_european: 'polish russian ukrainian georgian hungarian czech romanian balkan',
    french: 'bistro brasserie',
    german: 'bavarian',
    greek: 'gyros',
    hawaiian: 'poke',
    ice_cream: 'gelato frozen_yogurt soft_serve frozen_desserts',
    indian: 'south_indian north_indian punjabi malvani',
    italian: 'pasta italian_pizza',
    japanese: 'sushi ramen udon soba onigiri izakaya teriyaki',
    juice: 'smoothie acai',
    kebab: 'shawarma doner gyros',
    latin_american: 'latin peruvian brazilian argentinian colombian salvadoran venezuelan ecuadorian chilean',
    mediterranean: 'greek',
    mexican: 'tacos burrito tex-mex taqueria',
    middle_eastern: 'lebanese persian falafel shawarma arab yemeni israeli palestinian syrian egyptian',
    nepalese: 'nepali',
    noodles: 'pho udon soba ramen',
    persian: 'iranian',
    pizza: 'pizzeria italian_pizza pinsa',
    pub: 'gastropub biergarten tavern',
    sandwich: 'panini sub',
    seafood: 'fish oyster',
    southern: 'soul_food soul cajun creole',
    spanish: 'tapas basque',
    steak: 'steak_house',
    vietnamese: 'pho banh_mi',
});

export function readCuisines(tags: Tags): Cuisine[] {
    const diets = (['vegan', 'vegetarian'] as const).filter(diet => tags[`diet:${diet}`] === 'only');
    // A cafe, bar or pub is listed as one too, after what it serves.
    return uniq([...readList(tags.cuisine), ...diets, ...readList(tags.amenity ?? tags.kind)]);
}
