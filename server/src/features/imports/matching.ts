import {metersBetween} from '@sevenish/contract';
import {groupBy, minBy} from 'es-toolkit';
import {nameKey} from '../../platform/text/foldName';
import {comparePlaces, isSameName, isTable, Lookalikes, NAMESAKE_METERS, type DataSource} from '../places';
import type {SourcePlace} from './sourcePlace';
import type {ImportedPlaceRow} from './tables';

// A spreadsheet may round a position when it saves.
const SAME_SPOT_METERS = 1;
const ACROSS_TOWN_METERS = 30_000;

/** A reason to take a row of the file for one that was imported earlier. */
type Sign = (row: SourcePlace, earlier: ImportedPlaceRow, sameSource: boolean) => boolean;

const sameId = (row: SourcePlace, earlier: ImportedPlaceRow) =>
    row.sourceId !== null && row.sourceId === earlier.sourceId;

/** Word for word, which is surer than the same name. */
function sameWordsWithin(meters: number, row: SourcePlace, earlier: ImportedPlaceRow): boolean {
    return (
        metersBetween(row, earlier) <= meters &&
        (row.name === earlier.name || nameKey(row.name) === nameKey(earlier.name))
    );
}

const couldBe = (row: SourcePlace, earlier: ImportedPlaceRow) => comparePlaces(row.details, earlier) !== 'different';

const UNDER_A_NEW_ID: Sign[] = [
    (row, earlier, sameSource) => sameSource && sameWordsWithin(NAMESAKE_METERS, row, earlier) && couldBe(row, earlier),
    (row, earlier, sameSource) => sameSource && comparePlaces(row.details, earlier) === 'sure',
];

/** A new id is a point that a mapper redrew as its building. */
const MAP_SIGNS: Sign[] = [sameId, ...UNDER_A_NEW_ID];

/** A table's id alone proves nothing: it may be a row number, or belong to another table. */
const TABLE_SIGNS: Sign[] = [
    (row, earlier) =>
        sameId(row, earlier) &&
        sameWordsWithin(SAME_SPOT_METERS, row, earlier) &&
        (row.details.address === earlier.address || couldBe(row, earlier)),
    (row, earlier, sameSource) =>
        (sameSource || !row.sourceId || !earlier.sourceId) &&
        sameWordsWithin(SAME_SPOT_METERS, row, earlier) &&
        couldBe(row, earlier),
    ...UNDER_A_NEW_ID,
    (row, earlier, sameSource) =>
        sameSource &&
        sameId(row, earlier) &&
        metersBetween(row, earlier) <= (isSameName(row.name, earlier.name) ? ACROSS_TOWN_METERS : NAMESAKE_METERS),
];

/** Pairs each row of the file with what it was imported as before. Surer signs come first, over the whole file. */
export function matchEarlier<Earlier extends ImportedPlaceRow>(
    rows: SourcePlace[],
    earlier: Earlier[],
    source: DataSource,
): Map<SourcePlace, Earlier> {
    const matches = new Map<SourcePlace, Earlier>();
    const left = new Set(earlier);
    // A file that repeats a row of an earlier one, id and all, is that data set under a new file name.
    const ownSources = new Set([source]);

    function matchBy(sign: Sign, candidatesFor: (row: SourcePlace) => Earlier[]): void {
        for (const row of left.size > 0 ? rows.filter(other => !matches.has(other)) : []) {
            const fitting = candidatesFor(row).filter(
                place => left.has(place) && sign(row, place, ownSources.has(place.source)),
            );
            const own = fitting.filter(place => place.source === source);
            const match = minBy(own.length > 0 ? own : fitting, place => metersBetween(row, place));
            if (match) {
                matches.set(row, match);
                left.delete(match);
                if (match.sourceId === row.sourceId) {
                    ownSources.add(match.source);
                }
            }
        }
    }

    const byId = new Map(Object.entries(groupBy(earlier, place => `id ${place.sourceId}`)));
    const withItsId = (row: SourcePlace) => (row.sourceId && byId.get(`id ${row.sourceId}`)) || [];
    const [surest, ...signs] = isTable(source) ? TABLE_SIGNS : MAP_SIGNS;
    matchBy(surest!, withItsId);
    const lookalikes = new Lookalikes(left, place => place);
    signs.forEach(sign => matchBy(sign, row => [...withItsId(row), ...lookalikes.of(row.details)]));
    return matches;
}
