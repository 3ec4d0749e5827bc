import {boxAround, boxCenter, type AddressSuggestion, type Box} from '@sevenish/contract';
import {sortBy} from 'es-toolkit';
import type {Knex} from 'knex';
import type {Context} from '../../platform/context';
import type {Query} from '../../platform/database/types';
import {currentIndex, findNearest, IN_BUSINESS} from '../search';

const NEAREST_PLACES = 3000;
const CANDIDATES = 60;
const MOST_WORDS = 6;
const HOUSE_NUMBER = /^\d+[a-z]?\s+(?=\S)/i;
// The trigram index needs three letters or digits in a row.
const INDEXABLE = /[\p{L}\p{N}]{3}/u;
// Addresses spell these out or cut them short, and either way they have the same initial.
const STREET_WORDS = /\b(street|avenue|boulevard|blvd|road|rd|drive|lane|ln|place|square|court|ct)\b/gi;
const COMPASS_POINTS = /\b(north|south|east|west)(?= [\p{L}\p{N}]{3})/giu;
const UNIT_OR_POSTCODE = / (#|(apt|suite|ste|unit|floor)\.? ?(#|\d)|(apt|suite|unit) [a-z]\b).*| \d{5}(-\d{4})?$/i;

type Known = Omit<AddressSuggestion, 'kind'>;

function addressesWith(db: Knex, text: string): Query<Known> {
    const query = db('restaurants as place')
        .join('areas', 'areas.id', 'place.areaId')
        .whereRaw(`status = 'live' and address is not null`)
        .select<Known[]>('address as label', 'areas.name as locality', 'lat', 'lng')
        .limit(CANDIDATES);
    for (const word of text
        .replace(/['’]/g, '')
        .match(/[\p{L}\p{N}]+/gu)
        ?.slice(0, MOST_WORDS) ?? []) {
        query.whereRaw('plain_address(address) ilike plain_address(?)', [`%${word}%`]);
    }
    return query;
}

function addressesAmong(db: Knex, text: string, nearIds: string[]): Query<Known> {
    return addressesWith(db, text)
        .joinRaw('join unnest(?::uuid[]) with ordinality as near (id, rank) on near.id = place.id', [`{${nearIds}}`])
        .orderBy('rank');
}

async function nearestIds(context: Context, bbox: Box): Promise<string[]> {
    const center = boxCenter(bbox);
    // The widest box that keeps this centre.
    const box = boxAround(center, 2 * (90 - Math.abs(center.lat)), 359);
    const {hits} = await findNearest(await currentIndex(context), {box, filter: IN_BUSINESS, count: NEAREST_PLACES});
    return hits.map(hit => hit.id);
}

async function findAddresses(db: Knex, text: string, nearIds: string[]): Promise<Known[]> {
    if (!INDEXABLE.test(text)) {
        return [];
    }
    const nearby = nearIds.length > 0 ? await addressesAmong(db, text, nearIds) : [];
    return nearby.length > 0 ? nearby : addressesWith(db, text);
}

function streetPartOf(typed: string): string {
    const initial = (word: string) => word.charAt(0);
    const [firstPart = ''] = typed.normalize().split(',');
    return firstPart.replace(UNIT_OR_POSTCODE, '').replace(STREET_WORDS, initial).replace(COMPASS_POINTS, initial);
}

/**
 * Addresses of listed places. A missing place rarely shares one, so a typed house number is also put on each matching
 * street, at the position of its closest neighbour by number.
 */
export async function knownAddresses(context: Context, typed: string, bbox?: Box): Promise<AddressSuggestion[]> {
    const beforeTown = streetPartOf(typed);
    const [houseNumber] = HOUSE_NUMBER.exec(beforeTown) ?? [];
    const nearIds = bbox && INDEXABLE.test(beforeTown) ? await nearestIds(context, bbox) : [];
    const [exact, neighbours] = await Promise.all([
        findAddresses(context.db, beforeTown, nearIds),
        houseNumber ? findAddresses(context.db, beforeTown.slice(houseNumber.length), nearIds) : [],
    ]);
    const numbersApart = ({label}: Known) => Math.abs((parseInt(label, 10) || 0) - parseInt(beforeTown, 10));
    return [
        ...exact.map(known => ({...known, kind: 'address' as const})),
        ...sortBy(neighbours, [numbersApart]).map(known => ({
            ...known,
            kind: 'street' as const,
            label: houseNumber + known.label.replace(HOUSE_NUMBER, ''),
        })),
    ];
}
