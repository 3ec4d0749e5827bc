import {pluralise} from '@sevenish/contract';
import {OSM_SOURCE, type DataSource} from '../places';

const ROWS_SHOWN = 5;

const SKIP_REASONS = {
    overflowing: 'with more cells than the header',
    closedDown: 'closed down',
    notFood: 'not a food place',
    paused: 'closed for now',
    unconfirmed: 'doubtful, by Overture’s own confidence',
    neighbourhood: 'naming a neighbourhood, which is kept for search',
    unnamed: 'without a name',
    nameTooLong: 'with a name that is too long',
    noPosition: 'without a believable position',
    repeated: 'repeating an earlier row',
};

const DOUBTS = {
    hours: 'with hours that could not be read, left unknown',
    happyHour: 'with a happy hour whose times could not be read, left unknown',
    price: 'with a price that is not a level, left unknown',
    fact: 'with a fact that is neither yes nor no, left unknown',
    phone: 'with a phone number that can’t be dialled, left unknown',
    website: 'with a website that is no http or https address, left unknown',
    checked: 'with a check date that is no past day or month, left unknown',
    date: 'with a closing or inspection date whose year is unclear, which was ignored',
    twin: 'flagged as perhaps the same as a neighbour in this file',
};

const DEPARTURES = {
    hidden: 'now closed down, so hidden',
    closedDown:
        'now closed down but kept listed by an owner, a moderator or another source, so reported to the moderators',
    absent: 'no longer in the file, so reported to the moderators',
    uncovered: 'not in this file, which seems to cover only part of the area, so left as they are',
};

export type SkipReason = keyof typeof SKIP_REASONS;

/** Row numbers, grouped by what happened to the row. */
export type RowsBy<Key extends string> = Partial<Record<Key, number[]>>;

export interface ImportReport {
    rows: number;
    added: number;
    updated: number;
    unchanged: number;
    /** New to their source, but the same as a place that was there already. */
    merged: number;
    /** Possible duplicates of places from another source, which wait for a moderator. */
    held: number;
    /** Named like shops or institutions, so they wait for a moderator too. */
    doubtful: number;
    skipped: RowsBy<SkipReason>;
    doubts: RowsBy<keyof typeof DOUBTS>;
    /** The names of places that were listed before and have closed down or left the file, by what was done. */
    departed: Partial<Record<keyof typeof DEPARTURES, string[]>>;
    spansSeveralTowns?: boolean;
}

export function emptyReport(): ImportReport {
    return {
        rows: 0,
        added: 0,
        updated: 0,
        unchanged: 0,
        merged: 0,
        held: 0,
        doubtful: 0,
        skipped: {},
        doubts: {},
        departed: {},
    };
}

export function noteRow<Key extends string>(rowsBy: RowsBy<Key>, key: NoInfer<Key>, row: number): void {
    (rowsBy[key] ??= []).push(row);
}

function firstFew(items: (string | number)[], separator: string): string {
    return [...items.slice(0, ROWS_SHOWN), ...(items.length > ROWS_SHOWN ? ['…'] : [])].join(separator);
}

function listRows<Key extends string>(rowsBy: RowsBy<Key>, wording: Record<Key, string>): string[] {
    return (Object.entries(rowsBy) as [Key, number[]][]).map(([key, rows]) => {
        const inOrder = rows.toSorted((a, b) => a - b);
        return `${rows.length} ${wording[key]} (${pluralise(rows.length, 'row')} ${firstFew(inOrder, ', ')})`;
    });
}

function describeDepartures({departed}: ImportReport): string[] {
    return (Object.entries(departed) as [keyof typeof DEPARTURES, string[]][]).map(
        ([key, names]) => `${names.length} ${DEPARTURES[key]} (${firstFew(names, '; ')})`,
    );
}

function describeSkips({skipped}: ImportReport): string[] {
    return listRows(skipped, SKIP_REASONS).map(line => `  ${line}`);
}

export function explainNoPlaces(report: ImportReport, source: DataSource): string {
    const fromOsm = source === OSM_SOURCE;
    const lines = [`None of the file’s ${report.rows} rows is a place to import.`, ...describeSkips(report)];
    if (fromOsm && report.skipped.notFood) {
        lines.push(
            'JSON must carry OpenStreetMap’s amenity tag or Overture’s category. From a city’s portal, download the CSV instead.',
        );
    }
    if (report.skipped.noPosition) {
        lines.push(
            fromOsm
                ? 'End the Overpass query with "out center;".'
                : 'Positions must be in degrees. Check that latitude and longitude aren’t swapped, or in feet or metres.',
        );
    }
    return lines.join('\n');
}

/** The first seven counts add up to the rows read. */
export function describeReport(report: ImportReport): string[] {
    const {added, updated, unchanged, merged, held, doubtful, skipped, doubts} = report;
    const notes = [...listRows(doubts, DOUBTS), ...describeDepartures(report)];
    if (report.spansSeveralTowns) {
        notes.push('the file spans several towns. For an area each, split it and import the parts');
    }
    return [
        `${added} added`,
        `${updated} updated`,
        `${unchanged} unchanged`,
        `${merged} merged with another listing of the same place`,
        `${held} sent to the moderators as possible duplicates`,
        `${doubtful} sent to the moderators as perhaps not somewhere to eat`,
        `${Object.values(skipped).flat().length} skipped`,
        ...describeSkips(report),
        ...notes.map(note => `Note: ${note}`),
    ];
}
