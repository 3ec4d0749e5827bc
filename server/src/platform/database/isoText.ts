/** SQL for an instant as ISO text. In a long list it spares the driver from parsing each only to write it again. */
export function isoText(column: string): string {
    return `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;
}
