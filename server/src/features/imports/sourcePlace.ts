import {PLACE_LIMITS, textLength, type Point} from '@sevenish/contract';
import {compact} from 'es-toolkit';
import {nameKey} from '../../platform/text/foldName';
import type {NamedPoint, PlaceChanges} from '../places';
import {PHONE_TAGS, readPhone, readWebsite, WEBSITE_TAGS} from './normalisers/contacts';
import {readCuisines} from './normalisers/cuisines';
import {CHECKED_TAGS, FACT_TAGS, readCheckedOn, readFacts} from './normalisers/facts';
import {readHappyHours, readHours} from './normalisers/hours';
import {NEIGHBOURHOOD_TAGS, readNeighbourhood} from './normalisers/localities';
import {readKind, readOtherNames} from './normalisers/names';
import {readPriceLevel} from './normalisers/price';
import {tidy} from './normalisers/tidy';
import type {SourceRecord, Tags} from './sourceRecord';

/** A place as the file describes it. */
export interface SourcePlace extends NamedPoint {
    row: number;
    sourceId: string | null;
    details: PlaceChanges & Point & {name: string};
    /** A doubtful one may be a shop. One that has closed down is kept only to hide a place imported earlier. */
    standing: 'open' | 'doubtful' | 'closedDown';
    hasUnreadableFact: boolean;
}

function readAddress(tags: Tags): string | null {
    const street = tags['addr:street'] ?? tags['addr:place'];
    const address = tidy(tags['addr:full'] ?? (street && compact([tags['addr:housenumber'], street]).join(' ')));
    return address && textLength(address) <= PLACE_LIMITS.address ? address : null;
}

export function toSourcePlace(
    {row, id, tags, position}: SourceRecord,
    name: string,
    fromMap: boolean,
    standing: SourcePlace['standing'],
    today: string,
): SourcePlace {
    const {lat, lng} = position!;
    // A table says nothing of a detail that it has no column for, so that one is left as it is stored.
    const told = <T extends string | number | unknown[] | null>(value: T, ...keys: string[]) =>
        fromMap || (Array.isArray(value) ? value.length : value) || keys.some(key => key in tags) ? value : undefined;
    const {hours, hoursRules} = readHours(tags.opening_hours);
    const {amenities, lacks, unreadable} = readFacts(tags);
    const details = {
        name,
        lat,
        lng,
        address: told(readAddress(tags), 'addr:full', 'addr:street'),
        neighbourhood: told(readNeighbourhood(tags), ...NEIGHBOURHOOD_TAGS),
        otherNames: told(readOtherNames(tags, name)),
        kind: told(readKind(tags), 'amenity', 'kind'),
        cuisines: told(readCuisines(tags).slice(0, PLACE_LIMITS.cuisines), 'cuisine'),
        amenities: told(amenities, ...FACT_TAGS),
        lacks: told(lacks, ...FACT_TAGS),
        checkedOn: told(readCheckedOn(tags, today), ...CHECKED_TAGS),
        contactPhone: told(readPhone(tags, {lat, lng}), ...PHONE_TAGS),
        website: told(readWebsite(tags), ...WEBSITE_TAGS),
        priceLevel: told(readPriceLevel(tags.price), 'price'),
        hours: told(hours, 'opening_hours'),
        hoursRules: told(hoursRules, 'opening_hours'),
        happyHours: told(readHappyHours(tags.happy_hours), 'happy_hours'),
    };
    // With no id, name and address are what stays the same when a wrong position is corrected.
    const byAddress = () =>
        details.address && /\d/.test(details.address) ? `${nameKey(name)} ${nameKey(details.address)}` : null;
    return {
        row,
        sourceId: id?.replace(/\p{C}/gu, '') ?? byAddress(),
        name,
        lat,
        lng,
        details,
        standing,
        hasUnreadableFact: unreadable,
    };
}
