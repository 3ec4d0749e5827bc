import {iso1A2Code} from '@rapideditor/country-coder';
import {isWebAddress, type Point} from '@sevenish/contract';
import {isSupportedCountry, parsePhoneNumberFromString} from 'libphonenumber-js';
import {tidyLink, tidyPhone} from '../../../platform/text/pasted';
import type {Tags} from '../sourceRecord';

export const PHONE_TAGS = ['phone', 'contact:phone', 'mobile', 'contact:mobile'];
export const WEBSITE_TAGS = ['website', 'contact:website', 'url'];

const BETWEEN_PHONES = /[;,|\n]| or | \/ (?=[+(])/;
const BETWEEN_LINKS = /[,;|]?\s+|[,;|](?=https?:|www\.|$)/i;
// A spreadsheet that took the number for a quantity adds a decimal, or rounds its last digits away.
const DECIMAL_ZERO = /(?<=^\d+)\.0$/;
const ROUNDED = /\de\+?\d+$/i;

function firstReadable(texts: (string | undefined)[], read: (text: string) => string | null): string | null {
    return texts.reduce<string | null>((found, text) => found ?? (text ? read(text) : null), null);
}

/** The first number in the text, as E.164. One with no country code can be read only when the country is given. */
function normalisePhone(text: string, country?: string | null): string | null {
    const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
    return firstReadable(ROUNDED.test(text) ? [] : text.split(BETWEEN_PHONES), part => {
        const phone = parsePhoneNumberFromString(tidyPhone(part).replace(DECIMAL_ZERO, ''), {defaultCountry});
        return phone?.isPossible() ? phone.number : null;
    });
}

/** The first link in the text that is http or https, or has no scheme. */
export function normaliseWebsite(text: string): string | null {
    return text.split(BETWEEN_LINKS).map(tidyLink).find(isWebAddress) ?? null;
}

export function readPhone(tags: Tags, {lat, lng}: Point): string | null {
    return firstReadable(
        PHONE_TAGS.map(key => tags[key]),
        text => normalisePhone(text, text.startsWith('+') ? null : iso1A2Code([lng, lat])),
    );
}

export function readWebsite(tags: Tags): string | null {
    return firstReadable(
        WEBSITE_TAGS.map(key => tags[key]),
        normaliseWebsite,
    );
}
