import {metersBetween} from '@sevenish/contract';
import {minBy, range} from 'es-toolkit';
import {nameKey} from '../../platform/text/foldName';
import {
    areNamesakes,
    bandOf,
    isSameName,
    NAMESAKE_METERS,
    stripsRound,
    type DataSource,
    type NamedPoint,
} from '../places';

// A spreadsheet may round a position when it saves.
const SAME_SPOT_METERS = 1;
const ACROSS_TOWN_METERS = 30_000;
const COLUMNS_PER_DEGREE = 500;

/** What a place is known by at its source. People's later edits don't touch it. */
export interface Identity extends NamedPoint {
    sourceId: string | null;
}

export interface Imported extends Identity {
    restaurantId: string;
    source: DataSource;
}

function append<K, T>(lists: Map<K, T[]>, key: K, item: T): void {
    const list = lists.get(key);
    if (list) {
        list.push(item);
    } else {
        lists.set(key, [item]);
    }
}

const columnOf = (lng: number) => Math.floor((lng + 180) * COLUMNS_PER_DEGREE);
const cellKey = (band: number, column: number) => band * (columnOf(180) + 1) + column;

export class NamesakeIndex<T extends NamedPoint> {
    private readonly cells = new Map<number, T[]>();

    add(place: T): void {
        append(this.cells, cellKey(bandOf(place.lat), columnOf(place.lng)), place);
    }

    near(place: NamedPoint): T[] {
        return stripsRound(place).flatMap(({band, west, east}) =>
            range(columnOf(west), columnOf(east) + 1).flatMap(
                column => this.cells.get(cellKey(band, column))?.filter(other => areNamesakes(place, other)) ?? [],
            ),
        );
    }
}

interface Likeness {
    sameSource: boolean;
    sameId: boolean;
    sameName: boolean;
    /** Word for word, which is surer than the same name. */
    sameWords: boolean;
    meters: number;
}

type Sign = (likeness: Likeness) => boolean;

const NAMESAKE_SIGNS: Sign[] = [
    ({sameSource, sameWords, meters}) => sameSource && sameWords && meters <= NAMESAKE_METERS,
    ({sameSource, sameName, meters}) => sameSource && sameName && meters <= NAMESAKE_METERS,
];

/** A namesake under a new id is a point that a mapper redrew as its building. */
export const OSM_SIGNS: Sign[] = [({sameId}) => sameId, ...NAMESAKE_SIGNS];

/** A table's id alone proves nothing: it may be a row number, or belong to another table. */
export const TABLE_SIGNS: Sign[] = [
    ({sameId, sameWords, meters}) => sameId && sameWords && meters <= SAME_SPOT_METERS,
    ({sameWords, meters}) => sameWords && meters <= SAME_SPOT_METERS,
    ...NAMESAKE_SIGNS,
    ({sameSource, sameId, sameName, meters}) =>
        sameSource && sameId && meters <= (sameName ? ACROSS_TOWN_METERS : NAMESAKE_METERS),
];

/** Pairs each place in the file with the one that it was imported as before. Surer signs come first, over the whole file. */
export function matchEarlier<L extends Identity, E extends Imported>(
    sourcePlaces: L[],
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
    const shows = (sign: Sign, sourcePlace: L, place: E) =>
        sign({
            sameSource: ownSources.has(place.source),
            sameId: sourcePlace.sourceId !== null && sourcePlace.sourceId === place.sourceId,
            sameName: isSameName(sourcePlace.name, place.name),
            sameWords: sourcePlace.name === place.name || nameKey(sourcePlace.name) === nameKey(place.name),
            meters: metersBetween(sourcePlace, place),
        });
    for (const sign of signs) {
        for (const sourcePlace of taken.size < earlier.length
            ? sourcePlaces.filter(other => !matches.has(other))
            : []) {
            const candidates = [
                ...((sourcePlace.sourceId && byId.get(sourcePlace.sourceId)) || []),
                ...byName.near(sourcePlace),
            ];
            const fitting = candidates.filter(place => !taken.has(place) && shows(sign, sourcePlace, place));
            const match = minBy(fitting, place => metersBetween(sourcePlace, place));
            if (match) {
                matches.set(sourcePlace, match);
                taken.add(match);
                if (match.sourceId === sourcePlace.sourceId) {
                    ownSources.add(match.source);
                }
            }
        }
    }
    return matches;
}
