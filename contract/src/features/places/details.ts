import {array, object, string} from 'yup';
import {choice, line, secureAddress, wholeNumber} from '../../fields';
import {latitude, longitude} from '../../geometry';
import {AMENITIES, TOPICS} from './amenities';
import {CUISINES} from './cuisines';
import {weeklyHours} from './hours';

export const PLACE_LIMITS = {name: 120, address: 200, cuisines: 5, phone: 30, website: 500, socials: 5} as const;
export const PRICE_LEVELS = [1, 2, 3, 4] as const;

export const priceLevel = () => wholeNumber('The price level', 1, PRICE_LEVELS.length);

export function formatPriceLevel(level: number): string {
    return '$'.repeat(level);
}

const WEB_ADDRESS = /^https?:\/\/[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d{1,5})?([/?#]\S*)?$/i;

/** Many restaurants' sites are still plain http. No other scheme is ever linked to. */
export function isWebAddress(link: string): boolean {
    return link.length <= PLACE_LIMITS.website && WEB_ADDRESS.test(link);
}

/** The rules for what describes a place. A form picks the fields that it shows, and requires more where it must. */
export const placeDetailsSchema = object({
    name: line('The name', PLACE_LIMITS.name).required('Enter the place’s name.'),
    address: line('The address', PLACE_LIMITS.address).nullable(),
    lat: latitude().required('Choose where the place is.'),
    lng: longitude().required('Choose where the place is.'),
    cuisines: array(choice(CUISINES).label('A cuisine').required()).max(
        PLACE_LIMITS.cuisines,
        'Choose at most ${max} cuisines.',
    ),
    amenities: array(choice(AMENITIES).label('An amenity').required()),
    lacks: array(choice(TOPICS).label('An amenity').required()),
    priceLevel: priceLevel().nullable(),
    hours: weeklyHours(),
});

/** What an owner may add, each under its perk. */
export const ownerDetailsSchema = object({
    contactPhone: line('The phone number', PLACE_LIMITS.phone)
        .matches(/^\+?[ ()./-]*(\d[ ()./-]*){5,}$/, {
            message: 'Enter a phone number such as +1 415 555 0123.',
            excludeEmptyString: true,
        })
        .nullable(),
    website: string()
        .trim()
        .test('web address', 'Enter a web address such as yourplace.com.', link => !link || isWebAddress(link))
        .nullable(),
    socials: array(secureAddress().label('A social link').required()).max(
        PLACE_LIMITS.socials,
        'Add at most ${max} social links.',
    ),
    menuUrl: secureAddress().label('The menu link').nullable(),
    cameraStreamUrl: secureAddress().label('The camera link').nullable(),
});
