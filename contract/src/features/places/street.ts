const UNIT = /(#|\b(unit|suite|ste|apt|floor|level|shop|stall)\b\.?)\s*#?([a-z]?\d+[a-z]?|[a-z])\b[\s-]*/gi;
const FLOOR = /\b\d+(st|nd|rd|th)\s+fl(oo)?r?\b/gi;
const HOUSE_NUMBER = String.raw`\d+[a-z]?(\s?[-–/;&]\s?\d+[a-z]?)*( 1/2)?`;
const NUMBER_FIRST = new RegExp(String.raw`^${HOUSE_NUMBER},?\s+`, 'i');
const NUMBER_LAST = new RegExp(String.raw`(^|\s+)${HOUSE_NUMBER}$`, 'i');

/** Without "Suite 28", "#101b" or "2nd floor". */
export const withoutUnit = (address: string) => address.replace(FLOOR, '').replace(UNIT, '');

/** "Bedford Avenue" from "12 Bedford Avenue, Brooklyn", and "Hauptstraße" from "Hauptstraße 5". */
export function streetOf(address: string): string {
    const line = withoutUnit(address).replace(/^[\s,]+/, '');
    const [street = ''] = line.replace(NUMBER_FIRST, '').split(',');
    return NUMBER_FIRST.test(line) ? street.trim() : street.trim().replace(NUMBER_LAST, '');
}
