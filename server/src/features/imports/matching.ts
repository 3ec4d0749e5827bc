import {metersBetween, type Point} from '@sevenish/contract';
import {minBy} from 'es-toolkit';
import {NAMESAKE_METERS} from '../restaurants/namesakes';

// A spreadsheet may round a position when it saves.
const SAME_SPOT_METERS = 1;
const ACROSS_TOWN_METERS = 30_000;
// Bands of latitude wider than the namesake distance, so that a chain's branches aren't all compared with each other.
const BANDS_PER_DEGREE = 1_000;

/** What a place is known by at its source. People's later edits don't touch it. */
export interface Identity extends Point {
    sourceId: string | null;
    foldedName: string;
}

export interface Imported extends Identity {
    restaurantId: string;
    source: string;
}

function append<T>(lists: Map<string, T[]>, key: string, item: T): void {
    const list = lists.get(key);
    if (list) {
        list.push(item);
    } else {
        lists.set(key, [item]);
    }
}

export class NamesakeIndex<T extends Identity> {
    private readonly bands = new Map<string, T[]>();

    add(place: T): void {
        append(this.bands, this.key(place, 0), place);
    }

    near(place: Identity): T[] {
        return [-1, 0, 1]
            .flatMap(offset => this.bands.get(this.key(place, offset)) ?? [])
            .filter(other => metersBetween(place, other) <= NAMESAKE_METERS);
    }

    private key({foldedName, lat}: Identity, offset: number): string {
        return `${Math.floor(lat * BANDS_PER_DEGREE) + offset} ${foldedName}`;
    }
}

interface Likeness {
    sameSource: boolean;
    sameId: boolean;
    sameName: boolean;
    meters: number;
}

type Sign = (likeness: Likeness) => boolean;

const isNamesake: Sign = ({sameSource, sameName, meters}) => sameSource && sameName && meters <= NAMESAKE_METERS;

/** A namesake under a new id is a point that a mapper redrew as its building. */
export const OSM_SIGNS: Sign[] = [({sameId}) => sameId, isNamesake];

/** A table's id alone proves nothing: it may be a row number, or belong to another table. */
export const TABLE_SIGNS: Sign[] = [
    ({sameId, sameName, meters}) => sameId && sameName && meters <= SAME_SPOT_METERS,
    ({sameName, meters}) => sameName && meters <= SAME_SPOT_METERS,
    isNamesake,
    ({sameSource, sameId, sameName, meters}) =>
        sameSource && sameId && meters <= (sameName ? ACROSS_TOWN_METERS : NAMESAKE_METERS),
];

/** Pairs each listing with the place that it was imported as before. Surer signs come first, over the whole file. */
export function matchEarlier<L extends Identity, E extends Imported>(
    listings: L[],
    earlier: E[],
    source: string,
    signs: Sign[],
): Map<L, E> {
    const byId = new Map<string, E[]>();
    const byName = new NamesakeIndex<E>();
    for (const place of earlier) {
        append(byId, place.sourceId ?? '', place);
        byName.add(place);
    }

    const matches = new Map<L, E>();
    const taken = new Set<E>();
    // A file that repeats a row of an earlier one, id and all, is that data set under a new file name.
    const ownSources = new Set([source]);
    const shows = (sign: Sign, listing: L, place: E) =>
        sign({
            sameSource: ownSources.has(place.source),
            sameId: listing.sourceId !== null && listing.sourceId === place.sourceId,
            sameName: listing.foldedName === place.foldedName,
            meters: metersBetween(listing, place),
        });
    for (const sign of signs) {
        for (const listing of taken.size < earlier.length ? listings.filter(other => !matches.has(other)) : []) {
            const candidates = [...((listing.sourceId && byId.get(listing.sourceId)) || []), ...byName.near(listing)];
            const fitting = candidates.filter(place => !taken.has(place) && shows(sign, listing, place));
            const match = minBy(fitting, place => metersBetween(listing, place));
            if (match) {
                matches.set(listing, match);
                taken.add(match);
                if (match.sourceId === listing.sourceId) {
                    ownSources.add(match.source);
                }
            }
        }
    }
    return matches;
}
