import {spansOfRow, type HoursRow} from './hours';
import {formatHoursRow, WEEKDAY_NAMES} from './hoursWording';

/** `later` opens while `earlier` is still open. */
export interface Overlap<Row extends HoursRow = HoursRow> {
    earlier: Row;
    later: Row;
}

function opensDuring(later: HoursRow, earlier: HoursRow): boolean {
    const [opening] = spansOfRow(later)[0]!;
    return spansOfRow(earlier).some(([start, end]) => start <= opening && opening < end);
}

/** For typed hours, where an overlap is a mistake. Overlaps in open data are joined by `weekSpans` instead. */
export function findOverlaps<Row extends HoursRow>(hours: readonly Row[]): Overlap<Row>[] {
    return hours.flatMap((earlier, at) =>
        hours.filter((later, other) => other !== at && opensDuring(later, earlier)).map(later => ({earlier, later})),
    );
}

export function describeOverlap({earlier, later}: Overlap): string {
    const named = (row: HoursRow) => `${WEEKDAY_NAMES[row.weekday]}’s ${formatHoursRow(row)}`;
    if (named(later) === named(earlier)) {
        return `${named(later)} is there twice.`;
    }
    return `${named(later)} overlaps ${earlier.weekday === later.weekday ? formatHoursRow(earlier) : named(earlier)}.`;
}
