import {metersBetween, type Point} from '@sevenish/contract';
import {compact, uniq} from 'es-toolkit';
import {compareAddresses, type AddressMatch} from './addresses';
import {compareNames, nameClues, type NameMatch} from './names';

/** What some source says of a place. */
export interface Listing extends Partial<Point> {
    name: string;
    address?: string | null;
    contactPhone?: string | null;
    website?: string | null;
}

export type Sameness = 'sure' | 'doubtful' | 'different';

/** How far apart two sources put one place, at the most. */
export const SAME_PLACE_METERS = 300;

const NAME_POINTS: Record<NameMatch, number> = {same: 10, within: 7, alike: 2, unrelated: -5};
const ADDRESS_POINTS: Record<AddressMatch, number> = {
    same: 9,
    sameStreet: 2,
    sameNumber: 2,
    unknown: 0,
    otherStreet: 0,
    otherNumber: -6,
};
const NEXT_DOOR = {meters: 50, points: 6};
const DISTANCE_POINTS = [
    NEXT_DOOR,
    {meters: 100, points: 2},
    {meters: 200, points: -2},
    {meters: SAME_PLACE_METERS, points: -3},
];
// A place often has two numbers, so a difference says less than a match.
const PHONE_POINTS = {same: 5, other: -2};
const WEBSITE_POINTS = {samePage: 3, sameSite: 1};

/** The points that each verdict needs. A source that lists a place twice must itself be overruled, which takes most. */
export const LIKENESS = {doubtful: 9, sure: 16, sureWithinSource: 19};

// What is left without any country's or area's prefix.
const PHONE_DIGITS = 7;

const phoneEnding = ({contactPhone}: Listing) => contactPhone?.replace(/\D/g, '').slice(-PHONE_DIGITS);

function phonePoints(one: Listing, other: Listing): number {
    const [a, b] = [phoneEnding(one), phoneEnding(other)];
    return a && b ? PHONE_POINTS[a === b ? 'same' : 'other'] : 0;
}

function websitePoints(one: Listing, other: Listing): number {
    const [a, b] = [one, other].map(
        ({website}) =>
            /^(?:\w+:\/\/)?(?:www\.)?(?<site>[^/?#]+)\/*(?<page>[^?#]*?)\/*(?:[?#]|$)/.exec(
                website?.toLowerCase() ?? '',
            )?.groups,
    );
    if (!a || a.site !== b?.site) {
        return 0;
    }
    return WEBSITE_POINTS[a.page && a.page === b?.page ? 'samePage' : 'sameSite'];
}

const hasPosition = (listing: Listing): listing is Listing & Point =>
    listing.lat !== undefined && listing.lng !== undefined;

function distancePoints(one: Listing, other: Listing): number {
    if (!hasPosition(one) || !hasPosition(other)) {
        return 0;
    }
    const apart = metersBetween(one, other);
    return DISTANCE_POINTS.find(({meters}) => apart <= meters)?.points ?? -Infinity;
}

/** The evidence that two listings are of one place. What either leaves out counts neither way. */
export function likenessOf(one: Listing, other: Listing): number {
    const address = compareAddresses(one.address, other.address);
    // Being close adds nothing to being at one address, as the stalls of a food court are.
    const location = Math.min(ADDRESS_POINTS[address] + distancePoints(one, other), ADDRESS_POINTS.same);
    const points = NAME_POINTS[compareNames(one.name, other.name)] + location + phonePoints(one, other);
    const withWebsite = points + websitePoints(one, other);
    // The branches of a chain can share all but their address.
    if (address === 'otherNumber' || address === 'otherStreet') {
        return Math.min(address === 'otherNumber' ? points : withWebsite, LIKENESS.sure - 1);
    }
    return withWebsite;
}

/** Without positions, two listings are different only if they would be so even next door to each other. */
export function comparePlaces(one: Listing, other: Listing): Sameness {
    const likeness = likenessOf(one, other);
    const ifNextDoor = hasPosition(one) && hasPosition(other) ? 0 : NEXT_DOOR.points;
    return likeness >= LIKENESS.sure ? 'sure' : likeness + ifNextDoor >= LIKENESS.doubtful ? 'doubtful' : 'different';
}

/** Listings that are worth comparing share one of these. */
export function cluesOf(listing: Listing): string[] {
    return uniq(compact([...nameClues(listing.name), phoneEnding(listing)]));
}
