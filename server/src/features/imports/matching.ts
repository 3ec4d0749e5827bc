import {metersBetween} from '@sevenish/contract';
import {groupBy, minBy, once} from 'es-toolkit';
import {nameKey} from '../../platform/text/foldName';
import {comparePlaces, isSameName, isTable, Lookalikes, NAMESAKE_METERS, type DataSource} from '../places';
import type {SourcePlace} from './sourcePlace';
import type {ImportedPlaceRow} from './tables';

// A spreadsheet may round a position when it saves.
const SAME_SPOT_METERS = 1;
const ACROSS_TOWN_METERS = 30_000;
// In a table this small, every row may have changed since the last download.
const FEW_ROWS = 10;

/** A reason to take a row of the file for one that was imported earlier. */
type Sign = (row: SourcePlace, earlier: ImportedPlaceRow) => boolean;

const sameId: Sign = (row, earlier) => row.sourceId !== null && row.sourceId === earlier.sourceId;

/** An exact match of the words, which is stronger evidence than `isSameName`. */
const sameWords = (one: string, other: string) => one === other || nameKey(one) === nameKey(other);

const repeats: Sign = ({details}, earlier) =>
    metersBetween(details, earlier) <= SAME_SPOT_METERS &&
    sameWords(details.name, earlier.name) &&
    (!details.address || !earlier.address || sameWords(details.address, earlier.address));

const UNDER_A_NEW_ID: Sign[] = [
    (row, earlier) =>
        metersBetween(row, earlier) <= NAMESAKE_METERS &&
        sameWords(row.name, earlier.name) &&
        comparePlaces(row.details, earlier) !== 'different',
    (row, earlier) => comparePlaces(row.details, earlier) === 'sure',
];

/** A place gets a new id when a mapper redraws its point as a building. */
const MAP_SIGNS: Sign[] = [sameId, ...UNDER_A_NEW_ID];

/** A table's id alone proves nothing: it may be a row number. */
const TABLE_SIGNS: Sign[] = [
    (row, earlier) => sameId(row, earlier) && repeats(row, earlier),
    repeats,
    ...UNDER_A_NEW_ID,
    (row, earlier) =>
        sameId(row, earlier) &&
        metersBetween(row, earlier) <= (isSameName(row.name, earlier.name) ? ACROSS_TOWN_METERS : NAMESAKE_METERS),
];

const unnumbered = (source: DataSource) => source.replace(/\d/g, '');

/** What this data set said before. A table that largely repeats an earlier one is that one under a new file name. */
export function ofThisSource<Earlier extends ImportedPlaceRow>(
    rows: SourcePlace[],
    earlier: Earlier[],
    source: DataSource,
): Earlier[] {
    const inFile = once(() => new Lookalikes(rows, row => row.details));
    const isRepeated = (place: Earlier) =>
        inFile()
            .of(place)
            .some(row => repeats(row, place));
    function isRenamed(places: Earlier[]): boolean {
        const size = Math.min(places.length, rows.length);
        const isRenumbered = size <= FEW_ROWS && unnumbered(places[0]!.source) === unnumbered(source);
        return isRenumbered || 2 * places.filter(isRepeated).length >= size;
    }
    return Object.values(groupBy(earlier, place => place.source))
        .filter(places => places[0]!.source === source || isRenamed(places))
        .flat();
}

/** Pairs each row of the file with what it was imported as before. Surer signs come first, over the whole file. */
export function matchEarlier<Earlier extends ImportedPlaceRow>(
    rows: SourcePlace[],
    earlier: Earlier[],
    source: DataSource,
): Map<SourcePlace, Earlier> {
    const matches = new Map<SourcePlace, Earlier>();
    const left = new Set(earlier);
    const unmatched = () => (left.size > 0 ? rows.filter(row => !matches.has(row)) : []);

    function matchBy(sign: Sign, candidatesFor: (row: SourcePlace) => Earlier[]): void {
        for (const row of unmatched()) {
            const fitting = candidatesFor(row).filter(place => left.has(place) && sign(row, place));
            const match = minBy(fitting, place => metersBetween(row, place));
            if (match) {
                matches.set(row, match);
                left.delete(match);
            }
        }
    }

    const byId = groupBy(earlier, place => `id ${place.sourceId}`);
    const withItsId = (row: SourcePlace) => (row.sourceId && byId[`id ${row.sourceId}`]) || [];
    const lookalikes = once(() => new Lookalikes(left, place => place));
    const [surest, ...signs] = isTable(source) ? TABLE_SIGNS : MAP_SIGNS;
    matchBy(surest!, withItsId);
    signs.forEach(sign => matchBy(sign, row => [...withItsId(row), ...lookalikes().of(row.details)]));
    return matches;
}
