const ROWS_SHOWN = 5;

const SKIP_REASONS = {
    overflowing: 'with more cells than the header',
    closedDown: 'closed down',
    notFood: 'not a food place',
    unnamed: 'without a name',
    nameTooLong: 'with a name that is too long',
    noPosition: 'without a believable position',
    repeated: 'repeating an earlier row',
};

const DOUBTS = {
    hours: 'with hours that are not a plain week, left unknown',
    price: 'with a price that is not a level, left unknown',
    twin: 'flagged for sharing a name with a close neighbour in this file',
};

export type SkipReason = keyof typeof SKIP_REASONS;

/** Row numbers by what befell them. */
export type RowsBy<Key extends string> = Partial<Record<Key, number[]>>;

export interface ImportReport {
    rows: number;
    added: number;
    updated: number;
    unchanged: number;
    /** Possible duplicates of places from another source, which wait for a moderator. */
    held: number;
    skipped: RowsBy<SkipReason>;
    doubts: RowsBy<keyof typeof DOUBTS>;
    /** Listed places that the file now marks as closed down. */
    hidden: number;
    /** Listed places that came from this source and are no longer in it. */
    absent: number;
}

export function emptyReport(): ImportReport {
    return {rows: 0, added: 0, updated: 0, unchanged: 0, held: 0, skipped: {}, doubts: {}, hidden: 0, absent: 0};
}

export function noteRow<Key extends string>(rowsBy: RowsBy<Key>, key: NoInfer<Key>, row: number): void {
    (rowsBy[key] ??= []).push(row);
}

function listRows<Key extends string>(rowsBy: RowsBy<Key>, wording: Record<Key, string>): string[] {
    return (Object.entries(rowsBy) as [Key, number[]][]).map(([key, rows]) => {
        const first = rows
            .toSorted((a, b) => a - b)
            .slice(0, ROWS_SHOWN)
            .join(', ');
        return `${rows.length} ${wording[key]} (${rows.length > 1 ? 'rows' : 'row'} ${first}${rows.length > ROWS_SHOWN ? ', …' : ''})`;
    });
}

function describeSkips({skipped}: ImportReport): string[] {
    return listRows(skipped, SKIP_REASONS).map(line => `  ${line}`);
}

export function explainNoPlaces(report: ImportReport, fromOsm: boolean): string {
    const lines = [`None of the file’s ${report.rows} rows is a place to import.`, ...describeSkips(report)];
    if (fromOsm && report.skipped.notFood) {
        lines.push('JSON must carry OpenStreetMap’s amenity tag. From a city’s portal, download the CSV instead.');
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

/** The first five counts add up to the rows read. */
export function describeReport(report: ImportReport): string[] {
    const {added, updated, unchanged, held, skipped, doubts, hidden, absent} = report;
    const notes = [
        ...listRows(doubts, DOUBTS),
        ...(hidden ? [`${hidden} listed before and now closed down, so hidden`] : []),
        ...(absent ? [`${absent} imported before and not in this file, left as they are`] : []),
    ];
    return [
        `${added} added`,
        `${updated} updated`,
        `${unchanged} unchanged`,
        `${held} sent to the moderators as possible duplicates`,
        `${Object.values(skipped).flat().length} skipped`,
        ...describeSkips(report),
        ...notes.map(note => `Note: ${note}`),
    ];
}
