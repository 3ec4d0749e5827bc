import type {Point} from '@sevenish/contract';
import {readPosition} from '../../features/imports';
import {unreadable} from './values';

// In this order, because a comma can also be a decimal mark and a space can stand before N or W.
const COORDINATE_SEPARATORS = [';', ', ', /(?<=[\dns]) (?=[-+\d])/i, ','];

/** Text copied from a contact card or a web page brings invisible marks and typographic dashes. */
function plain(typed: string): string {
    return typed
        .normalize('NFKC')
        .replace(/\p{Cf}/gu, '')
        .replace(/\p{Dash}/gu, '-')
        .trim();
}

export function tidyPhone(typed: string): string {
    return plain(typed).replace(/^(tel|phone)[.:]* */i, '');
}

/** Adds the scheme that people leave out. Anything else is left for the schema to explain. */
export function tidyLink(typed: string): string {
    const link = typed.replace(/\p{Cf}/gu, '').trim();
    const lacksScheme = /^[\p{L}\d-]+(\.[\p{L}\d-]+)+(:\d+)?([/?#]|$)/u.test(link);
    return lacksScheme ? `https://${link}` : link.replace(/^https?:/i, scheme => scheme.toLowerCase());
}

/** Latitude and then longitude, as a map app copies them. */
export function readPoint(typed: string): Point {
    const text = plain(typed).replace(/[()]/g, '').replace(/\s+/g, ' ');
    const [lat, lng] = COORDINATE_SEPARATORS.map(mark => text.split(mark)).find(parts => parts.length === 2) ?? [];
    const point = readPosition({lat, lng});
    if (!point) {
        throw unreadable('Enter the latitude and then the longitude, such as 40.7128, -74.006.');
    }
    return point;
}

/** Keeps every digit, so that saving a form doesn't move a place. */
export function formatPoint({lat, lng}: Point): string {
    return `${lat}, ${lng}`;
}
