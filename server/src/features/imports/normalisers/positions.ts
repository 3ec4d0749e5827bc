import {metersBetween, type Point} from '@sevenish/contract';
import {median} from 'es-toolkit';
import {timeZoneAt} from '../../../platform/time/timeZoneAt';

/** Too far to be one city with its surroundings. */
export const ELSEWHERE_METERS = 150_000;
// A stray is also this many times further from the middle of the table than is typical.
const STRAY_FACTOR = 20;

/** A zero is what spreadsheets and geocoders leave when they found nothing. */
export function isOnEarth(position: Point | undefined): position is Point {
    const {lat = NaN, lng = NaN} = position ?? {};
    return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
}

function medianPoint(points: Point[]): Point {
    return {lat: median(points.map(point => point.lat)), lng: median(points.map(point => point.lng))};
}

/** Finds the rows of a table whose sign was lost, whose cells were swapped, or that a geocoder sent abroad. */
export function strayTest(points: Point[]): (point: Point) => boolean {
    const middle = medianPoint(points);
    const reach = Math.max(ELSEWHERE_METERS, STRAY_FACTOR * median(points.map(point => metersBetween(middle, point))));
    return point => metersBetween(middle, point) > reach;
}

const isInhabited = (point: Point) => isOnEarth(point) && point.lat > -60 && !timeZoneAt(point).startsWith('Etc/');

/** Whether the places lie on the high seas or in Antarctica, and would be on land the other way round. */
export function areSwapped(points: Point[]): boolean {
    const {lat, lng} = medianPoint(points);
    return !isInhabited({lat, lng}) && isInhabited({lat: lng, lng: lat});
}
