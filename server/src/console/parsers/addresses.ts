import type {Point} from '@sevenish/contract';
import {readPosition} from '../../features/imports';
import {tidyPasted} from '../../platform/text/pasted';
import {unreadable} from './values';

// In this order, because a comma can also be a decimal mark and a space can stand before N or W.
const COORDINATE_SEPARATORS = [';', ', ', /(?<=[\dns]) (?=[-+\d])/i, ','];

/** Latitude and then longitude, as a map app copies them. */
export function readPoint(typed: string): Point {
    const text = tidyPasted(typed).replace(/[()]/g, '').replace(/\s+/g, ' ');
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
