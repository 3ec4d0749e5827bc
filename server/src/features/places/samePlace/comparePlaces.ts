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
    otherUnit: 0,
    sameStreet: 2,
    sameNumber: 2,
    unknown: 0,
    otherStreet: 0,
    otherNumber: -6,
};
const AGREEING = new Set<AddressMatch>(['same', 'sameStreet', 'unknown']);
// The most points for a shared address when the two aren't next door: a mall or an airport may have two of a chain.
const ACROSS_A_MALL = 7;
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

/** The points that each verdict needs. Two rows that one source lists separately need the most. */
export const LIKENESS = {doubtful: 9, sure: 16, sureWithinSource: 19};

// The digits of a phone number that follow its country and area codes.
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

/** Being close adds nothing to being at one address, as the stalls of a food court are. */
function locationPoints(one: Listing, other: Listing, address: AddressMatch): number {
    if (!hasPosition(one) || !hasPosition(other)) {
        return ADDRESS_POINTS[address];
    }
    const apart = metersBetween(one, other);
    const points = DISTANCE_POINTS.find(({meters}) => apart <= meters)?.points ?? -Infinity;
    return Math.min(ADDRESS_POINTS[address] + points, apart <= NEXT_DOOR.meters ? ADDRESS_POINTS.same : ACROSS_A_MALL);
}

/** The evidence that two listings are of one place. What either leaves out counts neither way. */
export function likenessOf(one: Listing, other: Listing): number {
    const name = compareNames(one.name, other.name);
    const address = compareAddresses(one.address, other.address);
    const phone = phonePoints(one, other);
    const website = address === 'otherNumber' ? 0 : websitePoints(one, other);
    const points = NAME_POINTS[name] + locationPoints(one, other, address) + phone + website;
    // A hotel's bars can share all but their names, and a chain's branches all but their addresses.
    const namesAgree = name === 'same' || name === 'within';
    const addressesAgree = AGREEING.has(address) || (address === 'sameNumber' && phone > 0);
    return namesAgree && addressesAgree ? points : Math.min(points, LIKENESS.sure - 1);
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
