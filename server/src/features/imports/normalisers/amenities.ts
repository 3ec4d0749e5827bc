import {AMENITIES, AMENITY_LABELS, type Amenity} from '@sevenish/contract';
import type {Tags} from '../sourceRecord';
import {listReader} from './vocabulary';

const YES = /^(yes|y|true|1|x|only|designated)\b/i;
// For tags whose value says where, when or how: outdoor_seating=sidewalk, drink:beer=draught, delivery=Mo-Fr.
const ANYTHING_BUT_NO = /^(?!(no|n|false|f|0|none|not|never|non|nein|unknown|unavailable|prohibited)($|[;,.\s(_]))./i;

const drinks = ['beer', 'wine', 'liquor', 'sake', 'cocktail'].map(drink => `drink:${drink}`);

/** The tags that grant each amenity. Where a wrong yes could strand or harm someone, "limited" is a no. */
const EVIDENCE: Record<Amenity, [keys: string[], value: RegExp]> = {
    vegetarian: [['diet:vegetarian', 'vegetarian', 'diet:vegan', 'vegan'], YES],
    vegan: [['diet:vegan', 'vegan'], YES],
    gluten_free: [['diet:gluten_free', 'gluten_free'], YES],
    halal: [['diet:halal', 'halal'], YES],
    kosher: [['diet:kosher', 'kosher'], YES],
    step_free: [['wheelchair', 'wheelchair_accessible', 'step_free'], YES],
    outdoor_seating: [['outdoor_seating'], ANYTHING_BUT_NO],
    good_for_groups: [['good_for_groups'], YES],
    reservations: [['reservation', 'reservations'], ANYTHING_BUT_NO],
    takeaway: [['takeaway', 'takeout'], ANYTHING_BUT_NO],
    delivery: [['delivery'], ANYTHING_BUT_NO],
    alcohol: [[...drinks, 'cocktails', 'bar', 'alcohol'], ANYTHING_BUT_NO],
    wifi: [['internet_access', 'wifi', 'wi_fi'], /^(yes|y|true|1|x|free)\b|^(?!no).*(wlan|wi-?fi)/i],
    kid_friendly: [['highchair', 'kids_area', 'kid_friendly', 'good_for_kids'], ANYTHING_BUT_NO],
    dog_friendly: [['dog', 'dog_friendly'], ANYTHING_BUT_NO],
    live_music: [['live_music'], ANYTHING_BUT_NO],
};

export const AMENITY_TAGS = ['amenities', ...Object.values(EVIDENCE).flatMap(([keys]) => keys)];

const readList = listReader(AMENITY_LABELS, {
    step_free: 'wheelchair wheelchair_accessible',
    outdoor_seating: 'outdoor patio terrace',
    wifi: 'wlan free_wifi',
});

export function readAmenities(tags: Tags): Amenity[] {
    const listed = readList(tags.amenities);
    return AMENITIES.filter(amenity => {
        const [keys, value] = EVIDENCE[amenity];
        return listed.includes(amenity) || keys.some(key => tags[key] && value.test(tags[key]));
    });
}
