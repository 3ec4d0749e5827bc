/** SQL for an instant as ISO text. In long lists, it saves the driver from parsing and reformatting each value. */
export function isoText(column: string): string {
    return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;
}
